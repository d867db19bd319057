import type {} from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

const GOING_AWAY_CLOSE_CODE = 1001;
const SWEEP_INTERVAL_MS = 500;

/** Makes `http.close()` wait for active requests only. Register it before Mercurius, whose hook sends no close code. */
export function registerConnectionDraining(http: FastifyInstance): void {
  let sweepTimer: NodeJS.Timeout | undefined;

  http.addHook('preClose', (done) => {
    const sockets = http.websocketServer.clients;
    for (const socket of sockets) socket.close(GOING_AWAY_CLOSE_CODE);
    sweepTimer = setInterval(() => {
      // A phone without signal never answers the close frame, and ws would wait 30 seconds for it.
      for (const socket of sockets) socket.terminate();
      // Node closes idle connections once, and misses those whose request finishes later.
      http.server.closeIdleConnections();
    }, SWEEP_INTERVAL_MS);
    done();
  });

  http.addHook('onClose', (_http, done) => {
    clearInterval(sweepTimer);
    done();
  });
}
