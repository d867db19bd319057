import { object, string } from 'yup';

export const DEVICE_PLATFORMS = ['android', 'ios'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

/**
 * `update` replaces an alert whose facts have changed.
 * `results_reversal` replaces an `event` alert whose standalone results the consolidated ones contradict.
 * `briefing` is the summary before the open. It and `large_move` have no event, and the inbox does not list them.
 * `held_event` tells editors that an important event waits for them.
 */
export const ALERT_KINDS = [
  'event',
  'update',
  'results_reversal',
  'cut_off_reminder',
  'briefing',
  'large_move',
  'held_event',
  'test',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/**
 * `sent`: a provider accepted it for at least one device. `suppressed`: quiet hours. `skipped`: alerts were off or
 * paused on the server, or the event was not published at the time of sending.
 */
export const ALERT_RESULTS = ['pending', 'sent', 'failed', 'suppressed', 'no_device', 'skipped'] as const;
export type AlertResult = (typeof ALERT_RESULTS)[number];

/** Every Android push names this channel. The app creates it with high importance. */
export const ALERT_CHANNEL_ID = 'alerts';

export const MAX_TEST_ALERT_DELAY_SECONDS = 30;

/** What expo-notifications reports as `request.content.data`, on both platforms. */
export interface PushData {
  /** An `AlertKind`. An installed app may receive a kind that is newer than it. */
  kind: string;
  /** The event that a tap opens. */
  eventId?: string;
  /** The stock that a tap opens. */
  companyId?: string;
}

export interface PushNotification {
  /** A notification replaces a displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  data: PushData;
}

const pushDataSchema = object({ kind: string().required(), eventId: string().uuid(), companyId: string() })
  .required()
  .strict();

/** Returns null for data that did not come from this server. */
export function parsePushData(data: unknown): PushData | null {
  return pushDataSchema.isValidSync(data) ? data : null;
}
