alter table quotes
  add column high double precision,
  add column low double precision,
  add column previous_close double precision,
  add column volume double precision,
  add column turnover_egp double precision;

alter table companies
  add column is_egx70 boolean not null default false,
  add column is_in_sharia_index boolean not null default false;

create table right_quotes (
  -- The company whose new shares the right subscribes for.
  company_id text not null references companies,
  symbol text not null,
  as_of timestamptz not null,
  last double precision not null,
  change_pct double precision not null,
  currency text not null,
  primary key (company_id, as_of, symbol)
);

-- Rights that were stored as companies. The rows stay, since a watchlist can hold their ids. Without its ISIN, a
-- right no longer takes its parent's filings.
update companies set is_listed = false, isin = null where symbol ~ '_R[0-9]*\.CA$';

-- A symbol that the exchange sent with a trailing dot was stored as NDRL.CA..CA.
update companies set
  symbol = replace(symbol, '.CA..CA', '.CA'),
  former_symbols = array(
    select former from unnest(former_symbols) as former
    where former not like '%.CA..CA' and former <> replace(symbol, '.CA..CA', '.CA')
  )
where array_to_string(former_symbols || symbol, ' ') like '%.CA..CA%';
