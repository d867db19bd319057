import { sql, type SqlBool } from 'kysely';
import type { Reading } from '../model/reading';
import type { SourceItem } from '../model/source-item';
import type { Database } from '../platform/db/database';

export const MAX_WITHHELD_ITEM_COUNT = 100;

export type WithheldItem = Pick<SourceItem, 'title' | 'body' | 'url' | 'sourceName' | 'publishedAt'> & {
  id: string;
  reading: Reading;
};

/** An off-topic item has an event when its translation is on topic. */
export const IS_WITHHELD = sql<SqlBool>`reading ->> 'withheldCompanyIds' is not null and event_id is null`;

/** Returns the latest tips and off-topic articles that name a listed company, newest first. */
export function listWithheldItems(db: Database): Promise<WithheldItem[]> {
  return db
    .selectFrom('sourceItems')
    .select(['id', 'title', 'body', 'url', 'sourceName', 'publishedAt', 'reading'])
    .where(IS_WITHHELD)
    .orderBy('publishedAt', 'desc')
    .limit(MAX_WITHHELD_ITEM_COUNT)
    .$narrowType<{ reading: Reading }>()
    .execute();
}
