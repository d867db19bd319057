import { SECOND_MS } from '@egx/rules/durations';
import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../errors';
import { ACTION_COSTS } from './limits';
import { getNetwork } from './network';

const WINDOW_SECONDS = 60;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The cost of one request to the route. Defaults to `ACTION_COSTS.request`. */
    cost?: number;
  }
}

/** Charges `cost` to the network of `ipAddress`. Resolves with the seconds to wait, or 0 while within the limit. */
export type ChargeCost = (ipAddress: string, cost: number) => Promise<number>;

/** Counts in this process's memory, so that a request needs no database write. */
export function createRateLimiter(costPerMinute: number): ChargeCost {
  const limiter = new RateLimiterMemory({ points: costPerMinute, duration: WINDOW_SECONDS });
  return async (ipAddress, cost) => {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(getNetwork(ipAddress), cost);
    return consumedPoints > costPerMinute ? Math.ceil(msBeforeNext / SECOND_MS) : 0;
  };
}

/** Refuses the requests of a network that is over its limit, before their bodies are read. */
export function limitRequestRate(http: FastifyInstance, chargeCost: ChargeCost): void {
  http.addHook('onRequest', async (request, reply) => {
    // A refused liveness probe would restart the process.
    if (request.url === '/healthz') return;
    const { cost = ACTION_COSTS.request } = request.routeOptions.config;
    const retryAfterSeconds = await chargeCost(request.ip, cost);
    if (retryAfterSeconds === 0) return;
    const error = new ApiError('RATE_LIMITED', `Too many requests; retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
    return reply
      .code(429)
      .header('retry-after', retryAfterSeconds)
      .send({ errors: [error] });
  });
}
