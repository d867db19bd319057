import { MINUTE_MS } from '@egx/rules/durations';
import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { confirmSignOut, PASSWORD } from '../support/account';
import { advanceTime, fillField, pressButton, pressControl } from '../support/actions';
import { api, createApiError, dropResponse, interceptOperation, serverData, setOnline } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createWatchItem } from '../support/records';
import { createSession } from '../support/session';
import { readStoredText } from '../support/storage';

const { accessToken, refreshToken } = createSession();

beforeEach(() => {
  seedSession({ timeZone: 'Asia/Dubai' });
  serverData.watchlist = [createWatchItem('COMI')];
});

describe('signing out offline', () => {
  beforeEach(async () => {
    await renderRoute('/settings');
    expect(screen.getByText(/You follow 1 stock/)).toBeOnTheScreen();
    await setOnline(false);
    await confirmSignOut();
  });

  it('erases the user at once', async () => {
    expect(screen.getByText(/You follow no stocks yet/)).toBeOnTheScreen();
    const storedText = await readStoredText();
    const userValues = ['userId', 'COMI', serverData.user.email, accessToken, refreshToken];
    expect(userValues.filter((value) => storedText.includes(value))).toEqual([]);
  });

  it('ends the session on reconnection', async () => {
    await setOnline(true);
    expect(api.signOut).toHaveBeenCalledWith({ refreshToken: 'mona-family' });
  });
});

it('a refresh whose response was lost is repeated with the same token', async () => {
  const expiredError = createApiError('TOKEN_EXPIRED');
  api.syncWatchlist.mockRejectedValueOnce(expiredError).mockRejectedValueOnce(expiredError);
  interceptOperation('RefreshSession', dropResponse);
  await renderRoute('/settings');
  await advanceTime(MINUTE_MS);

  expect(api.refreshSession.mock.calls).toEqual([[{ refreshToken }], [{ refreshToken }]]);
  expect(screen.getByText(/You follow 1 stock/)).toBeOnTheScreen();
});

it("the account takes the phone's language and time zone", async () => {
  await renderRoute('/settings');
  await pressControl('radio', 'العربية');
  expect(serverData.user).toMatchObject({ lang: 'ar', timeZone: getCalendars()[0].timeZone });
});

it('the password can be changed', async () => {
  const newPassword = 'nine small boats at aswan';
  await renderRoute('/settings');
  await pressButton('Change password');
  await fillField('Current password', PASSWORD);
  await fillField('New password', newPassword);
  await pressButton('Save the new password');

  expect(api.changePassword).toHaveBeenCalledWith({ currentPassword: PASSWORD, newPassword });
  expect(screen.getByText(/Your password is changed/)).toBeOnTheScreen();
});

it('other phones can be signed out', async () => {
  await renderRoute('/settings');
  await pressButton('Sign out other phones');
  await fillField('Password', PASSWORD);
  await pressButton('Sign them out');

  expect(api.signOutOtherSessions).toHaveBeenCalledWith({ password: PASSWORD });
  expect(screen.getByText(/Your other phones are signed out/)).toBeOnTheScreen();
});
