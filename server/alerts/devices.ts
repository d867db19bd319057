import type { DevicePlatform } from '@egx/rules/alerts';
import type { Language } from '@egx/rules/language';
import { sql } from 'kysely';
import { createSessionEndedError, type Viewer } from '../accounts/sessions';
import type { Database, Transaction } from '../platform/db/database';
import type { Runtime } from '../runtime';
import type { Attempt } from './pushes';

interface DeviceRegistration {
  pushToken: string;
  platform: DevicePlatform;
  /** Defaults to the account's language. */
  lang?: Language | null;
}

/** Binds `pushToken` to the viewer's session, in place of the session's previous token and the token's previous session. */
export async function registerDevice(
  { db, now }: Runtime,
  { id: userId, sessionId }: Viewer,
  { pushToken, platform, lang }: DeviceRegistration,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // The two locks serialize concurrent registrations of one token, and of one session.
    await sql`select pg_advisory_xact_lock(hashtext('devices'), hashtext(${pushToken}))`.execute(transaction);
    await lockSession(transaction, sessionId);
    // A moved token gets a new row, so that a retry for the previous account cannot reach the phone.
    await transaction
      .deleteFrom('devices')
      .where((row) => row.or({ pushToken, sessionId }))
      .where((row) => row.not(row.and({ pushToken, sessionId })))
      .execute();
    const accountLanguage = transaction.selectFrom('users').select('lang').where('id', '=', userId);
    const columns = { platform, lang: lang ?? accountLanguage, updatedAt: now() };
    await transaction
      .insertInto('devices')
      .values({ userId, sessionId, pushToken, ...columns })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(columns))
      .execute();
  });
}

/** Sets the language of the device of the viewer's session, if it has one. */
export async function setDeviceLanguage(db: Database, { sessionId }: Viewer, lang: Language): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // A concurrent registration may have read the account's previous language.
    await lockSession(transaction, sessionId);
    await transaction.updateTable('devices').set({ lang }).where('sessionId', '=', sessionId).execute();
  });
}

export async function deleteUnregisteredDevices(db: Database, attempts: Attempt[]): Promise<void> {
  const deviceIds = attempts
    .filter(({ outcome }) => outcome.status === 'unregistered')
    .map(({ deviceId }) => deviceId);
  if (deviceIds.length > 0) await db.deleteFrom('devices').where('id', 'in', deviceIds).execute();
}

export async function unregisterDevice(db: Database, { sessionId }: Viewer): Promise<void> {
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}

export async function hasDevice(db: Database, userId: number): Promise<boolean> {
  const device = await db.selectFrom('devices').select('id').where('userId', '=', userId).executeTakeFirst();
  return device !== undefined;
}

async function lockSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createSessionEndedError);
}
