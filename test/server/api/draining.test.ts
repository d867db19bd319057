import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

test('stopping closes a connection that never sent a request', async () => {
  const server = await startTestServer();
  const { hostname, port } = new URL(server.url);
  const connection = connect(Number(port), hostname);
  await once(connection, 'connect');
  // The server accepts connections in order, so it has the first one once this reply arrives.
  await server.executeQuery('{ __typename }');

  await Promise.all([server.stop(), once(connection, 'close')]);

  expect(connection.closed).toBe(true);
});
