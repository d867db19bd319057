import { userSettingsSchema, type UserSettings } from '@egx/rules/accounts';
import { isUndefined, omitBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database, Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';
import { createSessionEndedError } from './sessions';
import type { UserRow } from './tables';

type SettingsChanges = { [Name in keyof UserSettings]?: UserSettings[Name] | null };

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Serializes the writes of one user. Throws `UNAUTHENTICATED` if the account was deleted meanwhile. */
export function lockUser(transaction: Transaction, userId: number): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createSessionEndedError);
}

export function getUserSettings(user: UserRow): UserSettings {
  const { lang, alertThreshold, timeZone, rateAlerts, cutOffReminders, briefingAlerts, largeMoveAlerts } =
    user;
  const quietStart = removeSeconds(user.quietStart);
  const quietEnd = removeSeconds(user.quietEnd);
  return {
    lang,
    alertThreshold,
    quietStart,
    quietEnd,
    timeZone,
    rateAlerts,
    cutOffReminders,
    briefingAlerts,
    largeMoveAlerts,
  };
}

/** A setting that is undefined in `changes` keeps its value. */
export function updateUserSettings(db: Database, userId: number, changes: SettingsChanges): Promise<UserRow> {
  return db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const settings = parseInput(userSettingsSchema, {
      ...getUserSettings(user),
      ...omitBy(changes, isUndefined),
    });
    if (settings.timeZone !== user.timeZone) await assertTimeZoneExists(transaction, settings.timeZone);
    return transaction
      .updateTable('users')
      .set(settings)
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** PostgreSQL is the authority: one name that it lacks would fail `at time zone` for a whole set of users. */
async function assertTimeZoneExists(db: Database, timeZone: string): Promise<void> {
  const { rows } = await sql`select from pg_timezone_names where name = ${timeZone}`.execute(db);
  if (rows.length === 0) throw new ApiError('INVALID_INPUT', 'time_zone_invalid', { field: 'timeZone' });
}

function removeSeconds(time: string | null): string | null {
  return time?.slice(0, 'HH:mm'.length) ?? null;
}
