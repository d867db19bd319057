import { afterAll, beforeAll, expect, test } from 'vitest';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD, seedSampleAccounts } from '../../dev/stand-ins/sample-accounts';
import { completeFlow, fetchViewer } from '../support/accounts';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await seedSampleAccounts(server.runtime);
});
afterAll(() => server.stop());

test.each(SAMPLE_ACCOUNTS)('$email signs in as $role', async ({ email, role }) => {
  const { accessToken } = await completeFlow(server, 'startSignIn', { email, password: SAMPLE_PASSWORD });
  expect((await fetchViewer(server, accessToken)).data.viewer).toEqual({ email, role });
});

test('seeding again does not restore removed stocks', async () => {
  expect(await server.db.deleteFrom('watchItems').returningAll().execute()).not.toEqual([]);
  await seedSampleAccounts(server.runtime);
  expect(await server.db.selectFrom('watchItems').selectAll().execute()).toEqual([]);
});
