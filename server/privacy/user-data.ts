import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import { deleteAttemptCounters } from '../accounts/attempt-limits';
import type { Viewer } from '../accounts/sessions';
import { lockAlertClaims } from '../alerts/claim';
import type { Database, Transaction } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import { computeDigest } from '../platform/digest';
import { listActionsOfEditor } from '../review/action-log';
import type { Runtime } from '../runtime';
import { appendToJournal } from './deletion-journal';

type UserTableName = {
  [Name in keyof Tables]: 'userId' extends keyof Tables[Name] ? Name : never;
}[keyof Tables];

/**
 * Every table with a `userId` column, and the columns that its owner can export. Deletion and export both read
 * this list, and a new table does not compile until it is here. Keep `rules/legal-notice.ts` true to it.
 */
const EXPORTED_COLUMNS: { [Name in UserTableName]: (keyof Tables[Name])[] } = {
  adReports: ['campaignId', 'reason', 'note', 'createdAt', 'resolvedAt'],
  alertLog: ['alertId', 'qualifiedAt', 'lang', 'result', 'isRead'],
  devices: ['pushToken', 'platform', 'lang', 'missedAlertIds', 'updatedAt'],
  reports: ['eventId', 'reason', 'note', 'createdAt', 'resolvedAt'],
  sessions: ['createdAt', 'refreshedAt', 'expiresAt'],
  watchItems: ['companyId', 'position', 'isOwned', 'alertLevel', 'lastReadAt'],
  watchlistClients: ['clientId', 'lastSequence', 'refusedEdits', 'removals', 'updatedAt'],
};

/** Returns all that is stored about `viewer` as JSON, without password and token hashes. */
export async function exportUserData(db: Database, viewer: Viewer): Promise<string> {
  const data: Record<string, unknown> = { account: omit(viewer, ['passwordHash', 'sessionId']) };
  for (const [tableName, columns] of Object.entries(EXPORTED_COLUMNS)) {
    const selection = sql.join(columns.map((column) => sql.ref(column)));
    const { rows } =
      await sql`select ${selection} from ${sql.table(tableName)} where user_id = ${viewer.id}`.execute(db);
    data[tableName] = rows;
  }
  data.editorActions = await listActionsOfEditor(db, viewer.id);
  return JSON.stringify(data, null, 2);
}

export async function deleteUserData(
  transaction: Transaction,
  { config, now }: Runtime,
  email: string,
): Promise<void> {
  await transaction.deleteFrom('challenges').where('email', '=', email).execute();
  const user = await transaction
    .deleteFrom('users')
    .where('email', '=', email)
    .returning(['id', 'createdAt'])
    .executeTakeFirst();
  await deleteAttemptCounters(transaction, config, email);
  if (!user) return;
  await lockAlertClaims(transaction);
  // Does not rely on `on delete cascade`: a table that is written in bulk may have no foreign key.
  for (const tableName of Object.keys(EXPORTED_COLUMNS)) {
    await sql`delete from ${sql.table(tableName)} where user_id = ${user.id}`.execute(transaction);
  }

  const deletion = {
    idDigest: computeDigest(String(user.id)),
    accountCreatedAt: user.createdAt,
    deletedAt: now(),
  };
  await transaction
    .insertInto('accountDeletions')
    .values(deletion)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // Before the commit, so that the journal has every deletion that a user was told of.
  await appendToJournal(config.deletionJournalFile, [deletion]);
}
