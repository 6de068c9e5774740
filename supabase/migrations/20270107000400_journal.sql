-- Each user's journal. Clients read these tables under the policies below, and write them only through sync_push.
--
-- Times that come from a phone are milliseconds since 1970. Every table ends with the same three columns:
-- updated_at and device_id decide which edit wins, and version is the owner's counter when the row last changed.

create function private.are_hours(hours jsonb) returns boolean
language plpgsql immutable strict set search_path = '' as $$
begin
  if jsonb_typeof(hours) <> 'array' then
    return hours = 'null';
  end if;
  return length(hours::text) <= 8000 and jsonb_array_length(hours) = jsonb_array_length(jsonb_path_query_array(
    hours,
    'strict $[*] ? (@.day >= 1 && @.day <= 7 && @.day == @.day.floor()
      && @.open like_regex "^[0-2][0-9]:[0-5][0-9]$" && @.close like_regex "^[0-2][0-9]:[0-5][0-9]$")'
  ));
end $$;

-- These values reach friends' phones in place of the corrected ones, so they are held to the columns' own rules.
create function private.are_place_facts(facts jsonb) returns boolean
language sql immutable strict set search_path = '' as $$
  select coalesce(bool_and(case
    when key = 'hours' then private.are_hours(value)
    when key = 'closedPermanently' then jsonb_typeof(value) = 'boolean'
    when key = 'name' then jsonb_typeof(value) = 'string' and char_length(value #>> '{}') between 1 and 200
    when key = 'lat' then value = 'null' or value between '-90' and '90'
    when key = 'lng' then value = 'null' or value between '-180' and '180'
    when key in ('address', 'category', 'timezone')
      then value = 'null' or (jsonb_typeof(value) = 'string' and char_length(value #>> '{}') <= 300)
    else false
  end), true)
  from jsonb_each(facts)
$$;

-- The user's own copy of every place in their journal. Nothing refers to another user's copy or to the catalogue, so
-- nobody's journal can hold up the deletion of an account or a reload of the catalogue.
create table public.saved_places (
  owner_id uuid not null references auth.users on delete cascade,
  id uuid not null,
  provider_id text constraint place_details_provider check (char_length(provider_id) <= 300),
  name text not null constraint place_name check (char_length(name) between 1 and 200),
  lat double precision,
  lng double precision,
  address text constraint place_address check (char_length(address) <= 300),
  category text constraint place_details_category check (char_length(category) <= 300),
  hours jsonb constraint place_hours check (private.are_hours(hours)),
  timezone text constraint place_details_timezone check (char_length(timezone) <= 300),
  closed_permanently boolean not null default false,
  source text not null check (source in ('provider', 'manual', 'import')),
  -- The catalogue's values for the fields that the user corrected.
  original jsonb check (private.are_place_facts(original)),
  shared_by uuid,
  deleted_at bigint,
  updated_at bigint not null default 0,
  device_id text collate "C" not null default '' check (char_length(device_id) <= 100),
  version bigint not null default 0,
  primary key (owner_id, id),
  constraint place_pin check ((lat is null) = (lng is null) and lat between -90 and 90 and lng between -180 and 180)
);

create table public.reviews (
  id uuid primary key,
  owner_id uuid not null references auth.users on delete cascade,
  place_id uuid,
  dish text not null default '' constraint review_dish check (char_length(dish) <= 120),
  note text not null default '' constraint review_note check (char_length(note) <= 2000),
  verdict text check (verdict in ('gem', 'disappointment')),
  visited_on date constraint review_date check (visited_on between '0001-01-01' and '9999-12-31'),
  published boolean not null default false,
  audience text not null default 'private' check (audience in ('followers', 'private')),
  -- It may name a photo that is gone or still to come. The first photo then stands in.
  cover_photo_id uuid,
  created_at bigint not null check (abs(created_at) < 1e15),
  deleted_at bigint,
  -- When followers could first read it, and whether that was worth telling them: an older journal's backlog is not.
  shared_at timestamptz,
  is_news boolean not null default false,
  updated_at bigint not null default 0,
  device_id text collate "C" not null default '' check (char_length(device_id) <= 100),
  version bigint not null default 0,
  unique (id, owner_id),
  constraint review_verdict check (not published or verdict is not null),
  constraint review_whole_or_purged check (case
    when deleted_at is null then place_id is not null and visited_on is not null
    else dish = '' and note = '' and not published and num_nonnulls(place_id, verdict, visited_on, cover_photo_id) = 0
  end)
);

create function private.photo_key(owner uuid, photo uuid, picture uuid) returns text
language sql immutable as $$
  select owner::text || '/' || photo::text || '/' || picture::text || '.jpg'
$$;

-- A picture is two objects: the full one at its key, and the small copy beside it.
create function private.object_names(key text) returns text[]
language sql immutable as $$
  select array[key, replace(key, '.jpg', '.small.jpg')]
$$;

create table public.photos (
  owner_id uuid not null,
  id uuid not null,
  review_id uuid not null,
  -- Two phones can together pass 30 photos, and none is dropped.
  position integer not null check (position >= 0),
  picture_id uuid,
  -- The picture has a stamp of its own, so that reordering on one phone cannot undo an erase made on another.
  picture_at bigint not null default 0,
  past_pictures uuid[] not null default '{}',
  -- Set while the objects of past pictures may still be in the bucket.
  sweep_until timestamptz,
  -- Null until both objects are in the bucket.
  remote_key text,
  width integer check (width > 0),
  height integer check (height > 0),
  deleted_at bigint,
  updated_at bigint not null default 0,
  device_id text collate "C" not null default '' check (char_length(device_id) <= 100),
  version bigint not null default 0,
  primary key (id, owner_id),
  constraint photo_review foreign key (review_id, owner_id) references public.reviews (id, owner_id) on delete cascade,
  constraint photo_own_key check (remote_key = private.photo_key(owner_id, id, picture_id)),
  constraint photo_whole_or_purged check (case
    when deleted_at is null then picture_id is not null
    else num_nonnulls(picture_id, remote_key, width, height) = 0
  end)
);

create table public.lists (
  owner_id uuid not null references auth.users on delete cascade,
  id uuid not null,
  name text not null,
  icon text not null check (char_length(icon) <= 60),
  position double precision not null check (abs(position) < 1e15),
  deleted_at bigint,
  updated_at bigint not null default 0,
  device_id text collate "C" not null default '' check (char_length(device_id) <= 100),
  version bigint not null default 0,
  primary key (owner_id, id),
  constraint list_name check (char_length(name) <= 40 and (name <> '' or deleted_at is not null))
);

create table public.list_entries (
  owner_id uuid not null references auth.users on delete cascade,
  id uuid not null,
  list_id uuid not null,
  place_id uuid not null,
  note text not null default '' constraint entry_note check (char_length(note) <= 2000),
  tips jsonb not null default '[]' check (jsonb_typeof(tips) = 'array' and length(tips::text) <= 100000),
  added_at bigint not null,
  removed_at bigint,
  updated_at bigint not null default 0,
  device_id text collate "C" not null default '' check (char_length(device_id) <= 100),
  version bigint not null default 0,
  primary key (owner_id, id)
);

create index saved_places_by_version on public.saved_places (owner_id, version);
create index reviews_by_version on public.reviews (owner_id, version);
create index photos_by_version on public.photos (owner_id, version);
create index lists_by_version on public.lists (owner_id, version);
create index list_entries_by_version on public.list_entries (owner_id, version);
create index photos_by_review on public.photos (review_id, position);
create index photos_to_sweep on public.photos (owner_id) where sweep_until is not null;

-- Statistics say that a new user has no rows, and the planner would then find one by reading all of theirs.
alter table public.reviews alter owner_id set statistics 0;
alter table public.photos alter owner_id set statistics 0;

-- A place as anyone but its owner may see it: the app's PlaceFacts, without the owner's corrections.
create function private.shared_place(place public.saved_places) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', place.id, 'providerId', place.provider_id, 'name', place.name, 'lat', place.lat, 'lng', place.lng,
    'address', place.address, 'category', place.category, 'hours', place.hours, 'timezone', place.timezone,
    'closedPermanently', place.closed_permanently, 'source', place.source
  ) || coalesce(place.original, '{}')
$$;

create function private.can_read_review(viewer uuid, review uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from public.reviews r
    where r.id = review and r.deleted_at is null and (
      r.owner_id = viewer or (r.published and r.audience = 'followers' and private.is_following(viewer, r.owner_id))
    )
  )
$$;

alter table public.saved_places enable row level security;
alter table public.reviews enable row level security;
alter table public.photos enable row level security;
alter table public.lists enable row level security;
alter table public.list_entries enable row level security;

revoke all on public.saved_places, public.reviews, public.photos, public.lists, public.list_entries
  from anon, authenticated;
grant select on public.saved_places, public.reviews, public.photos, public.lists, public.list_entries to authenticated;
grant all on public.saved_places, public.reviews, public.photos, public.lists, public.list_entries to service_role;

create policy "Owners read their places" on public.saved_places for select to authenticated
  using (owner_id = (select auth.uid()));

create policy "Owners read their lists" on public.lists for select to authenticated
  using (owner_id = (select auth.uid()));

create policy "Owners read their list entries" on public.list_entries for select to authenticated
  using (owner_id = (select auth.uid()));

create policy "Owners read their reviews, and followers the shared ones" on public.reviews for select to authenticated
  using (
    owner_id = (select auth.uid())
    or (published and audience = 'followers' and private.is_following((select auth.uid()), owner_id))
  );

create policy "Photos are read with their review" on public.photos for select to authenticated
  using (
    owner_id = (select auth.uid())
    or (remote_key is not null and private.can_read_review((select auth.uid()), review_id))
  );

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('photos', 'photos', false, 10 * 1024 * 1024, array['image/jpeg']);

-- The photo whose present picture an object is. All its fields are null if there is none.
create function private.photo_at(object_name text) returns public.photos
language plpgsql stable security definer set search_path = '' as $$
declare
  photo public.photos;
begin
  if object_name ~ '^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/){2}' then
    select * into photo from public.photos p
    where p.owner_id = split_part(object_name, '/', 1)::uuid and p.id = split_part(object_name, '/', 2)::uuid
      and object_name = any (private.object_names(private.photo_key(p.owner_id, p.id, p.picture_id)));
  end if;
  return photo;
end $$;

create policy "Pictures are read with their review" on storage.objects for select to authenticated
  using (bucket_id = 'photos' and (
    split_part(name, '/', 1) = (select auth.uid())::text
    or private.can_read_review((select auth.uid()), (private.photo_at(name)).review_id)
  ));

-- There is no policy for updates: a picture never changes.
create policy "Owners upload the pictures of their photos" on storage.objects for insert to authenticated
  with check (
    bucket_id = 'photos' and (private.photo_at(name)).owner_id = (select auth.uid()) and (select private.has_account())
  );

create policy "Owners remove pictures that no photo shows" on storage.objects for delete to authenticated
  using (
    bucket_id = 'photos' and split_part(name, '/', 1) = (select auth.uid())::text
    and (private.photo_at(name)).id is null
  );

revoke all on function
  private.are_hours, private.are_place_facts, private.photo_key, private.object_names, private.shared_place,
  private.can_read_review, private.photo_at
  from public, anon, authenticated;
-- Policies and constraints run as the caller. The API does not serve this schema, so nobody can call these by name.
grant execute on function private.can_read_review, private.photo_at to authenticated;
grant execute on function private.are_hours, private.are_place_facts, private.photo_key to service_role;
