import type { DevicePlatform } from '@egx/rules/alerts';
import { sql } from 'kysely';
import { createSessionEndedError, type Viewer } from '../accounts/sessions';
import type { Database } from '../platform/db/database';
import type { Runtime } from '../runtime';

/** Binds `pushToken` to the viewer's session, in place of the session's previous token and the token's previous session. */
export async function registerDevice(
  { db, now }: Runtime,
  { id: userId, sessionId }: Viewer,
  { pushToken, platform }: { pushToken: string; platform: DevicePlatform },
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // The two locks serialize concurrent registrations of one token, and of one session.
    await sql`select pg_advisory_xact_lock(hashtext('devices'), hashtext(${pushToken}))`.execute(transaction);
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createSessionEndedError);
    // A moved token gets a new row, so that a retry for the previous account cannot reach the phone.
    await transaction
      .deleteFrom('devices')
      .where((row) => row.or({ pushToken, sessionId }))
      .where((row) => row.not(row.and({ pushToken, sessionId })))
      .execute();
    await transaction
      .insertInto('devices')
      .values({ userId, sessionId, pushToken, platform, updatedAt: now() })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ platform, updatedAt: now() }))
      .execute();
  });
}

export async function unregisterDevice(db: Database, { sessionId }: Viewer): Promise<void> {
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}

export async function hasDevice(db: Database, userId: number): Promise<boolean> {
  const device = await db.selectFrom('devices').select('id').where('userId', '=', userId).executeTakeFirst();
  return device !== undefined;
}
