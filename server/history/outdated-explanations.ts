import { DAY_MS } from '@egx/rules/durations';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import { listEventIds, type MatterUpdate } from '../events/matters/storage';
import type { Transaction } from '../platform/db/database';
import { listChangedMatters } from './history-matters';

/** Covers each company's latest results. */
const RECENT_DAY_COUNT = 120;

/** Returns the recent events that were explained before an earlier matter of their company arrived or changed. */
export async function findOutdatedExplanations(
  transaction: Transaction,
  update: MatterUpdate,
  now: Date,
): Promise<string[]> {
  const matters = listChangedMatters(update);
  if (matters.length === 0) return [];
  const { rows } = await sql<{ eventId: string }>`
    select distinct unnest(event_ids) as event_id
    from unnest(
      ${matters.map(({ companyIds }) => companyIds[0] ?? null)}::text[],
      ${matters.map(({ topic }) => (topic === 'capital' ? 'dividend' : topic))}::text[],
      ${matters.map(({ statements }) => new Date(statements[0]?.filedAtMs ?? now))}::timestamptz[]
    ) as changed (company_id, topic, started_at)
    join matters using (company_id, topic)
    where standing = 'official' and matters.started_at > changed.started_at
      and updated_at >= ${new Date(now.getTime() - RECENT_DAY_COUNT * DAY_MS)}
  `.execute(transaction);
  return difference(
    rows.map(({ eventId }) => eventId),
    listEventIds(update.current),
  );
}
