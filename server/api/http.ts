import compress from '@fastify/compress';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import mercurius from 'mercurius';
import { registerCalendarRoutes } from '../calendar/routes';
import { forwardPublishedEvents } from '../events/api/subscription';
import { registerPages } from '../pages/routes';
import type { Runtime } from '../runtime';
import { SettingsError } from '../settings';
import { describeError } from '../sources/errors';
import { registerConnectionDraining } from './draining';
import { maskUnexpectedError } from './errors';
import { schema } from './schema';

const MAX_REQUEST_BYTES = 64 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function createHttpServer(runtime: Runtime): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = runtime.log;
  const http = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_REQUEST_BYTES,
    trustProxy: runtime.config.trustedProxies,
  });
  registerConnectionDraining(http);
  // Mercurius would register it in a child scope, where `http.websocketServer` is not visible.
  await http.register(websocket, { options: { maxPayload: MAX_REQUEST_BYTES } });
  // Any origin is allowed: the API uses no cookies, so another site gains nothing from the user's browser.
  await http.register(cors, { maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  await http.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await http.register(mercurius, {
    schema,
    jit: 1,
    context: ({ headers, ip }) => ({ runtime, authorization: headers.authorization, ipAddress: ip }),
    subscription: { context: (_socket, { ip }) => ({ runtime, ipAddress: ip }) },
    errorFormatter: (result, context) =>
      mercurius.defaultErrorFormatter(
        { ...result, errors: result.errors.map((error) => maskUnexpectedError(error, http.log)) },
        context,
      ),
  });
  await http.register(registerPages, { runtime });
  registerCalendarRoutes(http, runtime);
  forwardPublishedEvents(runtime, http.graphql.pubsub);
  http.get('/healthz', () => ({ status: 'ok' }));
  return http;
}

/**
 * Returns the URL that `http` listens on.
 * @throws SettingsError if the address is in use or is not local.
 */
export async function startListening(http: FastifyInstance, host: string, port: number): Promise<string> {
  await http.ready();
  return http.listen({ host, port }).catch((error: unknown) => {
    throw new SettingsError(`Cannot listen on port ${port}: ${describeError(error)}`);
  });
}
