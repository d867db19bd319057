import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { EventDates, EventDatesFragment } from '../../components/calendar/event-dates';
import { Documents, DocumentsFragment } from '../../components/document/documents';
import { EventByline, EventBylineFragment } from '../../components/event/event-byline';
import { EventText, LanguageTag } from '../../components/event/event-text';
import { ReportEventButton } from '../../components/report/report-event-button';
import { Disclaimer } from '../../ui/disclaimer';
import { Column, Row } from '../../ui/layout';
import { ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { AffectedStock, AffectedStockFragment } from './affected-stock';
import { EventHistory, EventHistoryFragment } from './event-history';
import { Explanation, ExplanationFragment } from './explanation';
import { EventFacts, EventFactsFragment } from './facts/event-facts';
import { ImportanceReasons, ImportanceReasonsFragment } from './importance-reasons';
import { MatterSteps, MatterStepsFragment } from './matter-steps';
import { SourceList, SourceListFragment } from './source-list';
import { StateNotice, StateNoticeFragment } from './state-notice';
import { Summary, SummaryFragment } from './summary';
import { Thread, ThreadFragment } from './thread';

export const EventDetailFragment = graphql(
  `
    fragment EventDetail on Event {
      id
      titleAr
      titleEn
      rankedAt
      companies {
        ...AffectedStock
      }
      ...EventByline
      ...StateNotice
      ...MatterSteps
      ...Explanation
      ...EventFacts
      ...EventDates
      ...EventHistory
      ...Documents
      ...Summary
      ...Thread
      ...ImportanceReasons
      ...SourceList
    }
  `,
  [
    AffectedStockFragment,
    EventBylineFragment,
    StateNoticeFragment,
    MatterStepsFragment,
    ExplanationFragment,
    EventFactsFragment,
    EventDatesFragment,
    EventHistoryFragment,
    DocumentsFragment,
    SummaryFragment,
    ThreadFragment,
    ImportanceReasonsFragment,
    SourceListFragment,
  ],
);

export function EventDetail({ event }: { event: ResultOf<typeof EventDetailFragment> }): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  const hasPassages = event.passages.length > 0;
  const isSummaryQuoted = event.passages.some(
    ({ text }) => text === event.summaryAr || text === event.summaryEn,
  );
  return (
    <ScreenScroll tabIndex={0}>
      <EventByline event={event} />
      <Column gap="xs">
        <EventText role="heading" variant="title" selectable ar={event.titleAr} en={event.titleEn} />
        <Row gap="sm" wraps>
          <Text variant="caption" color="muted">
            {formatTimestamp(event.rankedAt)}
          </Text>
          <LanguageTag ar={event.titleAr} en={event.titleEn} />
        </Row>
      </Column>
      <StateNotice event={event} />
      <MatterSteps event={event} />
      <Explanation event={event} />
      <EventFacts event={event} />
      {hasPassages && <Documents event={event} />}
      <EventHistory event={event} />
      <EventDates event={event} />
      <Thread event={event} />
      {!isSummaryQuoted && <Summary event={event} />}
      {event.companies.map((company) => (
        <AffectedStock key={company.id} company={company} />
      ))}
      <ImportanceReasons event={event} />
      {!hasPassages && <Documents event={event} />}
      <SourceList event={event} />
      <ReportEventButton eventId={event.id} />
      <Disclaimer />
    </ScreenScroll>
  );
}
