import type { IsoDate } from '@egx/rules/market-time';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from 'urql';
import { create } from 'zustand';
import { graphql } from '../../api/graphql';
import { SKIP_REFETCH_CONTEXT } from '../../api/offline-exchanges';
import { EventCardFragment, type CardEvent } from '../../components/event/event-card';
import { useFeedCriteria } from '../../stores/feed-criteria';
import { useWatchItems } from '../../stores/watchlist-store';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { isFoldable } from './feed-cards';
import { ResultsRow } from './results-row';

const COLLAPSED_ROW_COUNT = 3;

const DayResultsQuery = graphql(
  `
    query DayResults($day: Date!, $minImportance: Int!) {
      feed(day: $day, minImportance: $minImportance, topic: results, first: 100) {
        events {
          ...EventCard
        }
        nextCursor
      }
    }
  `,
  [EventCardFragment],
);

/** Kept outside the table, which the list unmounts when it is far off screen. */
const useExpandedDays = create<Partial<Record<IsoDate, boolean>>>(() => ({}));

interface ResultsTableProps {
  day: IsoDate;
  listedEvents: CardEvent[];
  highlightedIds: string[];
  /** Makes the table load the day's other results, so that its count is right before the later pages are. */
  isPartial: boolean;
}

/** One day's results of the companies that get no card. */
export function ResultsTable({ day, listedEvents, highlightedIds, isPartial }: ResultsTableProps): ReactNode {
  const { t } = useLingui();
  const watchItems = useWatchItems();
  const { minImportance } = useFeedCriteria();
  const isExpanded = useExpandedDays((days) => days[day] ?? false);
  const [{ data, fetching }] = useQuery({
    query: DayResultsQuery,
    variables: { day, minImportance },
    pause: !isPartial,
    requestPolicy: 'cache-and-network',
    context: SKIP_REFETCH_CONTEXT,
  });
  const dayEvents = isPartial && !fetching ? data?.feed.events : undefined;
  const otherEvents = dayEvents?.filter((event) => isFoldable(event, watchItems)) ?? [];
  const events = uniqBy([...listedEvents, ...otherEvents], ({ id }) => id);
  const companyCount = new Set(events.map(({ companies: [company] }) => company?.id)).size;
  const shownEvents = events.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || highlightedIds.includes(id),
  );
  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between" style={styles.heading}>
        <Text role="heading" aria-level={3} variant="labelStrong" style={styles.title}>
          {isPartial && !dayEvents
            ? t`Other companies filed results`
            : t`${plural(companyCount, { one: '# other company filed results', other: '# other companies filed results' })}`}
        </Text>
        {events.length > COLLAPSED_ROW_COUNT && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => useExpandedDays.setState({ [day]: !isExpanded })}
          >
            <Text variant="labelStrong" color="brand">
              {isExpanded ? t`Show fewer` : t`Show all`}
            </Text>
          </Touchable>
        )}
      </Row>
      {shownEvents.map((event) => (
        <ResultsRow key={event.id} event={event} isHighlighted={highlightedIds.includes(event.id)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xxs },
  heading: { minHeight: MIN_TARGET_SIZE },
  title: { paddingVertical: SPACING.sm },
});
