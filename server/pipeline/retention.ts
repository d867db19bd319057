import { DAY_MS } from '@egx/rules/durations';
import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { sql } from 'kysely';
import { STAGE_WINDOW_DAYS } from '../events/joining/windows';
import { findDelayedQuotes } from '../market/quotes';
import type { Quote } from '../model/quote';
import type { Database } from '../platform/db/database';
import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';

const RETENTION_DAYS = {
  /** The week chart needs 7 days. Longer charts use only the last quote of each day, which is never deleted. */
  intradayQuotes: 14,
  supersededFeedEntries: 7,
  rejectedRecords: 30,
  /** A follow-up, such as a resumption, goes to the recipients that the log lists for its thread. */
  alertLog: STAGE_WINDOW_DAYS,
};

/** Expired codes, sessions and attempt counters are deleted by `accountCleanupQueue`. */
export const retentionQueue: Queue<object, Runtime> = {
  name: 'retention',
  batchSize: 1,
  concurrency: 1,
  timeoutSeconds: 1800,
  retryLimit: 2,
  schedule: '30 3 * * *',
  async handleJobs({ db, companies, now }) {
    const companyIds = companies.getDirectory().companies.map(({ id }) => id);
    for (const latestQuote of (await findDelayedQuotes(db, companyIds, now())).values()) {
      await deleteOldQuotes(db, latestQuote);
    }
    await deleteIntradayMarketData(db, subtractDays(now(), RETENTION_DAYS.intradayQuotes));
    await deleteSupersededEntries(db, subtractDays(now(), RETENTION_DAYS.supersededFeedEntries));
    await deleteAlertLog(db, subtractDays(now(), RETENTION_DAYS.alertLog));
    await db
      .deleteFrom('rejectedRecords')
      .where('receivedAt', '<', subtractDays(now(), RETENTION_DAYS.rejectedRecords))
      .execute();
  },
};

/** Age counts from the company's latest quote, as a chart's range does, so a suspended share keeps its charts. */
async function deleteOldQuotes(db: Database, { companyId, asOf }: Quote): Promise<void> {
  await sql`
    delete from quotes
    where company_id = ${companyId} and as_of < ${subtractDays(asOf, RETENTION_DAYS.intradayQuotes)} and as_of not in (
      select max(as_of) from quotes where company_id = ${companyId}
      group by (as_of at time zone ${MARKET_TIME_ZONE})::date
    )
  `.execute(db);
}

/** Each index keeps its last quote of each day. */
async function deleteIntradayMarketData(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('marketSummaries').where('asOf', '<', cutoff).execute();
  await sql`
    delete from index_quotes where as_of < ${cutoff} and (index_code, as_of) not in (
      select index_code, max(as_of) from index_quotes group by index_code, (as_of at time zone ${MARKET_TIME_ZONE})::date
    )
  `.execute(db);
}

/** A cursor reads the entries that were current at its first page. Ids rise with time, so they date a change. */
async function deleteSupersededEntries(db: Database, cutoff: Date): Promise<void> {
  await db
    .deleteFrom('feedEntries')
    .where('supersededBy', '<', sql<number>`(select min(id) from feed_entries where ranked_at >= ${cutoff})`)
    .execute();
}

/** The rows of `alerts` stay, so that an old event is never announced again. */
async function deleteAlertLog(db: Database, cutoff: Date): Promise<void> {
  const expiredAlerts = await db
    .selectFrom('alerts')
    .select('id')
    .where('expiresAt', '<', cutoff)
    .where('id', '>=', sql<number>`(select min(alert_id) from alert_log)`)
    .execute();
  await sql`delete from alert_lines using alerts where alerts.id = alert_id and expires_at < ${cutoff}`.execute(
    db,
  );
  // One statement for each alert stays within the statement timeout at any table size.
  for (const { id } of expiredAlerts) await db.deleteFrom('alertLog').where('alertId', '=', id).execute();
}

function subtractDays(time: Date, dayCount: number): Date {
  return new Date(time.getTime() - dayCount * DAY_MS);
}
