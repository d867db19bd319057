import type { EventKind } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { orderBy } from 'es-toolkit';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { NextPageFooter } from '../../api/next-page-footer';
import { useEventPages, type EventPages } from '../../api/use-event-pages';
import { EventCard, EventCardFragment } from '../../components/event/event-card';
import { markRead } from '../../stores/watchlist-store';
import { CardList } from '../../ui/card-list';
import { ChipBar, ChipGroup } from '../../ui/chip';
import { Disclaimer } from '../../ui/disclaimer';
import { Column } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useEventStore } from '../event/event-store';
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
  events: StockEvent[] | undefined;
  filter: EventFilter;
  onFilterChange: (filter: EventFilter) => void;
}

/** Loads a stock's events, and marks the stock read up to the time when the server listed them. */
export function useStockEvents(idOrSymbol: string, isPreloaded: boolean): StockEvents {
  const [filter, setFilter] = useState<EventFilter>('all');
  const pages = useEventPages(
    StockEventsQuery,
    { id: idOrSymbol, kinds: KINDS_BY_FILTER[filter] },
    (data) => data.stock?.events.nextCursor ?? null,
    { isPreloaded: isPreloaded && filter === 'all' },
  );
  const { id: companyId, fetchedAt } = pages.result.data?.stock ?? {};
  const savedEvents = useSavedStockEvents(idOrSymbol, KINDS_BY_FILTER[filter]);
  // While `fetching`, `data` still holds the events of the previous filter.
  const loadedEvents = pages.result.fetching ? undefined : pages.result.data?.stock?.events.events;

  useEffect(() => {
    if (companyId && filter === 'all') markRead(companyId, fetchedAt);
  }, [companyId, fetchedAt, filter]);

  return { pages, events: loadedEvents ?? savedEvents, filter, onFilterChange: setFilter };
}

/** Returns undefined when none is saved, which does not mean that the stock has none. */
function useSavedStockEvents(companyId: string, kinds: EventKind[] | null): StockEvent[] | undefined {
  const savedEvents = useEventStore((state) => state.events);
  return useMemo(() => {
    const cards = savedEvents
      .map(({ card }) => card)
      .filter(
        ({ companies, kind }) =>
          companies.some(({ id }) => id === companyId) && (kinds?.includes(kind) ?? true),
      );
    return cards.length > 0 ? orderBy(cards, ['rankedAt'], ['desc']) : undefined;
  }, [savedEvents, companyId, kinds]);
}

/** The scrolling body of the stock page. `children` come before the events. */
export function StockEventList({
  pages,
  events,
  filter,
  onFilterChange,
  onRefresh,
  children,
}: PropsWithChildren<StockEvents & { onRefresh: () => void }>): ReactNode {
  const { t } = useLingui();
  const { error, fetching } = pages.result;

  async function refreshPage(): Promise<void> {
    onRefresh();
    if (!(await pages.refreshPages())) showToast({ message: t`The events could not be loaded` });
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
      return <SectionPlaceholder message={t`The events could not be loaded`} onRetry={pages.retryQuery} />;
    return <SectionPlaceholder />;
  }

  return (
    <CardList
      items={events ?? []}
      getKey={getEventKey}
      renderItem={renderEvent}
      estimatedItemHeight={110}
      header={
        <Column style={styles.header}>
          <Column gap="md" style={styles.section}>
            {children}
            <SectionHeading>{t`Events`}</SectionHeading>
          </Column>
          <ChipBar>
            <ChipGroup
              label={t`Filter the events`}
              options={[
                { value: 'all', label: t`All` },
                { value: 'results', label: t({ message: 'Results', context: 'event filter' }) },
                { value: 'dividends', label: t`Dividends` },
                { value: 'filings', label: t`Filings` },
                { value: 'news', label: t`News` },
              ]}
              value={filter}
              onChange={onFilterChange}
            />
          </ChipBar>
        </Column>
      }
      footer={
        <Column style={styles.section}>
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
  header: { paddingBottom: SPACING.xs },
  section: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
