import type { Topic } from '@egx/rules/events';
import { sql, type RawBuilder } from 'kysely';
import { listDocumentTexts } from '../documents/event-documents';
import type { EventRow } from '../events/tables';
import type { Transaction } from '../platform/db/database';
import { bindRows } from '../platform/db/rows';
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

/** Indexes the published ones of `events` and removes the others. It writes only the postings that changed. */
export async function updateSearchIndex(transaction: Transaction, events: EventRow[]): Promise<void> {
  if (events.length === 0) return;
  const eventIds = events.map(({ id }) => id);
  const previousDocuments = await transaction
    .deleteFrom('searchDocuments')
    .where('eventId', 'in', eventIds)
    .returningAll()
    .execute();
  const attachmentTexts = await listDocumentTexts(transaction, eventIds);
  const documents = events
    .filter(({ status }) => status === 'published')
    .map((event) => createDocument(event, attachmentTexts.get(event.id)));
  if (documents.length > 0)
    await sql`insert into search_documents select * from ${bindRows('searchDocuments', documents)}`.execute(
      transaction,
    );

  const previousPostings = selectPostings(previousDocuments);
  const postings = selectPostings(documents);
  // New events need no comparison, which is a large part of an import's time.
  if (previousDocuments.length === 0) {
    await sql`insert into search_postings (term, ranked_at, event_id) ${postings}`.execute(transaction);
    return;
  }
  await sql`
    with deleted as (
      delete from search_postings
      where (term, ranked_at, event_id) in (${previousPostings} except ${postings})
    )
    insert into search_postings (term, ranked_at, event_id) ${postings} except ${previousPostings}
  `.execute(transaction);
}

/** Leaves out the explanation, whose general sentences name other topics: each result's mentions dividends. */
function createDocument(event: EventRow, attachmentText?: string): SearchDocument {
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
    select unnest(terms), ranked_at, event_id
    from json_to_recordset(${JSON.stringify(rows)}) as document (terms text[], ranked_at timestamptz, event_id uuid)
  `;
}
