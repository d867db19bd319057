import { DAY_MS } from '@egx/rules/durations';
import { sql } from 'kysely';
import type { PipelineRuntime } from '../../runtime';
import { scoreQueue } from '../pipeline';

/** Covers each company's latest results. */
const REFRESHED_DAY_COUNT = 120;

/**
 * Rewords the recent results and dividends, whose companies' past may have been imported after them.
 * Those of the last day are left out, because rescoring them could alert.
 */
export async function refreshExplanations({ db, jobs, now }: PipelineRuntime): Promise<void> {
  const getTime = (ageDays: number): Date => new Date(now().getTime() - ageDays * DAY_MS);
  const { rows } = await sql<{ eventId: string }>`
    select distinct unnest(event_ids) as event_id from matters
    where topic in ('results', 'dividend') and standing = 'official'
      and updated_at between ${getTime(REFRESHED_DAY_COUNT)} and ${getTime(1)}
  `.execute(db);
  await jobs.enqueueJobs(db, scoreQueue, rows);
}
