import { runEventTransaction } from '@egx/server/events/write-lock';
import { refreshEvents } from '@egx/server/pipeline/pipeline';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { clearTables } from '../../support/clear-tables';
import { startTestServer } from '../../support/server';

const DIVIDEND = {
  kind: 'disclosure',
  symbol: 'COMI.CA',
  title: 'Board proposes cash dividend 0.50 EGP',
  publishedAt: '2026-06-16T12:00:00+03:00',
};
const NEXT_DAY = '2026-06-17T12:00:00+03:00';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: DIVIDEND.publishedAt });
  return server.stop;
});
beforeEach(async () => {
  server.setTime(DIVIDEND.publishedAt);
  await clearTables(server.db, ['events', 'quotes']);
  await server.ingestRecords({ items: [DIVIDEND] });
  server.setTime(NEXT_DAY);
});

async function rescoreWithPrices(pricesByTime) {
  const quotes = Object.entries(pricesByTime).map(([time, last]) => ({
    symbol: DIVIDEND.symbol,
    last,
    changePct: 0,
    asOf: `2026-06-${time}`,
  }));
  await server.ingestRecords({ quotes });
  const eventQuery = server.db.selectFrom('events').selectAll();
  const { id } = await eventQuery.executeTakeFirstOrThrow();
  await runEventTransaction(server.db, (transaction) => refreshEvents(transaction, server.runtime, [id]));
  return eventQuery.executeTakeFirstOrThrow();
}

test("a later fall in the price does not raise a dividend's importance", async () => {
  expect((await rescoreWithPrices({ '16T11:00': 20, '17T11:00': 5 })).importance).toBe(3);
});

test('a yield uses the latest quote that was 15 minutes old when the filing was published', async () => {
  const { whyEn } = await rescoreWithPrices({ '16T11:00': 20, '16T11:45': 25, '16T11:46': 50 });
  expect(whyEn).toContain('2% of the share price of EGP 25 on 16 June');
});

test('a filing that is older than every quote uses the first quote', async () => {
  const { whyEn } = await rescoreWithPrices({ '17T10:00': 25, '17T11:00': 50 });
  expect(whyEn).toContain('2% of the share price of EGP 25 on 17 June');
});

test('a first quote is not used until it is 15 minutes old', async () => {
  expect((await rescoreWithPrices({ '17T11:46': 25 })).whyEn).not.toContain('share price');
});
