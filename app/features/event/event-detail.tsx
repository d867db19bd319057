import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { Disclaimer } from '../../ui/disclaimer';
import { Column, Row } from '../../ui/layout';
import { ScreenScroll } from '../../ui/screen';
import { AffectedStock, AffectedStockFragment } from './affected-stock';
import { EventByline, EventBylineFragment } from './event-byline';
import { EventText, LanguageTag } from './event-text';
import { Explanation, ExplanationFragment } from './explanation';
import { EventFacts, EventFactsFragment } from './facts/event-facts';
import { ImportanceReasons, ImportanceReasonsFragment } from './importance-reasons';
import { SourceList, SourceListFragment } from './source-list';
import { Thread, ThreadFragment } from './thread';

export const EventDetailFragment = graphql(
  `
    fragment EventDetail on Event {
      id
      titleAr
      titleEn
      summaryAr
      summaryEn
      companies {
        ...AffectedStock
      }
      ...EventByline
      ...Explanation
      ...EventFacts
      ...Thread
      ...ImportanceReasons
      ...SourceList
    }
  `,
  [
    AffectedStockFragment,
    EventBylineFragment,
    ExplanationFragment,
    EventFactsFragment,
    ThreadFragment,
    ImportanceReasonsFragment,
    SourceListFragment,
  ],
);

export function EventDetail({ event }: { event: ResultOf<typeof EventDetailFragment> }): ReactNode {
  return (
    <ScreenScroll tabIndex={0}>
      <EventByline event={event} />
      <Column gap="xs">
        <EventText role="heading" variant="title" selectable ar={event.titleAr} en={event.titleEn} />
        <EventText color="muted" selectable ar={event.summaryAr} en={event.summaryEn} />
        <Row>
          <LanguageTag ar={event.titleAr} en={event.titleEn} />
        </Row>
      </Column>
      <Explanation event={event} />
      <EventFacts event={event} />
      {event.companies.map((company) => (
        <AffectedStock key={company.id} company={company} />
      ))}
      <ImportanceReasons event={event} />
      <Thread event={event} />
      <SourceList event={event} />
      <Disclaimer />
    </ScreenScroll>
  );
}
