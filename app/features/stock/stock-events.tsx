import type { EventKind } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { orderBy } from 'es-toolkit';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { NextPageFooter } from '../../api/next-page-footer';
import { useEventPages, type EventPages } from '../../api/use-event-pages';
import { hasAnyCompany, useUpcomingEntries } from '../../components/calendar/calendar-query';
import { UpcomingDates } from '../../components/calendar/upcoming-dates';
import { EventCard, EventCardFragment } from '../../components/event/event-card';
import { markEventsRead } from '../../stores/read-events';
import { CardList } from '../../ui/card-list';
import { Disclaimer } from '../../ui/disclaimer';
import { Column } from '../../ui/layout';
import { SectionPlaceholder } from '../../ui/section-placeholder';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useEventStore } from '../event/event-store';

const StockEventsQuery = graphql(
  `
    query StockEvents($id: ID!, $kinds: [EventKind!], $omitsPaperwork: Boolean, $after: String) {
      stock(id: $id) {
        id
        events(kinds: $kinds, omitsPaperwork: $omitsPaperwork, after: $after) {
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
type EventFilter = 'news' | 'filings';
type ListItem = StockEvent | { id: 'dates'; companyId: string };

const FILTERS: Record<EventFilter, { kinds?: EventKind[]; omitsPaperwork?: boolean }> = {
  news: { omitsPaperwork: true },
  filings: { kinds: ['disclosure', 'earnings', 'dividend', 'agm', 'ipo'] },
};
/** The upcoming dates follow this many events, so that they do not push the news off the first screen. */
const LEADING_EVENT_COUNT = 2;

interface StockEvents {
  pages: EventPages<ResultOf<typeof StockEventsQuery>>;
  events: StockEvent[] | undefined;
  filter: EventFilter;
}

export function useStockEvents(idOrSymbol: string, filter: EventFilter, isPreloaded: boolean): StockEvents {
  const pages = useEventPages(
    StockEventsQuery,
    { id: idOrSymbol, ...FILTERS[filter] },
    (data) => data.stock?.events.nextCursor ?? null,
    { isPreloaded: isPreloaded && filter === 'news' },
  );
  const savedEvents = useSavedStockEvents(idOrSymbol);
  // While `fetching`, `data` still holds the events of the previous filter.
  const loadedEvents = pages.result.fetching ? undefined : pages.result.data?.stock?.events.events;
  const events = (loadedEvents ?? savedEvents)?.filter(
    ({ standing }) => filter === 'news' || standing === 'official',
  );
  return { pages, events, filter };
}

/** Returns undefined when none is saved, which does not mean that the stock has none. */
function useSavedStockEvents(companyId: string): StockEvent[] | undefined {
  const savedEvents = useEventStore((state) => state.events);
  return useMemo(() => {
    const cards = savedEvents
      .map(({ card }) => card)
      .filter(({ companies }) => companies.some(({ id }) => id === companyId));
    return cards.length > 0 ? orderBy(cards, ['rankedAt'], ['desc']) : undefined;
  }, [savedEvents, companyId]);
}

interface StockEventListProps extends PropsWithChildren<StockEvents> {
  companyId: string;
  /** False on a tab that has only `children`. The list stays mounted, so that the tabs keep their focus. */
  showsEvents: boolean;
  onRefresh: () => void;
}

/** The scrolling body of the stock page. `children` come before the events. */
export function StockEventList({
  companyId,
  pages,
  events,
  filter,
  showsEvents,
  onRefresh,
  children,
}: StockEventListProps): ReactNode {
  const { t } = useLingui();
  const { error, fetching } = pages.result;
  const hasDates = useUpcomingEntries().entries?.some((entry) => hasAnyCompany(entry, [companyId]));
  const items: ListItem[] = [...(events ?? [])];
  if (hasDates && filter === 'news') items.splice(LEADING_EVENT_COUNT, 0, { id: 'dates', companyId });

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
          message={filter === 'news' ? t`No news for this stock yet` : t`No filings for this stock yet`}
        />
      );
    if (error && !fetching)
      return <SectionPlaceholder message={t`The events could not be loaded`} onRetry={pages.retryQuery} />;
    return <SectionPlaceholder />;
  }

  return (
    <CardList
      items={showsEvents ? items : []}
      getKey={getItemKey}
      renderItem={renderItem}
      estimatedItemHeight={110}
      header={
        <Column gap="md" style={styles.section}>
          {children}
        </Column>
      }
      footer={
        <Column style={styles.section}>
          {showsEvents && renderStatus()}
          <Disclaimer />
        </Column>
      }
      isRefreshing={pages.isRefreshing}
      onRefresh={() => void refreshPage()}
      onEndReached={showsEvents ? () => void pages.loadNextPage() : undefined}
      onItemsViewed={markItemsRead}
    />
  );
}

function getItemKey(item: ListItem): string {
  return item.id;
}

function renderItem(item: ListItem): ReactNode {
  return 'companyId' in item ? <StockDates companyId={item.companyId} /> : <EventCard event={item} />;
}

function markItemsRead(items: ListItem[]): void {
  markEventsRead(items.flatMap((item) => ('companyId' in item ? [] : item)));
}

function StockDates({ companyId }: { companyId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Column style={styles.dates}>
      <UpcomingDates heading={t`Upcoming dates`} companyIds={[companyId]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  dates: { paddingBottom: SPACING.lg },
});
