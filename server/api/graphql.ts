import type { FastifyInstance, FastifyRequest } from 'fastify';
import { parse } from 'graphql';
import mercurius from 'mercurius';
import { forwardPublishedEvents } from '../events/api/subscription';
import type { Runtime } from '../runtime';
import type { RequestContext } from './builder';
import { getDocumentCost, listVariableNames } from './cost';
import { ApiError, maskUnexpectedError } from './errors';
import { ACTION_COSTS, API_LIMITS } from './limits';
import type { ChargeCost } from './rate-limit';
import { schema } from './schema';

/** Mercurius adds the socket's upgrade request. */
type SocketContext = RequestContext & { request: FastifyRequest };

export async function registerGraphql(
  http: FastifyInstance,
  runtime: Runtime,
  chargeCost: ChargeCost,
): Promise<void> {
  await http.register(mercurius, {
    schema,
    jit: 1,
    queryDepth: API_LIMITS.documentDepth,
    graphql: { parseOptions: { maxTokens: API_LIMITS.documentTokens } },
    context: ({ headers, ip }) => ({ runtime, authorization: headers.authorization, ipAddress: ip }),
    subscription: { context: (_socket, { ip }) => ({ runtime, ipAddress: ip }) },
    errorFormatter: (result, context) =>
      mercurius.defaultErrorFormatter(
        { ...result, errors: result.errors.map((error) => maskUnexpectedError(error, runtime.log)) },
        context,
      ),
  });
  limitOperations(http, chargeCost);
  limitSubscriptions(http);
  forwardPublishedEvents(runtime, http.graphql.pubsub);
}

function limitOperations({ graphql }: FastifyInstance, chargeCost: ChargeCost): void {
  // Mercurius skips this hook for a cached document.
  graphql.addHook<RequestContext>('preValidation', async (_schema, _document, { ipAddress }) => {
    await chargeCost(ipAddress, ACTION_COSTS.uncachedDocument);
  });
  graphql.addHook<RequestContext>('preExecution', async (_schema, document, { ipAddress }, variables) => {
    const cost = getDocumentCost(document, variables ?? {});
    assertCostWithinLimit(cost, API_LIMITS.documentCost);
    await chargeCost(ipAddress, cost);
  });
}

function limitSubscriptions({ graphql }: FastifyInstance): void {
  const activeIdsBySocket = new WeakMap<FastifyRequest, Set<unknown>>();

  // Mercurius does not apply `parseOptions` to a subscription, and validation time is quadratic in tokens.
  graphql.addHook('preSubscriptionParsing', (_schema, source) => {
    parse(source, { maxTokens: API_LIMITS.subscriptionTokens });
  });
  graphql.addHook<SocketContext>('preSubscriptionExecution', (_schema, document, { request }, id) => {
    // This hook does not receive the values of variables, on which a cost can depend.
    if (listVariableNames(document).length > 0)
      throw new ApiError('INVALID_INPUT', 'A subscription must not declare variables');
    assertCostWithinLimit(getDocumentCost(document, {}), API_LIMITS.subscriptionCost);
    const activeIds = activeIdsBySocket.get(request) ?? new Set();
    if (activeIds.size >= API_LIMITS.subscriptionsPerSocket) {
      throw new ApiError(
        'INVALID_INPUT',
        `A socket has at most ${API_LIMITS.subscriptionsPerSocket} subscriptions`,
      );
    }
    activeIdsBySocket.set(request, activeIds.add(id));
  });
  graphql.addHook<SocketContext>('onSubscriptionEnd', ({ request }, id) => {
    activeIdsBySocket.get(request)?.delete(id);
  });
}

function assertCostWithinLimit(cost: number, maxCost: number): void {
  if (cost > maxCost) {
    throw new ApiError('INVALID_INPUT', `Document cost ${cost} exceeds the limit of ${maxCost}`, {
      cost,
      maxCost,
    });
  }
}
