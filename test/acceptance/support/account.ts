import { userSettingsSchema } from '@egx/rules/accounts';
import { expect } from '@playwright/test';
import { pick } from 'es-toolkit';
import { seedStores } from '../../../dev/tooling/browser/storage-state';
import { PASSWORD } from '../../support/accounts';

const VIEWER_FIELDS = ['email', 'role', ...Object.keys(userSettingsSchema.fields)];

/** Makes the app start signed in as `user`, a result of `createUser` or `addSession`. */
export function signInContext(context, user) {
  const viewer = { id: String(user.id), ...pick(user, VIEWER_FIELDS) };
  const session = { ...pick(user, ['accessToken', 'refreshToken']), viewer };
  return seedStores(context, { session: { session } });
}

/** Submits the open sign-in, sign-up or reset form. */
export async function submitCredentials(page, email, password = PASSWORD) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel(/^(New password|Password)$/).fill(password);
  await page.getByRole('button', { name: 'Send the code' }).click();
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: 'Code' });
}

export async function waitForCode(page, server, email) {
  await getCodeField(page).waitFor();
  return server.mailbox.getLatestCode(email);
}

/** Completes both steps of the open sign-in, sign-up or reset form. */
export async function completeSignIn(page, server, email, password = PASSWORD) {
  await submitCredentials(page, email, password);
  await getCodeField(page).fill(await waitForCode(page, server, email));
  await expect(page.getByText('You are signed in')).toBeVisible();
}
