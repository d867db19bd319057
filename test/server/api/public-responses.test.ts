import { hash } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { insertPublishedEvents, updatePublishedEvent } from '../../support/published-events';
import { startTestServer } from '../../support/server';

const EVENT_QUERY = 'query ($id: ID!) { event(id: $id) { titleEn } }';
const PUBLIC_CACHE_CONTROL = 'public, max-age=0, s-maxage=2, must-revalidate';

let server, event;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-18T12:00:00+03:00' });
});
afterAll(() => server.stop());
beforeEach(async () => {
  [event] = await insertPublishedEvents(server, [{}]);
});

function sendGetRequest(parameters, headers = {}) {
  const search = new URLSearchParams({ variables: JSON.stringify({ id: event.id }), ...parameters });
  return fetch(`${server.url}/graphql?${search}`, { headers });
}

async function fetchEvent(parameters = { query: EVENT_QUERY }, headers = {}) {
  return (await (await sendGetRequest(parameters, headers)).json()).data.event;
}

function createExtensions(query) {
  return JSON.stringify({ persistedQuery: { version: 1, sha256Hash: hash('sha256', query) } });
}

test('a CDN may cache a GET without a token for two seconds', async () => {
  const { headers } = await sendGetRequest({ query: EVENT_QUERY });
  expect(headers.get('cache-control')).toBe(PUBLIC_CACHE_CONTROL);
});

test('a client without gzip gets the same cached result', async () => {
  await fetchEvent();
  expect(await fetchEvent(undefined, { 'accept-encoding': 'identity' })).toEqual({ titleEn: 'Statement' });
});

test('the next GET shows a correction', async () => {
  await fetchEvent();
  await updatePublishedEvent(server, event, { titleEn: 'Corrected' });
  expect(await fetchEvent()).toEqual({ titleEn: 'Corrected' });
});

test('the next GET omits a hidden event', async () => {
  await fetchEvent();
  await updatePublishedEvent(server, event, { status: 'hidden' });
  expect(await fetchEvent()).toBeNull();
});

test('a GET with a token neither reads nor enters a cache', async () => {
  await fetchEvent();
  const { headers } = await sendGetRequest({ query: EVENT_QUERY }, { authorization: 'Bearer token' });
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a result with an error is not cacheable', async () => {
  const response = await sendGetRequest({ query: '{ feed(first: 0) { nextCursor } }' });
  expect((await response.json()).errors[0].extensions.code).toBe('INVALID_INPUT');
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('an unknown hash gets an uncacheable request for the document', async () => {
  const response = await sendGetRequest({ extensions: createExtensions('{ marketState }') });
  expect(response.status).toBe(200);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect((await response.json()).errors).toMatchObject([{ message: 'PersistedQueryNotFound' }]);
});

test('a hash stands for the document that was sent with it', async () => {
  const extensions = createExtensions(EVENT_QUERY);
  await fetchEvent({ query: EVENT_QUERY, extensions });
  expect(await fetchEvent({ extensions })).toEqual({ titleEn: 'Statement' });
});

test('a document cannot be registered under the hash of another', async () => {
  const response = await sendGetRequest({
    query: EVENT_QUERY,
    extensions: createExtensions('{ ads { id } }'),
  });
  expect(response.status).toBe(400);
});

test.each([{}, { extensions: '{' }, { extensions: 'null' }])(
  'a GET with %o gets status 400',
  async (parameters) => {
    expect((await sendGetRequest(parameters)).status).toBe(400);
  },
);

test.each([
  ['/calendar.ics', PUBLIC_CACHE_CONTROL],
  ['/calendar.ics?symbols=COMI', 'no-store'],
])('%s has the cache policy "%s"', async (path, expected) => {
  expect((await fetch(server.url + path)).headers.get('cache-control')).toBe(expected);
});
