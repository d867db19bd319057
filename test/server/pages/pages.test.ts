import { LEGAL_NOTICE } from '@egx/rules/legal-notice';
import { DELETION_TEXTS } from '@egx/server/pages/deletion-texts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createUser,
  exchangeCode,
  fetchViewer,
  generateEmail,
  getErrorCode,
  requestCode,
} from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function submitDeletionForm(fields) {
  const response = await fetch(`${server.url}/delete-account?lang=en`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  const html = await response.text();
  const hiddenInputs = [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
  return {
    status: response.status,
    html,
    hiddenFields: Object.fromEntries(hiddenInputs.map((match) => match.slice(1))),
  };
}

async function requestDeletionProof(email) {
  const { hiddenFields } = await submitDeletionForm({ email });
  return { ...hiddenFields, code: server.mailbox.getLatestCode(email) };
}

test.each([
  ['', 'ar', 'rtl'],
  ['?lang=en', 'en', 'ltr'],
  ['?lang=fr', 'ar', 'rtl'],
])('serves /privacy%s in %s', async (search, lang, direction) => {
  const html = await (await fetch(`${server.url}/privacy${search}`)).text();
  expect(html).toContain(`<html lang="${lang}" dir="${direction}">`);
  expect(html).toContain(LEGAL_NOTICE[lang].sections[0].paragraphs[0]);
});

test('forbids scripts, framing and caching', async () => {
  const { headers } = await fetch(`${server.url}/delete-account`);
  expect(headers.get('content-security-policy')).toMatch(/default-src 'none'.*frame-ancestors 'none'/);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('deletes the account with the mailed code', async () => {
  const { email } = await createUser(server);
  const { html } = await submitDeletionForm(await requestDeletionProof(email));
  expect(html).toContain(DELETION_TEXTS.en.deleted);
  expect(await findTablesContaining(server.db, email)).toEqual([]);
});

test('keeps the account after a wrong code', async () => {
  const user = await createUser(server);
  const { html } = await submitDeletionForm({ ...(await requestDeletionProof(user.email)), code: '000000' });
  expect(html).toContain(DELETION_TEXTS.en.invalidCode);
  expect(getErrorCode(await fetchViewer(server, user.accessToken))).toBeUndefined();
});

test('asks for a code also if the address has no account', async () => {
  const { status, html } = await submitDeletionForm({ email: generateEmail() });
  expect(status).toBe(200);
  expect(html).toContain(DELETION_TEXTS.en.codeSent);
});

test('escapes an invalid address that it shows again', async () => {
  const { status, html } = await submitDeletionForm({ email: '"><b>' });
  expect(status).toBe(400);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('a deletion code cannot sign in', async () => {
  const { email } = await createUser(server);
  expect(getErrorCode(await exchangeCode(server, await requestDeletionProof(email)))).toBe('CODE_EXPIRED');
});

test('a sign-in code cannot delete', async () => {
  const { proof } = await requestCode(server, 'startSignIn', await createUser(server));
  expect((await submitDeletionForm(proof)).html).toContain(DELETION_TEXTS.en.expiredCode);
});
