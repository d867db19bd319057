import { useOptInHistory } from '@egx/app/features/alerts/opt-in-store';
import { screen } from '@testing-library/react-native';
import { confirmSignOut } from '../support/account';
import { pickDateTime, pressButton, pressControl, withinTopLayer } from '../support/actions';
import { api, failRequest, interceptOperation, serverData } from '../support/api';
import { renderRoute, restartApp, seedSession, seedWatchlist } from '../support/app';
import { notifications, setAppState, setNotificationPermission } from '../support/phone';
import { createCompany } from '../support/records';

const OFFER_TITLE = 'Get alerts for your stocks?';
const BLOCKED_NOTICE = 'Your phone is blocking alerts';

async function changePermissionInSystemSettings(permission) {
  await setAppState('background');
  setNotificationPermission(permission);
  await setAppState('active');
}

async function submitQuietHours(startTime, endTime) {
  await pressButton('Quiet hours');
  await pickDateTime('Start time', startTime);
  await pickDateTime('End time', endTime);
  await pressButton('Save');
}

it('the bell tells a guest what signing in gives', async () => {
  await renderRoute('/');
  await pressButton('Alerts');
  expect(screen.getByRole('heading', { name: 'Alerts need an account' })).toBeOnTheScreen();
  await pressButton('Sign in');
  expect(screen).toHavePathname('/sign-in');
});

describe('the offer of alerts', () => {
  beforeEach(() => {
    seedSession();
    setNotificationPermission('requestable');
    useOptInHistory.setState({ isAnswered: false });
  });

  it('waits until the user follows a stock', async () => {
    serverData.companies = [createCompany('COMI')];
    await renderRoute('/settings');
    expect(screen.getByText('Alerts are off on this phone')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();

    await pressButton('Pick your stocks');
    await pressControl('checkbox', 'COMI');
    await pressButton('Back');
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('opens only on request after "Not now"', async () => {
    seedWatchlist(['COMI']);
    await renderRoute('/settings');
    await pressButton('Not now');
    await restartApp('/settings');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();

    await pressButton('Set up alerts');
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('leads to the system settings after a refusal', async () => {
    notifications.requestPermission.mockImplementation(async () => setNotificationPermission('blocked'));
    seedWatchlist(['COMI']);
    await renderRoute('/settings');
    await pressButton('Turn on alerts');
    await pressButton('Open notification settings');
    expect(notifications.openNotificationSettings).toHaveBeenCalled();

    await changePermissionInSystemSettings('granted');
    expect(screen.queryByText(BLOCKED_NOTICE)).toBeNull();
    expect(api.registerDevice).toHaveBeenCalledWith({ pushToken: 'push-token', platform: 'ios', lang: 'en' });
  });
});

describe('with alerts on', () => {
  beforeEach(async () => {
    seedSession();
    seedWatchlist(['COMI']);
    await renderRoute('/settings');
  });

  it('a permission that is revoked in the system settings unregisters the phone', async () => {
    await changePermissionInSystemSettings('blocked');
    expect(screen.getByText(BLOCKED_NOTICE)).toBeOnTheScreen();
    expect(api.unregisterDevice).toHaveBeenCalled();
  });

  it("signing out ends the session and clears the phone's notifications", async () => {
    await confirmSignOut();
    expect(screen.getByText(/You are signed out/)).toBeOnTheScreen();
    expect(api.signOut).toHaveBeenCalled();
    expect(notifications.dismissNotifications).toHaveBeenCalled();
  });

  it('the threshold, rate alerts and reminders are saved to the account', async () => {
    await pressControl('radio', '5 only');
    await pressControl('switch', 'Interest rate alerts');
    await pressControl('switch', 'Cut-off reminders');
    expect(serverData.user).toMatchObject({ alertThreshold: 5, rateAlerts: true, cutOffReminders: false });
    expect(screen.getByRole('radio', { name: '5 only' })).toBeChecked();
  });

  it('quiet hours may cross midnight', async () => {
    await submitQuietHours('22:30', '06:00');
    expect(screen.getByText(/10:30 PM to 6:00 AM the next day/)).toBeOnTheScreen();
    expect(serverData.user).toMatchObject({ quietStart: '22:30', quietEnd: '06:00' });
  });

  it('quiet hours can be turned off', async () => {
    await submitQuietHours('22:30', '06:00');
    await pressButton('Quiet hours');
    await pressButton('Turn off quiet hours');
    expect(serverData.user).toMatchObject({ quietStart: null, quietEnd: null });
  });

  it('quiet hours with equal times are refused', async () => {
    await submitQuietHours('22:00', '22:00');
    expect(screen.getByText('Choose a start time and a different end time.')).toBeOnTheScreen();
  });

  it("a stock's alert level is saved to the account", async () => {
    await pressButton('Alerts for each stock');
    await pressControl('radio', 'Off');
    expect(serverData.watchlist).toMatchObject([{ companyId: 'COMI', alertLevel: 'none' }]);
  });

  it('a test alert is reported as not sent while the server is paused', async () => {
    api.sendTestAlert.mockReturnValue('skipped');
    await pressButton('Test your alerts');
    await pressButton('Send me a test alert');
    expect(screen.getByText(/Not sent: sending is paused on our side/)).toBeOnTheScreen();
  });

  it('a failed save reverts the switch and says so', async () => {
    interceptOperation('UpdateSettings', failRequest);
    await pressControl('switch', 'Interest rate alerts');
    expect(screen.getByText(/Your change was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Interest rate alerts' })).not.toBeChecked();
  });

  it('a failed save keeps the quiet hours in their form', async () => {
    interceptOperation('UpdateSettings', failRequest);
    await submitQuietHours('22:30', '06:00');
    expect(withinTopLayer().getByText(/We could not reach the service/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start time' })).toHaveTextContent('10:30 PM');
  });
});
