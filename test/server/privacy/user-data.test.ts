import { computeKeyedDigest } from '@egx/server/accounts/secrets';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { completeFlow, fetchViewer, getErrorCode, PASSWORD, requestCode } from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';
import { createFixture } from '../access/fixture';

let server;
beforeAll(async () => {
  server = await startTestServer();
  // Long ids, so that the scan for one matches no other number.
  await sql`alter table users alter id restart with 2098765431`.execute(server.db);
});
afterAll(() => server.stop());

function deleteAccount(user) {
  return user.executeQuery(`mutation { deleteAccount(password: "${PASSWORD}") }`);
}

test('after a deletion no table holds the id, the address or its digest', async () => {
  const { owner } = await createFixture(server);
  await requestCode(server, 'startPasswordReset', owner);
  const identifiers = [
    String(owner.id),
    owner.email,
    computeKeyedDigest(server.runtime.config.signingKey, 'email', owner.email),
  ];
  const scanTables = () => Promise.all(identifiers.map((text) => findTablesContaining(server.db, text)));

  expect(await scanTables()).not.toContainEqual([]);
  await deleteAccount(owner);
  expect(await scanTables()).toEqual([[], [], []]);
});

test('the fixture of the deletion test has a row in every table with a user_id column', async () => {
  const { owner } = await createFixture(server);
  const { rows } = await sql`
    select 'public.' || table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'user_id'
  `.execute(server.db);
  expect(await findTablesContaining(server.db, String(owner.id))).toEqual(
    expect.arrayContaining(rows.map((row) => row.name)),
  );
});

test('a deletion signs out at once', async () => {
  const { owner } = await createFixture(server);
  await deleteAccount(owner);
  expect(getErrorCode(await fetchViewer(server, owner.accessToken))).toBe('UNAUTHENTICATED');
});

test('a new account with a deleted address has an empty watchlist', async () => {
  const { owner } = await createFixture(server);
  await deleteAccount(owner);
  expect((await completeFlow(server, 'startSignUp', owner)).user.watchlist).toEqual([]);
});

test('the export has the account, sessions and watchlist', async () => {
  const { owner } = await createFixture(server);
  const { data } = await owner.executeQuery('{ dataExport }');
  expect(JSON.parse(data.dataExport)).toMatchObject({
    account: { email: owner.email, alertThreshold: 4 },
    sessions: [{ createdAt: expect.any(String) }],
    watchItems: [{ companyId: expect.any(String), isOwned: true }],
  });
});

test('the export has no password or token hash', async () => {
  const { owner } = await createFixture(server);
  const { data } = await owner.executeQuery('{ dataExport }');
  expect(data.dataExport).not.toMatch(/hash|digest|argon2/i);
});
