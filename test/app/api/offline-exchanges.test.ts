import { createCacheExchange } from '@egx/app/api/cache';
import { refetchActiveQueries } from '@egx/app/api/offline-exchanges';
import { useConnectivity } from '@egx/app/device/connectivity';
import { waitFor } from '@testing-library/react-native';
import { Client, fetchExchange } from 'urql';

const OPEN_MARKET = { marketState: 'open' };

function createResponse(body, contentType = 'application/json', status = 200) {
  return new Response(body, { status, headers: { 'content-type': contentType } });
}

function createErrorResponse(code) {
  return createResponse(JSON.stringify({ data: null, errors: [{ message: code, extensions: { code } }] }));
}

/** Loads a query, then refetches it through `refetch` and returns that result. */
async function getRefetchResult(refetch) {
  const fetch = jest.fn(refetch).mockResolvedValueOnce(createResponse(JSON.stringify({ data: OPEN_MARKET })));
  const client = new Client({
    url: 'http://127.0.0.1',
    fetch,
    exchanges: [createCacheExchange(), fetchExchange],
  });
  const results = [];
  client.query('{ marketState }', {}).subscribe((result) => result.stale || results.push(result));
  await waitFor(() => expect(results).toHaveLength(1));
  refetchActiveQueries(client);
  await waitFor(() => expect(results).toHaveLength(2));
  return results[1];
}

describe.each([
  ['an unreachable server', () => Promise.reject(new Error('fetch failed: connection refused'))],
  [
    'a 502 with a JSON body',
    async () => createResponse('{"message":"Bad Gateway"}', 'application/json', 502),
  ],
  ["a captive portal's page", async () => createResponse('<html>Top up your balance</html>', 'text/html')],
])('%s', (_description, refetch) => {
  it('counts as offline', async () => {
    await getRefetchResult(refetch);
    expect(useConnectivity.getState().isOffline).toBe(true);
  });

  it('keeps the cached data', async () => {
    expect(await getRefetchResult(refetch)).toMatchObject({ data: OPEN_MARKET, error: expect.anything() });
  });
});

it('keeps the cached data after a server error, and stays online', async () => {
  const { data } = await getRefetchResult(async () => createErrorResponse('INTERNAL'));
  expect(data).toEqual(OPEN_MARKET);
  expect(useConnectivity.getState().isOffline).toBe(false);
});

it('drops the data when access is refused', async () => {
  const { data } = await getRefetchResult(async () => createErrorResponse('FORBIDDEN'));
  expect(data).toBeNull();
});
