import { inspect } from 'node:util';
import { sanitizeLine } from '@egx/rules/sanitize';
import type { Database } from '../platform/db/database';
import { computeDigest } from '../platform/digest';
import { describeError } from '../platform/errors';
import type { PipelineRuntime } from '../runtime';
import type { RejectedRecord } from './tables';

const MAX_EXCERPT_LENGTH = 2000;
export const RECENT_REJECTION_COUNT = 20;

/** Parses each record. One that fails validation is stored in `rejected_records` and left out of the result. */
export async function parseOrRejectRecords<Parsed>(
  runtime: PipelineRuntime,
  feedName: string,
  records: readonly unknown[],
  parseRecord: (record: unknown, feedName: string) => Parsed,
): Promise<Parsed[]> {
  const parsedRecords: Parsed[] = [];
  for (const record of records) {
    try {
      parsedRecords.push(parseRecord(record, feedName));
    } catch (error) {
      await storeRejection(runtime, feedName, record, describeError(error));
    }
  }
  return parsedRecords;
}

export function listRecentRejections(db: Database, feedName: string): Promise<RejectedRecord[]> {
  return db
    .selectFrom('rejectedRecords')
    .selectAll()
    .where('feedName', '=', feedName)
    .orderBy('receivedAt', 'desc')
    .limit(RECENT_REJECTION_COUNT)
    .execute();
}

export async function storeRejection(
  { db, log, now }: PipelineRuntime,
  feedName: string,
  record: unknown,
  reason: string,
): Promise<void> {
  // Unlike JSON.stringify, `inspect` bounds the depth and string length that it visits.
  const excerpt = sanitizeLine(
    inspect(record, { depth: 1, maxStringLength: 300 }).slice(0, MAX_EXCERPT_LENGTH),
  );
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('rejectedRecords')
    .values({ digest: computeDigest(feedName + excerpt), feedName, reason, excerpt, receivedAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  // A feed returns the same record on every poll; it is logged once.
  if (numInsertedOrUpdatedRows) log.warn({ feed: feedName, reason }, 'record rejected');
}
