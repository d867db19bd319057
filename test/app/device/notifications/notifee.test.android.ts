import { createNativeNotifications } from '@egx/app/device/notifications/native-notifications';
import { updatePreferences } from '@egx/app/stores/preferences';
import notifee, { EventType } from '@notifee/react-native';
import * as expo from 'expo-notifications';
import { AndroidImportance, channels, isBackgroundPushDisplayed } from '../../support/notification-channels';
import {
  createNotification,
  deliverForegroundPush,
  emitEvent,
  EVENT_ID,
  PUSH_DATA,
} from '../../support/notifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/notifications').createExpoNotificationsMock(),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const pressAction = { id: 'default' };
const listener = jest.fn();

/** Returns the notification that Notifee is asked to display for a foreground push. */
async function displayPush(content = {}) {
  createNativeNotifications();
  await deliverForegroundPush(createNotification(content));
  return notifee.displayNotification.mock.lastCall[0];
}

async function startApp(initialNotification = null) {
  notifee.getInitialNotification.mockResolvedValueOnce(initialNotification);
  createNativeNotifications().onTap(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
}

function computeJavaHashCode(text) {
  return [...text].reduce((hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) | 0, 0);
}

beforeEach(() => {
  jest.clearAllMocks();
  channels.clear();
  expo.getDevicePushTokenAsync.mockResolvedValue({ data: 'push-token', type: 'android' });
  expo.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

describe('the alert channel', () => {
  it("is created with high importance and a name in the user's language", async () => {
    updatePreferences({ language: 'ar' });
    await createNativeNotifications().getDevice();
    expect(channels.get('alerts')).toMatchObject({
      name: 'التنبيهات',
      importance: AndroidImportance.HIGH,
    });
  });

  it('blocks the permission when the user has turned it off', async () => {
    channels.set('alerts', { importance: AndroidImportance.NONE, isDeleted: false });
    expect(await createNativeNotifications().getPermission()).toBe('blocked');
  });

  it.each([
    ['granted', 'alerts'],
    ['denied', undefined],
  ])(
    "with the app's permission %s, the settings open for the channel %s",
    async (status, expectedChannelId) => {
      expo.getPermissionsAsync.mockResolvedValue({ status });
      await createNativeNotifications().openNotificationSettings();
      expect(notifee.openNotificationSettings).toHaveBeenCalledWith(expectedChannelId);
    },
  );
});

describe('after an offline sign-out, a background push', () => {
  beforeEach(async () => {
    const notifications = createNativeNotifications();
    await notifications.getDevice();
    expo.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await expect(notifications.unregisterDevice()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });

  it('is discarded', async () => {
    expect(await isBackgroundPushDisplayed('alerts')).toBe(false);
  });

  it('is still discarded after a check of the permission', async () => {
    expect(await createNativeNotifications().getPermission()).toBe('granted');
    expect(await isBackgroundPushDisplayed('alerts')).toBe(false);
  });

  it('is displayed after the next sign-in', async () => {
    await createNativeNotifications().getDevice();
    expect(await isBackgroundPushDisplayed('alerts')).toBe(true);
  });
});

describe('a foreground notification', () => {
  it('has the tag and numeric id that expo-notifications uses in the background', async () => {
    const { id, android } = await displayPush();
    expect([android.tag, computeJavaHashCode(id)]).toEqual([EVENT_ID, 0]);
  });

  it('is not reported as received before it is displayed', async () => {
    notifee.displayNotification.mockReturnValueOnce(new Promise(() => {}));
    createNativeNotifications().onReceive(listener);
    await deliverForegroundPush(createNotification());
    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps markup as text, and keeps line breaks', async () => {
    const notification = await displayPush({ title: 'M&A', body: 'Profit <b>up</b>\nSecond line' });
    expect(notification).toMatchObject({
      title: 'M&amp;A',
      body: 'Profit &lt;b&gt;up&lt;/b&gt;<br>Second line',
    });
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async (methodName) => {
    const notification = await displayPush();
    await startApp();
    await emitEvent(notifee[methodName], { type: EventType.PRESS, detail: { notification, pressAction } });
    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  it('reports no tap when it is dismissed', async () => {
    const notification = await displayPush();
    await startApp();
    emitEvent(notifee.onForegroundEvent, { type: EventType.DISMISSED, detail: { notification } });
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that started the app', async () => {
    await startApp({ notification: await displayPush(), pressAction });
    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  it('reports a launch tap once when its background event follows', async () => {
    const detail = { notification: await displayPush(), pressAction };
    await startApp(detail);
    await emitEvent(notifee.onBackgroundEvent, { type: EventType.PRESS, detail });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports no tap for the intent of a restored activity', async () => {
    await startApp({ notification: await displayPush() });
    expect(listener).not.toHaveBeenCalled();
  });
});
