import { once } from 'node:events';
import { sendNotifications } from '@egx/server/platform/db/notifications';
import { API_LIMITS } from '@egx/server/platform/http/limits';
import { range } from 'es-toolkit';
import { times } from 'es-toolkit/compat';
import { getIntrospectionQuery } from 'graphql';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getErrorCode } from '../../support/accounts';
import { insertPublishedEvents } from '../../support/published-events';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socket';

const MAX_SOCKETS_PER_NETWORK = 3;
const NESTED_THREADS = 'thread { thread { thread { id } } }';

let server;
let addressCount = 0;
beforeAll(async () => {
  server = await startTestServer({
    settings: {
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

  test.each([
    ['messages', (socket) => socket.send('{"type":"ping"}')],
    ['ping frames', (socket) => socket.ping()],
  ])('is closed by too many %s', async (_name, sendFrame) => {
    const { socket, closeCode } = await createClient().openSocket();
    times(API_LIMITS.socketFramesPerMinute, () => sendFrame(socket));
    // The close frame is lost if the replies before it are still being written.
    expect(await closeCode).toBeOneOf([1013, 1006]);
  });

  test('is terminated if it does not read its results', async () => {
    const [event] = await insertPublishedEvents(server, [{ summaryAr: 'ن'.repeat(1500) }]);
    const query = `subscription { eventPublished { ${createAliases(150, 'summaryAr')} } }`;
    const client = createClient();
    const [stalled, reading] = await Promise.all([client.openSocket(), client.openSocket()]);
    times(API_LIMITS.subscriptionsPerSocket, (index) => stalled.subscribe(`${index}`, query));
    reading.subscribe('0', query);
    stalled.socket.pause();

    // About 45 MB for the stalled socket, which exceeds the buffers of the operating system.
    await vi.waitUntil(
      () =>
        sendNotifications(server.db, 'event_published', [event.id]).then(() => reading.messages.length >= 10),
      { timeout: 20_000 },
    );
    stalled.socket.resume();

    expect(await stalled.closeCode).toBe(1006);
  });

  test('loses the subscription with the fewest subscribers when there are too many distinct ones', async () => {
    const app = await createClient().openSocket();
    times(2, (index) => app.subscribe(`${index}`));
    const others = await Promise.all(
      times(API_LIMITS.distinctSubscriptions, () => createClient().openSocket()),
    );
    others.forEach(({ subscribe }, index) =>
      subscribe('0', `subscription { eventPublished { id${index}: id } }`),
    );
    await expect
      .poll(() => others.flatMap(({ messages }) => messages))
      .toMatchObject([
        { payload: { errors: [{ extensions: { code: 'RATE_LIMITED' } }] } },
        { type: 'complete' },
      ]);
    expect(app.messages).toEqual([]);
  });

  test('is closed if its network has too many', async () => {
    const client = createClient();
    await Promise.all(range(MAX_SOCKETS_PER_NETWORK).map(() => client.openSocket()));
    expect(await (await client.openSocket()).closeCode).toBe(1013);
  });

  test('is terminated if it does not echo the payload of a ping', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const { socket, closeCode, sendMessage } = await createClient().openSocket({ autoPong: false });
    vi.advanceTimersToNextTimer();
    await once(socket, 'ping');
    socket.pong('guess');
    // The answer shows that the server has read the pong.
    sendMessage({ type: 'ping' });
    await once(socket, 'message');
    vi.advanceTimersToNextTimer();
    expect(await closeCode).toBe(1006);
  });
});
