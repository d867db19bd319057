import { createClient } from 'graphql-ws';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import WebSocket from 'ws';
import { getCompanyId } from '../../support/alerts';
import { startTestServer } from '../../support/server';

const TITLE_BY_IMPORTANCE = {
  1: 'Release Regarding a Disclosure Form',
  2: 'AGM Invitation',
  3: 'Board proposes cash dividend 0.50 EGP',
  4: 'Suspension of Trading on the Shares',
};

const FEED_QUERY = `
  query ($minImportance: Int, $companyIds: [ID!], $kinds: [EventKind!], $ownedCompanyIds: [ID!], $first: Int, $after: String,
    $topic: Topic, $day: Date, $omitsPaperwork: Boolean, $addedAfter: String) {
    feed(minImportance: $minImportance, companyIds: $companyIds, kinds: $kinds, ownedCompanyIds: $ownedCompanyIds, first: $first, after: $after,
      topic: $topic, day: $day, omitsPaperwork: $omitsPaperwork, addedAfter: $addedAfter) {
      events { companies { symbol } }
      nextCursor
    }
  }`;

let server;
beforeEach(async () => {
  server = await startTestServer({ time: '2026-06-17T15:00:00+03:00' });
});
afterEach(() => server.stop());

function createFiling(ticker, importance, dayAndTime) {
  return {
    kind: 'disclosure',
    symbol: ticker,
    title: TITLE_BY_IMPORTANCE[importance],
    publishedAt: `2026-06-${dayAndTime}:00`,
  };
}

async function fetchPage(variables = {}) {
  const { data } = await server.executeQuery(FEED_QUERY, variables);
  const tickers = data.feed.events.map((event) => event.companies[0].symbol.replace('.CA', ''));
  return { tickers, nextCursor: data.feed.nextCursor };
}

async function fetchRemainingTickers(variables = {}) {
  const { tickers, nextCursor } = await fetchPage(variables);
  return nextCursor
    ? [...tickers, ...(await fetchRemainingTickers({ ...variables, after: nextCursor }))]
    : tickers;
}

function ingestRankedFilings() {
  return server.ingestRecords({
    items: [
      createFiling('AAAA', 4, '17T00:10'),
      createFiling('BBBB', 3, '17T11:00'),
      createFiling('CCCC', 3, '17T10:00'),
      createFiling('DDDD', 2, '17T12:00'),
      createFiling('EEEE', 1, '17T13:00'),
      createFiling('FFFF', 4, '16T23:50'),
    ],
  });
}

test.each([
  ['orders by Cairo day, importance and time', {}, ['AAAA', 'BBBB', 'CCCC', 'DDDD', 'FFFF']],
  [
    'ranks an owned stock first among equals',
    { ownedCompanyIds: ['CCCC.CA', 'DDDD.CA'] },
    ['AAAA', 'CCCC', 'BBBB', 'DDDD', 'FFFF'],
  ],
  [
    'includes routine filings on request',
    { minImportance: 1 },
    ['AAAA', 'BBBB', 'CCCC', 'DDDD', 'EEEE', 'FFFF'],
  ],
  ['filters by importance', { minImportance: 4 }, ['AAAA', 'FFFF']],
  ['filters by company', { companyIds: ['DDDD.CA', 'FFFF.CA'] }, ['DDDD', 'FFFF']],
  ['filters by kind', { kinds: ['dividend'] }, ['BBBB', 'CCCC']],
  ['filters by topic', { topic: 'halt' }, ['AAAA', 'FFFF']],
  ['filters by day', { day: '2026-06-16' }, ['FFFF']],
  ['is empty for an empty company list', { companyIds: [] }, []],
])('the feed %s', async (_behavior, variables, expectedTickers) => {
  await ingestRankedFilings();
  expect(await fetchRemainingTickers({ ...variables, first: 1 })).toEqual(expectedTickers);
});

test('later pages are unchanged by events that arrive after the first page', async () => {
  await ingestRankedFilings();
  const { nextCursor } = await fetchPage({ first: 2 });
  await server.ingestRecords({
    items: [createFiling('GGGG', 4, '17T14:00'), createFiling('HHHH', 2, '17T14:00')],
  });
  expect(await fetchRemainingTickers({ after: nextCursor })).toEqual(['CCCC', 'DDDD', 'FFFF']);
});

test('an event that rises above the cursor is not skipped', async () => {
  await ingestRankedFilings();
  const { nextCursor } = await fetchPage({ first: 2 });
  const pressReport = { ...createFiling('CCCC', 3, '17T14:00'), kind: 'news' };
  await server.ingestRecords({
    items: ['first.example', 'second.example'].map((sourceName) => ({ ...pressReport, sourceName })),
  });

  expect((await fetchPage({ first: 1 })).tickers).toEqual(['CCCC']);
  expect(await fetchRemainingTickers({ after: nextCursor })).toEqual(['CCCC', 'DDDD', 'FFFF']);
});

test('omitsPaperwork drops a periodic form and keeps a story of importance 1', async () => {
  const story = {
    ...createFiling('BBBB', 1, '17T10:00'),
    title: 'Release Regarding an Invitation to a Board Meeting',
  };
  await server.ingestRecords({ items: [createFiling('AAAA', 1, '17T11:00'), story] });
  expect(await fetchRemainingTickers({ minImportance: 2 })).toEqual([]);
  expect(await fetchRemainingTickers({ minImportance: 1, omitsPaperwork: true })).toEqual(['BBBB']);
});

test('addedAfter returns the events that arrived after a page, whatever their rank', async () => {
  await ingestRankedFilings();
  const { nextCursor } = await fetchPage({ first: 1 });
  await server.ingestRecords({ items: [createFiling('GGGG', 2, '15T14:00')] });
  expect(await fetchRemainingTickers({ addedAfter: nextCursor })).toEqual(['GGGG']);
});

test('a malformed cursor returns INVALID_INPUT', async () => {
  const { errors } = await server.executeQuery(FEED_QUERY, { after: 'not a cursor' });
  expect(errors).toMatchObject([{ extensions: { code: 'INVALID_INPUT' } }]);
});

test('a subscriber receives a published event', async () => {
  const client = createClient({
    url: `${server.url.replace('http', 'ws')}/graphql`,
    webSocketImpl: WebSocket,
  });
  const results = client.iterate({
    query: 'subscription { eventPublished { importance sources { title } } }',
  });
  const firstResult = results.next();
  // A socket's operations start in order, so this rejection means that the first one is registered.
  await expect(client.iterate({ query: '{ feed { nextCursor } }' }).next()).rejects.toBeDefined();

  await server.ingestRecords({ items: [createFiling('AAAA', 3, '17T14:00')] });

  expect((await firstResult).value.data.eventPublished).toEqual({
    importance: 3,
    sources: [{ title: TITLE_BY_IMPORTANCE[3] }],
  });
  await client.dispose();
});

test("one company's pages include the events that name it second, in order", async () => {
  await server.ingestRecords({
    items: [
      createFiling('COMI.CA', 3, '15T10:00'),
      createFiling('SWDY.CA', 3, '16T10:00'),
      createFiling('JUFO.CA', 3, '16T11:00'),
      createFiling('COMI.CA', 2, '17T10:00'),
    ],
  });
  const [firstId, secondId] = ['SWDY', 'COMI'].map((ticker) => getCompanyId(server, ticker));
  await sql`update feed_entries set company_ids = ${[firstId, secondId]} where company_ids[1] = ${firstId}`.execute(
    server.db,
  );
  expect(await fetchRemainingTickers({ companyIds: [secondId], first: 1 })).toEqual(['COMI', 'SWDY', 'COMI']);
});
