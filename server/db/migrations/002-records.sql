-- A site's history: one row for each transaction that changed its records.
-- The name is random, so a commit lost in a restore is never mistaken for a later one.
create table commits (
  site_id text references sites,
  last_position bigint,
  name text not null,
  primary key (site_id, last_position),
  unique (site_id, name)
);

-- `data` is the record exactly as a download gives it; the other columns repeat parts of it.
create table records (
  site_id text references sites,
  id uuid unique,
  entity_type text not null
    check (entity_type in ('participant', 'baselineForm', 'visit', 'image')),
  parent_id uuid,
  program_id text unique deferrable,
  position bigint not null,
  data json not null,
  primary key (site_id, id),
  -- Foreign keys pass row-level security, so the site is part of the key.
  foreign key (site_id, parent_id) references records,
  check ((entity_type = 'participant') = (parent_id is null)),
  check ((entity_type = 'participant') = (program_id is not null))
);
create unique index on records (site_id, position);
create index on records (site_id, parent_id) where parent_id is not null;
create unique index one_baseline_each on records (parent_id) where entity_type = 'baselineForm';

-- Lets a change whose reply was lost be sent again and get the same answer.
create table accepted_changes (
  site_id text,
  change_id text,
  digest text not null,
  result json not null,
  primary key (site_id, change_id)
);

create function current_site() returns text language sql stable
return current_setting('cca.site_id', true);

alter table commits enable row level security;
alter table records enable row level security;
alter table accepted_changes enable row level security;
alter table site_staff enable row level security;
create policy own_site on commits to cca_records using (site_id = current_site());
create policy own_site on records to cca_records using (site_id = current_site());
create policy own_site on accepted_changes to cca_records using (site_id = current_site());
create policy own_site on site_staff to cca_records using (site_id = current_site());
create policy every_site on site_staff to cca_accounts using (true);

-- All that one site may learn of another: that a record ID or a program ID is taken.
create function taken_elsewhere(record_ids uuid[], program_ids text[]) returns setof text
language sql stable security definer set search_path from current as $$
  select id::text from records where id = any(record_ids) and site_id <> current_site()
  union all
  select program_id from records where program_id = any(program_ids) and site_id <> current_site()
$$;
revoke all on function taken_elsewhere from public;

grant execute on function taken_elsewhere to cca_records;
grant select on site_staff to cca_records;
grant select, insert on commits, accepted_changes to cca_records;
grant select, insert, update on records to cca_records;
