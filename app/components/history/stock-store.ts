import AsyncStorage from '@react-native-async-storage/async-storage';
import { pick } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { countBytes, createCacheStore } from '../../stores/cache-store';
import { StockHistoryFragment } from './history-data';

const ROW_KEY_PREFIX = 'cache/stock/';
/** Enough for 100 stocks of average size. Android allows all stores 6 MB together. */
const MAX_TOTAL_BYTES = 1_500_000;

export const KeyFiguresFragment = graphql(`
  fragment KeyFigures on Company {
    id
    isEgx30
    isEgx70
    isInShariaIndex
    quote {
      last
      currency
      asOf
      high
      low
      volume
      marketValue
    }
  }
`);

export const OfflineStockQuery = graphql(
  `
    query OfflineStock($id: ID!, $since: Date) {
      company(id: $id) {
        ...KeyFigures
      }
      stock(id: $id) {
        id
        chart(range: month) {
          range
          isAdjusted
          points {
            asOf
            last
          }
        }
      }
      companyHistory(companyId: $id) {
        ...StockHistory
      }
    }
  `,
  [KeyFiguresFragment, StockHistoryFragment],
);

type OfflineStock = ResultOf<typeof OfflineStockQuery>;

/** Lists the followed stocks that are saved, by company id. Each has its own row, which is read when it is opened. */
export const useStockStore = createCacheStore<{
  rows: Record<string, { savedAtMs: number; byteCount: number }>;
}>('stocks', OfflineStockQuery, { rows: {} });

export function useOfflineStock(companyId: string): OfflineStock | undefined {
  const savedAtMs = useStockStore(({ rows }) => rows[companyId]?.savedAtMs);
  const [stock, setStock] = useState<OfflineStock>();
  useEffect(() => {
    if (savedAtMs) readStock(companyId).then(setStock, () => setStock(undefined));
  }, [companyId, savedAtMs]);
  return savedAtMs && stock?.company?.id === companyId ? stock : undefined;
}

/** A stock that exceeds the total size is listed without a row, so that it is not downloaded again at once. */
export async function saveStock(companyId: string, stock: OfflineStock): Promise<void> {
  const json = JSON.stringify(stock, (key, value: unknown) => (key === '__typename' ? undefined : value));
  const otherRows = Object.entries(useStockStore.getState().rows).filter(([id]) => id !== companyId);
  const totalByteCount = otherRows.reduce((total, [, row]) => total + row.byteCount, countBytes(json));
  const storedJson = totalByteCount <= MAX_TOTAL_BYTES ? json : '';
  await AsyncStorage.setItem(ROW_KEY_PREFIX + companyId, storedJson);
  const row = { savedAtMs: Date.now(), byteCount: countBytes(storedJson) };
  useStockStore.setState(({ rows }) => ({ rows: { ...rows, [companyId]: row } }));
}

export async function removeStocksExcept(companyIds: readonly string[]): Promise<void> {
  useStockStore.setState(({ rows }) => ({ rows: pick(rows, companyIds) }));
  const unusedKeys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(ROW_KEY_PREFIX) && !companyIds.includes(key.slice(ROW_KEY_PREFIX.length)),
  );
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
}

async function readStock(companyId: string): Promise<OfflineStock | undefined> {
  const json = await AsyncStorage.getItem(ROW_KEY_PREFIX + companyId);
  return json ? (JSON.parse(json) as OfflineStock) : undefined;
}
