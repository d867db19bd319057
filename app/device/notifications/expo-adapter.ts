import { parsePushData } from '@egx/rules/alerts';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  unregisterForNotificationsAsync,
  type NativeDevicePushToken,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationPermission, Notifications } from './notifications';
import type { TapBuffer } from './tap-buffer';

/** The part of `Notifications` that is the same on Android and iOS. */
export function createExpoAdapter(tapBuffer: TapBuffer): Notifications {
  let currentToken: string | undefined;

  function reportResponse({ notification }: NotificationResponse): void {
    // The native module would otherwise report the response again after a reload of the JavaScript.
    clearLastNotificationResponse();
    tapBuffer.reportTap(getDeliveryId(notification), notification.request.content.data);
  }

  addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);

  return {
    getPermission,
    async requestPermission() {
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openNotificationSettings: () => Linking.openSettings(),
    openAppSettings: () => Linking.openSettings(),
    async getDevice() {
      const { data, type } = (await getDevicePushTokenAsync()) as NativeDevicePushToken;
      currentToken = data;
      return { pushToken: data, platform: type };
    },
    unregisterDevice: unregisterForNotificationsAsync,
    dismissNotifications: dismissAllNotificationsAsync,
    onTokenChange(listener) {
      // Every `getDevicePushTokenAsync` call also emits this event, so an unfiltered listener would loop.
      const subscription = addPushTokenListener(({ data }) => {
        if (currentToken !== undefined && data !== currentToken) listener();
      });
      return () => subscription.remove();
    },
    onReceive(listener) {
      const subscription = addNotificationReceivedListener(({ request }) => {
        const data = parsePushData(request.content.data);
        if (data) listener(data);
      });
      return () => subscription.remove();
    },
    onTap: tapBuffer.onTap,
    getPendingTap: tapBuffer.getPendingTap,
  };
}

/** A replacing push has the identifier of the one that it replaces, and a later date. */
export function getDeliveryId({ request, date }: Notification): string {
  return `${request.identifier}@${date}`;
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 has the status `denied` before the first request too. With `granted`, it would show no dialog.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}
