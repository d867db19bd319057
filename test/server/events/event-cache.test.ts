import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { getFeedPage } from '@egx/server/events/feed';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertPublishedEvents, updatePublishedEvent } from '../../support/published-events';
import { startTestServer } from '../../support/server';

const SYMBOLS = ['COMI', 'ABUK', 'JUFO'];

let server;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-18T12:00:00+03:00' });
  await insertPublishedEvents(
    server,
    range(60).map((index) => ({
      symbol: SYMBOLS[index % 3],
      importance: index % 7 === 0 ? 4 : 2,
      minutesAgo: index * 15,
    })),
  );
});
afterAll(() => server.stop());

async function listEvents(request = {}) {
  const defaults = { minImportance: 2, companyIds: null, kinds: null, ownedCompanyIds: [], cursor: null };
  return (await getFeedPage(server.runtime, { ...defaults, pageSize: DEFAULT_PAGE_SIZE, ...request })).events;
}

test('the next request shows an edit of a cached event', async () => {
  const [event] = await listEvents();
  await updatePublishedEvent(server, event, { titleEn: 'Corrected' });
  expect((await listEvents())[0].titleEn).toBe('Corrected');
});

test('the next request omits a cached event that was hidden', async () => {
  const [event] = await listEvents();
  await updatePublishedEvent(server, event, { status: 'hidden' });
  expect((await listEvents()).map(({ id }) => id)).not.toContain(event.id);
});
