-- `details` is for administrators. `clinical` holds record values and the reason for a
-- reopening; neither role that serves requests can read it.
create table audit_trail (
  id bigint generated always as identity primary key,
  at timestamptz not null default now(),
  action text not null,
  actor_id text,
  author_id text,
  subject_id text,
  site_id text,
  record_id uuid,
  details json,
  clinical json
);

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
