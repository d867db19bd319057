import type { NotificationPermission, Notifications } from '@egx/app/device/notifications/notifications';
import type { PushData, PushNotification } from '@egx/rules/alerts';
import { noop } from 'es-toolkit';
import { createSocketDevice } from '../push-socket';
import {
  removeBanner,
  tapBuffer,
  useBanners,
  usePermissionDialog,
  usePermissionStore,
} from './notification-stores';

/** `NotificationOverlay` draws the pushes from the socket, and the permission dialog. */
export function createBrowserNotifications(): Notifications {
  const receiveListeners = new Set<(data: PushData) => void>();

  function showBanner(notification: PushNotification): void {
    removeBanner(notification.id);
    useBanners.setState(({ banners }) => ({ banners: [notification, ...banners] }));
    receiveListeners.forEach((listener) => listener(notification.data));
  }

  tapBuffer.reportTap('launch', globalThis.egxDev?.launchPushData);
  return {
    getPermission: () => Promise.resolve(usePermissionStore.getState().permission),
    requestPermission,
    openNotificationSettings: openSettings,
    openAppSettings: openSettings,
    ...createSocketDevice(showBanner),
    dismissNotifications: () => Promise.resolve(useBanners.setState({ banners: [] })),
    // The socket's token never changes.
    onTokenChange: () => noop,
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onTap: tapBuffer.onTap,
    getPendingTap: tapBuffer.getPendingTap,
  };
}

async function requestPermission(): Promise<void> {
  const permission = await new Promise<NotificationPermission>((onAnswer) =>
    usePermissionDialog.setState({ onAnswer }),
  );
  usePermissionDialog.setState({ onAnswer: null });
  usePermissionStore.setState({ permission });
}

async function openSettings(): Promise<void> {
  await requestPermission();
  // `AppState` reports this event as the return to the foreground that follows the system settings.
  document.dispatchEvent(new Event('visibilitychange'));
}
