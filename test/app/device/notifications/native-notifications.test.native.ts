import { createNativeNotifications } from '@egx/app/device/notifications/native-notifications';
import notifee from '@notifee/react-native';
import * as expo from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotification, deliverForegroundPush, emitEvent, PUSH_DATA } from '../../support/notifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/notifications').createExpoNotificationsMock(),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const listener = jest.fn();

function tapNotification(notification) {
  emitEvent(expo.addNotificationResponseReceivedListener, { notification });
}

beforeEach(() => jest.clearAllMocks());

it('displays a foreground push with exactly one library', async () => {
  createNativeNotifications();
  const behavior = await deliverForegroundPush(createNotification());

  const isIos = Platform.OS === 'ios';
  const iosBehavior = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  };
  expect(behavior).toEqual(isIos ? iosBehavior : undefined);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

it('reports a foreground push', async () => {
  createNativeNotifications().onReceive(listener);
  await deliverForegroundPush(createNotification());
  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  expo.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

describe('the push token', () => {
  beforeEach(() => expo.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' }));

  it('is the native token of the platform', async () => {
    expect(await createNativeNotifications().getDevice()).toEqual({
      pushToken: 'token-1',
      platform: Platform.OS,
    });
  });

  it.each([
    ['token-1', 0],
    ['token-2', 1],
  ])('event with %s reports %i changes', async (token, expectedCount) => {
    const notifications = createNativeNotifications();
    notifications.onTokenChange(listener);
    await notifications.getDevice();
    emitEvent(expo.addPushTokenListener, { data: token });
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a tap', () => {
  it('is reported while the app runs', () => {
    createNativeNotifications().onTap(listener);
    tapNotification(createNotification());
    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  it('that started the app is reported to the first subscriber only', () => {
    expo.getLastNotificationResponse.mockReturnValueOnce({ notification: createNotification() });
    const notifications = createNativeNotifications();
    const unsubscribe = notifications.onTap(listener);
    unsubscribe();
    notifications.onTap(listener);
    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  it('is reported once when it is both the launch response and an event', () => {
    expo.getLastNotificationResponse.mockReturnValueOnce({ notification: createNotification() });
    createNativeNotifications().onTap(listener);
    tapNotification(createNotification());
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('on a later push with the same identifier is reported', () => {
    createNativeNotifications().onTap(listener);
    tapNotification(createNotification({ date: 1000 }));
    tapNotification(createNotification({ date: 2000 }));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('with a malformed event id is ignored', () => {
    createNativeNotifications().onTap(listener);
    tapNotification(createNotification({ data: { kind: 'event', eventId: 'not-a-uuid' } }));
    expect(listener).not.toHaveBeenCalled();
  });
});
