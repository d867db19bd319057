import { once } from 'node:events';
import { getDocumentCost } from '@egx/server/api/transport/cost';
import { ACTION_COSTS, API_LIMITS } from '@egx/server/platform/http/limits';
import { range } from 'es-toolkit';
import { getIntrospectionQuery, parse } from 'graphql';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getErrorCode } from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socket';

const MAX_COST_PER_MINUTE = 1_000_000;
const MAX_SOCKETS_PER_NETWORK = 3;
const NESTED_THREADS = 'thread { thread { thread { id } } }';

let server;
let addressCount = 0;
beforeAll(async () => {
  server = await startTestServer({
    settings: {
      MAX_COST_PER_MINUTE: `${MAX_COST_PER_MINUTE}`,
      MAX_SOCKETS_PER_NETWORK: `${MAX_SOCKETS_PER_NETWORK}`,
    },
  });
});
afterAll(() => server.stop());

/** A client behind the trusted proxy, by default with an address of its own. */
function createClient(ipAddress = `192.0.2.${++addressCount}`) {
  const headers = { 'x-forwarded-for': ipAddress };
  return {
    executeQuery: (query, variables) => server.executeQuery(query, variables, headers),
    fetchPath: (path) => fetch(server.url + path, { headers }),
    openSocket: (options) => openSocket(server.url, { headers, ...options }),
  };
}

function createAliases(count, selection) {
  return range(count)
    .map((index) => `a${index}: ${selection}`)
    .join(' ');
}

async function exhaustRateLimit(client) {
  const query = `{ ${createAliases(40, 'viewer { id }')} }`;
  const requestCount = Math.ceil(MAX_COST_PER_MINUTE / getDocumentCost(parse(query), {}));
  await Promise.all(range(requestCount).map(() => client.executeQuery(query)));
}

describe('a document', () => {
  test.each([
    ['size', `{ __typename } #${'x'.repeat(API_LIMITS.requestBytes)}`, /too large/],
    ['token count', `{ ${'__typename '.repeat(API_LIMITS.documentTokens)} }`, /tokens/],
    ['depth', `{ event(id: "1") { ${'thread {'.repeat(16)} id ${'}'.repeat(16)} } }`, /depth/],
    ['cost, by nesting', `{ event(id: "1") { thread { ${NESTED_THREADS} } } }`, /cost/],
    ['cost, by aliases', `{ ${createAliases(70, 'feed(first: 1) { nextCursor }')} }`, /cost/],
    ['cost, by mutations', `mutation { ${createAliases(26, 'unregisterDevice')} }`, /cost/],
    [
      'cost, by aliases in nested lists',
      `{ event(id: "1") { thread { thread { thread { ${createAliases(11, 'id')} } } } } }`,
      /cost/,
    ],
    [
      'cost, by long texts',
      `{ event(id: "1") { thread { thread { ${createAliases(4, 'summaryAr')} } } } }`,
      /cost/,
    ],
    [
      'cost, by manifests',
      `{ ${createAliases(5, 'eventManifest(minImportance: 2, companyIds: []) { digest }')} }`,
      /cost/,
    ],
    ['cost, by introspection', `{ ${createAliases(6, '__schema { types { name } }')} }`, /cost/],
    ['alias length', `{ companies { ${'a'.repeat(API_LIMITS.aliasLength + 1)}: id } }`, /alias/],
    ['aliases in introspection', '{ __schema { types { typeName: name } } }', /alias/],
    [
      'cost, despite a negative page size',
      `{ a: feed { events { ${NESTED_THREADS} } } b: feed(first: -20) { events { ${NESTED_THREADS} } } }`,
      /cost/,
    ],
  ])('is refused past the limit of %s', async (_limit, query, expectedMessage) => {
    const { errors } = await createClient().executeQuery(query);
    expect(errors[0].message).toMatch(expectedMessage);
  });

  test('that is cached is costed again for a larger page', async () => {
    const client = createClient();
    const query = `query ($first: Int!) { feed(first: $first) { events { thread { thread { id } } } } }`;
    expect((await client.executeQuery(query, { first: 1 })).errors).toBeUndefined();
    expect(getErrorCode(await client.executeQuery(query, { first: 100 }))).toBe('INVALID_INPUT');
  });

  test('may be the standard introspection query', async () => {
    expect((await createClient().executeQuery(getIntrospectionQuery())).errors).toBeUndefined();
  });
});

describe('the rate limit', () => {
  const limitedClient = createClient('2001:db8:0:1::1');
  beforeAll(() => exhaustRateLimit(limitedClient));

  test('refuses a query with RATE_LIMITED', async () => {
    expect(getErrorCode(await limitedClient.executeQuery('{ __typename }'))).toBe('RATE_LIMITED');
  });

  test('refuses a page with 429 and Retry-After', async () => {
    const response = await limitedClient.fetchPath('/privacy');
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('refuses a WebSocket', async () => {
    await expect(limitedClient.openSocket()).rejects.toThrow('429');
  });

  test('covers the whole /64 prefix', async () => {
    expect((await createClient('2001:db8:0:1::2').fetchPath('/readyz')).status).toBe(429);
  });

  test('does not affect another network', async () => {
    expect((await createClient('2001:db8:0:2::1').fetchPath('/readyz')).status).toBe(200);
  });

  test('exempts the liveness probe', async () => {
    expect((await limitedClient.fetchPath('/healthz')).status).toBe(200);
  });
});

describe('a WebSocket', () => {
  test.each([
    ['cost', `subscription { eventPublished { ${NESTED_THREADS} } }`],
    ['tokens', `subscription { eventPublished { ${'id '.repeat(API_LIMITS.documentTokens)} } }`],
    ['variables', 'subscription ($isFull: Boolean = false) { eventPublished { id @include(if: $isFull) } }'],
  ])('refuses a subscription for its %s', async (reason, query) => {
    const { subscribe, messages } = await createClient().openSocket();
    subscribe('1', query);
    await expect.poll(() => messages[0]?.payload[0].message).toContain(reason);
  });

  test('refuses only the subscription that exceeds the number of active ones', async () => {
    const { subscribe, sendMessage, messages } = await createClient().openSocket();
    for (const index of range(API_LIMITS.subscriptionsPerSocket)) subscribe(`${index}`);
    subscribe('first excess');
    await expect.poll(() => messages).toHaveLength(1);
    sendMessage({ type: 'complete', id: '0' });
    subscribe('replacement');
    subscribe('second excess');
    await expect.poll(() => messages.map(({ id }) => id)).toEqual(['first excess', 'second excess']);
  });

  test('is closed by an oversized message', async () => {
    const { socket, closeCode } = await createClient().openSocket();
    socket.send('x'.repeat(API_LIMITS.socketMessageBytes + 1));
    expect(await closeCode).toBe(1009);
  });

  test('is closed by a message past the rate limit', async () => {
    const client = createClient();
    const { sendMessage, closeCode } = await client.openSocket();
    await exhaustRateLimit(client);
    sendMessage({ type: 'ping' });
    expect(await closeCode).toBe(1013);
  });

  test('is closed if its network has too many', async () => {
    const client = createClient();
    await Promise.all(range(MAX_SOCKETS_PER_NETWORK).map(() => client.openSocket()));
    expect(await (await client.openSocket()).closeCode).toBe(1013);
  });

  test('is terminated if it does not answer a ping', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const { socket, closeCode } = await createClient().openSocket({ autoPong: false });
    vi.runOnlyPendingTimers();
    await once(socket, 'ping');
    vi.runOnlyPendingTimers();
    expect(await closeCode).toBe(1006);
  });
});

test('the iCalendar feed is charged its own cost', async () => {
  const client = createClient();
  await Promise.all(
    range(MAX_COST_PER_MINUTE / ACTION_COSTS.calendarFeed).map(() => client.fetchPath('/calendar.ics')),
  );
  expect((await client.fetchPath('/calendar.ics')).status).toBe(429);
});
