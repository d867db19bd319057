import { SECOND_MS } from '@egx/rules/durations';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import {
  getOperationAST,
  GraphQLError,
  OperationTypeNode,
  parse,
  validate,
  type DocumentNode,
} from 'graphql';
import { CloseCode, makeServer } from 'graphql-ws';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../platform/errors';
import { ACTION_COSTS, API_LIMITS } from '../../platform/http/limits';
import type { ChargeCost } from '../../platform/http/rate-limit';
import type { Runtime } from '../../runtime';
import type { RequestContext } from '../builder';
import { schema } from '../schema';
import { assertCostWithinLimit, getDocumentCost, listVariableNames } from './cost';
import { createSharedSubscriber } from './shared-subscriptions';

const MAX_CACHED_DOCUMENTS = 100;
const INITIALIZATION_TIMEOUT_MS = 30 * SECOND_MS;

/** Serves the graphql-ws protocol. Mercurius's own transport would execute each event once for every subscriber. */
export function createSubscriptionHandler(
  runtime: Runtime,
  chargeCost: ChargeCost,
): (socket: WebSocket, request: FastifyRequest) => void {
  // Subscribers share results, so the context holds nothing about a client.
  const contextValue: RequestContext = { runtime, ipAddress: '' };
  const documents = new LRUCache<string, DocumentNode>({
    max: MAX_CACHED_DOCUMENTS,
    memoMethod: parseSubscription,
  });

  const server = makeServer<undefined, { ipAddress: string }>({
    connectionInitWaitTimeout: INITIALIZATION_TIMEOUT_MS,
    subscribe: createSharedSubscriber(runtime.log),
    onSubscribe({ subscriptions, extra }, _id, { query }) {
      try {
        assertSubscriptionCount(Object.keys(subscriptions).length);
        if (!documents.has(query)) void chargeCost(extra.ipAddress, ACTION_COSTS.uncachedDocument);
        return { schema, document: documents.memo(query), contextValue };
      } catch (error) {
        if (error instanceof GraphQLError) return [error];
        throw error;
      }
    },
  });

  return (socket, request) => {
    function closeOnError(err: unknown): void {
      runtime.log.error({ err }, 'socket message failed');
      socket.close(CloseCode.InternalServerError);
    }
    const handleClose = server.opened(
      {
        protocol: socket.protocol,
        // A send fails only on a closed socket, which `handleClose` cleans up.
        send: (data) => new Promise((resolve) => socket.send(data, () => resolve())),
        close: (code, reason) => socket.close(code, reason),
        onMessage: (handleMessage) =>
          socket.on('message', (data: Buffer) => void handleMessage(data.toString()).catch(closeOnError)),
      },
      { ipAddress: request.ip },
    );
    socket.once('close', () => void handleClose());
  };
}

/** `count` includes the new subscription. */
function assertSubscriptionCount(count: number): void {
  if (count > API_LIMITS.subscriptionsPerSocket)
    throw new ApiError(
      'INVALID_INPUT',
      `A socket has at most ${API_LIMITS.subscriptionsPerSocket} subscriptions`,
    );
}

function parseSubscription(query: string): DocumentNode {
  // Validation time is quadratic in tokens.
  const document = parse(query, { maxTokens: API_LIMITS.documentTokens });
  const [validationError] = validate(schema, document);
  if (validationError) throw validationError;
  if (getOperationAST(document)?.operation !== OperationTypeNode.SUBSCRIPTION)
    throw new ApiError('INVALID_INPUT', 'A document on a socket must have one operation, a subscription');
  if (listVariableNames(document).length > 0)
    throw new ApiError('INVALID_INPUT', 'A subscription must not declare variables');
  assertCostWithinLimit(getDocumentCost(document, {}), API_LIMITS.subscriptionCost);
  return document;
}
