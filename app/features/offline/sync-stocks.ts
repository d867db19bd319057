import { DAY_MS } from '@egx/rules/durations';
import { EXPLAINED_IMPORTANCE } from '@egx/rules/events';
import { getMarketDay } from '@egx/rules/market-time';
import { getMonthStart } from '@egx/rules/months';
import {
  OfflineStockQuery,
  removeStocksExcept,
  saveStock,
  useStockStore,
} from '../../components/history/stock-store';
import { useEventStore } from '../event/event-store';
import type { QueryFetcher } from './sync-events';

/** Years and dividends are saved whole, and quarters for this long. */
const SAVED_MONTH_COUNT = 36;

/** Saves the page of each of `companyIds` once a day, and again after an important event of its company. */
export async function syncStocks(fetchData: QueryFetcher, companyIds: readonly string[]): Promise<void> {
  await removeStocksExcept(companyIds);
  const since = getMonthStart(getMarketDay(new Date()), -SAVED_MONTH_COUNT);
  for (const id of companyIds.filter(isOutdated))
    await saveStock(id, await fetchData(OfflineStockQuery, { id, since }));
}

function isOutdated(companyId: string): boolean {
  const savedAtMs = useStockStore.getState().rows[companyId]?.savedAtMs ?? 0;
  const hasNewerEvent = useEventStore
    .getState()
    .events.some(
      ({ card }) =>
        card.importance >= EXPLAINED_IMPORTANCE &&
        card.companies.some(({ id }) => id === companyId) &&
        Date.parse(card.rankedAt) > savedAtMs,
    );
  return hasNewerEvent || Math.abs(Date.now() - savedAtMs) >= DAY_MS;
}
