import { loadCompanyDirectory } from '@egx/server/market/company-cache';
import { beforeAll, expect, test } from 'vitest';
import { createQuoteRow, startExchangeServer } from '../../support/exchange-server';
import { createPoller, createTestFeed } from '../../support/polling';
import { startTestServer } from '../../support/server';

const RIGHT_ISIN = 'EGS92991C015';

let server;

beforeAll(async () => {
  server = await startTestServer({ time: '2026-08-16T11:31:00+03:00' });
  const exchange = await startExchangeServer();
  exchange.quotes = [
    createQuoteRow(),
    createQuoteRow({ isin: RIGHT_ISIN, reuters: 'CCAP_r2.CA', name: 'Rights Issue 2', closePrice: 0.55 }),
  ];
  const poller = await createPoller(server, createTestFeed({ type: 'egx-quotes', url: exchange.url }));
  await poller.pollNow();
  exchange.quotes = [createQuoteRow({ writeTime: '202608171130' })];
  await poller.pollNow();
  return () => Promise.all([server.stop(), exchange.stop()]);
});

async function fetchParentAt(time) {
  server.setTime(time);
  const { data } = await server.executeQuery(
    '{ company(id: "CCAP") { quote { last } subscriptionRight { symbol last } } }',
  );
  return data.company;
}

test('a right does not become a company', async () => {
  const directory = await loadCompanyDirectory(server.db);
  expect([directory.findByIsin(RIGHT_ISIN), directory.findBySymbol('CCAP_r2.CA')]).toEqual([
    undefined,
    undefined,
  ]);
});

test('a right is shown with its parent, whose own price it does not replace', async () => {
  expect(await fetchParentAt('2026-08-16T11:45:00+03:00')).toEqual({
    quote: null,
    subscriptionRight: { symbol: 'CCAP_R2.CA', last: 0.55 },
  });
});

test("a right's price is delayed by 15 minutes", async () => {
  expect((await fetchParentAt('2026-08-16T11:44:00+03:00')).subscriptionRight).toBeNull();
});

test('a right is not shown once a session has no quote for it', async () => {
  expect((await fetchParentAt('2026-08-17T11:45:00+03:00')).subscriptionRight).toBeNull();
});
