import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { sql } from 'kysely';
import { executePrepared } from '../platform/db/prepared';
import { createSharedLoader } from '../platform/loader';
import type { Runtime } from '../runtime';
import type { EventVersion } from './event-cache';

interface HeadEntry extends EventVersion {
  snapshotId: number;
  entryId: number;
  /** Equal for the entries of one day and importance, within which ownership decides. */
  groupRank: number;
  companyIds: string[];
}

/** Loads every entry that can be on some user's first page, by minimum importance. */
export const loadFeedHead = createSharedLoader(async (runtime: Runtime, importances: readonly number[]) => {
  const heads = importances.map(
    async (importance) => [importance, await listHeadEntries(runtime, importance)] as const,
  );
  return new Map(await Promise.all(heads));
});

async function listHeadEntries(runtime: Runtime, minImportance: number): Promise<HeadEntry[]> {
  const query = sql<HeadEntry>`
    select id as "entryId", event_id as "eventId", row_version as "rowVersion", company_ids as "companyIds",
      (select max(id) from feed_entries) as "snapshotId",
      rank() over (order by day desc, importance desc)::integer as "groupRank"
    from (
      select entry.*, events.xmin as row_version
      from feed_entries as entry join events on events.id = entry.event_id
      where status = 'published' and entry.importance >= ${minImportance} and superseded_by is null
      order by entry.day desc, entry.importance desc
      fetch first ${sql.lit(DEFAULT_PAGE_SIZE + 1)} rows with ties
    ) as head
    order by day desc, importance desc, company_size desc, ranked_at desc, id desc
  `;
  return (await executePrepared(runtime, query)).rows;
}
