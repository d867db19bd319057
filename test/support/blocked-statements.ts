import { sql } from 'kysely';

/** Counts the statements on the server's database that wait for a lock. */
export async function countBlockedStatements({ db }) {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await query.execute(db)).rows.length;
}
