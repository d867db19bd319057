import { DAY_MS, SECOND_MS } from '@egx/rules/durations';
import { sumBy } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import { DocumentError } from '../../documents/errors';
import {
  MAX_DOCUMENTS_PER_FILING,
  MAX_FILE_BYTES,
  MAX_SCANNED_PAGES_PER_DOCUMENT,
  MAX_SCANNED_PAGES_PER_FILING,
  READ_TIMEOUT_MS,
} from '../../documents/limits';
import { deleteUnlinkedDocuments, listDocuments, saveDocument, type ReportKey } from '../../documents/store';
import { runEventTransaction } from '../../events/write-lock';
import { listCompanies } from '../../model/company';
import type { DocumentContext } from '../../model/document';
import { getSourceText, type Reading } from '../../model/reading';
import type { ReceivedItem } from '../../model/source-item';
import type { Database } from '../../platform/db/database';
import type { Queue } from '../../platform/jobs/queue';
import { listReadableAttachments } from '../../reading/documents/attachments';
import { mergeFindings, selectNewFindings } from '../../reading/documents/findings';
import { parseFiling } from '../../reading/filings/filing';
import { listIssuerNames } from '../../reading/filings/other-companies';
import type { Runtime } from '../../runtime';
import { SourceError } from '../../sources/errors';
import { joinReports, readItems } from '../pipeline';
import { DOCUMENT_QUEUE, findDocumentFetcher, type DocumentJob } from './queue';

const RETRY_DELAYS_SECONDS = [60, 600, 3600];
/** Certified minutes can follow their meeting by months. */
const REPETITION_WINDOW_MS = 120 * DAY_MS;

type Version = ReceivedItem & { id: string; eventId: string | null; reading: Reading };
type Report = [Version, ...Version[]];

/** Reads the attachments of one published report, and takes the report through the pipeline again. */
export function createDocumentQueue(workerCount: number): Queue<DocumentJob, Runtime> {
  return {
    ...DOCUMENT_QUEUE,
    batchSize: 1,
    concurrency: workerCount,
    timeoutSeconds: (2 * MAX_DOCUMENTS_PER_FILING * READ_TIMEOUT_MS) / SECOND_MS,
    async handleJobs(runtime, payloads) {
      for (const payload of payloads) await handleDocumentJob(runtime, payload);
    },
  };
}

async function handleDocumentJob(runtime: Runtime, job: DocumentJob): Promise<void> {
  const { db, jobs, documentReader } = runtime;
  const { retryCount = 0, ...key } = job;
  const [first, ...others] = await db
    .selectFrom('sourceItems')
    .selectAll()
    .where((row) => row.and(key))
    .where('reading', 'is not', null)
    .orderBy('lang')
    .$narrowType<{ reading: NotNull }>()
    .execute();
  if (!first) return;
  const temporaryError = await readAttachments(runtime, key, [first, ...others]);
  if (documentReader.signal.aborted) return jobs.enqueueJobs(db, DOCUMENT_QUEUE, [job]);

  await publishFindings(runtime, key, [first, ...others]);
  const delaySeconds = RETRY_DELAYS_SECONDS[retryCount];
  if (!temporaryError || delaySeconds === undefined) return;
  await jobs.enqueueJobs(db, DOCUMENT_QUEUE, [{ ...key, retryCount: retryCount + 1 }], {
    delaySeconds: Math.max(delaySeconds, Math.ceil(temporaryError.retryAfterMs / SECOND_MS)),
  });
}

/** Saves a reading or a failure for each attachment that has no reading yet. Returns a failure that may pass. */
async function readAttachments(
  { db, feeds, companies, documentReader, now }: Runtime,
  key: ReportKey,
  versions: Report,
): Promise<SourceError | undefined> {
  const fetchDocument = findDocumentFetcher(feeds, key.publisher);
  const { signal } = documentReader;
  const issuers = listCompanies(companies.getDirectory(), versions[0].reading.companyIds);
  let temporaryError: SourceError | undefined;
  const attachments = listReadableAttachments(versions);
  await deleteUnlinkedDocuments(
    db,
    key,
    attachments.map(({ url }) => url),
  );
  for (const { url, names, sizeBytes } of attachments) {
    const documents = await listDocuments(db, key);
    if (!fetchDocument || documents.some((document) => document.url === url && !document.failure)) continue;
    const remainingPages =
      MAX_SCANNED_PAGES_PER_FILING - sumBy(documents, (document) => document.scannedPageCount);
    const context: DocumentContext = {
      publishedAt: versions[0].publishedAt,
      titles: [...names, ...versions.map(({ title }) => title)],
      filingText: versions.map(getSourceText).join('\n'),
      issuerNames: listIssuerNames(issuers, versions.map(parseFiling)),
      maxScannedPages: Math.min(remainingPages, MAX_SCANNED_PAGES_PER_DOCUMENT),
    };
    try {
      if (sizeBytes > MAX_FILE_BYTES) throw new DocumentError(`The file exceeds ${MAX_FILE_BYTES} bytes`);
      const bytes = await fetchDocument(url, { maxBytes: MAX_FILE_BYTES, signal });
      await saveDocument(
        db,
        { ...key, url },
        { reading: await documentReader.readDocument(bytes, context) },
        now(),
      );
    } catch (error) {
      if (signal.aborted) break;
      if (!(error instanceof DocumentError || error instanceof SourceError)) throw error;
      if (error instanceof SourceError && error.isTemporary) temporaryError = error;
      await saveDocument(db, { ...key, url }, { failure: error.message }, now());
    }
  }
  return temporaryError;
}

async function publishFindings(runtime: Runtime, key: ReportKey, [item]: Report): Promise<void> {
  const { db } = runtime;
  const allFindings = (await listDocuments(db, key)).flatMap((document) => document.findings ?? []);
  if (allFindings.length === 0 && !item.documentFindings) return;
  const documentFindings = selectNewFindings(
    mergeFindings(allFindings),
    item.reading,
    await listReportedReadings(db, item),
  );
  await db
    .updateTable('sourceItems')
    .set({ documentFindings })
    .where((row) => row.and(key))
    .execute();
  const reports = await readItems(runtime, [item.id]);
  await runEventTransaction(db, (transaction) =>
    joinReports(transaction, runtime, reports, { isSilent: item.isBackfill }),
  );
}

/** A company files its results form and its release within hours of each other, in either order. */
async function listReportedReadings(
  db: Database,
  { reading, eventId, publishedAt }: Version,
): Promise<Reading[]> {
  const events = await db
    .selectFrom('feedEntries')
    .innerJoin('events', 'events.id', 'eventId')
    .select('reading')
    .where(sql<boolean>`company_ids && ${reading.companyIds}::text[]`)
    .where('supersededBy', 'is', null)
    .where('feedEntries.rankedAt', '>', new Date(publishedAt.getTime() - REPETITION_WINDOW_MS))
    .where('feedEntries.rankedAt', '<', new Date(publishedAt.getTime() + DAY_MS))
    .where('eventId', 'is distinct from', eventId)
    .where((row) => row.and({ standing: 'official', status: 'published' }))
    .execute();
  return events.map((event) => event.reading);
}
