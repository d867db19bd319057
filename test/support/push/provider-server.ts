import { once } from 'node:events';
import { createServer } from 'node:http2';

export const MAX_PAYLOAD_BYTES = 4096;

export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** Starts a cleartext HTTP/2 server. `handleRequest(headers, body)` returns `{ status, headers, body }`. */
export async function startHttp2Server(handleRequest, { maxConcurrentStreams = 100 } = {}) {
  const sessions = new Set();
  let lastRequest;
  const server = createServer({ settings: { maxConcurrentStreams } });
  server.on('session', (session) => {
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
  });
  server.on('stream', (stream, headers) => {
    let requestBody = '';
    // A client that is killed resets its streams.
    stream.on('error', () => {});
    stream.setEncoding('utf8').on('data', (text) => (requestBody += text));
    stream.on('end', async () => {
      if (stream.aborted) return;
      lastRequest = { headers, body: requestBody };
      const { status, headers: responseHeaders, body = '' } = await handleRequest(headers, requestBody);
      if (stream.destroyed || stream.closed) return;
      stream.respond({ ':status': status, ...responseHeaders });
      stream.end(typeof body === 'string' ? body : JSON.stringify(body));
    });
  });

  const dropConnections = () => sessions.forEach((session) => session.destroy());
  return {
    url: await listenOnLoopback(server),
    getLastRequest: () => lastRequest,
    countConnections: () => sessions.size,
    sendGoaway: () => sessions.forEach((session) => session.close()),
    dropConnections,
    async stop() {
      dropConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
