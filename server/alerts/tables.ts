import type { AlertKind, AlertResult, DevicePlatform } from '@egx/rules/alerts';
import type { Language, Localized } from '@egx/rules/language';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { ToldFacts } from './told-facts';

interface DeviceTable {
  id: Generated<number>;
  userId: number;
  sessionId: string;
  pushToken: string;
  platform: DevicePlatform;
  lang: Language;
  missedAlertIds: Generated<number[]>;
  resendAt: Date | null;
  updatedAt: Date;
}

interface AlertTable {
  id: Generated<number>;
  kind: AlertKind;
  /** At most 64 bytes, the limit of `apns-collapse-id`. With `kind`, it identifies the alert. */
  notificationId: string;
  /** The id that the push carries instead, so that it replaces an earlier one on the phone. */
  replacedNotificationId: string | null;
  /** What an `update` says has changed. */
  note: JSONColumnType<Localized | null, string | undefined>;
  /** Null for an alert that tells readers nothing of an event. */
  toldFacts: JSONColumnType<ToldFacts | null, string | null | undefined>;
  eventId: string | null;
  itemId: string | null;
  calendarEntryId: string | null;
  /** Nothing is sent after this time, and the provider discards what it has not delivered. */
  expiresAt: Date;
}

/** A line of an alert's body, for the followers of `companyIds`. */
export interface AlertLine {
  companyIds: string[];
  /** The line is sent only while this event is published. */
  eventId: string | null;
  /** The line is left out for a user who has read the stock since this time. */
  newsAt: Date | null;
  textAr: string;
  textEn: string;
}

interface AlertLogTable {
  qualifiedAt: Date;
  userId: number;
  alertId: number;
  batchId: number;
  isRead: Generated<boolean>;
  /** The account's language at the time. A push is in its device's language. */
  lang: Language;
  result: AlertResult;
}

export type AlertRow = Selectable<AlertTable>;

declare module '../platform/db/tables' {
  interface Tables {
    devices: DeviceTable;
    alerts: AlertTable;
    alertLines: AlertLine & { alertId: number; position: number };
    alertLog: AlertLogTable;
    alertPause: { isPaused: true };
  }
}
