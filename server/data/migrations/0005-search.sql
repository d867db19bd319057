-- The terms under which each published event is indexed.
create table search_documents (
  event_id uuid primary key references events,
  ranked_at timestamptz not null,
  terms text[] collate "C" not null
);
-- For words that seldom occur together. Every search would read the pending list of `fastupdate` in full.
create index search_documents_by_term on search_documents using gin (terms) with (fastupdate = off);

-- An inverted index that keeps each term's events in time order. GIN has no order, so it would sort every match.
-- There is no foreign key, which would be checked once for each term of an event.
create table search_postings (
  ranked_at timestamptz not null,
  event_id uuid not null,
  term text collate "C" not null,
  primary key (term, ranked_at, event_id)
);
