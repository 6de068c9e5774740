-- A grid over the globe with `per_degree` cells a degree. At 50 it is the one in lib/places/cells.ts.
create function private.grid_cell(lat float8, lng float8, per_degree float8) returns int
language sql immutable parallel safe
return floor((lat + 90) * per_degree)::int * (360 * per_degree)::int
  + floor((lng + 180) * per_degree)::int % (360 * per_degree)::int;

-- The cell of a point and those up to `steps` away, across the date line too.
create function private.grid_cells_near(lat float8, lng float8, per_degree float8, steps int) returns setof int
language sql immutable parallel safe as $$
  select (centre / width + north) * width + (centre + width + east) % width
  from private.grid_cell(lat, lng, per_degree) centre, cast(360 * per_degree as int) width,
    generate_series(-steps, steps) north, generate_series(-steps, steps) east;
$$;

-- As if the earth were flat: good enough to choose the places whose distance the phone then measures.
create function private.km_between(lat float8, lng float8, near_lat float8, near_lng float8) returns float8
language sql immutable parallel safe
return 111.2 * sqrt((lat - near_lat) ^ 2 + ((180 - abs(abs(lng - near_lng) - 180)) * cosd(near_lat)) ^ 2);

-- The catalogue: OpenStreetMap's food places, written by `npm run places:load` alone. Users' own places are never here.
create table public.places (
  id uuid primary key,
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  -- When a later load changed the row. While it is null, no phone can hold a stale copy.
  revised_at timestamptz,
  cell int not null generated always as (private.grid_cell(lat, lng, 50)) stored,
  closed_permanently boolean not null default false,
  provider_id text not null,
  name text not null check (char_length(name) between 1 and 200),
  -- What search looks in: the words of the names and of the cuisines, as lib/places/searchWords.ts folds them.
  name_words text not null,
  kind_words text not null,
  address text check (char_length(address) <= 300),
  category text,
  timezone text,
  hours jsonb
);

alter table public.places enable row level security;
grant select on public.places to anon, authenticated;
grant all on public.places to service_role;
create policy "Anyone reads the catalogue" on public.places for select to anon, authenticated using (true);

-- Wide enough that a look at a whole neighbourhood never visits the table.
create index places_by_cell on public.places (cell, id) include (lat, lng, closed_permanently, name_words);
create index places_by_revision on public.places (revised_at) where revised_at is not null;

-- A row as the app's PlaceFacts. Functions answer with one JSON value, since the API cuts a set off at 1,000 rows.
create function private.place_facts(place public.places) returns json
language sql stable parallel safe
return json_build_object(
  'id', place.id, 'providerId', place.provider_id, 'name', place.name, 'lat', place.lat, 'lng', place.lng,
  'address', place.address, 'category', place.category, 'hours', place.hours, 'timezone', place.timezone,
  'closedPermanently', place.closed_permanently, 'source', 'provider'
);

-- Adds new places and updates changed ones. Nothing is ever deleted, since journals refer to these ids.
create function public.load_places(batch jsonb, closures uuid[] default '{}') returns json
language sql set search_path = '' as $$
  with written as (
    insert into public.places as old
      (id, provider_id, name, lat, lng, address, category, hours, timezone, closed_permanently, name_words, kind_words)
    select * from jsonb_to_recordset(batch) as given(
      id uuid, "providerId" text, name text, lat float8, lng float8, address text, category text, hours jsonb,
      timezone text, "closedPermanently" boolean, "nameWords" text, "kindWords" text
    )
    on conflict (id) do update
    set (name, lat, lng, address, category, hours, timezone, closed_permanently, name_words, kind_words, revised_at) =
      (excluded.name, excluded.lat, excluded.lng, excluded.address, excluded.category, excluded.hours,
        excluded.timezone, excluded.closed_permanently, excluded.name_words, excluded.kind_words, now())
    where (old.name, old.lat, old.lng, old.address, old.category, old.hours,
        old.timezone, old.closed_permanently, old.name_words, old.kind_words)
      is distinct from (excluded.name, excluded.lat, excluded.lng, excluded.address, excluded.category, excluded.hours,
        excluded.timezone, excluded.closed_permanently, excluded.name_words, excluded.kind_words)
    returning revised_at
  ), closed as (
    update public.places set closed_permanently = true, revised_at = now()
    where id = any (closures) and not closed_permanently
    returning revised_at
  )
  select json_build_object('added', count(*) - count(revised_at), 'updated', count(revised_at))
  from (table written union all table closed) changes;
$$;

-- Changes whenever a load changes a place, so that a phone can tell in one small call that it is up to date.
create function public.catalogue_revision() returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object('revision', max(revised_at)) from public.places;
$$;

-- A page of the places in some cells: all of them, or those that a load changed after a revision.
create function public.places_in_cells(cells int[], after_id uuid default null, revised_after timestamptz default null)
returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  if cardinality(cells) > 500 then raise exception 'too_many_cells'; end if;
  return (
    select coalesce(json_agg(private.place_facts(place) order by place.id), '[]')
    from (
      select id from public.places
      where cell = any (cells)
        and (after_id is null or id > after_id)
        and (revised_after is null or revised_at > revised_after)
      order by id limit 2000
    ) page
    join public.places place using (id)
  );
end;
$$;

-- The position is rounded to a hundredth of a degree, so the caller may be anywhere in that square. They get all of it
-- with a margin, and where places are few, the nearest beyond.
create function public.places_around(near_lat float8, near_lng float8) returns json
language sql stable security definer set search_path = '' as $$
  select coalesce(json_agg(private.place_facts(place)), '[]')
  from (
    select id, greatest(abs(lat - near_lat), abs(lng - near_lng)) <= 0.0065 as in_square,
      row_number() over (order by private.km_between(lat, lng, near_lat, near_lng)) as nearness
    from public.places
    where cell = any (array(select private.grid_cells_near(near_lat, near_lng, 50, 2))) and not closed_permanently
  ) near
  join public.places place using (id)
  where nearness <= case when in_square then 2500 else 100 end;
$$;

revoke all on function private.grid_cell, private.grid_cells_near, private.km_between, private.place_facts,
  public.load_places, public.catalogue_revision, public.places_in_cells, public.places_around from public;
grant execute on function public.catalogue_revision, public.places_in_cells, public.places_around to anon, authenticated;
grant execute on function public.load_places, private.grid_cell to service_role;
