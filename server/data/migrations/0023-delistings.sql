-- The final delistings that filings announced. The exchange's list keeps such a company until its last session.
create table delistings (
  company_id text primary key references companies (id) on delete cascade,
  announced_at timestamptz not null
);
