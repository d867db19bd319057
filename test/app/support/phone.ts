import { createTapBuffer } from '@egx/app/device/notifications/tap-buffer';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** The app's `Notifications` service. Its commands are Jest mocks, and the permission starts as granted. */
export const notifications = {};

let tapBuffer, pushListeners, appStateListeners;

beforeEach(() => {
  tapBuffer = createTapBuffer();
  pushListeners = new Set();
  Object.assign(notifications, {
    getPermission: jest.fn().mockResolvedValue('granted'),
    getDevice: jest.fn().mockResolvedValue({ pushToken: 'push-token', platform: 'ios' }),
    requestPermission: jest.fn().mockResolvedValue(),
    openNotificationSettings: jest.fn().mockResolvedValue(),
    openAppSettings: jest.fn().mockResolvedValue(),
    unregisterDevice: jest.fn().mockResolvedValue(),
    dismissNotifications: jest.fn().mockResolvedValue(),
    onTokenChange: () => () => {},
    onTap: tapBuffer.onTap,
    getPendingTap: tapBuffer.getPendingTap,
    onReceive(listener) {
      pushListeners.add(listener);
      return () => pushListeners.delete(listener);
    },
  });

  appStateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function setNotificationPermission(permission) {
  notifications.getPermission.mockResolvedValue(permission);
}

/** Delivers a push while the app is in the foreground. */
export function receivePush(data) {
  return act(async () => pushListeners.forEach((listener) => listener(data)));
}

/** Before `renderRoute`, it is the tap that starts the app. */
export function tapNotification(data) {
  return act(async () => tapBuffer.reportTap(Symbol(), data));
}

/** `appState` is `active` or `background`. */
export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}
