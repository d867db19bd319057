import { readFile } from 'node:fs/promises';
import type { IsoDate } from '@egx/rules/market-time';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import type { Database } from '../platform/db/database';
import { resolveServerPath } from '../platform/paths';
import { RATE_MEETING_TEXT } from './wording';

/** Adds the bundled rate meetings. An id follows from the bundled date, so a meeting that was moved is not added again. */
export async function seedBundledEntries(db: Database, now: Date): Promise<void> {
  const csv = await readFile(resolveServerPath('data/rate-meetings.csv'));
  const dates = parse<{ date: IsoDate }>(csv, { columns: true }).map(({ date }) => date);
  const { titleAr, titleEn, summaryAr, summaryEn } = RATE_MEETING_TEXT;
  await sql`
    insert into calendar_entries
      (id, type, status, company_ids, date, end_date, title_ar, title_en, summary_ar, summary_en, updated_at)
    select left(encode(sha256(('rate_decision:' || day)::bytea), 'hex'), 32)::uuid, 'rate_decision', 'scheduled', '{}',
      day::date, day::date, ${titleAr}, ${titleEn}, ${summaryAr}, ${summaryEn}, ${now}
    from unnest(${dates}::text[]) as day
    where not exists (select from calendar_entries where type = 'rate_decision' and end_date = day::date)
    on conflict do nothing
  `.execute(db);
}
