import { MINUTE_MS } from '@egx/rules/durations';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  completeFlow,
  createUser,
  exchangeCode,
  fetchViewer,
  generateEmail,
  getErrorCode,
  NEW_PASSWORD,
  PASSWORD,
  requestCode,
} from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';

const NOW = Date.parse('2026-06-17T12:00:00+03:00');
let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
beforeEach(() => server.setTime(NOW));
afterAll(() => server.stop());

async function requestSignUpProof() {
  return (await requestCode(server, 'startSignUp', { email: generateEmail() })).proof;
}

function replaceWithWrongCode(proof) {
  return { ...proof, code: proof.code === '000000' ? '000001' : '000000' };
}

describe('sign-up', () => {
  test('creates the account and signs in', async () => {
    const email = generateEmail();
    const { accessToken } = await completeFlow(server, 'startSignUp', { email });
    expect((await fetchViewer(server, accessToken)).data.viewer).toEqual({ email, role: 'user' });
  });

  test('creates no account before the code is exchanged', async () => {
    const email = generateEmail();
    await requestCode(server, 'startSignUp', { email });
    expect(await findTablesContaining(server.db, email)).toEqual(['public.challenges']);
  });

  test.each([
    ['ar', 'رمز تأكيد حسابك'],
    ['en', 'Your confirmation code'],
  ])('mails the code in %s', async (lang, subject) => {
    const email = generateEmail();
    await requestCode(server, 'startSignUp', { email, lang });
    expect(server.mailbox.listMails(email)).toMatchObject([
      { subject, code: expect.stringMatching(/^\d{6}$/) },
    ]);
  });

  test('tells only the mailbox that the address has an account', async () => {
    const { email } = await createUser(server);
    const { data } = await requestCode(server, 'startSignUp', { email });
    expect(data.challenge).toEqual({ challengeId: expect.any(String), codeLength: 6 });
    expect(server.mailbox.listMails(email)).toMatchObject([
      { subject: 'You already have an account', code: undefined },
    ]);
  });

  test('cannot take over an account that was created after the code was sent', async () => {
    const email = generateEmail();
    const { proof } = await requestCode(server, 'startSignUp', { email, password: NEW_PASSWORD });
    await createUser(server, { email });
    expect(getErrorCode(await exchangeCode(server, proof))).toBe('CODE_EXPIRED');
  });

  test.each(['password1234', '123456789012', 'qwertyuiop123', 'aaaaaaaaaaaaaa'])(
    'refuses the password %s',
    async (password) => {
      const response = await requestCode(server, 'startSignUp', { email: generateEmail(), password });
      expect(getErrorCode(response)).toBe('PASSWORD_TOO_COMMON');
    },
  );

  test('names the invalid field', async () => {
    const { errors } = await requestCode(server, 'startSignUp', {
      email: generateEmail(),
      password: 'short',
    });
    expect(errors).toMatchObject([
      { message: 'password_too_short', extensions: { code: 'INVALID_INPUT', field: 'password' } },
    ]);
  });

  test('stores the password as an argon2id hash', async () => {
    await completeFlow(server, 'startSignUp', { email: generateEmail() });
    expect(await findTablesContaining(server.db, PASSWORD)).toEqual([]);
    expect(await findTablesContaining(server.db, '$argon2id$v=19$m=19456,t=2')).toContain('public.users');
  });
});

describe('sign-in', () => {
  test('accepts capitals and stray spaces in the address, and Arabic-Indic digits in the code', async () => {
    const { email } = await createUser(server);
    const { proof } = await requestCode(server, 'startSignIn', { email: ` ${email.toUpperCase()} ` });
    const code = server.mailbox.getLatestCode(email).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    expect((await exchangeCode(server, { ...proof, code })).data.session.user.email).toBe(email);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await createUser(server);
    const wrongPassword = await requestCode(server, 'startSignIn', { email, password: NEW_PASSWORD });
    const unknownAddress = await requestCode(server, 'startSignIn', { email: generateEmail() });
    expect(getErrorCode(wrongPassword)).toBe('INVALID_CREDENTIALS');
    expect(unknownAddress.errors).toEqual(wrongPassword.errors);
  });
});

describe('code', () => {
  test('is redeemed once by concurrent requests', async () => {
    const proof = await requestSignUpProof();
    const responses = await Promise.all([1, 2, 3].map(() => exchangeCode(server, proof)));
    expect(responses.filter((response) => response.data)).toHaveLength(1);
  });

  test('expires after ten minutes', async () => {
    const proof = await requestSignUpProof();
    server.setTime(NOW + 10 * MINUTE_MS);
    expect(getErrorCode(await exchangeCode(server, proof))).toBe('CODE_EXPIRED');
  });

  test('needs the PKCE verifier', async () => {
    const proof = await requestSignUpProof();
    expect(getErrorCode(await exchangeCode(server, { ...proof, codeVerifier: 'x'.repeat(43) }))).toBe(
      'INVALID_CODE',
    );
  });

  test('still works after a typo', async () => {
    const proof = await requestSignUpProof();
    await exchangeCode(server, replaceWithWrongCode(proof));
    expect(getErrorCode(await exchangeCode(server, proof))).toBeUndefined();
  });

  test('allows five guesses, also concurrent ones', async () => {
    const proof = await requestSignUpProof();
    const responses = await Promise.all(
      Array.from({ length: 9 }, () => exchangeCode(server, replaceWithWrongCode(proof))),
    );
    expect(responses.filter((response) => getErrorCode(response) === 'INVALID_CODE')).toHaveLength(5);
    expect(getErrorCode(await exchangeCode(server, proof))).toBe('CODE_EXPIRED');
  });

  test('is not stored in clear text', async () => {
    const { proof } = await requestCode(server, 'startPasswordReset', await createUser(server));
    expect(await findTablesContaining(server.db, proof.code)).toEqual([]);
  });
});

describe('password reset', () => {
  function resetPassword({ email }) {
    return completeFlow(server, 'startPasswordReset', { email, password: NEW_PASSWORD });
  }

  test('replaces the password', async () => {
    const { email } = await createUser(server);
    await resetPassword({ email });
    expect(getErrorCode(await requestCode(server, 'startSignIn', { email }))).toBe('INVALID_CREDENTIALS');
    expect(
      getErrorCode(await requestCode(server, 'startSignIn', { email, password: NEW_PASSWORD })),
    ).toBeUndefined();
  });

  test('ends earlier sessions at once', async () => {
    const user = await createUser(server);
    await resetPassword(user);
    expect(getErrorCode(await fetchViewer(server, user.accessToken))).toBe('UNAUTHENTICATED');
  });

  test('invalidates a sign-in code that the old password obtained', async () => {
    const user = await createUser(server);
    const { proof } = await requestCode(server, 'startSignIn', user);
    await resetPassword(user);
    expect(getErrorCode(await exchangeCode(server, proof))).toBe('CODE_EXPIRED');
  });

  test('notifies the owner', async () => {
    const user = await createUser(server);
    await resetPassword(user);
    await expect
      .poll(() => server.mailbox.listMails(user.email).at(-1).subject, { timeout: 30_000 })
      .toBe('Your password was changed');
  });

  test('tells only the mailbox that the address has no account', async () => {
    const email = generateEmail();
    const { data } = await requestCode(server, 'startPasswordReset', { email });
    expect(data.challenge).toEqual({ challengeId: expect.any(String), codeLength: 8 });
    expect(server.mailbox.listMails(email)).toMatchObject([
      { subject: 'This address has no account', code: undefined },
    ]);
  });
});
