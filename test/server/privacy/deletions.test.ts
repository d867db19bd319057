import { appendFile, readFile } from 'node:fs/promises';
import { startDeletionJournal } from '@egx/server/privacy/deletions';
import { deleteUserData } from '@egx/server/privacy/user-data';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createJournalPath } from '../../../dev/stand-ins/account-settings';
import { addSession, createUser, PASSWORD } from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';
import { restoreReleaseDatabase } from '../stored-formats/release';

const NOW = '2026-06-17T09:00:00Z';
let server, user;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
beforeEach(async () => {
  server.setTime(NOW);
  user = await createUser(server);
});
afterAll(() => server.stop());

async function deleteAccount() {
  const { data } = await user.executeQuery(`mutation { deleteAccount(password: "${PASSWORD}") }`);
  expect(data).toEqual({ deleteAccount: true });
}

async function fetchIsDeleted(accessToken) {
  return (await server.executeQuery(`{ isAccountDeleted(accessToken: "${accessToken}") }`)).data
    .isAccountDeleted;
}

/** Inserts a row with the id of `user`, as a restore or a sign-up after it does. */
function insertUserRow(createdAt) {
  return sql`
    insert into users (id, email, password_hash, lang, created_at) overriding system value
    values (${user.id}, ${user.email}, 'hash', 'en', ${createdAt})
  `.execute(server.db);
}

async function runJournalOnce(deletionJournalFile = server.runtime.config.deletionJournalFile) {
  const config = { ...server.runtime.config, deletionJournalFile };
  const stopJournal = await startDeletionJournal({ ...server.runtime, config });
  stopJournal();
}

describe('isAccountDeleted', () => {
  test("is true for a deleted account's expired token", async () => {
    await deleteAccount();
    server.setTime('2027-06-17T09:00:00Z');
    expect(await fetchIsDeleted(user.accessToken)).toBe(true);
  });

  test('is false when only the session has ended', async () => {
    await server.executeQuery(`mutation { signOut(refreshToken: "${user.refreshToken}") }`);
    expect(await fetchIsDeleted(user.accessToken)).toBe(false);
  });

  test('is false for an account that an older backup lacks', async () => {
    await server.db.deleteFrom('users').where('id', '=', user.id).execute();
    expect(await fetchIsDeleted(user.accessToken)).toBe(false);
  });

  test('is false for a token with an invalid signature', async () => {
    await deleteAccount();
    expect(await fetchIsDeleted(`${user.accessToken}x`)).toBe(false);
  });

  test('is false for a later account with the same id', async () => {
    await deleteAccount();
    server.setTime('2026-06-18T09:00:00Z');
    await insertUserRow(server.runtime.now());
    expect(await fetchIsDeleted((await addSession(server, user)).accessToken)).toBe(false);
  });
});

describe('the deletion journal', () => {
  test('deletes an account again when a server starts on an older backup', async () => {
    const options = {
      createDatabase: restoreReleaseDatabase,
      settings: { DELETION_JOURNAL_FILE: createJournalPath() },
    };
    const listEmails = ({ db }) => db.selectFrom('users').select('email').orderBy('id').execute();
    const firstServer = await startTestServer(options);
    onTestFinished(() => firstServer.stop());
    const [{ email }, ...otherUsers] = await listEmails(firstServer);
    await firstServer.db
      .transaction()
      .execute((transaction) => deleteUserData(transaction, firstServer.runtime, email));

    const restoredServer = await startTestServer(options);
    onTestFinished(() => restoredServer.stop());
    expect(await listEmails(restoredServer)).toEqual(otherUsers);
    expect(await findTablesContaining(restoredServer.db, email)).toEqual([]);
  });

  test('keeps a later account with the same id and address', async () => {
    await deleteAccount();
    await insertUserRow('2026-06-18T09:00:00Z');
    await runJournalOnce();
    expect(await findTablesContaining(server.db, user.email)).toEqual(['public.users']);
  });

  test("of another host gets this host's deletions", async () => {
    const otherJournalPath = createJournalPath();
    await deleteAccount();
    await runJournalOnce(otherJournalPath);

    await server.db.deleteFrom('accountDeletions').execute();
    await insertUserRow(user.createdAt);
    await runJournalOnce(otherJournalPath);
    expect(await findTablesContaining(server.db, user.email)).toEqual([]);
  });

  test('keeps the entry after a truncated line', async () => {
    await appendFile(server.runtime.config.deletionJournalFile, '\n{"idDigest":"trunc');
    await deleteAccount();

    await server.db.deleteFrom('accountDeletions').execute();
    await insertUserRow(user.createdAt);
    await runJournalOnce();
    expect(await findTablesContaining(server.db, user.email)).toEqual([]);
  });

  test('holds no address', async () => {
    await deleteAccount();
    expect(await readFile(server.runtime.config.deletionJournalFile, 'utf8')).not.toContain('@');
  });

  test('names its setting when it is not writable', async () => {
    const pathBelowFile = `${server.runtime.config.deletionJournalFile}/journal.jsonl`;
    await expect(runJournalOnce(pathBelowFile)).rejects.toThrow('DELETION_JOURNAL_FILE');
  });
});
