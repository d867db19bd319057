import { isolateLtr } from '@egx/rules/format';
import type { IsoDate } from '@egx/rules/market-time';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { openEvent } from '../../navigation/open-event';
import { PressableCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { SymbolTag } from '../company/symbol-tag';
import { EventByline, EventBylineFragment } from './event-byline';
import { EventText, LanguageTag } from './event-text';
import { OtherActionTitle, OtherActionTitleFragment } from './other-action-title';
import { OwnerLine, OwnerLineFragment } from './owner-line';

const MAX_SYMBOL_TAGS = 3;
const MAX_TITLE_LINES = 5;

export const EventCardFragment = graphql(
  `
    fragment EventCard on Event {
      id
      titleAr
      titleEn
      rankedAt
      sourceCount
      companies {
        id
        symbol
      }
      otherActions {
        ...OtherActionTitle
      }
      ...EventByline
      ...OwnerLine
    }
  `,
  [EventBylineFragment, OtherActionTitleFragment, OwnerLineFragment],
);

interface EventCardProps {
  event: ResultOf<typeof EventCardFragment>;
  /** The day of the enclosing section, which the time then omits. */
  sectionDay?: IsoDate;
}

export const EventCard = memo(function EventCard({ event, sectionDay }: EventCardProps): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const { companies, sourceCount } = event;
  const sourcesLabel = t`${plural(sourceCount, { one: '# source', other: '# sources' })}`;
  const omittedCompanyCount = companies.length - MAX_SYMBOL_TAGS;
  return (
    <PressableCard onPress={() => openEvent(event.id)}>
      <EventByline event={event} />
      <EventText variant="headline" numberOfLines={MAX_TITLE_LINES} ar={event.titleAr} en={event.titleEn} />
      {event.otherActions.map((action) => (
        <OtherActionTitle key={action.topic} action={action} />
      ))}
      <Row gap="sm" justify="space-between" wraps>
        <Row gap="xs" wraps>
          {companies.slice(0, MAX_SYMBOL_TAGS).map((company) => (
            <SymbolTag key={company.id} company={company} />
          ))}
          {omittedCompanyCount > 0 && <Tag variant="neutral" label={isolateLtr(`+${omittedCompanyCount}`)} />}
          <LanguageTag ar={event.titleAr} en={event.titleEn} />
        </Row>
        <Text variant="caption" color="muted">
          {`${sourcesLabel} · ${formatTimestamp(event.rankedAt, sectionDay)}`}
        </Text>
      </Row>
      <OwnerLine event={event} />
    </PressableCard>
  );
});
