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
import { API_LIMITS } from '../../platform/http/limits';
import type { Runtime } from '../../runtime';
import type { RequestContext } from '../builder';
import { schema } from '../schema';
import { assertCostWithinLimit, getDocumentCost, listVariableNames } from './cost';
import { RateLimitError, type AcquirePermit } from './request-limiter';
import { createSharedSubscriber } from './shared-subscriptions';

const MAX_CACHED_DOCUMENTS = 100;
const INITIALIZATION_TIMEOUT_MS = 30 * SECOND_MS;

interface Subscriber {
  ipAddress: string;
  connection: WebSocket;
}

/** Serves the graphql-ws protocol. Mercurius's own transport would execute each event once for every subscriber. */
export function createSubscriptionHandler(
  runtime: Runtime,
  acquirePermit: AcquirePermit,
): (socket: WebSocket, request: FastifyRequest) => void {
  // Subscribers share results, so the context holds nothing about a client.
  const contextValue: RequestContext = { runtime, ipAddress: '' };
  const documents = new LRUCache<string, DocumentNode>({
    max: MAX_CACHED_DOCUMENTS,
    memoMethod: parseSubscription,
  });

  async function parseWithPermit(query: string, subscriber: Subscriber): Promise<DocumentNode> {
    const permit = await acquirePermit({ ...subscriber, operationKey: 'subscription' });
    if (permit instanceof RateLimitError) throw permit;
    try {
      if (!documents.has(query)) await permit.chargeUncachedDocument();
      return documents.memo(query);
    } finally {
      permit.release();
    }
  }

  const server = makeServer<undefined, Subscriber>({
    connectionInitWaitTimeout: INITIALIZATION_TIMEOUT_MS,
    subscribe: createSharedSubscriber(runtime.log),
    async onSubscribe({ subscriptions, extra }, _id, { query }) {
      try {
        assertSubscriptionCount(Object.keys(subscriptions).length);
        const document = documents.get(query) ?? (await parseWithPermit(query, extra));
        return { schema, document, contextValue };
      } catch (error) {
        if (error instanceof GraphQLError) return [error];
        throw error;
      }
    },
  });

  return (socket, request) => {
    // Each subscription that waits for a permit listens for `close`.
    socket.setMaxListeners(socket.getMaxListeners() + API_LIMITS.subscriptionsPerSocket);
    function closeOnError(err: unknown): void {
      runtime.log.error({ err }, 'socket message failed');
      socket.close(CloseCode.InternalServerError);
    }
    const handleClose = server.opened(
      {
        protocol: socket.protocol,
        send: (message) => sendMessage(socket, message),
        close: (code, reason) => socket.close(code, reason),
        onMessage: (handleMessage) =>
          socket.on('message', (data: Buffer) => void handleMessage(data.toString()).catch(closeOnError)),
      },
      { ipAddress: request.ip, connection: socket },
    );
    socket.once('close', () => void handleClose());
  };
}

/** Disconnects a client that does not read, instead of buffering for it. The app refetches on reconnecting. */
function sendMessage(socket: WebSocket, message: string): Promise<void> {
  if (socket.bufferedAmount > API_LIMITS.socketBufferBytes) socket.terminate();
  // A send fails only on a closed socket, which `handleClose` cleans up.
  return new Promise((resolve) => socket.send(message, () => resolve()));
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
