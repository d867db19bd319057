// The only file that imports Notifee, which is not linked on iOS.
import { ALERT_CHANNEL_ID, parsePushData, type PushData } from '@egx/rules/alerts';
import notifee, { AndroidImportance, AndroidStyle, EventType, type Event } from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { addNotificationReceivedListener, type Notification } from 'expo-notifications';
import { BRAND_COLOR } from '../../brand';
import { createAlertChannel, discardPushes, isAlertChannelBlocked } from './alert-channel';
import { createExpoAdapter, getDeliveryId } from './expo-adapter';
import type { Notifications } from './notifications';
import { createTapBuffer, type TapBuffer } from './tap-buffer';

/**
 * Android replaces a notification that has the same tag and numeric id. expo-notifications posts with the numeric
 * id 0, and Notifee with the Java hash code of its string id, which for this string is also 0.
 */
const ZERO_HASH_ID = 'f5a5a608';

/** The Android adapter. Notifee displays a push in the foreground, and expo-notifications in every other state. */
export function createNativeNotifications(): Notifications {
  const tapBuffer = createTapBuffer();
  const expoAdapter = createExpoAdapter(tapBuffer);
  const receiveListeners = new Set<(data: PushData) => void>();

  async function handleForegroundPush(notification: Notification): Promise<void> {
    await displayNotification(notification);
    const data = parsePushData(notification.request.content.data);
    if (data) receiveListeners.forEach((listener) => listener(data));
  }

  // The server sends data-only messages, for which expo-notifications skips the `setNotificationHandler` handler.
  addNotificationReceivedListener((notification) => void handleForegroundPush(notification));
  subscribeToNotifeeTaps(tapBuffer);
  return {
    ...expoAdapter,
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    async getPermission() {
      return (await isAlertChannelBlocked()) ? 'blocked' : expoAdapter.getPermission();
    },
    async requestPermission() {
      // Android 13 shows the dialog only to an app that has a channel.
      await createAlertChannel();
      await expoAdapter.requestPermission();
    },
    async getDevice() {
      await createAlertChannel();
      return expoAdapter.getDevice();
    },
    async unregisterDevice() {
      await discardPushes();
      await expoAdapter.unregisterDevice();
    },
    async openNotificationSettings() {
      const isAppAllowed = (await expoAdapter.getPermission()) === 'granted';
      await notifee.openNotificationSettings(isAppAllowed ? ALERT_CHANNEL_ID : undefined);
    },
  };
}

async function displayNotification(notification: Notification): Promise<void> {
  const { identifier, content } = notification.request;
  const body = convertToHtml(content.body ?? '');
  await notifee.displayNotification({
    id: ZERO_HASH_ID,
    title: convertToHtml(content.title ?? ''),
    body,
    data: { ...parsePushData(content.data), deliveryId: getDeliveryId(notification) },
    android: {
      tag: identifier,
      channelId: ALERT_CHANNEL_ID,
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      // The drawable that the expo-notifications config plugin generates.
      smallIcon: 'notification_icon',
      color: BRAND_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
  });
}

/** Notifee parses a title and a body as HTML. */
function convertToHtml(text: string): string {
  return escape(text).replaceAll('\n', '<br>');
}

function subscribeToNotifeeTaps(tapBuffer: TapBuffer): void {
  function reportTap({ notification }: Event['detail']): void {
    const { deliveryId, ...data } = notification?.data ?? {};
    tapBuffer.reportTap(deliveryId, data);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportTap(detail);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  void notifee.getInitialNotification().then((launch) => {
    // Without `pressAction`, Android has restored the activity with the intent of an earlier tap.
    if (launch?.pressAction) reportTap(launch);
  });
}
