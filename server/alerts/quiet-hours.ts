import { sql, type RawBuilder } from 'kysely';

/** A condition on a row of `users`. The start is inclusive and the end exclusive. */
export function isInQuietHours(now: Date): RawBuilder<boolean> {
  const localTime = sql`(${now}::timestamptz at time zone time_zone)::time`;
  return sql`case
    when quiet_start is null then false
    when quiet_start < quiet_end then ${localTime} >= quiet_start and ${localTime} < quiet_end
    else ${localTime} >= quiet_start or ${localTime} < quiet_end
  end`;
}
