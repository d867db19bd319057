import { getFilingsBehindSince } from '@egx/server/sources/status';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { waitForPipeline } from '../../../dev/tooling/pipeline';
import { clearTables } from '../../support/clear-tables';
import { createFilingRow, createQuoteRow, startExchangeServer } from '../../support/exchange-server';
import { createPoller, createTestFeed } from '../../support/polling';
import { startTestServer } from '../../support/server';

/** A Sunday. The `holidays` table has no day in the following weeks. */
const LAST_SESSION_END = '2027-01-24T14:45:00+02:00';
const NEXT_DAY = '2027-01-25T13:00:00+02:00';

let server, exchange, filingPoller, quotePoller;

beforeAll(async () => {
  server = await startTestServer({ time: LAST_SESSION_END, settings: { LOG_LEVEL: 'silent' } });
  return server.stop;
});

beforeEach(async () => {
  await clearTables(server.db, ['events', 'quotes']);
  server.setTime(LAST_SESSION_END);
  exchange = await startExchangeServer();
  exchange.filings = [createFilingRow(1, { dateStamp: '2027-01-24T14:30:00' })];
  exchange.quotes = [createQuoteRow({ writeTime: '202701241430' })];
  filingPoller = await createPoller(server, createTestFeed({ type: 'egx-filings', url: exchange.url }));
  quotePoller = await createPoller(server, createTestFeed({ type: 'egx-quotes', url: exchange.url }));
  // In place, because the API has its own copy of the runtime.
  server.runtime.feeds.splice(0, Infinity, filingPoller.feed, quotePoller.feed);
  await pollExchangeAt(LAST_SESSION_END);
  exchange.quotes = [];
  return exchange.stop;
});

async function pollExchangeAt(time) {
  server.setTime(time);
  await quotePoller.pollNow();
  await filingPoller.pollNow();
  await waitForPipeline(server.runtime, 30_000);
}

/** The result is cached for each runtime object, so a copy reads the current state. */
function loadFilingsBehindSince() {
  return getFilingsBehindSince({ ...server.runtime });
}

async function fetchMarketState() {
  return (await server.executeQuery('{ marketState }')).data.marketState;
}

describe('on a holiday that the table lacks', () => {
  beforeEach(() => pollExchangeAt(NEXT_DAY));

  test('filings are not behind', async () => {
    expect(await loadFilingsBehindSince()).toBeNull();
  });

  test('the market is closed', async () => {
    expect(await fetchMarketState()).toBe('closed');
  });

  test('editors see that the source is silent', async () => {
    expect((await filingPoller.getStatus()).health).toBe('silent');
  });

  test('the holiday does not count as silence once the next session starts', async () => {
    exchange.quotes = [createQuoteRow({ writeTime: '202701261015' })];
    await pollExchangeAt('2027-01-26T10:30:00+02:00');
    expect(await loadFilingsBehindSince()).toBeNull();
  });
});

describe('filings are behind', () => {
  test('when quotes arrive without filings', async () => {
    exchange.quotes = [createQuoteRow({ writeTime: '202701251245' })];
    await pollExchangeAt(NEXT_DAY);
    expect(await loadFilingsBehindSince()).toEqual(new Date(LAST_SESSION_END));
  });

  test('when only the press reports the session', async () => {
    await pollExchangeAt(NEXT_DAY);
    const title = 'ارتفاع مؤشرات البورصة في مستهل تعاملات اليوم';
    await server.ingestRecords({ items: [{ kind: 'news', title, publishedAt: NEXT_DAY }] });
    expect(await loadFilingsBehindSince()).toEqual(new Date(LAST_SESSION_END));
  });

  test('when the silence is longer than any holiday', async () => {
    await pollExchangeAt('2027-02-02T13:00:00+02:00');
    expect(await loadFilingsBehindSince()).toEqual(new Date(LAST_SESSION_END));
  });
});

describe('prices are outdated', () => {
  test('when filings arrive without quotes', async () => {
    exchange.filings.push(createFilingRow(2, { dateStamp: '2027-01-25T12:00:00' }));
    await pollExchangeAt(NEXT_DAY);
    expect(await fetchMarketState()).toBe('outdated');
  });

  test('when the polls fail', async () => {
    exchange.override = { status: 503 };
    await pollExchangeAt(NEXT_DAY);
    expect(await fetchMarketState()).toBe('outdated');
  });
});
