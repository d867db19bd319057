import { HIGH_IMPORTANCE } from '@egx/rules/events';
import { addDays, getMarketDay } from '@egx/rules/market-time';
import { sql } from 'kysely';
import type { EventChange } from '../events/change';
import type { MatterUpdate } from '../events/matters/storage';
import { getCompleteDirectory } from '../market/company-cache';
import type { Transaction } from '../platform/db/database';
import type { PipelineRuntime } from '../runtime';
import { reconcileEntries } from './reconcile';

/** A decision of Thursday evening can be first reported after the weekend. */
const RATE_REPORT_DELAY_DAYS = 3;

/** Makes the calendar follow saved events, in the transaction that saved them. */
export async function updateCalendar(
  transaction: Transaction,
  runtime: PipelineRuntime,
  changes: EventChange[],
  matterUpdate: MatterUpdate,
): Promise<void> {
  for (const change of changes) {
    await relinkMergedEntries(transaction, change);
    await linkRateMeeting(transaction, change);
  }
  const companyIds = matterUpdate.current.flatMap((matter) => matter.companyIds);
  const directory = await getCompleteDirectory(transaction, runtime.companies, companyIds);
  await reconcileEntries({ transaction, directory, now: runtime.now() }, matterUpdate);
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
