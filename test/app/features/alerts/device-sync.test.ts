import { useDeviceStatus } from '@egx/app/features/alerts/device-status';
import { startDeviceSync } from '@egx/app/features/alerts/device-sync';
import { usePreferences } from '@egx/app/stores/preferences';
import { signOut, useSession } from '@egx/app/stores/session-store';
import { waitFor } from '@testing-library/react-native';
import { emitEvent } from '../../support/notifications';

const DEVICE = { pushToken: 'token-1', platform: 'android' };

let client;
let notifications;
let stopSync;

function signIn() {
  useSession.setState({
    session: { accessToken: 'access', refreshToken: 'family.secret', viewer: { id: '1' } },
  });
}

function waitForRegistrations(expectedDevices) {
  return waitFor(() =>
    expect(client.mutation.mock.calls.map(([, variables]) => variables)).toEqual(
      expectedDevices.map((device) => ({ lang: 'en', ...device })),
    ),
  );
}

beforeEach(() => {
  usePreferences.setState({ language: 'en' });
  useDeviceStatus.setState(useDeviceStatus.getInitialState());
  client = { mutation: jest.fn(async () => ({ data: {} })) };
  notifications = {
    getPermission: async () => 'granted',
    getDevice: jest.fn(async () => DEVICE),
    unregisterDevice: jest.fn(async () => undefined),
    onTokenChange: jest.fn(() => jest.fn()),
  };
  stopSync = startDeviceSync(client, notifications);
});

afterEach(() => stopSync());

it('registers the device once at sign-in', async () => {
  signIn();
  await waitForRegistrations([DEVICE]);
});

it('registers a rotated token', async () => {
  signIn();
  await waitForRegistrations([DEVICE]);

  const rotatedDevice = { ...DEVICE, pushToken: 'token-2' };
  notifications.getDevice.mockResolvedValue(rotatedDevice);
  emitEvent(notifications.onTokenChange);
  await waitForRegistrations([DEVICE, rotatedDevice]);
});

it('registers again when the language changes', async () => {
  signIn();
  await waitForRegistrations([DEVICE]);

  usePreferences.setState({ language: 'ar' });
  await waitForRegistrations([DEVICE, { ...DEVICE, lang: 'ar' }]);
});

it('reports a token error until a retry succeeds', async () => {
  notifications.getDevice.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  signIn();
  await waitFor(() => expect(useDeviceStatus.getState().hasTokenError).toBe(true));

  notifications.getDevice.mockResolvedValue(DEVICE);
  await waitForRegistrations([DEVICE]);
  expect(useDeviceStatus.getState().hasTokenError).toBe(false);
});

it('unregisters from the push service while a revocation is pending', async () => {
  signIn();
  signOut();
  await waitFor(() => expect(notifications.unregisterDevice).toHaveBeenCalledTimes(1));
});

it('retries when the push service is unreachable at sign-out', async () => {
  notifications.unregisterDevice.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  signIn();
  signOut();
  await waitFor(() => expect(notifications.unregisterDevice).toHaveBeenCalledTimes(2));
});

it('does not call the push service for a guest', () => {
  expect(notifications.unregisterDevice).not.toHaveBeenCalled();
});

it("registers the next user's device while a revocation is pending", async () => {
  useSession.setState({ pendingRevocations: ['previous-family'] });
  signIn();
  await waitForRegistrations([DEVICE]);
});
