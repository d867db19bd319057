import type { Database } from '../db/database';
import type { NotificationListener } from '../db/notifications';
import { createCompanyDirectory, type CompanyDirectory } from './company';

/** The company table in memory: it has a few hundred rows, and every item and feed page reads it. */
export interface CompanyCache {
  getDirectory(): CompanyDirectory;
  reloadDirectory(): Promise<CompanyDirectory>;
}

export async function loadCompanyDirectory(db: Database): Promise<CompanyDirectory> {
  return createCompanyDirectory(
    await db.selectFrom('companies').selectAll().orderBy('symbol').orderBy('isListed').execute(),
  );
}

export async function createCompanyCache(
  db: Database,
  listener: NotificationListener,
): Promise<CompanyCache> {
  let directory = await loadCompanyDirectory(db);
  let reloadCount = 0;

  async function reloadDirectory(): Promise<CompanyDirectory> {
    const reloadNumber = ++reloadCount;
    const loadedDirectory = await loadCompanyDirectory(db);
    // Concurrent reloads can finish out of order; only the newest one is kept.
    if (reloadNumber === reloadCount) directory = loadedDirectory;
    return loadedDirectory;
  }

  listener.onNotification('companies_changed', reloadDirectory);
  listener.onReconnect(reloadDirectory);
  return { getDirectory: () => directory, reloadDirectory };
}
