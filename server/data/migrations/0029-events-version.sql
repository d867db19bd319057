-- One row, which every transaction that writes events or calendar entries updates.
create table events_version (
  version bigint not null
);
insert into events_version values (0);
