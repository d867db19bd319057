import { sql, type RawBuilder } from 'kysely';

/** Binds a long list of integers. pg would escape and quote each element as text, which is several times slower. */
export function bindIntegerArray(values: number[]): RawBuilder<number[]> {
  return sql`cast(${`{${values.join()}}`} as integer[])`;
}
