import type { Language } from '@egx/rules/language';
import type { Transaction } from '../platform/db/database';
import type { Runtime } from '../runtime';
import {
  consumeAttempt,
  consumeNetworkAttempt,
  deleteAttemptCounters,
  refundNetworkAttempts,
} from './attempt-limits';
import {
  createCodeExpiredError,
  issueChallenge,
  redeemChallenge,
  type CodeProof,
  type IssuedChallenge,
} from './challenges';
import { verifyCredentials, type Credentials } from './credentials';
import { composePasswordChangedMail } from './mail-texts';
import { trySendMail } from './mailing';
import { hashNewPassword } from './passwords';
import { createSession, type SessionTokens } from './sessions';
import type { ChallengeRow, UserRow } from './tables';

const SIGN_IN_PURPOSES = ['sign_up', 'sign_in', 'password_reset'] as const;
export type SignInPurpose = (typeof SIGN_IN_PURPOSES)[number];

interface CodeRequest extends Credentials {
  purpose: SignInPurpose;
  lang: Language;
  codeChallenge: string;
}

/** The first step of each flow. No account is created or changed until `exchangeCode`. */
export async function requestCode(runtime: Runtime, request: CodeRequest): Promise<IssuedChallenge> {
  const { purpose, email, ipAddress, lang, codeChallenge } = request;
  const passwordHash = await resolvePasswordHash(runtime, request);
  await consumeAttempt(runtime, { action: purpose, email, ipAddress });
  return issueChallenge(runtime, { purpose, email, lang, passwordHash, codeChallenge });
}

export async function exchangeCode(
  runtime: Runtime,
  proof: CodeProof,
  ipAddress: string,
): Promise<SessionTokens> {
  const { tokens, challenge } = await redeemChallenge(
    runtime,
    SIGN_IN_PURPOSES,
    proof,
    async (transaction, challenge) => {
      const user = await applyChallenge(transaction, challenge, runtime.now());
      if (!user) throw createCodeExpiredError();
      await deleteAttemptCounters(transaction, runtime.config, user.email);
      await refundNetworkAttempts(transaction, runtime.config, ipAddress);
      return { tokens: await createSession(runtime, transaction, user), challenge };
    },
  );
  // Not awaited: the code is already redeemed, and a slow SMTP server must not delay the tokens.
  if (challenge.purpose === 'password_reset')
    void trySendMail(runtime, challenge.email, composePasswordChangedMail(challenge.lang));
  return tokens;
}

async function resolvePasswordHash(runtime: Runtime, request: CodeRequest): Promise<string> {
  if (request.purpose === 'sign_in')
    return (await verifyCredentials(runtime, 'password', request)).passwordHash;
  // Only the network is charged, so that rejected passwords do not exhaust the mail limit of `request.email`.
  await consumeNetworkAttempt(runtime, request.ipAddress);
  return hashNewPassword(request.password, request.email);
}

/** Returns undefined if the account was created, deleted or given another password after the code was requested. */
async function applyChallenge(
  transaction: Transaction,
  { purpose, email, lang, passwordHash }: ChallengeRow,
  now: Date,
): Promise<UserRow | undefined> {
  if (passwordHash === null) throw new Error(`A ${purpose} challenge has no passwordHash`);
  if (purpose === 'password_reset') return resetPassword(transaction, email, passwordHash);
  if (purpose === 'sign_up') {
    return transaction
      .insertInto('users')
      .values({ email, passwordHash, lang, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
  }
  // The lock makes a concurrent reset wait for the new session, and then end it.
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function resetPassword(
  transaction: Transaction,
  email: string,
  passwordHash: string,
): Promise<UserRow | undefined> {
  await transaction.deleteFrom('challenges').where('email', '=', email).execute();
  const user = await transaction
    .updateTable('users')
    .set({ passwordHash })
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
  if (user) await transaction.deleteFrom('sessions').where('userId', '=', user.id).execute();
  return user;
}
