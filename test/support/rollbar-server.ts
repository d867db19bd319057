import { startSourceServer } from './source-server';

/** Imitates Rollbar's item endpoint on loopback. `settings` configures a server to use it. */
export async function startRollbarServer() {
  const server = await startSourceServer(({ body }) => ({
    body: JSON.stringify({ err: 0, result: { uuid: JSON.parse(body).data.uuid } }),
  }));
  return Object.assign(server, {
    settings: { ROLLBAR_ACCESS_TOKEN: 'test-token', ROLLBAR_ENDPOINT: `${server.url}api/1/item/` },
    listItems: () => server.requests.map(({ body }) => JSON.parse(body).data),
  });
}
