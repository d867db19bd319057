import type { ReportInput } from '@egx/rules/reports';
import { sql } from 'kysely';
import { consumeUserAttempt } from '../accounts/attempt-limits';
import type { Viewer } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import { findPublishedEvent } from '../events/lookup';
import { runEventTransaction } from '../events/write-lock';
import type { Database, Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';
import type { ReportRow } from './tables';

/** This many different users must report advice to flag an event. It stays published. */
export const ADVICE_REPORTER_THRESHOLD = 3;

export const REPORT_LIMIT = { action: 'report', maxCount: 10, windowSeconds: 3600 };
export const MAX_LISTED_REPORT_COUNT = 50;

interface ReportCounts {
  reportCount: number;
  adviceReporterCount: number;
}

/** Stores a report on a published event. A user's repeat of an open report counts only with a new note. */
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
    const openReports = await transaction
      .selectFrom('reports')
      .select('note')
      .where((row) => row.and({ ...key, resolvedAt: null }))
      .execute();
    if (openReports.some((report) => !note || report.note === note)) return;
    await transaction
      .insertInto('reports')
      .values({ ...key, note, createdAt: runtime.now() })
      .execute();
  });
}

/** Returns the newest open reports of an event, newest first. */
export function listOpenReports(db: Database, eventId: string): Promise<ReportRow[]> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('resolvedAt', 'is', null)
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_REPORT_COUNT)
    .execute();
}

/** An event without open reports has no entry. */
export async function countOpenReports(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, ReportCounts>> {
  const { rows } = await sql<ReportCounts & { eventId: string }>`
    select event_id, count(*)::integer as report_count,
      (count(distinct user_id) filter (where reason = 'advice'))::integer as advice_reporter_count
    from reports
    where event_id = any(${eventIds}::uuid[]) and resolved_at is null
    group by event_id
  `.execute(db);
  return new Map(rows.map((row) => [row.eventId, row]));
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
