-- Thai has no spaces between words, so a search looks for text anywhere in a name, and an index
-- of two-letter pieces finds it. pg_trgm would skip Thai letters in some locales.
-- The cost makes the planner try cheaper conditions first.
create function pieces_of(words text) returns text[] language sql immutable cost 1000
return array(
  select piece from generate_series(1, length(words) - 1) as place, substr(words, place, 2) as piece
  where strpos(piece, ' ') = 0
);

alter table sites add search_text text generated always as (lower(name || ' ' || province)) stored;
alter table users add search_text text;

-- A person is found by the name of their site too.
create function set_search_text() returns trigger language plpgsql as $$
begin
  -- Someone who joins a site while it is being renamed waits for the new name.
  if new.site_id is distinct from old.site_id then
    perform from sites where id = new.site_id for share;
  end if;
  new.search_text := lower(
    concat_ws(' ', new.display_name, new.email, (select name from sites where id = new.site_id)));
  return new;
end $$;
create trigger set_search_text before insert or update of display_name, email, site_id, search_text
  on users for each row execute function set_search_text();

create function renew_search_texts() returns trigger language plpgsql as $$
begin
  update users set search_text = default where site_id = new.id;
  return null;
end $$;
create trigger renew_search_texts after update of name on sites
  for each row execute function renew_search_texts();

update users set search_text = default;

create index on sites using gin (pieces_of(search_text)) with (fastupdate = off);
create index on users using gin (pieces_of(search_text)) with (fastupdate = off);

-- The trail of one site or person, narrowed to one action. A new record pays for neither.
create index on audit_trail (site_id, action, at, id) where action <> 'record_created';
create index on audit_trail (actor_id, action, at, id) where action <> 'record_created';
