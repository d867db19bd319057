create table companies (
  id text primary key,
  -- Not unique: the exchange can reassign the symbol of a delisted company.
  symbol text not null,
  isin text unique,
  name_ar text,
  name_en text,
  short_name_ar text,
  short_name_en text,
  sector_ar text,
  sector_en text,
  currency text not null default 'EGP',
  is_egx30 boolean not null default false,
  is_listed boolean not null default true,
  aliases text[] not null default '{}',
  ambiguous_aliases text[] not null default '{}',
  former_symbols text[] not null default '{}'
);

create table quotes (
  company_id text not null references companies,
  as_of timestamptz not null,
  last double precision not null,
  change_pct double precision not null,
  currency text not null,
  market_value double precision,
  primary key (company_id, as_of)
);

create table holidays (
  day date primary key,
  -- Cairo time as HH:mm. Null when the exchange is closed all day.
  early_close_time text check (early_close_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$')
);

-- The bundled days that were already added once, so that a restart does not undo an operator's deletion.
create table seeded_holidays (
  day date primary key
);
