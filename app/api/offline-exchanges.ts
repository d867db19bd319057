import {
  makeOperation,
  mapExchange,
  stringifyDocument,
  type Client,
  type CombinedError,
  type Exchange,
  type Operation,
} from 'urql';
import { create } from 'zustand';
import { reportReachability } from '../device/connectivity';
import { getErrorCode } from './errors';

/** The context of a query that handles its own refetch on resume. */
export const SKIP_REFETCH_CONTEXT = { skipsRefetch: true };

interface TrackedQuery {
  operation: Operation;
  status: 'pending' | 'settled' | 'closed';
  lastData?: unknown;
}

const queriesByClient = new WeakMap<Client, Map<number, TrackedQuery>>();

const TRADING_STATE_FIELDS = /\b(tradingState|marketState)\b/;

/** `hasFailed` is true from a failed request for prices until one succeeds. */
export const usePriceRequestStatus = create(() => ({ hasFailed: false }));

/** Must follow the cache exchange. urql reports any response that is not GraphQL, such as a 502 page, as a network error. */
export const reachabilityExchange = mapExchange({
  onResult({ operation, error }) {
    if (operation.kind !== 'subscription') reportReachability(!error?.networkError);
    if (TRADING_STATE_FIELDS.test(stringifyDocument(operation.query)))
      usePriceRequestStatus.setState({ hasFailed: error !== undefined });
  },
});

/** Must precede the cache exchange. It adds a query's last data to its error, and tracks it for `refetchActiveQueries`. */
export const revalidationExchange: Exchange = (input) => {
  const queries = new Map<number, TrackedQuery>();
  queriesByClient.set(input.client, queries);

  function closeQuery(key: number): void {
    const query = queries.get(key);
    if (query) query.status = 'closed';
    // `useQuery` refetches by unsubscribing and subscribing again in one task, which must keep `lastData`.
    queueMicrotask(() => {
      if (queries.get(key)?.status === 'closed') queries.delete(key);
    });
  }

  return mapExchange({
    onOperation(operation) {
      const { kind, key } = operation;
      if (kind === 'query') queries.set(key, { ...queries.get(key), operation, status: 'pending' });
      if (kind === 'teardown') closeQuery(key);
    },
    onResult(result) {
      const query = queries.get(result.operation.key);
      if (!query) return result;
      if (query.status === 'pending' && !result.stale) query.status = 'settled';
      if (query.lastData && isTransientError(result.error)) return { ...result, data: query.lastData };
      query.lastData = result.data;
      return result;
    },
  })(input);
};

/** Refetches the queries of all mounted screens. */
export function refetchActiveQueries(client: Client): void {
  queriesByClient.get(client)?.forEach(({ operation, status }) => {
    const { skipsRefetch, requestPolicy } = operation.context;
    if (status !== 'settled' || skipsRefetch || requestPolicy === 'cache-only') return;
    client.reexecuteOperation(makeOperation('query', operation, { requestPolicy: 'network-only' }));
  });
}

/** A refusal is not transient: data that the user may no longer read must leave the screen. */
function isTransientError(error: CombinedError | undefined): boolean {
  const code = getErrorCode(error);
  return error !== undefined && code !== 'FORBIDDEN' && code !== 'UNAUTHENTICATED';
}
