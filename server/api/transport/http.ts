import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { registerCalendarRoutes } from '../../pages/calendar-feed';
import { sendNotFoundPage } from '../../pages/not-found';
import { registerPages } from '../../pages/routes';
import type { Database } from '../../platform/db/database';
import { SettingsError } from '../../platform/environment';
import { describeError } from '../../platform/errors';
import { registerConnectionDraining } from '../../platform/http/draining';
import { API_LIMITS } from '../../platform/http/limits';
import type { Runtime } from '../../runtime';
import { registerAdmission } from './admission';
import { registerGraphql } from './graphql';
import { registerHealthRoutes } from './health';
import { registerPublicResponses } from './public-responses';
import { createRequestLimiter } from './request-limiter';
import { registerSockets } from './sockets';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const SERVICE_RESTART_CLOSE_CODE = 1012;
/** Up to this size, a stream and the thread pool cost more than the compression itself. */
const MAX_SYNCHRONOUS_GZIP_BYTES = 32 * 1024;

interface WorkerState {
  /** Its connections are not shared with requests, so a readiness check on it does not wait for them. */
  db: Database;
  /** While it returns true, requests get a fraction of their usual capacity. */
  hasUrgentJobs: () => boolean;
}

export async function createHttpServer(runtime: Runtime, workers: WorkerState): Promise<FastifyInstance> {
  const { config, log } = runtime;
  const acquirePermit = createRequestLimiter(runtime, workers.hasUrgentJobs);
  // Fastify gets no logger: Mercurius would log the values of invalid variables, and a disconnection as an error.
  const http = Fastify({
    bodyLimit: API_LIMITS.requestBytes,
    requestTimeout: API_LIMITS.uploadTimeoutMs,
    // Messaging apps and people add a slash to a shared link.
    routerOptions: { ignoreTrailingSlash: true },
    // The router refuses a link that was cut inside a percent escape, or that has text appended.
    frameworkErrors: (_error, request, reply) => void sendNotFoundPage(request, reply),
    trustProxy: config.trustedProxies,
  });
  http.setErrorHandler<FastifyError>((err, request, reply) => {
    if (err.statusCode && err.statusCode < 500) return reply.send(err);
    log.error({ err, route: request.routeOptions.url }, 'request failed');
    return reply.code(500).send({ message: 'Internal server error' });
  });
  registerConnectionDraining(http);
  await registerSockets(http, runtime, acquirePermit);
  // Events published while the listener was disconnected reached no subscriber. A client refetches on reconnecting.
  runtime.listener.onReconnect(() => {
    for (const socket of http.websocketServer.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
  });
  // Any origin is allowed: the API uses no cookies, so another site gains nothing from the user's browser.
  await http.register(cors, { maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  await http.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNCHRONOUS_GZIP_BYTES,
  });
  registerPublicResponses(http, runtime);
  const documentMeter = registerAdmission(http, acquirePermit);
  await registerGraphql(http, runtime, documentMeter);
  await http.register(registerPages, { runtime });
  registerCalendarRoutes(http, runtime);
  registerHealthRoutes(http, workers.db);
  return http;
}

/**
 * Returns the URL that `http` listens on.
 * @throws SettingsError if the address is in use or is not local.
 */
export async function startListening(
  http: FastifyInstance,
  { host, port }: { host: string; port: number },
): Promise<string> {
  await http.ready();
  return http.listen({ host, port }).catch((error: unknown) => {
    throw new SettingsError(`Cannot listen on port ${port}: ${describeError(error)}`);
  });
}
