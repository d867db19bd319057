import { isEqual, uniqBy } from 'es-toolkit';
import { listRecentlyDelistedIsins } from '../market/companies';
import { loadCompanyDirectory } from '../market/company-cache';
import { isRightSymbol, type Company, type CompanyDirectory } from '../model/company';
import type { CompanyRecord } from '../model/market-feed';
import type { Database } from '../platform/db/database';
import { sendNotifications } from '../platform/db/notifications';
import type { Runtime } from '../runtime';
import { applyCompanyRecord, isSameName } from './company-changes';
import type { ListedNames } from './tables';

/**
 * Adds and updates companies by ISIN. An id never changes, so a company keeps its followers and events.
 * Returns the updated directory, which the cache may lack while a concurrent reload is pending.
 */
export async function refreshCompanies(
  { db, companies, now }: Runtime,
  records: CompanyRecord[],
): Promise<CompanyDirectory> {
  const shareRecords = records.filter(({ symbol }) => !isRightSymbol(symbol));
  if (shareRecords.length === 0) return companies.getDirectory();
  const delistedIsins = await listRecentlyDelistedIsins(db, now());
  const uniqueRecords = uniqBy(shareRecords, (record) => record.isin).filter(
    ({ isin }) => !delistedIsins.includes(isin),
  );
  const hasChanges = await db.transaction().execute(async (transaction) => {
    const changedRecords = await storeCompanies(transaction, uniqueRecords);
    if (changedRecords.length === 0) return false;
    // After all updates, since a symbol's previous holder may have a new symbol in the same list.
    for (const record of changedRecords) await delistPreviousSymbolOwner(transaction, record);
    await sendNotifications(transaction, 'companies_changed', ['']);
    return true;
  });
  return hasChanges ? companies.reloadDirectory() : companies.getDirectory();
}

/** Returns the records that added or changed a company. */
async function storeCompanies(db: Database, records: CompanyRecord[]): Promise<CompanyRecord[]> {
  const directory = await loadCompanyDirectory(db);
  const previousNamesByIsin = await replaceListedNames(db, records);
  const changedRecords: CompanyRecord[] = [];
  for (const listedRecord of records) {
    const storedCompany = findCompany(directory, listedRecord);
    const record = storedCompany?.sectorEn ? listedRecord : normalizeSector(listedRecord, directory);
    const company = storedCompany ?? (await insertCompany(db, record));
    const updatedCompany = applyCompanyRecord(company, record, previousNamesByIsin.get(record.isin));
    if (isEqual(updatedCompany, storedCompany)) continue;
    await db.updateTable('companies').set(updatedCompany).where('id', '=', company.id).execute();
    changedRecords.push(record);
  }
  return changedRecords;
}

/** A company that was first seen by its symbol alone has no ISIN to match on. */
function findCompany(directory: CompanyDirectory, { isin, symbol }: CompanyRecord): Company | undefined {
  const symbolOwner = directory.findBySymbol(symbol);
  return directory.findByIsin(isin) ?? (symbolOwner?.isin === null ? symbolOwner : undefined);
}

function insertCompany(db: Database, { isin, symbol }: CompanyRecord): Promise<Company> {
  return db
    .insertInto('companies')
    .values({ id: isin, isin, symbol })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Uses the stored spelling of a known sector, so that one sector does not appear under two names. */
function normalizeSector(record: CompanyRecord, { companies }: CompanyDirectory): CompanyRecord {
  const { sectorEn } = record;
  const peer = sectorEn && companies.find((company) => isSameName(sectorEn, company.sectorEn));
  return peer ? { ...record, sectorAr: peer.sectorAr, sectorEn: peer.sectorEn } : record;
}

/** Stores the names in `records`, and returns the names that were stored before, by ISIN. */
async function replaceListedNames(db: Database, records: CompanyRecord[]): Promise<Map<string, ListedNames>> {
  const storedRows = await db.selectFrom('listedNames').selectAll().execute();
  const rowsByIsin = new Map(storedRows.map((row) => [row.isin, row]));
  const changedRows = records.flatMap(({ isin, nameAr, nameEn }) => {
    const storedRow = rowsByIsin.get(isin);
    const row = {
      isin,
      nameAr: nameAr || storedRow?.nameAr || null,
      nameEn: nameEn || storedRow?.nameEn || null,
    };
    return isEqual(row, storedRow) ? [] : row;
  });
  if (changedRows.length > 0) {
    await db
      .insertInto('listedNames')
      .values(changedRows)
      .onConflict((conflict) =>
        conflict
          .column('isin')
          .doUpdateSet((row) => ({ nameAr: row.ref('excluded.nameAr'), nameEn: row.ref('excluded.nameEn') })),
      )
      .execute();
  }
  return rowsByIsin;
}

/** The exchange can reassign the symbol of a delisted company. */
async function delistPreviousSymbolOwner(db: Database, { isin, symbol }: CompanyRecord): Promise<void> {
  await db
    .updateTable('companies')
    .set({ isListed: false })
    .where('symbol', '=', symbol)
    .where('isin', 'is distinct from', isin)
    .execute();
}
