import { createHttp2Client } from '@egx/server/alerts/senders/http2-client';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startHttp2Server } from '../../support/push/provider-server';

const STREAM_SLOT_COUNT = 1000;

function useFakeTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
}

async function startEchoServer(serverOptions = {}) {
  const handleRequest = vi.fn((_headers, body) => ({ status: 200, body }));
  const server = await startHttp2Server(handleRequest, serverOptions);
  const client = createHttp2Client(server.url);
  onTestFinished(() => {
    client.close();
    return server.stop();
  });
  const postText = async (text) => (await client.postRequest({ ':path': '/' }, text)).body;
  return { server, handleRequest, postText };
}

test('consecutive requests share one connection', async () => {
  const { server, postText } = await startEchoServer();
  for (const text of ['first', 'second']) await postText(text);
  expect(server.countConnections()).toBe(1);
});

test("requests beyond the peer's stream limit wait instead of failing", async () => {
  const { postText } = await startEchoServer({ maxConcurrentStreams: 1 });
  const texts = range(250).map(String);
  expect(await Promise.all(texts.map(postText))).toEqual(texts);
});

test('a GOAWAY frame fails neither the open request nor the next one', async () => {
  const { server, handleRequest, postText } = await startEchoServer();
  handleRequest.mockImplementationOnce((_headers, body) => {
    server.sendGoaway();
    return { status: 200, body };
  });
  expect([await postText('first'), await postText('second')]).toEqual(['first', 'second']);
});

test('a stalled request times out, and the next one succeeds', async () => {
  useFakeTimers();
  const { handleRequest, postText } = await startEchoServer();
  handleRequest.mockImplementationOnce(() => new Promise(() => vi.advanceTimersByTime(10_000)));
  await expect(postText('first')).rejects.toThrow('No response within 10000 ms');
  expect(await postText('second')).toBe('second');
});

test('a request that waited for the slot of a stalled request is rejected unsent', async () => {
  const { handleRequest, postText } = await startEchoServer();
  handleRequest.mockImplementation(() => new Promise(() => {}));
  useFakeTimers();
  const stalledRequests = Promise.allSettled(range(STREAM_SLOT_COUNT).map(() => postText('stalled')));
  const rejection = expect(postText('waiting')).rejects.toThrow('No stream slot within 4000 ms');
  await vi.advanceTimersByTimeAsync(10_000);
  await Promise.all([stalledRequests, rejection]);
});

test('a connection that cannot be opened releases its stream slot', async () => {
  const client = createHttp2Client('ftp://127.0.0.1');
  const requests = range(STREAM_SLOT_COUNT + 1).map(() => client.postRequest({ ':path': '/' }, ''));
  expect((await Promise.allSettled(requests)).at(-1).reason.code).toBe('ERR_HTTP2_UNSUPPORTED_PROTOCOL');
});

test('a refused connection rejects the request', async () => {
  const server = await startHttp2Server(() => ({ status: 200 }));
  await server.stop();
  await expect(createHttp2Client(server.url).postRequest({ ':path': '/' }, '')).rejects.toThrow(
    'ECONNREFUSED',
  );
});
