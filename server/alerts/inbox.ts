import type { AlertKind, AlertResult } from '@egx/rules/alerts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectVisibleEntries } from '../calendar/entries';
import type { Database } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';

export interface InboxEntry {
  /** Unique within one user's inbox, and higher for a later alert. */
  batchId: number;
  kind: AlertKind;
  result: AlertResult;
  qualifiedAt: Date;
  isRead: boolean;
  /** Null for the reminder of a manual calendar entry. */
  eventId: string | null;
  calendarEntryId: string | null;
}

export interface InboxPage {
  entries: InboxEntry[];
  nextCursor: string | null;
}

/** Returns the user's alerts, newest first, starting below `beforeBatchId`. */
export async function getInboxPage(
  db: Database,
  userId: number,
  pageSize: number,
  beforeBatchId?: number | null,
): Promise<InboxPage> {
  let query = selectInbox(db, userId);
  if (beforeBatchId) query = query.where('batchId', '<', beforeBatchId);
  const rows = await query
    .select(['batchId', 'alerts.kind', 'result', 'qualifiedAt', 'isRead', 'eventId', 'calendarEntryId'])
    .orderBy('batchId', 'desc')
    .limit(pageSize + 1)
    .execute();
  const entries = rows.slice(0, pageSize);
  return { entries, nextCursor: rows.length > pageSize ? String(entries.at(-1)?.batchId) : null };
}

export async function countUnreadAlerts(db: Database, userId: number): Promise<number> {
  const { unreadCount } = await selectInbox(db, userId)
    .select(({ fn }) => fn.countAll().as('unreadCount'))
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return Number(unreadCount);
}

/** `eventId` is from a push, so it can be that of an event that has since been merged. */
export async function markEventAlertsRead(db: Database, userId: number, eventId: string): Promise<void> {
  await db
    .updateTable('alertLog')
    .from('alerts')
    .set({ isRead: true })
    .whereRef('alerts.id', '=', 'alertLog.alertId')
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where((eb) => eb.or({ eventId, notificationId: eventId }))
    .execute();
}

/** Alerts that are newer than `lastBatchId` stay unread: the user has not seen them. */
export async function markAlertsRead(db: Database, userId: number, lastBatchId: number): Promise<void> {
  await db
    .updateTable('alertLog')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('batchId', '<=', lastBatchId)
    .where('isRead', '=', false)
    .execute();
}

function selectInbox(
  db: Database,
  userId: number,
): SelectQueryBuilder<Tables, 'alertLog' | 'alerts', object> {
  const visibleEntry = selectVisibleEntries(db).where('id', '=', sql<string>`alerts.calendar_entry_id`);
  const hasVisibleSubject = sql<boolean>`case
    when alerts.event_id is null then exists ${visibleEntry}
    else (select status = 'published' from events where id = alerts.event_id)
  end`;
  // After a merge, the alerts of both events lead to the survivor.
  const isRepeat = sql<boolean>`alerts.kind = 'event' and exists (
    select from alerts earlier join alert_log earlier_log on earlier_log.alert_id = earlier.id
    where earlier.event_id = alerts.event_id and earlier.kind = 'event' and earlier.id < alerts.id
      and earlier_log.user_id = ${userId}
  )`;
  return db
    .selectFrom('alertLog')
    .innerJoin('alerts', 'alerts.id', 'alertLog.alertId')
    .where('userId', '=', userId)
    .where('alerts.kind', '<>', 'held_event')
    .where(hasVisibleSubject)
    .where(sql<boolean>`not (${isRepeat})`);
}
