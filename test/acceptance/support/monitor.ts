const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** Collects console errors and uncaught exceptions, and blocks and collects requests that would leave this computer. */
export async function monitorContext(context) {
  const consoleErrors = [];
  context.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  context.on('weberror', (webError) => consoleErrors.push(String(webError.error())));

  const externalUrls = [];
  await context.route(isExternalUrl, (route) => {
    externalUrls.push(route.request().url());
    return route.abort();
  });
  // `routeWebSocket` would replace the page's WebSocket class, so sockets are observed and not intercepted.
  context.on('page', (page) =>
    page.on('websocket', (socket) => {
      if (isExternalUrl(new URL(socket.url()))) externalUrls.push(socket.url());
    }),
  );
  return { consoleErrors, externalUrls };
}

function isExternalUrl(url) {
  return !LOOPBACK_HOSTNAMES.includes(url.hostname);
}
