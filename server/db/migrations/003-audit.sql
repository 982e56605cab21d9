-- `details` is for administrators. `clinical` holds record values and the reason for a
-- reopening; neither role that serves requests can read it.
create table audit_trail (
  id bigint generated always as identity,
  at timestamptz(3) not null default now(),
  action text not null,
  actor_id text,
  author_id text,
  subject_id text,
  site_id text,
  record_id uuid,
  details json,
  clinical json,
  primary key (at, id)
);

-- The lists run in the key's order, so each index serves a date range and paging too.
-- A new record pays for the key and the first three only.
create index on audit_trail (site_id, at, id);
create index on audit_trail (actor_id, at, id);
create index on audit_trail (record_id) where record_id is not null;
create index on audit_trail (author_id, at, id) where author_id <> actor_id;
create index on audit_trail (subject_id, at, id) where subject_id is not null;
create index on audit_trail (action, at, id) where action <> 'record_created';

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = 'The audit trail is append-only';
end $$;
create trigger append_only before update or delete or truncate on audit_trail
  execute function refuse_audit_change();

alter table audit_trail enable row level security;
create policy own_site on audit_trail to cca_records using (site_id = current_site());
create policy every_site on audit_trail to cca_accounts using (true);

grant insert (action, actor_id, author_id, subject_id, site_id, record_id, details, clinical)
  on audit_trail to cca_accounts, cca_records;
grant select (id, at, action, actor_id, author_id, subject_id, site_id, record_id, details)
  on audit_trail to cca_accounts;
