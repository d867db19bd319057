import { attempt } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { API_LIMITS } from '../../platform/http/limits';
import { RateLimitError, type AcquirePermit, type Permit } from './request-limiter';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The cost of one request to the route, in addition to `ACTION_COSTS.request`. */
    cost?: number;
    /** A probe never waits and is never refused, because either would take a healthy process out of service. */
    isProbe?: boolean;
  }
}

interface RequestExtensions {
  persistedQuery?: { sha256Hash?: unknown } | null;
}

/** What the GraphQL server reports about an admitted request. */
export interface DocumentMeter {
  chargeValidation(request: FastifyRequest): Promise<void>;
  chargeExecution(request: FastifyRequest, cost: number): Promise<void>;
}

/** Makes each request hold a permit from when its body has arrived until its response is ready. */
export function registerAdmission(http: FastifyInstance, acquirePermit: AcquirePermit): DocumentMeter {
  const permits = new WeakMap<FastifyRequest, Permit>();
  // Documents that have not run before share one operation, so that varying the text gains no share.
  const executedSources = new LRUCache<string, true>({ max: API_LIMITS.cachedDocuments });

  http.addHook('preHandler', async (request, reply) => {
    const { url = '', config } = request.routeOptions;
    if (config.isProbe) return;
    const source = getDocumentSource(request);
    const permit = await acquirePermit({
      ipAddress: request.ip,
      authorization: request.headers.authorization,
      operationKey: source && executedSources.get(source) ? source : url,
      connection: reply.raw,
    });
    if (permit instanceof RateLimitError)
      return reply
        .code(429)
        .header('retry-after', permit.retryAfterSeconds)
        .send({ errors: [permit] });

    if (!source) await permit.chargeCost(config.cost ?? 0);
    // An upgraded request has no response.
    if (request.ws) permit.release();
    else permits.set(request, permit);
  });

  http.addHook('onSend', (request, _reply, _payload, done) => {
    permits.get(request)?.release();
    done();
  });

  return {
    async chargeValidation(request) {
      await permits.get(request)?.chargeUncachedDocument();
    },
    async chargeExecution(request, cost) {
      executedSources.set(getDocumentSource(request) ?? '', true);
      await permits.get(request)?.chargeCost(cost);
    },
  };
}

/** Returns the text of the request's document, or the hash of a persisted one. */
function getDocumentSource({ routeOptions, body, query }: FastifyRequest): string | undefined {
  if (routeOptions.url !== '/graphql') return undefined;
  const parameters = (body ?? query) as { query?: unknown; extensions?: unknown };
  const source = parameters.query || getDocumentHash(parameters.extensions);
  return typeof source === 'string' ? source : undefined;
}

function getDocumentHash(extensions: unknown): unknown {
  const [, parsedExtensions] = attempt(
    () => (typeof extensions === 'string' ? JSON.parse(extensions) : extensions) as RequestExtensions | null,
  );
  return parsedExtensions?.persistedQuery?.sha256Hash;
}
