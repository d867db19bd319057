import { Platform } from 'react-native';
import {
  AndroidImportance,
  deleteNotificationChannelAsync,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from './notification-channels';

export const EVENT_ID = '0b7e1c52-6f0e-4c3b-9d55-2f6a8f3f7a10';
export const PUSH_DATA = { kind: 'event', eventId: EVENT_ID };

/** The factory for `jest.mock('expo-notifications')`. The library publishes no mock. */
export function createExpoNotificationsMock() {
  const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance,
    deleteNotificationChannelAsync,
    getNotificationChannelAsync,
    setNotificationChannelAsync,
    PermissionStatus: { GRANTED: 'granted' },
    addNotificationReceivedListener: createListenerMock(),
    addNotificationResponseReceivedListener: createListenerMock(),
    addPushTokenListener: createListenerMock(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
  };
}

/** A push as expo-notifications reports it. */
export function createNotification({ date = 1000, ...content } = {}) {
  return {
    date,
    request: {
      identifier: EVENT_ID,
      content: { title: 'Official filing', body: 'Trading suspended', data: PUSH_DATA, ...content },
    },
  };
}

/** Calls the listener that was last passed to the mock function `addListener`. */
export function emitEvent(addListener, event) {
  return addListener.mock.lastCall[0](event);
}

/**
 * Delivers a push to the open app as the native module does, and returns the handler's behavior. Android's
 * `NotificationsHandler.kt` calls no handler for a data-only message, which is what the server sends.
 */
export async function deliverForegroundPush(notification) {
  const { addNotificationReceivedListener, setNotificationHandler } = jest.requireMock('expo-notifications');
  for (const [listener] of addNotificationReceivedListener.mock.calls) listener(notification);
  await new Promise((resolve) => setTimeout(resolve));
  if (Platform.OS === 'ios') return setNotificationHandler.mock.lastCall[0].handleNotification(notification);
}
