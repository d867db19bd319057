import { sql } from 'kysely';
import type { Database } from '../platform/db/database';
import { selectVisibleEntries, type VisibleEntry } from './entries';
import type { CalendarEntryRow } from './tables';

/** Returns, by the id of each known entry, the entry that readers see in its place now, which can be itself or none. */
export async function findSuccessors(
  db: Database,
  entryIds: string[],
): Promise<Map<string, VisibleEntry | undefined>> {
  const rows = await db
    .selectFrom('calendarEntries')
    .selectAll()
    .where(sql<boolean>`id = any(${entryIds}::uuid[])`)
    .execute();
  const eventIds = rows.flatMap(({ eventId }) => eventId ?? []);
  const candidates = await selectVisibleEntries(db)
    .where(
      sql<boolean>`(notice_ids && ${eventIds}::uuid[] or end_date = any(${rows.map(({ endDate }) => endDate)}::date[]))`,
    )
    .execute();
  return new Map(rows.map((row) => [row.id, selectSuccessor(row, candidates)]));
}

/** The entry of a merged event has the survivor's `eventId`. That of a deleted duplicate has its twin's date. */
function selectSuccessor(row: CalendarEntryRow, candidates: VisibleEntry[]): VisibleEntry | undefined {
  const entries = candidates.filter(({ type }) => type === row.type);
  const [companyId] = row.companyIds;
  return (
    entries.find(({ id }) => id === row.id) ??
    entries.find(({ date, companyIds }) => companyId && companyIds[0] === companyId && date === row.date) ??
    entries.find(
      ({ noticeIds, instalmentIndex }) =>
        noticeIds.includes(row.eventId ?? '') && instalmentIndex === row.instalmentIndex,
    )
  );
}
