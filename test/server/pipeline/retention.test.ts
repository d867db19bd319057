import { DAY_MS } from '@egx/rules/durations';
import { CHART_SAMPLINGS, findPriceSeries } from '@egx/server/market/price-history';
import { findDelayedQuotes, storeQuotes } from '@egx/server/market/quotes';
import { retentionQueue } from '@egx/server/pipeline/retention';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getCompanyId } from '../../support/alerts';
import { startTestServer } from '../../support/server';

const NOW = new Date('2026-08-16T13:00:00Z');

let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
afterAll(() => server.stop());

function getPastTime(dayCount) {
  return new Date(NOW.getTime() - dayCount * DAY_MS);
}

async function applyRetention() {
  await retentionQueue.handleJobs(server.runtime, [{}]);
}

async function listColumn(table, column, filter = {}) {
  const rows = await server.db
    .selectFrom(table)
    .select(column)
    .where((row) => row.and(filter))
    .orderBy(column)
    .execute();
  return rows.map((row) => row[column]);
}

/** Stores an opening quote of 1 and a closing quote of 2 for each age in days. */
async function storeSessions(ticker, ages) {
  const quote = { companyId: getCompanyId(server, ticker), changePct: 0, currency: 'EGP' };
  const quotes = ages.flatMap((age) => [
    { ...quote, asOf: getPastTime(age + 0.2), last: 1 },
    { ...quote, asOf: getPastTime(age + 0.1), last: 2 },
  ]);
  await storeQuotes(server.db, quotes);
  return quote.companyId;
}

async function loadCharts(companyId) {
  const quotes = [...(await findDelayedQuotes(server.db, [companyId], NOW)).values()];
  return Promise.all(
    Object.values(CHART_SAMPLINGS).map((sampling) => findPriceSeries(server.db, quotes, sampling)),
  );
}

test('keeps all recent quotes, and the close of every older day', async () => {
  const companyId = await storeSessions('COMI', [800, 20, 0]);
  await applyRetention();
  expect(await listColumn('quotes', 'asOf', { companyId })).toEqual([800.1, 20.1, 0.2, 0.1].map(getPastTime));
});

test('changes no chart, even of a share that last traded long ago', async () => {
  const companyId = await storeSessions('ETEL', [460, 200, 120, 106, 100]);
  const expectedCharts = await loadCharts(companyId);
  await applyRetention();
  expect(await loadCharts(companyId)).toEqual(expectedCharts);
});

test('deletes a feed entry only if it was superseded over a week ago', async () => {
  const { id: eventId } = await server.db
    .insertInto('events')
    .values({ reading: {}, standing: 'official', firstSeenAt: NOW, rankedAt: NOW })
    .returning('id')
    .executeTakeFirstOrThrow();
  const entry = { eventId, day: '2026-07-01', importance: 3, kind: 'other', companyIds: [] };
  await server.db
    .insertInto('feedEntries')
    .values([
      { ...entry, rankedAt: getPastTime(30), supersededBy: 2 },
      { ...entry, rankedAt: getPastTime(20), supersededBy: 3 },
      { ...entry, rankedAt: getPastTime(1), supersededBy: null },
    ])
    .execute();
  await applyRetention();
  expect(await listColumn('feedEntries', 'id')).toEqual([2, 3]);
});

test('keeps the log of an alert for the 180 days in which a follow-up can join its thread', async () => {
  for (const age of [181, 179]) {
    const { id: alertId } = await server.db
      .insertInto('alerts')
      .values({ kind: 'event', notificationId: `${age}`, expiresAt: getPastTime(age) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await server.db
      .insertInto('alertLog')
      .values({ alertId, qualifiedAt: getPastTime(age), userId: 1, batchId: 1, lang: 'en', result: 'sent' })
      .execute();
  }
  await applyRetention();
  expect(await listColumn('alertLog', 'qualifiedAt')).toEqual([getPastTime(179)]);
});

test('deletes a rejected record after 30 days', async () => {
  const record = { feedName: 'paper', reason: 'invalid', excerpt: '' };
  await server.db
    .insertInto('rejectedRecords')
    .values([31, 29].map((age) => ({ ...record, digest: `${age}`, receivedAt: getPastTime(age) })))
    .execute();
  await applyRetention();
  expect(await listColumn('rejectedRecords', 'receivedAt')).toEqual([getPastTime(29)]);
});
