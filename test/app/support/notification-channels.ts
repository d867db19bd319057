import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const AndroidImportance = { NONE: 2, HIGH: 6 };

const BUILDER_SOURCE_PATH = join(
  dirname(require.resolve('expo-notifications/package.json')),
  'android/src/main/java/expo/modules/notifications/notifications/presentation/builders/BaseNotificationBuilder.kt',
);

/** Android's channels, by id. A deleted channel keeps its settings, and gets them back when it is created again. */
export const channels = new Map();

export async function getNotificationChannelAsync(id) {
  return channels.get(id)?.isDeleted === false ? channels.get(id) : null;
}

/** An app can lower the importance of a channel, and never raise it. */
export async function setNotificationChannelAsync(id, { name, importance }) {
  const previousImportance = channels.get(id)?.importance ?? importance;
  channels.set(id, { name, importance: Math.min(importance, previousImportance), isDeleted: false });
}

export async function deleteNotificationChannelAsync(id) {
  if (channels.has(id)) channels.get(id).isDeleted = true;
}

/** Selects the channel as `BaseNotificationBuilder.kt` does, which creates a missing fallback with high importance. */
export async function isBackgroundPushDisplayed(channelId) {
  const [, fallbackId] = readFileSync(BUILDER_SOURCE_PATH, 'utf8').match(/FALLBACK_CHANNEL_ID = "(\w+)"/);
  const channel =
    (await getNotificationChannelAsync(channelId)) ?? (await getNotificationChannelAsync(fallbackId));
  return channel?.importance !== AndroidImportance.NONE;
}
