import { composeBriefing } from '@egx/server/briefing/briefing';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { getCompanyId } from '../../support/alerts';
import { saveEntry } from '../../support/calendar';
import { createBonusFiling, createDividendFiling } from '../../support/history';
import { createPoller } from '../../support/polling';
import { insertPublishedEvents } from '../../support/published-events';
import { startTestServer } from '../../support/server';
import { createQuote, createUncachedRuntime, NOW } from './support';

const LAST_VISIT = '2026-06-11T16:00:00+03:00';
const PREVIOUS_CLOSE = { asOf: '2026-06-16T14:30' };

let server;
let healthyFeed;
beforeAll(async () => {
  server = await startTestServer({ time: NOW, settings: { LOG_LEVEL: 'silent' } });
  healthyFeed = await createPolledFeed('filings', { hasFilings: true });
});
beforeEach(() => server.setTime(NOW));
afterAll(() => server.stop());

async function createPolledFeed(name, fields) {
  const feed = { name, pollIntervalMs: 1000, fetchBatch: async () => ({ items: [], quotes: [] }), ...fields };
  await (await createPoller(server, feed)).pollNow(3);
  return feed;
}

function createFailingFeed(name, fields) {
  return createPolledFeed(name, {
    ...fields,
    fetchBatch: () => Promise.reject(new Error('Connection reset')),
  });
}

function fetchBriefing(ticker, { lastReadAt = LAST_VISIT, feeds = [healthyFeed] } = {}) {
  const marker = { companyId: getCompanyId(server, ticker), lastReadAt: new Date(lastReadAt) };
  return composeBriefing(createUncachedRuntime(server, { feeds }), [marker]);
}

async function fetchMove(ticker, options = {}) {
  return (await fetchBriefing(ticker, options)).stocks[0].largeMove;
}

function ingestMove(ticker, changePct, items = []) {
  return server.ingestRecords({
    items,
    quotes: [createQuote(ticker, 0, PREVIOUS_CLOSE), createQuote(ticker, changePct)],
  });
}

function createDividend(ticker, perShare, cutOffDate) {
  return createDividendFiling(ticker, '2026-06-01', {
    couponNumber: 4,
    perShare,
    cutOffDate,
    paymentDate: '2026-07-20',
  });
}

function createStatement(ticker, publishedAt) {
  return {
    kind: 'disclosure',
    symbol: ticker,
    title: 'Release Regarding a New Production Line',
    publishedAt,
  };
}

describe('news', () => {
  test('a guest gets the five most important events and the count of all', async () => {
    await insertPublishedEvents(
      server,
      [2, 2, 4, 1, 3, 2].map((importance) => ({ symbol: 'COMI', importance })),
    );
    const { data } = await server.executeQuery(
      'query ($markers: [ReadMarkerInput!]!) { briefing(markers: $markers) { stocks { eventCount events { importance } } } }',
      { markers: [{ companyId: getCompanyId(server, 'COMI'), lastReadAt: LAST_VISIT }] },
    );
    expect(data.briefing.stocks).toEqual([
      { eventCount: 6, events: [4, 3, 2, 2, 2].map((importance) => ({ importance })) },
    ]);
  });

  test('has the time of the last poll while the sources are healthy', async () => {
    expect(await fetchBriefing('COMI')).toMatchObject({ checkedAt: new Date(NOW), isPressBehind: false });
  });

  test('has no check time while the exchange cannot be polled', async () => {
    const feeds = [await createFailingFeed('failing filings', { hasFilings: true })];
    expect((await fetchBriefing('COMI', { feeds })).checkedAt).toBeNull();
  });

  test('reports a failing press source', async () => {
    const feeds = [healthyFeed, await createFailingFeed('failing press', { hasArticles: true })];
    expect((await fetchBriefing('COMI', { feeds })).isPressBehind).toBe(true);
  });
});

describe('deadlines', () => {
  test.each([
    ['lists a cut-off within a week', 'JUFO', '2026-06-24', 1],
    ['omits a later cut-off', 'DOMT', '2026-06-25', 0],
    ["omits today's cut-off after the close", 'EFID', '2026-06-17', 0],
  ])('%s', async (_behavior, ticker, cutOffDate, expectedCount) => {
    await server.ingestRecords({ items: [createDividend(ticker, 1, cutOffDate)] });
    expect((await fetchBriefing(ticker)).deadlines).toHaveLength(expectedCount);
  });
});

describe('a large move', () => {
  test.each([
    ['ABUK', -5, -5],
    ['MFPC', 4.99, undefined],
  ])('of %s by %d%% is reported as %s', async (ticker, changePct, expected) => {
    await ingestMove(ticker, changePct);
    expect((await fetchMove(ticker))?.changePct).toBe(expected);
  });

  test('is withheld for 15 minutes', async () => {
    await ingestMove('EAST', -8);
    server.setTime('2026-06-17T14:44:00+03:00');
    expect(await fetchMove('EAST')).toBeUndefined();
  });

  test('of an earlier session is reported if it followed the last visit', async () => {
    await server.ingestRecords({
      quotes: [createQuote('ETEL', -10, { asOf: '2026-06-14T14:30' }), createQuote('ETEL', 1)],
    });
    expect(await fetchMove('ETEL')).toMatchObject({ day: '2026-06-14', changePct: -10 });
    expect(await fetchMove('ETEL', { lastReadAt: '2026-06-14T15:00:00+03:00' })).toBeUndefined();
  });

  test('is absent for a marker in a year of five digits', async () => {
    expect(await fetchMove('ABUK', { lastReadAt: '+010000-01-01T00:00:00Z' })).toBeUndefined();
  });

  test('compares the volume with the median of the month before', async () => {
    const pastQuotes = range(5).map((index) =>
      createQuote('SWDY', 0, { asOf: `2026-06-0${index + 1}T14:30`, volume: 10 ** index }),
    );
    await server.ingestRecords({ quotes: [...pastQuotes, createQuote('SWDY', 6, { volume: 320 })] });
    expect((await fetchMove('SWDY')).volumeRatio).toBe(3.2);
  });

  test("compares with the median of the sector's other shares", async () => {
    await server.ingestRecords({
      quotes: [createQuote('TMGH', -9), createQuote('PHDC', -1), createQuote('OCDI', -2)],
    });
    expect((await fetchMove('TMGH')).sectorChangePct).toBe(-1.5);
  });

  test('says until when nothing was filed since the previous close', async () => {
    await ingestMove('FWRY', -7, [createStatement('FWRY', '2026-06-16T12:00')]);
    expect(await fetchMove('FWRY')).toMatchObject({ filedEventIds: [], unfiledUntil: new Date(NOW) });
  });

  test('names a filing of the evening before', async () => {
    await ingestMove('EFIH', -7, [createStatement('EFIH', '2026-06-16T16:00')]);
    expect(await fetchMove('EFIH')).toMatchObject({
      filedEventIds: [expect.any(String)],
      unfiledUntil: null,
    });
  });

  test('does not say that nothing was filed while a filing waits for review', async () => {
    await ingestMove('HRHO', -7, [createStatement('HRHO', '2026-06-17T11:00')]);
    await sql`update events set status = 'pending' where id in (select event_id from source_items where symbol = 'HRHO.CA')`.execute(
      server.db,
    );
    expect((await fetchMove('HRHO')).unfiledUntil).toBeNull();
  });
});

describe('an ex-date', () => {
  test('of a dividend is not a fall', async () => {
    await ingestMove('SKPC', -9, [createDividend('SKPC', 8, '2026-06-16')]);
    expect(await fetchMove('SKPC')).toBeUndefined();
  });

  test('leaves the fall that exceeds the dividend', async () => {
    await ingestMove('AMOC', -9, [createDividend('AMOC', 2, '2026-06-16')]);
    expect(await fetchMove('AMOC')).toMatchObject({ changePct: -7, isExDividend: true });
  });

  test('of bonus shares is not a fall', async () => {
    const terms = { shareRatio: 0.25, cutOffDate: '2026-06-16', exDate: '2026-06-17' };
    await ingestMove('ORWE', -20, [createBonusFiling('ORWE', '2026-06-01', terms)]);
    expect(await fetchMove('ORWE')).toBeUndefined();
  });

  test('with unknown terms is not a fall', async () => {
    await saveEntry(server, {
      type: 'rights_cutoff',
      companyId: getCompanyId(server, 'CCAP'),
      date: '2026-06-16',
    });
    await ingestMove('CCAP', -12);
    expect(await fetchMove('CCAP')).toBeUndefined();
  });
});
