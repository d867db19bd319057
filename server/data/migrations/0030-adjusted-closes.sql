-- The imported closes before `ex_date` were adjusted by their publisher, so they are not the prices of their days.
create table adjusted_closes (
  company_id text primary key references companies (id) on delete cascade,
  ex_date date not null
);
