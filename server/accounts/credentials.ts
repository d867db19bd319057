import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';
import { consumeAttempt } from './attempt-limits';
import { composePasswordChangedMail } from './mail-texts';
import { trySendMail } from './mailing';
import { hashNewPassword, verifyPassword } from './passwords';
import { createSessionEndedError, endOtherSessions, type Viewer } from './sessions';
import type { UserRow } from './tables';
import { findUserByEmail, lockUser } from './users';

export interface Credentials {
  email: string;
  password: string;
  ipAddress: string;
}

/** Throws the same `INVALID_CREDENTIALS` for an unknown address and a wrong password. */
export async function verifyCredentials(
  runtime: Runtime,
  action: 'password' | 'reauthentication',
  { email, password, ipAddress }: Credentials,
): Promise<UserRow> {
  await consumeAttempt(runtime, { action, email, ipAddress });
  const user = await findUserByEmail(runtime.db, email);
  const isMatch = await verifyPassword(password, user?.passwordHash);
  if (!user || !isMatch) throw new ApiError('INVALID_CREDENTIALS', 'The e-mail address or password is wrong');
  return user;
}

/** Sets the password, and invalidates the user's other sessions and pending codes. */
export async function changePassword(runtime: Runtime, viewer: Viewer, newPassword: string): Promise<void> {
  const passwordHash = await hashNewPassword(newPassword, viewer.email);
  await runtime.db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('challenges').where('email', '=', viewer.email).execute();
    const user = await lockUser(transaction, viewer.id);
    // A concurrent reset has ended this session, and must not be overwritten.
    if (user.passwordHash !== viewer.passwordHash) throw createSessionEndedError();
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', viewer.id).execute();
    await endOtherSessions(transaction, viewer);
  });
  // Not awaited: the change is committed, and a slow SMTP server must not delay the reply.
  void trySendMail(runtime, viewer.email, composePasswordChangedMail(viewer.lang));
}
