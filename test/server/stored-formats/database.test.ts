// The server rereads stored items after an upgrade, so these tests assert no generated text or importance.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { waitForPipeline, waitForReread } from '../../../dev/tooling/pipeline';
import { completeFlow } from '../../support/accounts';
import { createRecordingSender, getCompanyId, waitForAlerts } from '../../support/alerts';
import { fetchPublicEvent, fetchReviewEvent } from '../../support/review';
import { startTestServer } from '../../support/server';
import { readReleaseFile, restoreReleaseDatabase } from './release';

const stored = JSON.parse(readReleaseFile('identifiers.json'));
const { eventIds, calendarEntryIds } = stored;
const pushSender = createRecordingSender();

let server, user, editor;
beforeAll(async () => {
  server = await startTestServer({
    time: stored.time,
    services: { pushSender },
    createDatabase: restoreReleaseDatabase,
  });
  await waitForReread(server.runtime);
  await waitForPipeline(server.runtime);
  await waitForAlerts(server);
  user = await resumeSession(stored.user);
  editor = await resumeSession(stored.editor);
});
afterAll(() => server.stop());

async function resumeSession({ refreshToken }) {
  const { session } = await fetchData(
    server,
    'mutation ($refreshToken: String!) { session: refreshSession(refreshToken: $refreshToken) { accessToken } }',
    { refreshToken },
  );
  const headers = { authorization: `Bearer ${session.accessToken}` };
  return { executeQuery: (query, variables) => server.executeQuery(query, variables, headers) };
}

async function fetchData(client, query, variables = {}) {
  const { data, errors } = await client.executeQuery(query, variables);
  expect(errors).toBeUndefined();
  return data;
}

async function fetchEvent(id, fields) {
  return (await fetchData(server, `query ($id: ID!) { event(id: $id) { ${fields} } }`, { id })).event;
}

async function fetchPublishers(eventId) {
  const { sources } = await fetchEvent(eventId, 'sources { url }');
  return new Set(sources.map(({ url }) => new URL(url).hostname));
}

describe('an account', () => {
  test('keeps its settings', async () => {
    const { viewer } = await fetchData(
      user,
      '{ viewer { email lang timeZone quietStart quietEnd rateAlerts } }',
    );
    expect(viewer).toEqual({
      email: stored.user.email,
      lang: 'ar',
      timeZone: 'Asia/Dubai',
      quietStart: '23:00',
      quietEnd: '06:30',
      rateAlerts: true,
    });
  });

  test('signs in with its password', async () => {
    const { email } = stored.editor;
    expect((await completeFlow(server, 'startSignIn', { email })).user.email).toBe(email);
  });

  test('keeps the order and settings of its watchlist', async () => {
    const { viewer } = await fetchData(
      user,
      '{ viewer { watchlist { companyId isOwned alertLevel lastReadAt } } }',
    );
    const createItem = (ticker, overrides) => ({
      companyId: getCompanyId(server, ticker),
      isOwned: false,
      alertLevel: 'high',
      lastReadAt: '2026-08-16T06:00:00.000Z',
      ...overrides,
    });
    expect(viewer.watchlist).toEqual([
      createItem('SNBL', { isOwned: true, alertLevel: 'all' }),
      createItem('WAHA'),
      createItem('LOTS'),
      createItem('MNRA'),
      createItem('NKHL'),
      createItem('COMI', { alertLevel: 'none' }),
    ]);
  });

  test("continues the sequence of a phone's watchlist edits", async () => {
    const { sync } = await fetchData(
      user,
      'mutation ($clientId: ID!) { sync: syncWatchlist(clientId: $clientId, edits: []) { lastSequence } }',
      { clientId: stored.user.watchlistClientId },
    );
    expect(sync.lastSequence).toBe(9);
  });

  test('keeps its inbox, and gains only the alerts of the pending jobs', async () => {
    const { viewer } = await fetchData(
      user,
      '{ viewer { inbox { alerts { kind isRead result event { id } } } } }',
    );
    const createAlert = (id, overrides) => ({
      kind: 'event',
      isRead: false,
      result: 'sent',
      event: { id },
      ...overrides,
    });
    expect(viewer.inbox.alerts).toEqual([
      ...Array(4).fill(createAlert(expect.any(String))),
      createAlert(eventIds.dividend, { kind: 'cut_off_reminder' }),
      createAlert(eventIds.rateDecision),
      createAlert(eventIds.resumption),
      createAlert(eventIds.suspension),
      createAlert(eventIds.dividend, { isRead: true }),
    ]);
  });
});

describe('an event', () => {
  test('stays in the feed if it was published', async () => {
    const { merged, hidden, held, ...publishedIds } = eventIds;
    const { feed } = await fetchData(server, '{ feed(first: 50, minImportance: 1) { events { id } } }');
    expect(feed.events.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.values(publishedIds)));
  });

  test('keeps its figures', async () => {
    const { facts } = await fetchEvent(
      eventIds.dividend,
      'facts { ... on DividendFacts { perShare cutOffDate } }',
    );
    expect(facts).toEqual({ perShare: 1.25, cutOffDate: '2026-08-18' });
  });

  test('keeps its company and the price', async () => {
    const { companies } = await fetchEvent(eventIds.dividend, 'companies { symbol quote { last } }');
    expect(companies).toEqual([{ symbol: 'SNBL.CA', quote: { last: 24.5 } }]);
  });

  test('keeps its sources', async () => {
    expect(await fetchPublishers(eventIds.suspension)).toEqual(new Set(['egx.example', 'jaras.example']));
  });

  test.each([
    ['suspension', 'resumption'],
    ['deniedReport', 'denial'],
  ])('keeps the thread from %s to %s', async (firstName, secondName) => {
    const { thread } = await fetchEvent(eventIds[firstName], 'thread { id }');
    expect(thread).toEqual([{ id: eventIds[firstName] }, { id: eventIds[secondName] }]);
  });

  test('stays denied', async () => {
    expect(await fetchEvent(eventIds.deniedReport, 'standing')).toEqual({ standing: 'denied' });
  });

  test('is found by a search', async () => {
    const { page } = await fetchData(
      server,
      '{ page: searchEvents(text: "sanabel dividend") { events { id } } }',
    );
    expect(page.events).toContainEqual({ id: eventIds.dividend });
  });

  test("keeps a reader's open report", async () => {
    const { review } = await fetchReviewEvent(editor, eventIds.dividend);
    expect(review.openReports).toMatchObject([{ reason: 'wrong', note: 'The amount looks low' }]);
  });

  test('takes a later article as a source', async () => {
    const article = {
      kind: 'news',
      symbol: 'SNBL.CA',
      sourceName: 'Nile Ledger',
      title: 'Delta Sanabel to pay a cash dividend of EGP 1.25 per share',
      url: 'https://nile-ledger.example/articles/1',
      publishedAt: stored.time,
    };
    await server.ingestRecords({ items: [article] });
    expect(await fetchPublishers(eventIds.dividend)).toContain('nile-ledger.example');
  });
});

describe("an editor's decision holds:", () => {
  test('text, importance and companies', async () => {
    expect(await fetchEvent(eventIds.edited, 'titleEn whyAr importance companies { symbol }')).toEqual({
      titleEn: 'Desert Lantern earns a fifth more',
      whyAr: 'زاد الربح مع تشغيل محطة جديدة.',
      importance: 5,
      companies: [{ symbol: 'QNDL.CA' }, { symbol: 'MRSA.CA' }],
    });
  });

  test('the history of the edits', async () => {
    const { review } = await fetchReviewEvent(editor, eventIds.edited);
    expect(review.history).toMatchObject(
      ['set_companies', 'set_importance', 'edit_text'].map((type) => ({
        type,
        editorEmail: stored.editor.email,
      })),
    );
  });

  test('a merge', async () => {
    expect(await fetchEvent(eventIds.merged, 'id sourceCount')).toEqual({
      id: eventIds.mergeTarget,
      sourceCount: 2,
    });
  });

  test('a split', async () => {
    expect(await fetchPublishers(eventIds.splitOrigin)).toEqual(new Set(['egx.example']));
    expect(await fetchPublishers(eventIds.splitOff)).toEqual(new Set(['jaras.example']));
  });

  test('a hidden event', async () => {
    expect((await fetchReviewEvent(editor, eventIds.hidden)).review.status).toBe('hidden');
    expect(await fetchPublicEvent(server, eventIds.hidden)).toBeNull();
  });

  test('a confirmed figure', async () => {
    const { facts } = await fetchEvent(eventIds.confirmed, 'facts { ... on DividendFacts { perShare } }');
    expect(facts).toEqual({ perShare: 875 });
  });

  test('a rate decision', async () => {
    const { facts } = await fetchEvent(
      eventIds.rateDecision,
      'facts { ... on RateFacts { decision depositRatePercent lendingRatePercent } }',
    );
    expect(facts).toEqual({ decision: 'cut', depositRatePercent: 18, lendingRatePercent: 19 });
  });
});

test('a held event still waits for an editor', async () => {
  const { review } = await fetchReviewEvent(editor, eventIds.held);
  expect(review).toMatchObject({ status: 'pending', flagReasons: ['advice'] });
});

test.each([
  ['dividend', { type: 'dividend_cutoff', date: '2026-08-18', time: null, eventId: eventIds.dividend }],
  ['moved', { type: 'agm', date: '2026-09-09', time: '11:00', eventId: eventIds.assembly }],
  ['manual', { type: 'bonus_cutoff', date: '2026-09-02', time: null, eventId: null }],
])('the calendar keeps the %s entry', async (name, expectedFields) => {
  const { calendarEntries } = await fetchData(server, '{ calendarEntries { id type date time eventId } }');
  expect(calendarEntries).toContainEqual({ id: calendarEntryIds[name], ...expectedFields });
});

test('only the ad that is not paused is served', async () => {
  expect(await fetchData(server, '{ ads { id } }')).toEqual({ ads: [{ id: 'summer' }] });
});

test('an ad keeps its open report', async () => {
  const { adCampaigns } = await fetchData(editor, '{ adCampaigns { id openReports { note } } }');
  expect(adCampaigns).toContainEqual({ id: 'summer', openReports: [{ note: 'The price differs' }] });
});

test.each([
  ['ingest', 'NKHL'],
  ['score', 'MNRA'],
  ['alert-fan-out', 'LOTS'],
  ['alert-delivery', 'SNBL'],
])('the pending %s job pushes the suspension of %s once to each device', async (_queueName, ticker) => {
  const { stock } = await fetchData(
    server,
    'query ($id: ID!) { stock(id: $id) { events { events { id topic } } } }',
    {
      id: ticker,
    },
  );
  const suspension = stock.events.events.find(({ topic }) => topic === 'halt');
  const messages = pushSender.batches
    .flat()
    .filter(({ notification }) => notification.data.eventId === suspension.id);
  expect(messages.map(({ platform, token }) => [platform, token]).sort()).toEqual(
    Object.entries(stored.user.pushTokens),
  );
});
