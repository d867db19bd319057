import { createHttp2Client } from '@egx/server/alerts/senders/http2-client';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startHttp2Server } from '../../support/push/provider-server';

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
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { handleRequest, postText } = await startEchoServer();
  handleRequest.mockImplementationOnce(() => new Promise(() => vi.advanceTimersByTime(10_000)));
  await expect(postText('first')).rejects.toThrow('No response within 10000 ms');
  expect(await postText('second')).toBe('second');
});

test('a refused connection rejects the request', async () => {
  const server = await startHttp2Server(() => ({ status: 200 }));
  await server.stop();
  await expect(createHttp2Client(server.url).postRequest({ ':path': '/' }, '')).rejects.toThrow(
    'ECONNREFUSED',
  );
});
