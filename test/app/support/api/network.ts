import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { executeOperation } from './resolvers';
import { closeSockets, createWebSocketClass } from './sockets';

let isOnline, requests, urls, interceptors, networkListeners, queriesByHash;

beforeEach(() => {
  isOnline = true;
  requests = [];
  urls = [];
  interceptors = [];
  queriesByHash = new Map();
  networkListeners = new Set();
  globalThis.fetch = handleFetch;
  globalThis.WebSocket = createWebSocketClass(() => isOnline);
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected: isOnline });
    return () => networkListeners.delete(listener);
  });
});

/** Turns the phone's network on or off, before or after the app has started. */
export async function setOnline(isConnected) {
  isOnline = isConnected;
  await act(async () => {
    if (!isConnected) closeSockets();
    networkListeners.forEach((listener) => listener({ isConnected }));
  });
}

/** Returns the `method`, `variables` and `headers` of each request of an operation, or of all with `*`, answered or not. */
export function listRequests(operationName) {
  return requests.filter((request) => ['*', request.operationName].includes(operationName));
}

export function listUrls() {
  return urls;
}

/**
 * Passes the next `times` requests of an operation, or of all with `*`, to `handleRequest(respond)`. It returns a
 * `Response`, which `respond()` gets from the resolvers. The latest interceptor has precedence.
 */
export function interceptOperation(operationName, handleRequest, times = 1) {
  interceptors.unshift({ operationName, handleRequest, remainingCount: times });
}

export function failRequest() {
  throw new TypeError('Network request failed');
}

export function stallRequest() {
  return new Promise(() => {});
}

/** Runs the resolvers, then fails the request. */
export async function dropResponse(respond) {
  await respond();
  failRequest();
}

async function handleFetch(url, { method, body, headers }) {
  urls.push(url);
  const request = { ...(body ? JSON.parse(body) : parseUrlParameters(url)), method, headers };
  const hash = request.extensions?.persistedQuery.sha256Hash;
  request.query ??= queriesByHash.get(hash);
  if (hash) queriesByHash.set(hash, request.query);
  // Only the request that follows, which has the document, is listed and intercepted.
  if (isOnline && !request.query) return Response.json({ errors: [{ message: 'PersistedQueryNotFound' }] });

  requests.push(request);
  if (!isOnline) failRequest();

  const respond = async () => Response.json(await executeOperation(request));
  const interceptor = interceptors.find(
    ({ operationName, remainingCount }) =>
      remainingCount > 0 && ['*', request.operationName].includes(operationName),
  );
  if (!interceptor) return respond();
  interceptor.remainingCount -= 1;
  return interceptor.handleRequest(respond);
}

function parseUrlParameters(url) {
  const { variables = '{}', extensions, ...parameters } = Object.fromEntries(new URL(url).searchParams);
  return { ...parameters, variables: JSON.parse(variables), extensions: JSON.parse(extensions) };
}
