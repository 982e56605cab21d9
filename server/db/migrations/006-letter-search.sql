-- A word of one letter has no two-letter piece, so it needs an index of single letters.
create function letters_of(words text) returns text[] language sql immutable cost 1000
return array(select distinct letter from string_to_table(words, null) as letter);

create index on sites using gin (letters_of(search_text)) with (fastupdate = off);
create index on users using gin (letters_of(search_text)) with (fastupdate = off);
