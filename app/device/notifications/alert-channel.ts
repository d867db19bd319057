import { ALERT_CHANNEL_ID } from '@egx/rules/alerts';
import { t } from '@lingui/core/macro';
import {
  AndroidImportance,
  deleteNotificationChannelAsync,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

/** expo-notifications posts a push here when its own channel does not exist: see `BaseNotificationBuilder.kt`. */
const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

/** For an existing or a deleted channel, Android updates the name and keeps the user's settings. */
export async function createAlertChannel(): Promise<void> {
  await setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: t`Alerts`,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/**
 * Makes Android discard every push until the next `createAlertChannel`, with no network and with the app closed.
 * It blocks the fallback channel and not the alert channel, because an app cannot unblock a channel.
 */
export async function discardPushes(): Promise<void> {
  await setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
    name: t`Alerts after signing out`,
    importance: AndroidImportance.NONE,
  });
  await deleteNotificationChannelAsync(ALERT_CHANNEL_ID);
}

export async function isAlertChannelBlocked(): Promise<boolean> {
  const channel = await getNotificationChannelAsync(ALERT_CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}
