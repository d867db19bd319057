import { setImmediate } from 'node:timers/promises';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { CompanyHistory } from '../model/history';
import type { Runtime } from '../runtime';
import { deriveHistory } from './derive';
import { findHistoryMatters } from './history-matters';

/** More than the companies that the exchange has listed since 2010. */
const MAX_CACHED_HISTORIES = 600;

type HistoryRuntime = Pick<Runtime, 'db' | 'companies' | 'now'>;
type Histories = Map<string, CompanyHistory>;

interface HistoryVersion {
  companyId: string;
  version: string;
}

interface CacheEntry {
  version: string;
  day: IsoDate;
  history: CompanyHistory;
}

const cache = new LRUCache<string, CacheEntry>({ max: MAX_CACHED_HISTORIES });
/** By version, so that the taps on one alert share one derivation. */
const pendingDerivations = new Map<string, Promise<Histories>>();

/**
 * Returns a history for each of `companyIds`. Once cached, any number of them cost one small statement, which reads
 * their versions, so that a write by any process shows at once.
 */
export async function findHistories(
  runtime: HistoryRuntime,
  companyIds: readonly string[],
): Promise<Histories> {
  const day = getMarketDay(runtime.now());
  const emptyHistory = deriveHistory([], day);
  const histories = new Map(companyIds.map((companyId) => [companyId, emptyHistory]));
  const versions = await runtime.db
    .selectFrom('historyVersions')
    .selectAll()
    .where(sql<boolean>`company_id = any(${companyIds})`)
    .execute();

  const outdatedVersions: HistoryVersion[] = [];
  for (const { companyId, version } of versions) {
    const entry = cache.get(companyId);
    if (entry?.version === version && isValidOn(entry, day)) histories.set(companyId, entry.history);
    else outdatedVersions.push({ companyId, version });
  }

  const newVersions = outdatedVersions.filter(({ version }) => !pendingDerivations.has(version));
  if (newVersions.length > 0) startDerivation(runtime, newVersions, day);
  await Promise.all(
    outdatedVersions.map(async ({ companyId, version }) => {
      histories.set(companyId, (await pendingDerivations.get(version))?.get(companyId) ?? emptyHistory);
    }),
  );
  return histories;
}

/** Only a proposal, which expires, and a share change that is still to come make a history depend on the day. */
function isValidOn({ day, history }: CacheEntry, today: IsoDate): boolean {
  if (today <= day) return today === day;
  return !history.proposedDividend && history.shareChanges.every(({ exDate }) => exDate <= day);
}

function startDerivation(runtime: HistoryRuntime, versions: HistoryVersion[], day: IsoDate): void {
  const derivation = deriveHistories(runtime, versions, day).finally(() => {
    for (const { version } of versions) pendingDerivations.delete(version);
  });
  for (const { version } of versions) pendingDerivations.set(version, derivation);
}

async function deriveHistories(
  { db, companies }: HistoryRuntime,
  versions: HistoryVersion[],
  day: IsoDate,
): Promise<Histories> {
  const companyIds = versions.map(({ companyId }) => companyId);
  const mattersByCompany = await findHistoryMatters(db, companies.getDirectory(), companyIds);
  const histories: Histories = new Map();
  for (const { companyId, version } of versions) {
    const history = deriveHistory(mattersByCompany.get(companyId) ?? [], day);
    cache.set(companyId, { version, day, history });
    histories.set(companyId, history);
    // After a start, the whole market at once would block the event loop.
    await setImmediate();
  }
  return histories;
}
