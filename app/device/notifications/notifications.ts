import type { DevicePlatform, PushData } from '@egx/rules/alerts';

/** `requestable`: the system dialog can still be shown. `blocked`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface PushDevice {
  pushToken: string;
  platform: DevicePlatform;
}

type Unsubscribe = () => void;

/** Push notifications on this phone. An implementation displays each push once, whether or not anyone listens. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system dialog, and resolves when the user has answered. */
  requestPermission: () => Promise<void>;
  /** Opens the system screen that lifts a `blocked` permission. */
  openNotificationSettings: () => Promise<void>;
  /** Opens the app's page in the system settings, which leads to its battery restrictions. */
  openAppSettings: () => Promise<void>;
  /** Rejects when the platform's push service is missing or unreachable. */
  getDevice: () => Promise<PushDevice>;
  /** Stops pushes until the next `getDevice`, also offline. Android then rejects, because it cannot delete its token. */
  unregisterDevice: () => Promise<void>;
  dismissNotifications: () => Promise<void>;
  onTokenChange: (listener: () => void) => Unsubscribe;
  /** Reports the pushes that are displayed while the app is in the foreground. */
  onReceive: (listener: (data: PushData) => void) => Unsubscribe;
  /** Reports each tap once to a single listener, also a tap from before it subscribed. */
  onTap: (listener: (data: PushData) => void) => Unsubscribe;
  /** Returns the tap that `onTap` has not reported yet, such as the one that started the app. */
  getPendingTap: () => PushData | null;
}
