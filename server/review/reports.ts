import type { ReportInput } from '@egx/rules/reports';
import { uniqBy } from 'es-toolkit';
import { consumeUserAttempt } from '../accounts/attempt-limits';
import type { Viewer } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import { ApiError } from '../api/errors';
import type { Database, Transaction } from '../db/database';
import { findPublishedEvent } from '../events/lookup';
import { runEventTransaction } from '../events/write-lock';
import type { Runtime } from '../runtime';
import type { ReportRow } from './tables';

/** This many different users must report advice to flag an event. It stays published. */
export const ADVICE_REPORTER_THRESHOLD = 3;

export const REPORT_LIMIT = { action: 'report', maxCount: 10, windowSeconds: 3600 };

/** Stores a report on a published event. It replaces the user's open report with the same reason. */
export async function reportEvent(
  runtime: Runtime,
  viewer: Viewer,
  eventId: string,
  { reason, note }: ReportInput,
): Promise<void> {
  await consumeUserAttempt(runtime, viewer.email, REPORT_LIMIT);
  // The event lock keeps a concurrent merge from leaving the report on the merged event.
  await runEventTransaction(runtime.db, async (transaction) => {
    const event = await findPublishedEvent(transaction, eventId);
    if (!event) throw new ApiError('NOT_FOUND', 'No published event has this id');
    await lockUser(transaction, viewer.id);
    const key = { userId: viewer.id, eventId: event.id, reason };
    const replacedReport = await transaction
      .deleteFrom('reports')
      .where((row) => row.and({ ...key, resolvedAt: null }))
      .returning('note')
      .executeTakeFirst();
    await transaction
      .insertInto('reports')
      .values({ ...key, note: note ?? replacedReport?.note, createdAt: runtime.now() })
      .execute();
  });
}

/** Returns the open reports of `eventIds`, newest first. */
export function listOpenReports(db: Database, eventIds: readonly string[]): Promise<ReportRow[]> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('eventId', 'in', eventIds)
    .where('resolvedAt', 'is', null)
    .orderBy('id', 'desc')
    .execute();
}

export function hasEnoughAdviceReports(openReports: ReportRow[]): boolean {
  const adviceReports = openReports.filter((report) => report.reason === 'advice');
  return uniqBy(adviceReports, (report) => report.userId).length >= ADVICE_REPORTER_THRESHOLD;
}

export async function resolveReports(
  transaction: Transaction,
  eventId: string,
  lastReportId: number,
  resolvedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('reports')
    .set({ resolvedAt })
    .where('eventId', '=', eventId)
    .where('resolvedAt', 'is', null)
    .where('id', '<=', lastReportId)
    .execute();
}
