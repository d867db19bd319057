alter table source_items
  add column reader_version integer default 0,
  add column is_pending boolean not null default false;
update source_items set reader_version = null where source_id like 'manual:%';
update source_items set is_pending = true where reading is null;
-- A reread finds outdated items, newest first, without reading the table.
create index on source_items (published_at, reader_version);

-- Where an interrupted backfill continues. The row is deleted after its last page.
create table backfills (
  feed_name text not null,
  from_day date not null,
  cursor jsonb not null,
  primary key (feed_name, from_day)
);
