import type { Socket } from 'node:net';
import type {} from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

const GOING_AWAY_CLOSE_CODE = 1001;
const DRAIN_INTERVAL_MS = 500;

/** Makes `http.close()` wait for active requests only. Register it before Mercurius, whose hook sends no close code. */
export function registerConnectionDraining(http: FastifyInstance): void {
  let drainTimer: NodeJS.Timeout | undefined;
  const connections = new Set<Socket>();
  http.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  http.addHook('preClose', (done) => {
    const sockets = http.websocketServer.clients;
    for (const socket of sockets) socket.close(GOING_AWAY_CLOSE_CODE);
    drainTimer = setInterval(() => {
      // A phone without signal never answers the close frame, and ws would wait 30 seconds for it.
      for (const socket of sockets) socket.terminate();
      // Node closes idle connections once, and misses those whose request finishes later.
      http.server.closeIdleConnections();
      // Node does not count a connection as idle before its first request, and browsers open spare ones.
      for (const connection of connections) if (connection.bytesRead === 0) connection.destroy();
    }, DRAIN_INTERVAL_MS);
    done();
  });

  http.addHook('onClose', (_http, done) => {
    clearInterval(drainTimer);
    done();
  });
}
