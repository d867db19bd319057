import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const BLOCK_PAGE = {
  headers: { 'content-type': 'text/html' },
  body: '<!DOCTYPE html><html><head><title>Request Rejected</title></head><body>Access denied</body></html>',
};

/**
 * Starts an HTTP server on loopback. `createReply(request)` returns `{ status, headers, body }`. A test can set
 * `override` to such a reply, or to a function that handles the Node response itself.
 */
export async function startSourceServer(createReply) {
  const server = createServer(async (message, response) => {
    const request = {
      method: message.method,
      url: new URL(message.url, source.url),
      headers: message.headers,
      body: await text(message).catch(() => null),
    };
    if (request.body === null) return;
    source.requests.push(request);
    if (typeof source.override === 'function') return source.override(response);
    const { status = 200, headers = {}, body = '' } = source.override ?? createReply(request);
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const source = {
    url: `http://127.0.0.1:${server.address().port}/`,
    requests: [],
    override: undefined,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
  return source;
}
