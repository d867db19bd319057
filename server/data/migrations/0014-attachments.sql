alter table source_items add column attachments jsonb not null default '[]';
