import { groupBy, sortBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { MatterUpdate } from '../events/matters/storage';
import type { CompanyDirectory } from '../model/company';
import type { HistoryMatter } from '../model/history';
import type { Matter, MatterTopic } from '../model/matter';
import { findShareLines } from '../model/share-lines';
import type { Database, Transaction } from '../platform/db/database';

const HISTORY_TOPICS: MatterTopic[] = ['results', 'dividend', 'capital'];

/** Returns each company's official matters, oldest first. The share lines of one issuer have the same ones. */
export async function findHistoryMatters(
  db: Database,
  directory: CompanyDirectory,
  companyIds: readonly string[],
): Promise<Map<string, HistoryMatter[]>> {
  if (companyIds.length === 0) return new Map();
  const lineIdsByCompany = new Map(
    companyIds.map((companyId) => [companyId, listLineIds(directory, companyId)]),
  );
  const rows = await db
    .selectFrom('matters')
    .select(['companyId', 'topic', 'stage', 'status', 'terms', 'statements'])
    .where(sql<boolean>`company_id = any(${[...lineIdsByCompany.values()].flat()})`)
    .where('topic', 'in', HISTORY_TOPICS)
    .where('standing', '=', 'official')
    .execute();
  const mattersByLine = groupBy(rows, ({ companyId }) => companyId);
  return new Map(
    [...lineIdsByCompany].map(([companyId, lineIds]) => {
      const matters = lineIds.flatMap((lineId) => mattersByLine[lineId] ?? []);
      return [companyId, sortBy(matters, [({ statements }) => statements[0]?.filedAtMs])];
    }),
  );
}

/** Makes every process derive the changed companies' histories again. */
export async function invalidateHistories(
  transaction: Transaction,
  directory: CompanyDirectory,
  update: MatterUpdate,
): Promise<void> {
  const subjectIds = uniq(listChangedMatters(update).flatMap(({ companyIds }) => companyIds.slice(0, 1)));
  if (subjectIds.length === 0) return;
  await sql`
    insert into history_versions (company_id)
    select distinct unnest(${subjectIds.flatMap((companyId) => listLineIds(directory, companyId))}::text[])
    on conflict (company_id) do update set version = excluded.version
  `.execute(transaction);
}

export function listChangedMatters({ previous, added }: MatterUpdate): Matter[] {
  return [...previous, ...added].filter(
    ({ topic, standing }) => standing === 'official' && HISTORY_TOPICS.includes(topic),
  );
}

function listLineIds(directory: CompanyDirectory, companyId: string): string[] {
  const company = directory.findById(companyId);
  return company ? findShareLines(company, directory).map(({ id }) => id) : [companyId];
}
