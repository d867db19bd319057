import type { FastifyInstance } from 'fastify';
import mercurius from 'mercurius';
import { maskUnexpectedError } from '../../platform/errors';
import { API_LIMITS } from '../../platform/http/limits';
import type { Runtime } from '../../runtime';
import { schema } from '../schema';
import type { DocumentMeter } from './admission';
import { assertCostWithinLimit, getDocumentCost } from './cost';

export async function registerGraphql(
  http: FastifyInstance,
  runtime: Runtime,
  meter: DocumentMeter,
): Promise<void> {
  await http.register(mercurius, {
    schema,
    jit: 1,
    cache: API_LIMITS.cachedDocuments,
    queryDepth: API_LIMITS.documentDepth,
    graphql: { parseOptions: { maxTokens: API_LIMITS.documentTokens } },
    context: ({ headers, ip }) => ({ runtime, authorization: headers.authorization, ipAddress: ip }),
    // A hash in place of the document keeps the URL of a GET short.
    persistedQueryProvider: mercurius.persistedQueryDefaults.automatic(API_LIMITS.cachedDocuments),
    additionalRouteOptions: { config: { isPublic: () => true } },
    errorFormatter(result, context) {
      const errors = result.errors.map((error) => maskUnexpectedError(error, runtime.log));
      const { statusCode, response } = mercurius.defaultErrorFormatter({ ...result, errors }, context);
      // An unknown hash is a step of the protocol: the client then sends the document.
      const isUnknownHash = errors[0]?.message === 'PersistedQueryNotFound';
      return { statusCode: isUnknownHash ? 200 : statusCode, response };
    },
  });
  limitOperations(http, meter);
}

function limitOperations({ graphql }: FastifyInstance, meter: DocumentMeter): void {
  // Mercurius skips this hook for a cached document.
  graphql.addHook('preValidation', async (_schema, _document, { reply }) => {
    await meter.chargeValidation(reply.request);
  });
  graphql.addHook('preExecution', async (_schema, document, { reply }, variables) => {
    const cost = getDocumentCost(document, variables ?? {});
    assertCostWithinLimit(cost, API_LIMITS.documentCost);
    await meter.chargeExecution(reply.request, cost);
  });
}
