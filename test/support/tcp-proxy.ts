import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Forwards a free loopback port to `target`, the options of `net.connect`. A test may set `onRequest`. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  const connections = new Set();
  let handleConnection = forwardConnection;

  function trackSocket(socket) {
    sockets.add(socket);
    // A peer that is killed resets its sockets.
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(client) {
    const upstream = trackSocket(connect({ ...target, noDelay: true }));
    connections.add(client);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      source.on('data', (data) => connections.has(client) && destination.write(data));
      source.on('end', () => connections.has(client) && destination.end());
      source.on('error', () => connections.has(client) && destination.destroy());
    }
    client.on('data', () => proxy.onRequest?.());
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (client) =>
    handleConnection(trackSocket(client)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    port: server.address().port,
    /** Called after each chunk from a client. */
    onRequest: undefined,

    /** Resets the open connections, and each new one until `restoreTraffic`. */
    resetConnections() {
      handleConnection = (client) => client.resetAndDestroy();
      for (const client of connections)
        if (!client.destroyed && !client.writableEnded) client.resetAndDestroy();
      for (const socket of sockets) socket.destroy();
      connections.clear();
    },

    /** Discards all data, and tells neither end when the other closes. The affected connections never recover. */
    dropTraffic() {
      handleConnection = (client) => client.resume();
      connections.clear();
    },

    restoreTraffic() {
      handleConnection = forwardConnection;
    },

    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
  return proxy;
}

/** Returns a proxy whose `url` is `databaseUrl` with the proxy's address. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  url.searchParams.delete('host');
  return Object.assign(proxy, { url: url.href });
}
