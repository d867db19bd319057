import { createAlertChannel } from '@egx/app/device/notifications/alert-channel';
import { createNativeNotifications } from '@egx/app/device/notifications/native-notifications';
import type { Notifications } from '@egx/app/device/notifications/notifications';
import { ALERT_CHANNEL_ID, type PushNotification } from '@egx/rules/alerts';
import { scheduleNotificationAsync } from 'expo-notifications';
import { createSocketDevice } from '../push-socket';

/** For a development build: the real adapter, with pushes that come from the socket as local notifications. */
export function createSocketNotifications(): Notifications {
  const socketDevice = createSocketDevice(showLocalNotification);
  return {
    ...createNativeNotifications(),
    ...socketDevice,
    getDevice: () => createAlertChannel().then(socketDevice.getDevice),
  };
}

function showLocalNotification({ id, title, body, data }: PushNotification): void {
  void scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { ...data }, sound: true },
    trigger: { channelId: ALERT_CHANNEL_ID },
  });
}
