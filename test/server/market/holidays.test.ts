import { isTradingDay } from '@egx/rules/trading-calendar';
import { loadTradingCalendar, seedBundledHolidays } from '@egx/server/market/holidays';
import { beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

let db;

beforeAll(async () => {
  const server = await startTestServer();
  db = server.db;
  return server.stop;
});

test('a new database has the bundled holidays', async () => {
  expect(isTradingDay('2027-01-07', await loadTradingCalendar(db))).toBe(false);
});

test('seeding again does not restore a deleted holiday', async () => {
  await db.deleteFrom('holidays').where('day', '=', '2026-10-08').execute();
  await seedBundledHolidays(db);
  expect(isTradingDay('2026-10-08', await loadTradingCalendar(db))).toBe(true);
});

test('seeding again keeps an edited holiday', async () => {
  await db.updateTable('holidays').set({ earlyCloseTime: '13:30' }).where('day', '=', '2026-03-19').execute();
  await seedBundledHolidays(db);
  expect((await loadTradingCalendar(db)).get('2026-03-19').earlyCloseTime).toBe('13:30');
});
