import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { CompanyHistory } from '../model/history';
import type { Runtime } from '../runtime';
import { deriveHistory } from './derive';
import { findHistoryMatters } from './history-matters';

/** More than the companies that the exchange has listed since 2010. */
const MAX_CACHED_HISTORIES = 600;

const cache = new LRUCache<string, { version: string; day: IsoDate; history: CompanyHistory }>({
  max: MAX_CACHED_HISTORIES,
});

/**
 * Returns a history for each of `companyIds`. Once cached, any number of them cost one small statement, which reads
 * their versions, so that a write by any process shows at once.
 */
export async function findHistories(
  { db, companies, now }: Pick<Runtime, 'db' | 'companies' | 'now'>,
  companyIds: readonly string[],
): Promise<Map<string, CompanyHistory>> {
  const day = getMarketDay(now());
  const emptyHistory = deriveHistory([], day);
  const histories = new Map(companyIds.map((companyId) => [companyId, emptyHistory]));
  const versions = await db
    .selectFrom('historyVersions')
    .selectAll()
    .where(sql<boolean>`company_id = any(${companyIds})`)
    .execute();

  const outdatedVersions = new Map<string, string>();
  for (const { companyId, version } of versions) {
    const entry = cache.get(companyId);
    if (entry?.version === version && entry.day === day) histories.set(companyId, entry.history);
    else outdatedVersions.set(companyId, version);
  }

  const mattersByCompany = await findHistoryMatters(db, companies.getDirectory(), [
    ...outdatedVersions.keys(),
  ]);
  for (const [companyId, version] of outdatedVersions) {
    const history = deriveHistory(mattersByCompany.get(companyId) ?? [], day);
    cache.set(companyId, { version, day, history });
    histories.set(companyId, history);
  }
  return histories;
}
