import { TOPICS } from '@egx/rules/events';
import { getReviewPage } from '@egx/server/review/lists';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { INVENTED_ISSUERS, MARSA, SANABEL, WAHA } from '../../dev/sample-market/issuers';
import { startDevServer } from '../../dev/stand-ins/dev-server';
import { createSampleMarket } from '../../dev/stand-ins/markets';
import { createDatabaseName, dropDatabase } from '../../dev/tooling/databases';

const databaseName = createDatabaseName('test');
let server, items, events;

beforeAll(async () => {
  const market = createSampleMarket(() => new Date('2027-01-08T12:00:00+02:00'));
  server = await startDevServer({ databaseName, market, settings: { PORT: '0' } });
  const { db } = server.runtime;
  items = await db.selectFrom('sourceItems').selectAll().execute();
  events = await db
    .selectFrom('events')
    .selectAll()
    .where('status', '=', 'published')
    .orderBy('rankedAt', 'desc')
    .execute();
});

afterAll(async () => {
  await server?.stop();
  await dropDatabase(databaseName);
});

function findEvents(issuer, topic) {
  return events.filter(({ reading }) => reading.companyIds.includes(issuer.isin) && reading.topic === topic);
}

test('the sample market covers every topic', () => {
  expect(new Set(items.map(({ reading }) => reading.topic))).toEqual(new Set(TOPICS));
});

test('the tender offer and its three reports are one event', () => {
  expect(findEvents(WAHA, 'deal')).toMatchObject([{ importance: 5, sourceCount: 4 }]);
});

test("today's dividend has upcoming dates", () => {
  const facts = { perShare: 1.9, cutOffDate: '2027-01-19', exDate: '2027-01-20', paymentDate: '2027-01-24' };
  expect(findEvents(SANABEL, 'dividend')[0]).toMatchObject({ reading: { facts }, sourceCount: 3 });
});

test("today's dividend is compared with last year's", () => {
  expect(findEvents(SANABEL, 'dividend')[0].whyEn).toContain('more than last year’s');
});

test('the report of talks is denied', () => {
  expect(findEvents(MARSA, 'deal')).toMatchObject([{ standing: 'denied', sourceCount: 2 }]);
});

test('the review queue has a held event and a flagged one', async () => {
  const page = await getReviewPage(server.runtime.db, 'flagged', 10, null);
  expect(page.events.map(({ flags }) => flags[0].reason)).toEqual(['advice', 'implausible_figures']);
});

test('losses, halts and deals concern invented companies only', () => {
  const companyIds = events
    .filter(({ reading }) => ['halt', 'deal'].includes(reading.topic) || reading.facts.netProfit < 0)
    .flatMap(({ reading }) => reading.companyIds);
  expect(companyIds).not.toEqual([]);
  expect(INVENTED_ISSUERS.map(({ isin }) => isin)).toEqual(expect.arrayContaining(companyIds));
});
