const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/** Makes every other host name and address fail to resolve, without the cost of intercepting each request. */
export const LOOPBACK_ONLY_FLAG = `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOSTNAMES.join(', EXCLUDE ')}`;

/** Collects console errors, uncaught exceptions and the requests that `LOOPBACK_ONLY_FLAG` blocks. */
export function monitorContext(context) {
  const consoleErrors = [];
  context.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  context.on('weberror', (webError) => consoleErrors.push(String(webError.error())));

  const externalUrls = [];
  function recordIfExternal(url) {
    if (!LOOPBACK_HOSTNAMES.includes(new URL(url).hostname)) externalUrls.push(url);
  }
  context.on('requestfailed', (request) => recordIfExternal(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => recordIfExternal(socket.url())));
  return { consoleErrors, externalUrls };
}
