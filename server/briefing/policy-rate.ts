import { readFileSync } from 'node:fs';
import { HIGH_IMPORTANCE } from '@egx/rules/events';
import { addDays, getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { parse } from 'csv-parse/sync';
import { once, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { listEntries } from '../calendar/entries';
import type { RateFacts } from '../model/facts';
import { createCachedLoader } from '../platform/cached-loader';
import { resolveServerPath } from '../platform/paths';
import type { Runtime } from '../runtime';

/** The committee meets every six to eight weeks. A longer gap means that we do not know of a meeting within it. */
const MAX_MEETING_GAP_DAYS = 63;
/** A decision to keep the rates may not repeat them, so earlier ones are read too. */
const DECISION_WINDOW_DAYS = 365;

interface RateDecision extends RateFacts {
  day: IsoDate;
  eventId: string | null;
}

export interface PolicyRate extends RateDecision {
  depositRatePercent: number;
}

const loadBundledDecisions = once(() =>
  parse<RateDecision>(readFileSync(resolveServerPath('data/policy-rates.csv')), {
    columns: () => ['day', 'depositRatePercent', 'lendingRatePercent'],
    cast: true,
  }).map((decision) => ({ ...decision, eventId: null })),
);

/** Null when the latest decision is unknown, or changed the rate to a level that we could not read. */
export const loadPolicyRate = createCachedLoader(async ({ db, now }: Runtime) => {
  const today = getMarketDay(now());
  const { rows } = await sql<{ day: IsoDate; eventId: string; facts: RateFacts }>`
    select day, event_id, reading -> 'facts' as facts from feed_entries as entry join events on events.id = event_id
    where day >= ${addDays(today, -DECISION_WINDOW_DAYS)} and entry.importance >= ${HIGH_IMPORTANCE} and kind = 'rate'
      and superseded_by is null and status = 'published'
    order by entry.ranked_at
  `.execute(db);
  const decisions = [
    ...loadBundledDecisions().filter(({ day }) => day < today),
    ...rows.map(({ facts, ...event }) => ({ ...facts, ...event })),
  ];
  const rate = sortBy(decisions, ['day']).reduce(applyDecision, null);
  return rate && rate.day >= addDays(today, -MAX_MEETING_GAP_DAYS) ? rate : null;
});

export const loadNextRateMeeting = createCachedLoader(async ({ db, now }: Runtime) => {
  const today = getMarketDay(now());
  const meetings = await listEntries(db, {
    from: today,
    to: addDays(today, MAX_MEETING_GAP_DAYS),
    types: ['rate_decision'],
  });
  // A meeting has an event once it has decided.
  return meetings.find(({ status, publishedEventId }) => status === 'scheduled' && !publishedEventId)?.date;
});

function applyDecision(rate: PolicyRate | null, decision: RateDecision): PolicyRate | null {
  const { depositRatePercent, day, eventId } = decision;
  if (depositRatePercent !== undefined) return { ...decision, depositRatePercent };
  if (!decision.decision || rate?.day === day) return rate;
  const keepsRate =
    rate && decision.decision === 'unchanged' && day <= addDays(rate.day, MAX_MEETING_GAP_DAYS);
  return keepsRate ? { ...rate, day, eventId } : null;
}
