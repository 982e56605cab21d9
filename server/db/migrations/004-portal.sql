alter table sites add revision integer not null default 1;
create index on sites (name, id);

alter table users
  add revision integer not null default 1,
  add applied_at timestamptz not null default now(),
  add decision_reason text,
  add totp_secret text,
  add totp_last_step bigint;
create index on users (display_name, id);
create index on users (applied_at, id) where approval_status = 'pending';

create table applications (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references users,
  submitted_at timestamptz not null,
  display_name text not null,
  profession text not null check (profession in ('sonographer', 'nurse', 'doctor')),
  licence_number text not null,
  site_id text not null references sites
);
create index on applications (user_id, submitted_at);

create table documents (
  id uuid primary key,
  application_id uuid not null references applications,
  name text not null,
  media_type text not null check (media_type in ('application/pdf', 'image/jpeg', 'image/png')),
  size_bytes integer not null
);
create index on documents (application_id);

create table portal_sessions (
  token_hash text primary key,
  user_id text not null references users,
  idle_at timestamptz not null,
  expires_at timestamptz not null
);
create index on portal_sessions (user_id);

-- One link a person. An administrator's carries the TOTP secret that it will set.
create table password_links (
  user_id text primary key references users,
  token_hash text not null unique,
  totp_secret text,
  expires_at timestamptz not null
);

-- Apart from the sessions, because the work stays on a phone whose session has ended.
create table unsent_work (
  site_id text references sites,
  phone text,
  user_id text not null references users,
  device_name text,
  unsent integer not null check (unsent > 0),
  reported_at timestamptz not null,
  primary key (site_id, phone)
);
create index on unsent_work (user_id);

-- The throttle. Keys are keyed hashes, so neither table holds an address of either kind.
create table attempts (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);
create index on attempts (expires_at);

create table known_sources (
  key text primary key,
  expires_at timestamptz not null
);
create index on known_sources (expires_at);

create function raise_revision() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  return new;
end $$;
create trigger raise_revision before update of display_name, role, site_id, approval_status
  on users for each row execute function raise_revision();
create trigger raise_revision before update on sites for each row execute function raise_revision();

create function end_portal_access() returns trigger language plpgsql as $$
begin
  delete from portal_sessions where user_id = new.id;
  delete from password_links where user_id = new.id;
  return null;
end $$;
create trigger end_portal_access after update on users for each row
  when ((old.approval_status, old.site_id, old.password_hash)
    is distinct from (new.approval_status, new.site_id, new.password_hash))
  execute function end_portal_access();

-- No request can make or unmake an administrator. The command line does, as the owner.
create function guard_administrators() returns trigger language plpgsql as $$
begin
  if current_user = 'cca_accounts' and 'administrator' in (old.role, new.role)
    and (old.role, old.approval_status) is distinct from (new.role, new.approval_status) then
    raise insufficient_privilege using message = 'Administrators are set on the command line';
  end if;
  return new;
end $$;
create trigger guard_administrators before insert or update on users
  for each row execute function guard_administrators();

-- All that an administrator may learn of records: the site, and the IDs that belong together.
create function records_of(wanted_id uuid, wanted_program_id text)
returns table (id uuid, site_id text)
language sql stable security definer rows 20 set search_path from current as $$
  with recursive family as (
    select id, site_id from records where id = wanted_id or program_id = wanted_program_id
    union all
    select child.id, child.site_id from family
    join records child on child.site_id = family.site_id and child.parent_id = family.id
  )
  select id, site_id from family
$$;
revoke all on function records_of from public;

grant execute on function records_of to cca_accounts;
grant select, insert on applications, documents to cca_accounts;
grant select, insert, update, delete
  on portal_sessions, password_links, unsent_work, attempts, known_sources to cca_accounts;
