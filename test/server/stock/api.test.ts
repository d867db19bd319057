import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

const COMI_ID = 'EGS60121C018';
let server;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-17T12:00:00+03:00' });
  // A quote for each minute of 10:00 to 14:30, whose price is its Cairo time: 1145 at 11:45.
  await sql`
    insert into quotes (company_id, as_of, last, change_pct, currency)
    select ${COMI_ID}, minute at time zone 'Africa/Cairo', to_char(minute, 'HH24MI')::integer, 0, 'EGP'
    from generate_series(timestamp '2026-03-01', '2026-06-17 12:00', '1 minute') as minute
    where minute::time between '10:00' and '14:30' and extract(isodow from minute) not in (5, 6)
  `.execute(server.db);
  await server.ingestRecords({
    items: [
      createFiling('COMI', '04-01', 'Board proposes cash dividend 2.50 EGP'),
      createFiling('COMI', '06-15', 'Suspension of Trading on (COMI.CA)'),
      createFiling('COMI', '06-16', 'Disclosure Form for the BoD and the Shareholders Structure'),
    ],
  });
});
afterAll(() => server.stop());

function createFiling(ticker, monthAndDay, title) {
  return {
    kind: 'disclosure',
    symbol: `${ticker}.CA`,
    title,
    publishedAt: `2026-${monthAndDay}T09:00:00+03:00`,
  };
}

async function fetchStock(selection, id = 'comi') {
  const { data, errors } = await server.executeQuery(`query ($id: ID!) { stock(id: $id) { ${selection} } }`, {
    id,
  });
  expect(errors).toBeUndefined();
  return data.stock;
}

async function fetchPrices(range) {
  const { chart } = await fetchStock(`chart(range: ${range}) { points { last } }`);
  return chart.points.map((point) => point.last);
}

test.each(['day', 'week', 'month', 'quarter', 'year'])('the %s chart ends 15 minutes ago', async (range) => {
  expect((await fetchPrices(range)).at(-1)).toBe(1145);
});

test('the day chart has the last price of each five minutes', async () => {
  expect((await fetchPrices('day')).slice(0, 3)).toEqual([1004, 1009, 1014]);
});

test('the quarter chart has the close of each session, across a clock change', async () => {
  expect(await fetchPrices('quarter')).toEqual([...Array(66).fill(1430), 1145]);
});

test('a sparkline has the last price of each 15 minutes of the session', async () => {
  const { data } = await server.executeQuery(
    'query ($markers: [ReadMarkerInput!]!) { watchedStocks(markers: $markers) { sparkline } }',
    { markers: [COMI_ID, 'unknown'].map((companyId) => ({ companyId, lastReadAt: new Date(0) })) },
  );
  expect(data.watchedStocks).toEqual([{ sparkline: [1014, 1029, 1044, 1059, 1114, 1129, 1144, 1145] }]);
});

test('a share without quotes has an empty chart', async () => {
  const { chart } = await fetchStock('chart { points { last } events { id } }', 'JUFO');
  expect(chart).toEqual({ points: [], events: [] });
});

test('a chart marks only the events of its range, and no routine one', async () => {
  const { chart } = await fetchStock('chart(range: month) { events { topic } }');
  expect(chart.events).toEqual([{ topic: 'halt' }]);
});

test('the event list includes importance 1', async () => {
  const { events } = await fetchStock('events { events { topic } }');
  expect(events.events.map((event) => event.topic)).toEqual(['routine', 'halt', 'dividend']);
});

test('the event list filters by kind', async () => {
  const { events } = await fetchStock('events(kinds: [dividend]) { events { topic } }');
  expect(events.events).toEqual([{ topic: 'dividend' }]);
});

test('an unknown symbol has no stock', async () => {
  expect(await fetchStock('id', 'NONE')).toBeNull();
});

test("a later cancellation withdraws a dividend's terms", async () => {
  await server.ingestRecords({ items: [createFiling('SWDY', '06-14', 'Declares Cash Dividends 1.00 EGP')] });
  await server.ingestRecords({
    items: [createFiling('SWDY', '06-16', 'Cancellation of Cash Dividends 1.00 EGP')],
  });
  const { events } = await fetchStock('events { events { stage hasWithdrawnTerms } }', 'SWDY');
  expect(events.events).toEqual([
    { stage: 'cancelled', hasWithdrawnTerms: false },
    { stage: 'cancelled', hasWithdrawnTerms: true },
  ]);
});
