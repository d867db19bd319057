import { useSession } from '@egx/app/features/account/session-store';
import { useDeviceStatus } from '@egx/app/features/alerts/device-status';
import { startDeviceSync } from '@egx/app/features/alerts/device-sync';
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
    expect(client.mutation.mock.calls.map(([, variables]) => variables)).toEqual(expectedDevices),
  );
}

beforeEach(() => {
  useDeviceStatus.setState(useDeviceStatus.getInitialState());
  client = { mutation: jest.fn(async () => ({ data: {} })) };
  notifications = {
    getPermission: async () => 'granted',
    getDevice: jest.fn(async () => DEVICE),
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

it('reports a token error until a retry succeeds', async () => {
  notifications.getDevice.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  signIn();
  await waitFor(() => expect(useDeviceStatus.getState().hasTokenError).toBe(true));

  notifications.getDevice.mockResolvedValue(DEVICE);
  await waitForRegistrations([DEVICE]);
  expect(useDeviceStatus.getState().hasTokenError).toBe(false);
});
