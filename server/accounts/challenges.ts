import { randomInt } from 'node:crypto';
import { CODE_LENGTHS, CODE_LIFETIME_MINUTES, codeSchema, type CodePurpose } from '@egx/rules/accounts';
import { MINUTE_MS } from '@egx/rules/durations';
import { object, string, type InferType } from 'yup';
import type { Transaction } from '../platform/db/database';
import { computeDigest } from '../platform/digest';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';
import { composeCodeMail, composeNoCodeMail } from './mail-texts';
import { trySendMail } from './mailing';
import { computeKeyedDigest } from './secrets';
import type { ChallengeRow } from './tables';
import { findUserByEmail } from './users';

const MAX_CODE_ATTEMPTS = 5;

export const codeProofSchema = object({
  challengeId: string().required().uuid(),
  code: codeSchema,
  codeVerifier: string()
    .required()
    .matches(/^[\w.~-]{43,128}$/, '${path} must be 43 to 128 unreserved URL characters'),
});
export type CodeProof = InferType<typeof codeProofSchema>;

type ChallengeRequest = Pick<ChallengeRow, 'purpose' | 'email' | 'lang' | 'passwordHash' | 'codeChallenge'>;

export interface IssuedChallenge {
  challengeId: string;
  codeLength: number;
}

/**
 * Stores a challenge and mails its code. Where the purpose does not apply to the address (a sign-up with an
 * account, a reset without one), the mail says so instead: the work and the reply are the same in both cases.
 */
export async function issueChallenge(runtime: Runtime, request: ChallengeRequest): Promise<IssuedChallenge> {
  const { db, config, now } = runtime;
  const { purpose, email, lang } = request;
  const codeLength = CODE_LENGTHS[purpose];
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const { id } = await db
    .insertInto('challenges')
    .values({
      ...request,
      codeDigest: computeKeyedDigest(config.signingKey, 'code', code),
      expiresAt: new Date(now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const hasAccount = (await findUserByEmail(db, email)) !== undefined;
  const isApplicable = purpose === 'sign_up' ? !hasAccount : hasAccount;
  const mail = isApplicable ? composeCodeMail(lang, purpose, code) : composeNoCodeMail(lang, hasAccount);
  if (!(await trySendMail(runtime, email, mail))) {
    await db.deleteFrom('challenges').where('id', '=', id).execute();
    throw new ApiError('MAIL_FAILED', 'The SMTP server did not accept the message');
  }
  return { challengeId: id, codeLength };
}

/**
 * Checks `proof`, then deletes the challenge and runs `applyChallenge` in one transaction. Throws `INVALID_CODE`
 * for a wrong code or verifier, and `CODE_EXPIRED` for a challenge that is expired, used or out of attempts.
 */
export async function redeemChallenge<Result>(
  { db, config, now }: Runtime,
  purposes: readonly CodePurpose[],
  proof: CodeProof,
  applyChallenge: (transaction: Transaction, challenge: ChallengeRow) => Promise<Result>,
): Promise<Result> {
  // Outside the transaction, so that a failed attempt stays counted.
  await db
    .updateTable('challenges')
    .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
    .where('id', '=', proof.challengeId)
    .where('purpose', 'in', purposes)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', now())
    .returning('id')
    .executeTakeFirstOrThrow(createCodeExpiredError);

  return db.transaction().execute(async (transaction) => {
    const challenge = await transaction
      .deleteFrom('challenges')
      .where('id', '=', proof.challengeId)
      .where('codeDigest', '=', computeKeyedDigest(config.signingKey, 'code', proof.code))
      .where('codeChallenge', '=', computeDigest(proof.codeVerifier))
      .returningAll()
      .executeTakeFirst();
    if (!challenge)
      throw new ApiError('INVALID_CODE', '`code` or `codeVerifier` does not match the challenge');
    return applyChallenge(transaction, challenge);
  });
}

export function createCodeExpiredError(): ApiError {
  return new ApiError('CODE_EXPIRED', 'The challenge is no longer valid; request a new code');
}
