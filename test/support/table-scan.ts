import { sql } from 'kysely';

/** Returns the names of the tables, in any schema, with a row whose text form contains `text`. */
export async function findTablesContaining(db, text) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name
  `.execute(db);
  const tableNames = [];
  for (const { name } of tables) {
    const { rows } =
      await sql`select from ${sql.raw(name)} as scanned where strpos(scanned::text, ${text}) > 0 limit 1`.execute(
        db,
      );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
