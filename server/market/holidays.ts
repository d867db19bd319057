import { readFile } from 'node:fs/promises';
import type { IsoDate } from '@egx/rules/market-time';
import { createTradingCalendar, type TradingCalendar } from '@egx/rules/trading-calendar';
import { parse } from 'csv-parse/sync';
import type { Database } from '../platform/db/database';
import { resolveServerPath } from '../platform/paths';

export async function seedBundledHolidays(db: Database): Promise<void> {
  const csv = await readFile(resolveServerPath('data/holidays.csv'));
  await addHolidaysOnce(
    db,
    parse<{ day: IsoDate }>(csv, { columns: true }).map(({ day }) => day),
  );
}

/** Adds each of `days` only the first time, so an operator's later edit or deletion is kept. */
export async function addHolidaysOnce(db: Database, days: IsoDate[]): Promise<void> {
  await db
    .with('newDays', (query) =>
      query
        .insertInto('seededHolidays')
        .values(days.map((day) => ({ day })))
        .onConflict((conflict) => conflict.doNothing())
        .returning('day'),
    )
    .insertInto('holidays')
    .columns(['day'])
    .expression((query) => query.selectFrom('newDays').select('day'))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function loadTradingCalendar(db: Database): Promise<TradingCalendar> {
  return createTradingCalendar(await db.selectFrom('holidays').selectAll().execute());
}
