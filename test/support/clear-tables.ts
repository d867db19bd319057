import { runEventTransaction } from '@egx/server/events/write-lock';
import { lockSearchIndex } from '@egx/server/search/indexing';
import { sql } from 'kysely';

/**
 * Empties `tableNames` and the tables that refer to them. `truncate ... cascade` would do the same, but it
 * syncs new files for each table, and its table locks can deadlock with an active job.
 */
export async function clearTables(db, tableNames) {
  const { rows } = await sql`
    with recursive tables (name) as (
      select unnest(${tableNames}::regclass[])
      union
      select conrelid::regclass from pg_constraint join tables on confrelid = name
    )
    select name::text from tables
  `.execute(db);
  const deletions = rows.map(({ name }) => sql.raw(`deleted_${name} as (delete from ${name})`));
  // One statement, so that foreign keys are checked after all deletions.
  await runEventTransaction(db, async (transaction) => {
    await lockSearchIndex(transaction);
    await sql`with ${sql.join(deletions)} select`.execute(transaction);
  });
}
