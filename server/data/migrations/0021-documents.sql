alter table source_items add column document_findings jsonb;

-- The language versions of a filing share their documents, so a document refers to the report and not to an item.
create table documents (
  id integer generated always as identity primary key,
  publisher text not null,
  source_id text not null,
  url text not null,
  failure text,
  page_count integer,
  scanned_page_count integer not null,
  findings jsonb,
  text text not null,
  created_at timestamptz not null
);
create unique index on documents (publisher, source_id, md5(url));
create index on documents (created_at);

create table passages (
  id integer generated always as identity primary key,
  document_id integer not null references documents on delete cascade,
  page integer not null,
  lang text not null,
  text text not null,
  score real not null,
  crop_image bytea,
  crop_width integer,
  crop_height integer
);
create index on passages (document_id);
