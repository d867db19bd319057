-- A pending list makes bulk indexing three times cheaper. Every search reads it in full, so it is kept short.
alter index search_documents_by_term set (fastupdate = on, gin_pending_list_limit = 256);
