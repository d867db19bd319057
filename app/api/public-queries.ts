import { persistedExchange } from '@urql/exchange-persisted';
import { memoize } from 'es-toolkit';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { composeExchanges, makeOperation, mapExchange, type Exchange, type Operation } from 'urql';

/** Their results are the same for all readers, and their variables name only the screen that is open. */
const PUBLIC_QUERY_NAMES = [
  'About',
  'Calendar',
  'Companies',
  'DayResults',
  'Event',
  'EventDividends',
  'EventProfits',
  'Feed',
  'Market',
  'Stock',
  'StockEvents',
  'StockHistory',
  'StockPage',
];

/** The context of a query that must include what was published a moment ago. */
export const BYPASS_CDN_CONTEXT = { bypassesCdn: true };

const hashQuery = memoize((query: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, query, { encoding: CryptoEncoding.HEX }),
);

/** Sends the public queries by GET, with a hash in place of the document, so that a CDN can answer them. */
export function createPublicQueryExchange(): Exchange {
  return composeExchanges([
    persistedExchange({
      generateHash: (query, document) =>
        isPublicDocument(document) ? hashQuery(query) : Promise.resolve(null),
    }),
    mapExchange({
      onOperation: (operation) =>
        makeOperation(operation.kind, operation, {
          ...operation.context,
          preferGetMethod: isPublicOperation(operation) && 'within-url-limit',
        }),
    }),
  ]);
}

function isPublicDocument({ definitions }: Operation['query']): boolean {
  return definitions.some(
    (node) => 'operation' in node && PUBLIC_QUERY_NAMES.includes(node.name?.value ?? ''),
  );
}

/** Proxies log URLs, so the user's stocks are sent only in a body. */
function isPublicOperation({ query, variables, context }: Operation): boolean {
  const { companyIds, ownedCompanyIds } = (variables ?? {}) as Record<string, string[] | null | undefined>;
  return isPublicDocument(query) && !companyIds?.length && !ownedCompanyIds?.length && !context.bypassesCdn;
}
