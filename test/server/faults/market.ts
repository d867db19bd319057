import { hasFirstImport } from '@egx/server/sources/feed-state';
import { createFeed } from '@egx/server/sources/feeds';
import { sql } from 'kysely';
import { vi } from 'vitest';
import {
  createAssemblyFiling,
  createBonusFiling,
  createOwnershipFiling,
  createResultsFiling,
} from '../../../dev/sample-market/filings';
import { loadRealIssuers } from '../../../dev/sample-market/issuers';
import { countAlertResults, getServerTime, insertWatchers } from '../../support/alerts';
import { createFilingRow } from '../../support/exchange-server';

export const FEED_NAME = 'egx-filings';
export const WATCHER_COUNT = 3;
/** Short, so that recovery is quick, and long enough for a loaded machine. */
export const RECOVERY_SETTINGS = { DATABASE_TIMEOUT_MS: '5000', DATABASE_POOL_SIZE: '3' };
export const POLL_OPTIONS = { timeout: 120_000, interval: 200 };
export const TEST_OPTIONS = { timeout: 300_000 };

const FILINGS_PER_ISSUER = 4;
const ITEMS_PER_FILING = 2;
const ROUTINE_RESULTS = { basis: 'consolidated', netProfit: 1.02e9, priorNetProfit: 1e9 };

/** Leaves out the EGX 30, whose routine results are important enough for an alert. */
export function listIssuers(count) {
  return loadRealIssuers()
    .filter((issuer) => !issuer.isEgx30)
    .slice(0, count);
}

/** Returns the exchange's rows for `issuers`. Each row is its own event, and one row per issuer is due an alert. */
export function createFilingRows(server, issuers) {
  const time = getServerTime(server);
  return issuers
    .flatMap((issuer) => [
      createBonusFiling(time, issuer, 0.25),
      createResultsFiling(time, issuer, ROUTINE_RESULTS),
      createAssemblyFiling(time, issuer, 'ordinary'),
      createOwnershipFiling(time, issuer),
    ])
    .map(([arabic, english]) =>
      createFilingRow(english.sourceId, {
        dateStamp: time.toISO({ includeOffset: false }),
        heading: english.title,
        headingArabic: arabic.title,
        content: english.body.replaceAll('\n', '<br />'),
        contentArabic: arabic.body.replaceAll('\n', '<br />'),
      }),
    );
}

export function createExchangeFeed(exchange, overrides = {}) {
  const publisher = { id: 'egx', name: { ar: 'البورصة', en: 'Exchange' } };
  const source = {
    name: FEED_NAME,
    type: 'egx-filings',
    official: true,
    pollSeconds: 0.5,
    closedPollSeconds: 0.5,
  };
  return createFeed({ ...source, url: exchange.url, publisher, ...overrides });
}

/** Adds the watchers of `issuers`, and waits for the feed's empty first import, after which filings count as live. */
export async function prepareMarket(server, issuers) {
  const symbols = issuers.map((issuer) => issuer.symbol);
  await insertWatchers(server, symbols, WATCHER_COUNT);
  await vi.waitUntil(() => hasFirstImport(server.db, FEED_NAME), POLL_OPTIONS);
}

/** Counts the rows that show whether any item, event or alert was lost, doubled or left unfinished. */
export async function readOutcome({ db }) {
  const { rows } = await sql`
    select
      (select count(*) from source_items)::integer as item_count,
      (select count(*) from source_items where event_id is null)::integer as unread_item_count,
      (select count(*) from events where merged_into is null)::integer as event_count,
      (select count(*) from events where merged_into is null and scored_at is null)::integer as unscored_event_count,
      (select count(*) from feed_entries where superseded_by is null)::integer as feed_entry_count,
      (select count(*) from pgboss.job where not starts_with(name, '__pgboss'))::integer as unfinished_job_count
  `.execute(db);
  return { ...rows[0], alertResults: await countAlertResults({ db }) };
}

export function getExpectedOutcome(issuers, alertResult = 'sent') {
  const filingCount = issuers.length * FILINGS_PER_ISSUER;
  return {
    itemCount: filingCount * ITEMS_PER_FILING,
    unreadItemCount: 0,
    eventCount: filingCount,
    unscoredEventCount: 0,
    feedEntryCount: filingCount,
    unfinishedJobCount: 0,
    alertResults: { [alertResult]: issuers.length * WATCHER_COUNT },
  };
}

/** A phone shows messages with the same tag as one notification. */
export function countNotifications(fcmMessages) {
  return new Set(fcmMessages.map(({ token, data }) => `${token} ${data.tag}`)).size;
}
