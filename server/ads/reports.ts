import { AD_REPORT_REASONS } from '@egx/rules/ads';
import type { ReportInput } from '@egx/rules/reports';
import { sql } from 'kysely';
import { consumeUserAttempt } from '../accounts/attempt-limits';
import type { Viewer } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import type { Database } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { MAX_LISTED_REPORT_COUNT, REPORT_LIMIT } from '../review/reports';
import type { Runtime } from '../runtime';
import { getCampaign } from './campaigns';
import type { AdReportRow } from './tables';

/** Stores a report on a campaign. It replaces the user's open report with the same reason. */
export async function reportAd(
  runtime: Runtime,
  viewer: Viewer,
  campaignId: string,
  { reason, note }: ReportInput,
): Promise<void> {
  if (!AD_REPORT_REASONS.some((adReason) => adReason === reason)) {
    throw new ApiError('INVALID_INPUT', `reason must be one of ${AD_REPORT_REASONS.join(', ')}`);
  }
  await consumeUserAttempt(runtime, viewer.email, REPORT_LIMIT);
  const campaign = await getCampaign(runtime.db, campaignId);
  const createdAt = runtime.now();
  await runtime.db.transaction().execute(async (transaction) => {
    await lockUser(transaction, viewer.id);
    await transaction
      .insertInto('adReports')
      .values({ userId: viewer.id, campaignId: campaign.id, reason, note, createdAt })
      .onConflict((conflict) =>
        conflict
          .columns(['campaignId', 'userId', 'reason'])
          .where('resolvedAt', 'is', null)
          // A new id keeps `resolveAdReports` from resolving a note that the editor has not loaded.
          .doUpdateSet({ id: sql`default`, note: note ?? undefined, createdAt }),
      )
      .execute();
  });
}

/** Returns a campaign's oldest open reports, in ascending order of id. */
export function listOpenAdReports(db: Database, campaignId: string): Promise<AdReportRow[]> {
  return db
    .selectFrom('adReports')
    .selectAll()
    .where('campaignId', '=', campaignId)
    .where('resolvedAt', 'is', null)
    .orderBy('id')
    .limit(MAX_LISTED_REPORT_COUNT)
    .execute();
}

export async function resolveAdReports(
  { db, now }: Runtime,
  campaignId: string,
  lastReportId: number,
): Promise<void> {
  await db
    .updateTable('adReports')
    .set({ resolvedAt: now() })
    .where((report) => report.and({ campaignId, resolvedAt: null }))
    .where('id', '<=', lastReportId)
    .execute();
}
