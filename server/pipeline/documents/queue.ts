import { chunk, pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { ReportKey } from '../../documents/store';
import type { DocumentFetcher, MarketFeed } from '../../model/market-feed';
import type { Reading } from '../../model/reading';
import { groupByReport, type SourceItem } from '../../model/source-item';
import type { QueueAddress } from '../../platform/jobs/queue';
import { listReadableAttachments } from '../../reading/documents/attachments';
import type { Runtime } from '../../runtime';

const JOBS_PER_INSERT = 1000;

export interface DocumentJob extends ReportKey {
  /** How often a download has failed in a way that may pass. */
  retryCount?: number;
}

type EnqueueRuntime = Pick<Runtime, 'db' | 'jobs' | 'feeds'>;

export const DOCUMENT_QUEUE: QueueAddress<DocumentJob> = { name: 'documents', retryLimit: 3 };

export function findDocumentFetcher(
  feeds: readonly MarketFeed[],
  publisher: string,
): DocumentFetcher | undefined {
  return feeds.find((feed) => feed.fetchDocument && feed.publisher?.id === publisher)?.fetchDocument;
}

/** Enqueues one job for each report among `items` that has an attachment to read. */
export async function enqueueDocumentJobs(
  { db, jobs, feeds }: EnqueueRuntime,
  items: (SourceItem & { reading: Reading })[],
  priority: number,
): Promise<void> {
  const payloads = groupByReport(items.filter(({ publisher }) => findDocumentFetcher(feeds, publisher)))
    .filter((versions) => listReadableAttachments(versions).length > 0)
    .flatMap(([item]) => (item ? pick(item, ['publisher', 'sourceId']) : []));
  await jobs.enqueueJobs(db, DOCUMENT_QUEUE, payloads, { priority });
}

/** Enqueues the stored filings of a period that have attachments, behind live ones. Returns their number. */
export async function enqueuePastDocumentJobs(
  { db, jobs, feeds }: EnqueueRuntime,
  from: Date,
  until: Date,
): Promise<number> {
  const reports = await db
    .selectFrom('sourceItems')
    .select(['publisher', 'sourceId'])
    .where('publishedAt', '>=', from)
    .where('publishedAt', '<=', until)
    .where(sql<boolean>`attachments <> '[]'`)
    .groupBy(['publisher', 'sourceId'])
    .orderBy(({ fn }) => fn.min('publishedAt'))
    .execute();
  const payloads = reports.filter(({ publisher }) => findDocumentFetcher(feeds, publisher));
  for (const batch of chunk(payloads, JOBS_PER_INSERT)) await jobs.enqueueJobs(db, DOCUMENT_QUEUE, batch);
  return payloads.length;
}
