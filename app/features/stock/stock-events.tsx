import type { EventKind } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { graphql, type ResultOf } from '../../api/graphql';
import { NextPageFooter } from '../../api/next-page-footer';
import { useEventPages, type EventPages } from '../../api/use-event-pages';
import { CardList } from '../../ui/card-list';
import { ChipGroup } from '../../ui/chip';
import { Disclaimer } from '../../ui/disclaimer';
import { Column } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { EventCard, EventCardFragment } from '../event/event-card';
import { markRead } from '../watchlist/watchlist-store';
import { SectionPlaceholder } from './section-placeholder';

const StockEventsQuery = graphql(
  `
    query StockEvents($id: ID!, $kinds: [EventKind!], $after: String) {
      stock(id: $id) {
        id
        fetchedAt
        events(kinds: $kinds, after: $after) {
          events {
            ...EventCard
          }
          nextCursor
        }
      }
    }
  `,
  [EventCardFragment],
);

type StockEvent = ResultOf<typeof EventCardFragment>;
type EventFilter = 'all' | 'results' | 'dividends' | 'filings' | 'news';

const KINDS_BY_FILTER: Record<EventFilter, EventKind[] | null> = {
  all: null,
  results: ['earnings'],
  dividends: ['dividend'],
  filings: ['disclosure', 'agm', 'ipo'],
  news: ['news', 'rate'],
};

interface StockEvents {
  pages: EventPages<ResultOf<typeof StockEventsQuery>>;
  filter: EventFilter;
  onFilterChange: (filter: EventFilter) => void;
}

/** Loads a stock's events, and marks the stock read up to the time when the server listed them. */
export function useStockEvents(idOrSymbol: string): StockEvents {
  const [filter, setFilter] = useState<EventFilter>('all');
  const pages = useEventPages(
    StockEventsQuery,
    { id: idOrSymbol, kinds: KINDS_BY_FILTER[filter] },
    (data) => data.stock?.events.nextCursor ?? null,
  );
  const { id: companyId, fetchedAt } = pages.result.data?.stock ?? {};

  useEffect(() => {
    if (companyId && filter === 'all') markRead(companyId, fetchedAt);
  }, [companyId, fetchedAt, filter]);

  return { pages, filter, onFilterChange: setFilter };
}

/** The scrolling body of the stock page. `children` come before the events. */
export function StockEventList({
  pages,
  filter,
  onFilterChange,
  onRefresh,
  children,
}: PropsWithChildren<StockEvents & { onRefresh: () => void }>): ReactNode {
  const { t } = useLingui();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { data, error, fetching } = pages.result;
  // While `fetching`, `data` still holds the events of the previous filter.
  const events = fetching ? undefined : data?.stock?.events.events;

  async function refreshPage(): Promise<void> {
    onRefresh();
    if (!(await pages.refresh())) showToast({ message: t`The events could not be loaded` });
  }

  function renderStatus(): ReactNode {
    if (events?.length)
      return <NextPageFooter status={pages.nextPageStatus} onRetry={() => void pages.loadNextPage()} />;
    if (events)
      return (
        <SectionPlaceholder
          message={filter === 'all' ? t`No events for this stock yet` : t`No events of this kind yet`}
        />
      );
    if (error && !fetching)
      return <SectionPlaceholder message={t`The events could not be loaded`} onRetry={pages.retry} />;
    return <SectionPlaceholder />;
  }

  return (
    <CardList
      items={events ?? []}
      getKey={getEventKey}
      renderItem={renderEvent}
      estimatedItemHeight={110}
      header={
        <Column gap="md" style={styles.section}>
          {children}
          <Column>
            <SectionHeading>{t`Events`}</SectionHeading>
            <ChipGroup
              label={t`Filter the events`}
              options={[
                { value: 'all', label: t`All` },
                { value: 'results', label: t`Results` },
                { value: 'dividends', label: t`Dividends` },
                { value: 'filings', label: t`Filings` },
                { value: 'news', label: t`News` },
              ]}
              value={filter}
              onChange={onFilterChange}
            />
          </Column>
        </Column>
      }
      footer={
        <Column style={[styles.section, { paddingBottom }]}>
          {renderStatus()}
          <Disclaimer />
        </Column>
      }
      isRefreshing={pages.isRefreshing}
      onRefresh={() => void refreshPage()}
      onEndReached={() => void pages.loadNextPage()}
    />
  );
}

function getEventKey(event: StockEvent): string {
  return event.id;
}

function renderEvent(event: StockEvent): ReactNode {
  return <EventCard event={event} />;
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
