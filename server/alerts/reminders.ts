import { CUT_OFF_TYPES } from '@egx/rules/calendar';
import { addDays, getMarketDay, toMarketTime, type IsoDate } from '@egx/rules/market-time';
import { getNextTradingDay, isTradingDay } from '@egx/rules/trading-calendar';
import { sql } from 'kysely';
import { listEntries } from '../calendar/entries';
import { findEvent } from '../events/lookup';
import { loadTradingCalendar } from '../market/holidays';
import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import { saveAlert } from './alerts';
import type { Audience } from './audience';
import { claimAlert } from './claim';
import { isInQuietHours } from './quiet-hours';
import { getReminderId } from './reminder-text';
import { getToldFacts } from './told-facts';

/** Cairo time, two hours before the session opens. */
const REMINDER_HOUR = 8;

/** Each run reminds the owners whose quiet hours have ended since the last one. */
export const reminderQueue: Queue<object, Runtime> = {
  name: 'cut-off-reminders',
  schedule: '*/5 * * * *',
  batchSize: 10,
  concurrency: 1,
  timeoutSeconds: 120,
  retryLimit: 0,
  handleJobs: claimDueReminders,
};

/** Idempotent across runs and processes: the alert log has one row for each reminder and user. */
async function claimDueReminders(runtime: Runtime): Promise<void> {
  const { db } = runtime;
  const { day, expiresAt } = getReminderWindow(runtime.now());
  const tradingCalendar = await loadTradingCalendar(db);
  if (!isTradingDay(day, tradingCalendar)) return;
  const entries = await listEntries(db, {
    from: addDays(day, 1),
    to: getNextTradingDay(day, tradingCalendar),
    types: CUT_OFF_TYPES,
  });
  for (const entry of entries.filter(({ status }) => status === 'scheduled')) {
    const event = entry.publishedEventId && (await findEvent(db, entry.publishedEventId));
    const alertId = await saveAlert(db, {
      kind: 'cut_off_reminder',
      notificationId: getReminderId(entry),
      eventId: entry.publishedEventId,
      calendarEntryId: entry.id,
      toldFacts: event && JSON.stringify(getToldFacts(event)),
      expiresAt,
    });
    const owners = selectPendingRecipients(alertId, entry.companyIds, runtime.now());
    // A second check could log as suppressed an owner whose quiet hours start in between.
    await claimAlert(runtime, alertId, owners, { ignoresQuietHours: true });
  }
}

/** A day's window lasts until the next morning, so it contains the end of everyone's quiet hours. */
function getReminderWindow(now: Date): { day: IsoDate; expiresAt: Date } {
  const time = toMarketTime(now);
  const start = time
    .minus({ days: time.hour < REMINDER_HOUR ? 1 : 0 })
    .set({ hour: REMINDER_HOUR })
    .startOf('hour');
  return { day: getMarketDay(start.toJSDate()), expiresAt: start.plus({ days: 1 }).toJSDate() };
}

function selectPendingRecipients(alertId: number, companyIds: string[], now: Date): Audience {
  return sql`
    select users.id from watch_items join users on users.id = user_id
    where company_id = any(${companyIds}) and is_owned and alert_level <> 'none' and cut_off_reminders
      and not ${isInQuietHours(now)}
      and not exists (select from alert_log where alert_log.user_id = users.id and alert_id = ${alertId})
  `;
}
