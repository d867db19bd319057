import { HIGH_IMPORTANCE } from '@egx/rules/events';
import { addDays, getMarketDay } from '@egx/rules/market-time';
import { sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventChange } from '../events/change';
import { getCompleteDirectory } from '../market/company-cache';
import { isOfficialItem } from '../model/source-item';
import type { Transaction } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import type { PipelineRuntime } from '../runtime';
import { isNoticeEvent } from './notices';
import { reconcileEntries } from './reconcile';

type NoticeRow = Tables['calendarNotices'];

/** A decision of Thursday evening can be first reported after the weekend. */
const RATE_REPORT_DELAY_DAYS = 3;

/** Makes the calendar follow saved events, in the transaction that saved them. */
export async function updateCalendar(
  transaction: Transaction,
  runtime: PipelineRuntime,
  changes: EventChange[],
): Promise<void> {
  for (const change of changes) {
    await relinkMergedEntries(transaction, change);
    await linkRateMeeting(transaction, change);
  }
  const changedNotices = await replaceNotices(
    transaction,
    changes.filter(({ previous, current }) => isNoticeEvent(previous) || isNoticeEvent(current)),
  );
  if (changedNotices.length === 0) return;
  const companyIds = changes.flatMap(({ current }) => current.reading.companyIds);
  const directory = await getCompleteDirectory(transaction, runtime.companies, companyIds);
  const context = { transaction, directory, now: runtime.now() };
  const earliestNotices = uniqBy(sortBy(changedNotices, ['filedAt']), ({ companyId }) => companyId);
  for (const { companyId, filedAt } of earliestNotices) await reconcileEntries(context, companyId, filedAt);
}

/** Returns the deleted and the inserted rows. */
async function replaceNotices(transaction: Transaction, changes: EventChange[]): Promise<NoticeRow[]> {
  if (changes.length === 0) return [];
  const eventIds = changes.map(({ current }) => current.id);
  const deletedRows = await transaction
    .deleteFrom('calendarNotices')
    .where('eventId', 'in', eventIds)
    .returningAll()
    .execute();
  const rows = changes
    .filter(({ current }) => isNoticeEvent(current))
    .map(({ current, items }) => ({
      eventId: current.id,
      companyId: current.reading.companyIds[0] ?? '',
      filedAt: items.find(isOfficialItem)?.publishedAt ?? current.rankedAt,
    }));
  if (rows.length > 0) await transaction.insertInto('calendarNotices').values(rows).execute();
  return [...deletedRows, ...rows];
}

async function relinkMergedEntries(transaction: Transaction, { current }: EventChange): Promise<void> {
  if (!current.mergedInto) return;
  await transaction
    .updateTable('calendarEntries')
    .set({ eventId: current.mergedInto })
    .where('eventId', '=', current.id)
    .execute();
}

/** Links a meeting to the first confirmed report of its decision. */
async function linkRateMeeting(transaction: Transaction, { current }: EventChange): Promise<void> {
  const { id, status, reading, importance, rankedAt } = current;
  if (status !== 'published' || reading.topic !== 'rate' || importance < HIGH_IMPORTANCE) return;
  const reportDay = getMarketDay(rankedAt);
  await transaction
    .updateTable('calendarEntries')
    .set({ eventId: id })
    .where('type', '=', 'rate_decision')
    .where('endDate', '<=', reportDay)
    .where('endDate', '>=', addDays(reportDay, -RATE_REPORT_DELAY_DAYS))
    .where(
      sql<boolean>`not exists (select from events where events.id = event_id and events.status = 'published')`,
    )
    .execute();
}
