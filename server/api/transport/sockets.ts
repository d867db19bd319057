import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { MINUTE_MS } from '@egx/rules/durations';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { handleProtocols } from 'graphql-ws';
import { API_LIMITS } from '../../platform/http/limits';
import { getNetwork } from '../../platform/http/network';
import type { Runtime } from '../../runtime';
import type { AcquirePermit } from './request-limiter';
import { createSubscriptionHandler } from './subscriptions';

/** graphql-ws clients reconnect after this code, unlike after 4429. */
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;
/** Below the 60 seconds after which common proxies close an idle connection. */
const PING_INTERVAL_MS = 30_000;

/** Accepts WebSockets, and limits their number, message size and message rate. */
export async function registerSockets(
  http: FastifyInstance,
  runtime: Runtime,
  acquirePermit: AcquirePermit,
): Promise<void> {
  // Mercurius declares the route. This hook must precede that of the plugin, which reads `wsHandler`.
  http.addHook('onRoute', (route) => {
    if (route.method === 'GET' && route.url === '/graphql')
      route.wsHandler = createSubscriptionHandler(runtime, acquirePermit);
  });
  await http.register(websocket, { options: { maxPayload: API_LIMITS.socketMessageBytes, handleProtocols } });

  // ws sees only the raw request, which lacks the address that Fastify resolves through trusted proxies.
  const ipAddresses = new WeakMap<IncomingMessage, string>();
  http.addHook('onRequest', (request, _reply, done) => {
    if (request.ws) ipAddresses.set(request.raw, request.ip);
    done();
  });

  const socketsByNetwork = new Map<string, Set<WebSocket>>();
  http.websocketServer.on('connection', (socket, request) => {
    const ipAddress = ipAddresses.get(request) ?? '';
    const network = getNetwork(ipAddress);
    const sockets = socketsByNetwork.get(network) ?? new Set();
    socketsByNetwork.set(network, sockets.add(socket));
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByNetwork.delete(network);
    });
    if (sockets.size > runtime.config.maxSocketsPerNetwork)
      return refuseSocket(socket, 'Too many connections');

    terminateWhenUnresponsive(socket);
    limitFrameRate(socket);
  });
}

function refuseSocket(socket: WebSocket, reason: string): void {
  socket.close(TRY_AGAIN_LATER_CLOSE_CODE, reason);
  // ws keeps delivering messages until the client answers the close frame.
  socket.terminate();
}

/** A phone that loses its signal never closes its socket. Only a client that reads can echo the random payload. */
function terminateWhenUnresponsive(socket: WebSocket): void {
  let expectedPayload: string | undefined;
  const timer = setInterval(() => {
    if (expectedPayload) return socket.terminate();
    expectedPayload = randomUUID();
    socket.ping(expectedPayload);
  }, PING_INTERVAL_MS);
  socket.on('pong', (payload) => {
    if (payload.toString() === expectedPayload) expectedPayload = undefined;
  });
  socket.on('close', () => clearInterval(timer));
}

function limitFrameRate(socket: WebSocket): void {
  let frameCount = 0;
  const timer = setInterval(() => (frameCount = 0), MINUTE_MS);
  for (const eventName of ['message', 'ping', 'pong']) {
    socket.on(eventName, () => {
      frameCount += 1;
      if (frameCount > API_LIMITS.socketFramesPerMinute) refuseSocket(socket, 'Too many messages');
    });
  }
  socket.on('close', () => clearInterval(timer));
}
