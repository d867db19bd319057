import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { SECOND_MS } from '@egx/rules/durations';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createPublicCache } from '../../events/public-cache';
import type { Runtime } from '../../runtime';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Whether the response to a GET without a token may be shared by all who request its URL. The route's handler
     * must return its body, as text or as a GraphQL result.
     */
    isPublic?: (request: FastifyRequest) => boolean;
  }
}

/** No change reaches a CDN, so `s-maxage` is how long it can still serve a corrected or hidden event. */
const PUBLIC_CACHE_CONTROL = 'public, max-age=0, s-maxage=2, must-revalidate';
const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

interface SerializedResponse {
  statusCode: number;
  contentType: string;
  isCacheable: boolean;
  body: Buffer;
  gzippedBody: Buffer;
}

const gzipBuffer = promisify(gzip);

const responses = createPublicCache<SerializedResponse>({
  maxAgeMs: SECOND_MS,
  isCacheable: ({ isCacheable }) => isCacheable,
});

/** Serializes and compresses each response of a route with `isPublic` once, and lets a CDN cache it. */
export function registerPublicResponses(http: FastifyInstance, runtime: Runtime): void {
  // Before admission: a cached response costs no more than a refusal.
  http.addHook('preValidation', async (request, reply) => {
    if (!request.routeOptions.config.isPublic) return;
    reply.header('cache-control', 'no-store');
    const response = isPublicRead(request) && (await responses.findValue(runtime, request.url));
    if (response) return sendResponse(request, reply, response);
  });

  // After admission, so that no request waits for one that is queued behind another client's flood.
  http.addHook('onRoute', (route) => {
    if (!route.config?.isPublic) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      if (!isPublicRead(request)) return handler.call(this, request, reply);
      const response = await responses.loadValue(runtime, request.url, async () =>
        serializeResponse(await handler.call(this, request, reply), reply),
      );
      return sendResponse(request, reply, response);
    };
  });
}

function isPublicRead(request: FastifyRequest): boolean {
  const { method, headers, ws, routeOptions } = request;
  return (
    method === 'GET' && !headers.authorization && !ws && Boolean(routeOptions.config.isPublic?.(request))
  );
}

async function serializeResponse(result: unknown, reply: FastifyReply): Promise<SerializedResponse> {
  // Fastify treats a returned error as a thrown one.
  if (result instanceof Error) throw result;
  const body = Buffer.from(typeof result === 'string' ? result : JSON.stringify(result));
  return {
    statusCode: reply.statusCode,
    contentType: String(reply.getHeader('content-type') ?? JSON_CONTENT_TYPE),
    isCacheable: reply.statusCode === 200 && !(result as { errors?: unknown }).errors,
    body,
    gzippedBody: await gzipBuffer(body),
  };
}

function sendResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  { statusCode, contentType, isCacheable, body, gzippedBody }: SerializedResponse,
): FastifyReply {
  reply.code(statusCode).type(contentType).header('vary', 'accept-encoding, authorization');
  if (isCacheable) reply.header('cache-control', PUBLIC_CACHE_CONTROL);
  // The compression plugin negotiates a header with weights.
  const acceptsGzip = request.headers['accept-encoding']?.split(',').some((name) => name.trim() === 'gzip');
  return acceptsGzip ? reply.header('content-encoding', 'gzip').send(gzippedBody) : reply.send(body);
}
