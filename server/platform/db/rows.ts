import { mapKeys, memoize, snakeCase } from 'es-toolkit';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Tables } from './tables';

const getColumnName = memoize(snakeCase);

/**
 * Binds `rows` as a relation with the columns of `table`; an absent column is null. As one JSON parameter, a large
 * batch is several times cheaper to build and to plan than a `values` list.
 */
export function bindRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly Partial<Selectable<Tables[Table]>>[],
): RawBuilder<unknown> {
  const records = rows.map((row) => mapKeys(row, (_value, field) => getColumnName(String(field))));
  return sql`jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

/** Drops `undefined` properties, so that the value compares equal to its stored copy. */
export function toStoredJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
