import { hash } from 'node:crypto';
import { useOnboarding } from '@egx/app/stores/onboarding-store';
import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { MAX_GUEST_STOCKS, MAX_USER_STOCKS } from '@egx/rules/limits';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { CODE, completeSignIn, listAccountStocks, PASSWORD, submitCredentials } from '../support/account';
import { advanceTime, fillField, pressButton, pressControl, withinTopLayer } from '../support/actions';
import { api, createApiError, failRequest, interceptOperation, serverData } from '../support/api';
import { renderRoute, restartApp, seedWatchlist } from '../support/app';
import { createCompany, createWatchItem } from '../support/records';

function generateTickers(count) {
  return range(count).map((index) => `AB${index}`);
}

it('the sign-in prompt also works during onboarding', async () => {
  useOnboarding.setState({ step: 'stocks' });
  serverData.companies = [createCompany('JUFO')];
  seedWatchlist(generateTickers(MAX_GUEST_STOCKS));
  await renderRoute('/');
  await advanceTime(SECOND_MS);
  await pressControl('checkbox', 'JUFO');
  await pressButton('Sign in or create an account');
  await completeSignIn();
  expect(screen.getByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

it('sign-up links to the privacy notice', async () => {
  await renderRoute('/sign-up');
  await pressButton('Privacy and legal notice');
  expect(screen.getByRole('heading', { name: 'Privacy and legal notice' })).toBeOnTheScreen();
});

it('an expired code is replaced by a resend', async () => {
  api.exchangeCode.mockRejectedValueOnce(createApiError('CODE_EXPIRED'));
  await renderRoute('/sign-in');
  await submitCredentials();
  await fillField('Code', CODE);
  expect(screen.getByText(/no longer works/)).toBeOnTheScreen();

  api.startSignIn.mockReturnValue({ challengeId: 'challenge-2', codeLength: CODE.length });
  await advanceTime(MINUTE_MS);
  await pressButton('Send a new code');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  await fillField('Code', CODE);
  expect(api.exchangeCode).toHaveBeenLastCalledWith(expect.objectContaining({ challengeId: 'challenge-2' }));
  expect(screen.getByText(/You are signed in/)).toBeOnTheScreen();
});

describe('when the app restarts before the code is entered', () => {
  beforeEach(async () => {
    await renderRoute('/sign-in');
    await submitCredentials();
    await restartApp('/');
  });

  it('the code still signs in', async () => {
    await fillField('Code', CODE);
    const [{ codeChallenge }] = api.startSignIn.mock.lastCall;
    const [{ codeVerifier }] = api.exchangeCode.mock.lastCall;
    expect(hash('sha256', codeVerifier, 'base64url')).toBe(codeChallenge);
    expect(screen.getByText(/You are signed in/)).toBeOnTheScreen();
  });

  it('a resend asks only for the password', async () => {
    await pressButton('Send a new code');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(serverData.user.email);
  });
});

it('a reset sends the new password and signs in', async () => {
  await renderRoute('/sign-in');
  await pressButton('Forgot your password?');
  await completeSignIn();
  expect(api.startPasswordReset).toHaveBeenCalledWith(
    expect.objectContaining({ email: serverData.user.email, password: PASSWORD }),
  );
});

it("a refused sign-in keeps the guest's stocks", async () => {
  api.startSignIn.mockRejectedValue(createApiError('INVALID_CREDENTIALS'));
  seedWatchlist(['JUFO']);
  await renderRoute('/settings');
  await pressButton('Sign in');
  await submitCredentials();
  expect(screen.getByText(/does not match/)).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByText(/You follow 1 stock/)).toBeOnTheScreen();
});

it('an unanswered sign-in offers a retry', async () => {
  interceptOperation('StartSignIn', failRequest);
  await renderRoute('/sign-in');
  await submitCredentials();
  await pressButton('Try again');
  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

it("signing in merges the guest's stocks", async () => {
  serverData.watchlist = [createWatchItem('COMI')];
  seedWatchlist(['JUFO']);
  await renderRoute('/sign-in');
  await completeSignIn();
  await pressControl('tab', 'Settings');

  expect(screen.getByText(/You follow 2 stocks/)).toBeOnTheScreen();
  expect(listAccountStocks()).toEqual(['COMI', 'JUFO']);
});

it('signing in names the stocks that the limit cuts', async () => {
  serverData.watchlist = generateTickers(MAX_USER_STOCKS).map((ticker) => createWatchItem(ticker));
  seedWatchlist(['JUFO']);
  await renderRoute('/sign-in');
  await completeSignIn();

  expect(withinTopLayer().getByText(/1 stock was not added/)).toBeOnTheScreen();
  expect(withinTopLayer().queryAllByText(/JUFO/)).not.toHaveLength(0);
});
