import type { FastifyInstance } from 'fastify';
import mercurius from 'mercurius';
import { maskUnexpectedError } from '../../platform/errors';
import { ACTION_COSTS, API_LIMITS } from '../../platform/http/limits';
import type { ChargeCost } from '../../platform/http/rate-limit';
import type { Runtime } from '../../runtime';
import type { RequestContext } from '../builder';
import { schema } from '../schema';
import { assertCostWithinLimit, getDocumentCost } from './cost';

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
    errorFormatter: (result, context) =>
      mercurius.defaultErrorFormatter(
        { ...result, errors: result.errors.map((error) => maskUnexpectedError(error, runtime.log)) },
        context,
      ),
  });
  limitOperations(http, chargeCost);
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
