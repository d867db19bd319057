import { isEqual, zipWith } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { FingerprintedItem } from '../events/joining/join-items';
import type { CompanyDirectory } from '../model/company';
import { groupByReport } from '../model/source-item';
import type { Database } from '../platform/db/database';
import { READER_VERSION } from '../reading/version';
import { analyzeReports, type ReportAnalysis } from './analysis';

/** `rowVersion` is PostgreSQL's `xmin`, which every update of the row changes. */
type VersionedItem = FingerprintedItem & { rowVersion: string };
type ItemVersion = Pick<VersionedItem, 'id' | 'publisher' | 'sourceId' | 'rowVersion'>;
type StoredReport = Omit<VersionedItem, 'reading' | 'fingerprint'>[];

export interface ReadReport {
  /** The language versions, each with its new reading. */
  items: VersionedItem[];
  hasUnregisteredIssuer: boolean;
}

/** Returns every language version of each item's report, in the order of `itemIds`. */
export function loadReports(db: Database, itemIds: string[]): Promise<StoredReport[]> {
  return selectReports(db, itemIds, sql`version.*`);
}

export function toReadReports(reports: StoredReport[], analyses: ReportAnalysis[]): ReadReport[] {
  return zipWith(reports, analyses, (versions, { fingerprints, hasUnregisteredIssuer }) => ({
    items: zipWith(versions, fingerprints, (item, fingerprint) => ({
      ...item,
      reading: fingerprint.reading,
      readerVersion: READER_VERSION,
      fingerprint,
    })),
    hasUnregisteredIssuer,
  }));
}

/** Reads again each report that a poll or another worker has changed since it was loaded. */
export async function replaceStaleReports(
  db: Database,
  reports: ReadReport[],
  directory: CompanyDirectory,
): Promise<ReadReport[]> {
  const currentVersions = await selectReports(
    db,
    listFirstItemIds(reports),
    sql`version.id, version.publisher, version.source_id`,
  );
  const staleReports = reports.filter(
    ({ items }, index) => !isEqual(listRowVersions(items), listRowVersions(currentVersions[index] ?? [])),
  );
  if (staleReports.length === 0) return reports;
  const storedReports = await loadReports(db, listFirstItemIds(staleReports));
  return [
    ...reports.filter((report) => !staleReports.includes(report)),
    ...toReadReports(storedReports, await analyzeReports(storedReports, directory)),
  ];
}

async function selectReports<Row extends ItemVersion>(
  db: Database,
  itemIds: string[],
  columns: RawBuilder<unknown>,
): Promise<Row[][]> {
  const { rows } = await sql<Row>`
    select ${columns}, version.xmin as row_version
    from (
      select publisher, source_id, min(position) as position
      from unnest(${itemIds}::uuid[]) with ordinality as requested (id, position) join source_items using (id)
      group by publisher, source_id
    ) as report
    join source_items as version using (publisher, source_id)
    order by position, lang
  `.execute(db);
  return groupByReport(rows);
}

function listFirstItemIds(reports: ReadReport[]): string[] {
  return reports.flatMap(({ items }) => items[0]?.id ?? []);
}

function listRowVersions(items: ItemVersion[]): string[] {
  return items.map(({ id, rowVersion }) => `${id} ${rowVersion}`);
}
