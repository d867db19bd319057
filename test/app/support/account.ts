import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './actions';
import { serverData } from './api';

export const PASSWORD = 'seven tall palms in siwa';
export const CODE = '12345678';

/** Submits the open sign-in, sign-up or reset form. */
export async function submitCredentials(email = serverData.user.email, password = PASSWORD) {
  await fillField('E-mail address', email);
  await fillField(/^(New password|Password)$/, password);
  await pressButton('Send the code');
}

/** Completes both steps of the open form, as `serverData.user`. */
export async function completeSignIn() {
  await submitCredentials();
  await fillField('Code', CODE);
  await screen.findByText(/You are signed in/);
}

/** Signs out from the open settings. */
export async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

export function listAccountStocks() {
  return serverData.watchlist.map(({ companyId }) => companyId);
}
