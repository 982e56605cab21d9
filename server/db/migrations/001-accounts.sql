-- Roles belong to the whole cluster, so another database may have made them.
do $$
declare
  name text;
begin
  foreach name in array array['cca_accounts', 'cca_records'] loop
    begin
      if not exists (select from pg_roles where rolname = name) then
        execute format('create role %I nologin', name);
        execute format('grant %I to current_user', name);
      elsif not pg_has_role(name, 'member') then
        execute format('grant %I to current_user', name);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
  end loop;
end $$;

create table settings (
  name text primary key,
  value text not null
);

create table sites (
  id text primary key default gen_random_uuid(),
  name text not null,
  province text not null
);

create table users (
  id text primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null,
  password_hash text,
  role text not null default 'officer'
    check (role in ('officer', 'supervisor', 'administrator')),
  site_id text references sites,
  approval_status text not null default 'pending'
    check (approval_status in ('pending', 'approved', 'rejected')),
  check (role <> 'administrator' or site_id is null),
  check (role = 'administrator' or approval_status <> 'approved' or site_id is not null)
);
create index on users (site_id);

-- Everyone who is or was approved at a site. Only they can be named in its records.
create table site_staff (
  site_id text references sites,
  user_id text references users,
  display_name text not null,
  active boolean not null,
  primary key (site_id, user_id)
);
create index on site_staff (user_id);

create table phone_sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id text not null references users,
  device_id text,
  device_name text,
  signed_in_at timestamptz not null,
  expires_at timestamptz not null,
  last_contact_at timestamptz not null,
  unsent integer
);
create index on phone_sessions (user_id);

-- These two are triggers so that no way of changing a user can forget them.
create function list_site_staff() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  update site_staff set display_name = new.display_name, active = false where user_id = new.id;
  if new.approval_status = 'approved' and new.site_id is not null then
    insert into site_staff values (new.site_id, new.id, new.display_name, true)
    on conflict (site_id, user_id) do update set active = true;
  end if;
  return null;
end $$;
create trigger list_site_staff
  after insert or update of display_name, site_id, approval_status on users
  for each row execute function list_site_staff();

create function end_phone_sessions() returns trigger language plpgsql as $$
begin
  delete from phone_sessions where user_id = new.id;
  return null;
end $$;
create trigger end_phone_sessions after update on users for each row
  when ((old.approval_status, old.site_id, old.password_hash)
    is distinct from (new.approval_status, new.site_id, new.password_hash))
  execute function end_phone_sessions();

grant select, insert, update on sites, users to cca_accounts;
grant select on site_staff to cca_accounts;
grant select, insert, update, delete on phone_sessions to cca_accounts;
