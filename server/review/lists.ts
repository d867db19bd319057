import { DAY_MS } from '@egx/rules/durations';
import type { ReviewList } from '@egx/rules/review';
import { sql, type RawBuilder } from 'kysely';
import type { EventPage } from '../events/feed';
import { EVENT_WINDOW_DAYS } from '../events/joining/windows';
import type { EventRow } from '../events/tables';
import { HISTORICAL_AGE_DAYS } from '../model/source-item';
import type { Database } from '../platform/db/database';
import { ADVICE_REPORTER_THRESHOLD } from './reports';

export const MAX_MERGE_CANDIDATE_COUNT = 30;

const RECENCY_KEY = [sql`first_seen_at`, sql`id`];
/** Held events, then the most important, then the newest. */
const URGENCY_KEY = [sql`status = 'pending'`, sql`importance`, ...RECENCY_KEY];

/** The flags of imported history would bury today's. Readers' reports still bring such an event to review. */
const HAS_CURRENT_ITEM = sql`exists (
  select from source_items where event_id = events.id
    and not (is_backfill and received_at - published_at > make_interval(days => ${HISTORICAL_AGE_DAYS}))
)`;

const HAS_UNCONFIRMED_FIGURE = sql`flags @> '[{"reason": "unconfirmed_figure"}]'`;
const FOLLOWER_COUNT = sql`(select count(*) from watch_items where company_id = reading #>> '{companyIds,0}')`;
const FAILURE_LISTING_DAYS = 3;

const LISTS: Record<ReviewList, { condition: RawBuilder<boolean>; sortKey: RawBuilder<unknown>[] }> = {
  flagged: {
    condition: sql`status <> 'hidden' and id in (
      select id from events where flags <> '[]' and status <> 'hidden' and ${HAS_CURRENT_ITEM}
      union
      select event_id from reports where resolved_at is null and reason = 'advice'
      group by event_id having count(distinct user_id) >= ${ADVICE_REPORTER_THRESHOLD}
    )`,
    sortKey: URGENCY_KEY,
  },
  reported: {
    condition: sql`status <> 'hidden' and id in (select event_id from reports where resolved_at is null)`,
    sortKey: URGENCY_KEY,
  },
  documents: {
    condition: sql`status <> 'hidden' and id in (
      select id from events where flags <> '[]' and status <> 'hidden' and ${HAS_UNCONFIRMED_FIGURE}
      union
      select event_id from documents join source_items using (publisher, source_id)
      where failure is not null
        and created_at > (select max(created_at) from documents) - make_interval(days => ${FAILURE_LISTING_DAYS})
    )`,
    sortKey: [HAS_UNCONFIRMED_FIGURE, HAS_CURRENT_ITEM, FOLLOWER_COUNT, ...RECENCY_KEY],
  },
  published: { condition: sql`status = 'published' and merged_into is null`, sortKey: RECENCY_KEY },
  // An event that has lost all its items is hidden too, but there is nothing to restore.
  hidden: {
    condition: sql`status = 'hidden' and merged_into is null
      and exists (select from source_items where event_id = events.id)`,
    sortKey: RECENCY_KEY,
  },
};

/** `cursor` is the id of the last event of the previous page. */
export async function getReviewPage(
  db: Database,
  list: ReviewList,
  pageSize: number,
  cursor: string | null,
): Promise<EventPage> {
  const { condition, sortKey } = LISTS[list];
  let query = db
    .selectFrom('events')
    .selectAll()
    .where(condition)
    .limit(pageSize + 1);
  for (const term of sortKey) query = query.orderBy(term, 'desc');
  if (cursor) {
    const key = sql.join(sortKey);
    query = query.where(sql<boolean>`(${key}) < (select ${key} from events where id = ${cursor})`);
  }
  const rows = await query.execute();
  const events = rows.slice(0, pageSize);
  return { events, nextCursor: rows.length > pageSize ? (events.at(-1)?.id ?? null) : null };
}

export async function countReviewEvents(db: Database, list: ReviewList): Promise<number> {
  const { eventCount } = await db
    .selectFrom('events')
    .select(({ fn }) => fn.countAll().as('eventCount'))
    .where(LISTS[list].condition)
    .executeTakeFirstOrThrow();
  return Number(eventCount);
}

/** Lists what `event` may duplicate: events of its companies, then of its topic, then the nearest in time. */
export function listMergeCandidates(
  db: Database,
  { id, reading, firstSeenAt, rankedAt }: EventRow,
): Promise<EventRow[]> {
  const windowMs = EVENT_WINDOW_DAYS * DAY_MS;
  return db
    .selectFrom('events')
    .selectAll()
    .where('id', '<>', id)
    .where('status', 'in', ['published', 'pending'])
    .where('mergedInto', 'is', null)
    .where('scoredAt', 'is not', null)
    .where('firstSeenAt', '>=', new Date(firstSeenAt.getTime() - windowMs))
    .where('firstSeenAt', '<=', new Date(firstSeenAt.getTime() + windowMs))
    .orderBy(sql`reading -> 'companyIds' ?| ${reading.companyIds}::text[]`, 'desc')
    .orderBy(sql`reading ->> 'topic' = ${reading.topic}`, 'desc')
    .orderBy(sql`abs(extract(epoch from ranked_at - ${rankedAt}))`)
    .limit(MAX_MERGE_CANDIDATE_COUNT)
    .execute();
}
