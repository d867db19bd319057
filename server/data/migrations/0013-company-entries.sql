-- One company's entries in feed order. Few entries name a second company, so those are sorted on demand.
create index feed_entries_by_first_company on feed_entries ((company_ids[1]), day, importance);
create index feed_entries_by_other_companies on feed_entries using gin ((company_ids[2:]))
  with (fastupdate = off) where cardinality(company_ids) > 1;
