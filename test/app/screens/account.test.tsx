import { addWatchItem, setShareCount, useWatchlist } from '@egx/app/stores/watchlist-store';
import { MINUTE_MS } from '@egx/rules/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { confirmSignOut, PASSWORD } from '../support/account';
import { advanceTime, fillField, pressButton, pressControl } from '../support/actions';
import { api, createApiError, dropResponse, interceptOperation, serverData, setOnline } from '../support/api';
import { renderRoute, restartApp, seedSession } from '../support/app';
import { notifications, setAppState } from '../support/phone';
import { createCompany, createWatchItem } from '../support/records';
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

  it('stops pushes at once', () => {
    expect(notifications.unregisterDevice).toHaveBeenCalled();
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

it("the account takes a chosen language and the phone's time zone", async () => {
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

it("an Arabic phone registers for Arabic alerts, and leaves the account's language", async () => {
  seedSession({ lang: 'en' });
  await renderRoute('/settings', { language: 'ar' });
  expect(api.registerDevice).toHaveBeenLastCalledWith(expect.objectContaining({ lang: 'ar' }));
  expect(serverData.user.lang).toBe('en');
});

describe('after a reinstallation that kept the keychain', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    await restartApp('/');
  });

  it('the phone holds neither the address nor a token', async () => {
    expect(await readStoredText()).not.toContain('mona');
  });

  it('the session is ended on the server, which stops its alerts', () => {
    expect(api.signOut).toHaveBeenCalledWith({ refreshToken: 'mona-family' });
  });
});

describe('when another phone has ended the session', () => {
  const SHARE_COUNT = 987654321;

  beforeEach(async () => {
    serverData.companies = [createCompany('COMI'), createCompany('JUFO')];
    await renderRoute('/settings');
    await act(async () => setShareCount('COMI', SHARE_COUNT));
    for (const field of [api.viewer, api.syncWatchlist, api.refreshSession])
      field.mockRejectedValue(createApiError('UNAUTHENTICATED'));
  });

  it('a deleted account is erased without an offer to sign in', async () => {
    api.isAccountDeleted.mockImplementation((args) => args.accessToken === accessToken);
    await restartApp('/settings');
    expect(screen.getByText(/Your account was deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Your session has ended')).toBeNull();
    expect(await readStoredText()).not.toMatch(new RegExp(`mona|${SHARE_COUNT}`));
  });

  it("a later deletion erases the locked holdings and keeps the guest's stocks", async () => {
    await restartApp('/settings');
    await act(async () => addWatchItem('JUFO'));
    expect(await readStoredText()).toContain(String(SHARE_COUNT));

    api.isAccountDeleted.mockReturnValue(true);
    await setAppState('active');
    expect(await readStoredText()).not.toMatch(new RegExp(`mona|${SHARE_COUNT}`));
    expect(useWatchlist.getState().items).toMatchObject([{ companyId: 'JUFO' }]);
  });
});
