import type { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createTokenUserFinder, getBearerToken } from '../../accounts/access-tokens';
import { ApiError } from '../../platform/errors';
import { createAdmissionQueue } from '../../platform/http/admission-queue';
import { ACTION_COSTS, ADMISSION_LIMITS, API_LIMITS } from '../../platform/http/limits';
import { getNetwork } from '../../platform/http/network';
import type { Runtime } from '../../runtime';

/** Lets a network that is over its budget have ten documents compiled a second. */
const UNCACHED_DOCUMENT_DELAY_MS = 100;

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('RATE_LIMITED', `Too many requests; retry in ${retryAfterSeconds} s`, { retryAfterSeconds });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

interface LimitedRequest {
  ipAddress: string;
  authorization?: string;
  /** Equal for the requests of one document or route. */
  operationKey: string;
  /** Its `close` event ends the wait. */
  connection: EventEmitter;
}

/** Held by a running request, which counts as the most expensive one until `chargeCost` is called. */
export interface Permit {
  chargeCost(cost: number): Promise<void>;
  chargeUncachedDocument(): Promise<void>;
  release(): void;
}

/** Resolves when the request may run. */
export type AcquirePermit = (request: LimitedRequest) => Promise<Permit | RateLimitError>;

/**
 * A client is an account, or all guests of a network: no other identity is proof of anything. Guests are slowed but
 * never locked out, because thousands share a carrier's address. Counts are in memory, so no request writes for them.
 */
export function createRequestLimiter(runtime: Runtime, hasUrgentJobs: () => boolean): AcquirePermit {
  const { maxCostPerMinute } = runtime.config;
  const findTokenUserId = createTokenUserFinder(runtime);
  const budgets = new RateLimiterMemory({ points: maxCostPerMinute, duration: MINUTE_MS / SECOND_MS });
  const enqueueRequest = createAdmissionQueue({
    ...ADMISSION_LIMITS,
    getCapacity: () =>
      hasUrgentJobs() ? ADMISSION_LIMITS.capacityDuringUrgentJobs : ADMISSION_LIMITS.capacity,
  });

  /** Returns the seconds until the budget is renewed, or 0 while some of it is left. */
  async function spendBudget(clientKey: string, cost: number): Promise<number> {
    const { consumedPoints, msBeforeNext } = await budgets.penalty(clientKey, cost);
    return consumedPoints > maxCostPerMinute ? Math.ceil(msBeforeNext / SECOND_MS) : 0;
  }

  return async ({ ipAddress, authorization, operationKey, connection }) => {
    const userId = authorization && findTokenUserId(getBearerToken(authorization));
    const clientKey = userId ? `user ${userId}` : `network ${getNetwork(ipAddress)}`;
    const retryAfterSeconds = userId ? await spendBudget(clientKey, ACTION_COSTS.request) : 0;
    if (retryAfterSeconds > 0) return new RateLimitError(retryAfterSeconds);

    const ticket = enqueueRequest(clientKey, operationKey, API_LIMITS.documentCost);
    connection.once('close', ticket.cancel);
    const isAdmitted = await ticket.isAdmitted;
    connection.off('close', ticket.cancel);
    if (!isAdmitted) return new RateLimitError(ADMISSION_LIMITS.maxWaitMs / SECOND_MS);

    return {
      async chargeCost(cost) {
        ticket.setCost(ACTION_COSTS.request + cost);
        if (userId) await spendBudget(clientKey, cost);
      },
      async chargeUncachedDocument() {
        // Delayed instead of refused: after a restart, the documents of a neighbour's app are uncached too.
        if ((await spendBudget(clientKey, ACTION_COSTS.uncachedDocument)) > 0)
          await setTimeout(UNCACHED_DOCUMENT_DELAY_MS);
      },
      release: ticket.release,
    };
  };
}
