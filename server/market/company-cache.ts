import { createCompanyDirectory, type CompanyCache, type CompanyDirectory } from '../model/company';
import type { Database } from '../platform/db/database';
import type { NotificationListener } from '../platform/db/notifications';

export async function loadCompanyDirectory(db: Database): Promise<CompanyDirectory> {
  return createCompanyDirectory(
    await db.selectFrom('companies').selectAll().orderBy('symbol').orderBy('isListed').execute(),
  );
}

/** Bypasses the cache if it lacks one of `companyIds`, which another process may have just registered. */
export async function getCompleteDirectory(
  db: Database,
  cache: CompanyCache,
  companyIds: string[],
): Promise<CompanyDirectory> {
  const directory = cache.getDirectory();
  return companyIds.every((companyId) => directory.findById(companyId))
    ? directory
    : loadCompanyDirectory(db);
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
