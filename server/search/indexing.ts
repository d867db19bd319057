import type { Topic } from '@egx/rules/events';
import { difference, isEqual, keyBy, uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { listDocumentTexts } from '../documents/event-documents';
import type { EventRow } from '../events/tables';
import type { Transaction } from '../platform/db/database';
import { bindRows } from '../platform/db/rows';
import type { Queue } from '../platform/jobs/queue';
import type { PipelineRuntime } from '../runtime';
import type { SearchDocument, SearchPosting } from './tables';
import { getCompanyTerm, listTextTerms } from './terms';

/** The words that readers type for a topic. A title may have a verb instead: توزع, "pays". */
const TOPIC_NAMES: Partial<Record<Topic, string>> = {
  results: 'نتائج أعمال results earnings',
  dividend: 'توزيعات كوبون dividends',
  assembly: 'جمعية عمومية assembly',
  ipo: 'طرح طروحات IPO',
  rate: 'فائدة interest rates',
};

const INDEXED_COLUMNS = [
  'id',
  'rankedAt',
  'titleAr',
  'titleEn',
  'summaryAr',
  'summaryEn',
  'reading',
] as const;

/** Indexing is half of an event's database writes, so it runs outside the lock that alerts wait for. */
export const searchIndexQueue: Queue<{ eventIds: string[] }, PipelineRuntime> = {
  name: 'search-index',
  batchSize: 4,
  concurrency: 1,
  timeoutSeconds: 60,
  retryLimit: 12,
  handleJobs({ db }, payloads) {
    const eventIds = uniq(payloads.flatMap((payload) => payload.eventIds));
    return db.transaction().execute((transaction) => updateSearchIndex(transaction, eventIds));
  },
};

/** Events are read under this lock, so that no process overwrites the index with an older version of one. */
export async function lockSearchIndex(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('search'))`.execute(transaction);
}

/** Indexes the published ones of the events and removes the others. It writes only the postings that changed. */
export async function updateSearchIndex(transaction: Transaction, eventIds: string[]): Promise<void> {
  await lockSearchIndex(transaction);
  const events = await transaction
    .selectFrom('events')
    .select(INDEXED_COLUMNS)
    .where(sql<boolean>`id = any(${eventIds}::uuid[])`)
    .where('status', '=', 'published')
    .execute();
  const previousDocuments = await transaction
    .deleteFrom('searchDocuments')
    .where(sql<boolean>`event_id = any(${eventIds}::uuid[])`)
    .returningAll()
    .execute();
  const attachmentTexts = await listDocumentTexts(transaction, eventIds);
  const documents = events.map((event) => createDocument(event, attachmentTexts.get(event.id)));
  if (documents.length > 0)
    await sql`insert into search_documents select * from ${bindRows('searchDocuments', documents)}`.execute(
      transaction,
    );

  // In the order of the index, consecutive postings are written to one page.
  await sql`
    with deleted as (
      delete from search_postings
      where (term, ranked_at, event_id) in (${selectPostings(subtractDocuments(previousDocuments, documents))})
    )
    insert into search_postings (term, ranked_at, event_id)
    ${selectPostings(subtractDocuments(documents, previousDocuments))} order by term, ranked_at
  `.execute(transaction);
}

/** Returns `documents` with only the terms whose postings `otherDocuments` lack. */
function subtractDocuments(documents: SearchDocument[], otherDocuments: SearchDocument[]): SearchDocument[] {
  const otherDocumentsById = keyBy(otherDocuments, ({ eventId }) => eventId);
  return documents.map((document) => {
    const other = otherDocumentsById[document.eventId];
    return other && isEqual(other.rankedAt, document.rankedAt)
      ? { ...document, terms: difference(document.terms, other.terms) }
      : document;
  });
}

/** Leaves out the explanation, whose general sentences name other topics: each result's mentions dividends. */
function createDocument(
  event: Pick<EventRow, (typeof INDEXED_COLUMNS)[number]>,
  attachmentText?: string,
): SearchDocument {
  const { titleAr, titleEn, summaryAr, summaryEn, reading } = event;
  return {
    eventId: event.id,
    rankedAt: event.rankedAt,
    terms: [
      ...reading.companyIds.map(getCompanyTerm),
      ...listTextTerms([titleAr, titleEn, summaryAr, summaryEn, TOPIC_NAMES[reading.topic], attachmentText]),
    ],
  };
}

function selectPostings(documents: SearchDocument[]): RawBuilder<SearchPosting> {
  const rows = documents.map(({ terms, rankedAt, eventId }) => ({
    terms,
    ranked_at: rankedAt,
    event_id: eventId,
  }));
  return sql`
    select unnest(terms) collate "C" as term, ranked_at, event_id
    from json_to_recordset(${JSON.stringify(rows)}) as document (terms text[], ranked_at timestamptz, event_id uuid)
  `;
}
