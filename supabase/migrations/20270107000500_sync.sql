-- How one pushed row meets the row that the server holds. docs/sync.md tells these rules as stories.

create table private.sync_counters (
  owner_id uuid primary key references auth.users on delete cascade,
  version bigint not null default 0,
  salt uuid not null default gen_random_uuid()
);
alter table private.sync_counters enable row level security;

-- The id under which a row goes on when its own is deleted or is another account's. It is the same on every retry and
-- from every phone, and the salt keeps anyone else from claiming it first.
create function private.next_id(owner uuid, id uuid) returns uuid
language sql stable set search_path = '' as $$
  select md5(salt::text || id::text)::uuid from private.sync_counters where owner_id = owner
$$;

-- The owner's review that now stands for this id: itself, or the last one that took over from it.
create function private.standing_review(owner uuid, review uuid) returns public.reviews
language plpgsql stable set search_path = '' as $$
declare
  held public.reviews;
  standing public.reviews;
  candidate uuid := review;
begin
  loop
    select * into held from public.reviews where id = candidate;
    exit when not found and candidate is distinct from review or candidate is null;
    if held.owner_id = owner then
      standing := held;
      exit when held.deleted_at is null;
    end if;
    candidate := private.next_id(owner, candidate);
  end loop;
  return standing;
end $$;

create function private.purge_photos(owner uuid, photo_ids uuid[], deleted bigint, stamp bigint, device text, new_version bigint)
returns void language sql set search_path = '' as $$
  update public.photos set
    past_pictures = past_pictures || picture_id, sweep_until = now() + interval '1 hour',
    picture_id = null, remote_key = null, width = null, height = null,
    deleted_at = deleted, updated_at = stamp, device_id = device, version = new_version
  where owner_id = owner and id = any (photo_ids) and deleted_at is null
$$;

-- Like merge_photo, returns the ids of the rows that the phone must take back: none if the row was stored as sent.
create function private.merge_review(sent public.reviews) returns uuid[]
language plpgsql set search_path = '' as $$
declare
  held public.reviews;
  draft public.reviews;
  returned uuid[] := '{}';
  later boolean;
  shared constant boolean := sent.published and sent.audience = 'followers' and sent.deleted_at is null;
begin
  if sent.deleted_at is not null then
    select null, '', '', null, null, false, null
    into sent.place_id, sent.dish, sent.note, sent.verdict, sent.visited_on, sent.published, sent.cover_photo_id;
    returned := array[sent.id];
  end if;

  select * into held from public.reviews where id = sent.id;
  if held.id is null and not exists (select from public.reviews where id = (select private.next_id(sent.owner_id, sent.id))) then
    sent.shared_at := case when shared then now() end;
    sent.is_news := shared and sent.is_news is true;
    insert into public.reviews select sent.*;
    return returned;
  end if;

  if held.owner_id is distinct from sent.owner_id then
    sent.id := private.next_id(sent.owner_id, sent.id);
    sent.is_news := false;
    return private.merge_review(sent) || sent.id;
  end if;

  later := (sent.updated_at, sent.device_id) > (held.updated_at, held.device_id);

  -- A delete is final, so an edit made after it goes on as a draft, whichever of the two got here first.
  if later and held.deleted_at is not null and sent.deleted_at is null then
    draft := sent;
    if exists (
      select from public.photos where owner_id = sent.owner_id and id = sent.cover_photo_id and deleted_at is not null
    ) then
      draft.cover_photo_id := private.next_id(sent.owner_id, sent.cover_photo_id);
    end if;
  elsif not later and held.deleted_at is null and sent.deleted_at is not null then
    draft := held;
  end if;
  if draft.id is not null then
    select private.next_id(sent.owner_id, sent.id), false, sent.version into draft.id, draft.published, draft.version;
    returned := returned || private.merge_review(draft) || draft.id;
    draft := private.standing_review(sent.owner_id, draft.id);
    update public.photos set review_id = draft.id, version = sent.version
    where review_id = sent.id and deleted_at is null and draft.deleted_at is null;
  end if;

  if held.deleted_at is not null or (not later and sent.deleted_at is null) then
    return returned || sent.id;
  end if;

  update public.reviews set
    place_id = sent.place_id, dish = sent.dish, note = sent.note, verdict = sent.verdict, visited_on = sent.visited_on,
    published = sent.published, audience = sent.audience, cover_photo_id = sent.cover_photo_id,
    created_at = sent.created_at, deleted_at = sent.deleted_at,
    shared_at = coalesce(shared_at, case when shared then now() end),
    is_news = is_news or (shared and shared_at is null and sent.is_news is true),
    updated_at = sent.updated_at, device_id = sent.device_id, version = sent.version
  where id = sent.id;

  if sent.deleted_at is not null then
    perform private.purge_photos(
      sent.owner_id, array(select id from public.photos where review_id = sent.id),
      sent.deleted_at, sent.updated_at, sent.device_id, sent.version
    );
  end if;
  return returned;
end $$;

-- A draft to hold a picture that was edited after its photo was deleted: it must not return to the meal itself.
create function private.draft_for_photo(meal public.reviews, photo uuid, stamp bigint, new_version bigint)
returns public.reviews language plpgsql set search_path = '' as $$
begin
  select private.next_id(meal.owner_id, photo), false, null, stamp, new_version
  into meal.id, meal.published, meal.cover_photo_id, meal.updated_at, meal.version;
  if not exists (select from public.reviews where id = meal.id and deleted_at is null) then
    perform private.merge_review(meal);
  end if;
  return private.standing_review(meal.owner_id, meal.id);
end $$;

-- `on_phone` says that the sender has the picture's files, so it could upload them again. `with_review` says that
-- the photo was deleted only because its review was.
create function private.merge_photo(sent public.photos, on_phone boolean, with_review boolean) returns uuid[]
language plpgsql set search_path = '' as $$
declare
  held public.photos;
  meal public.reviews;
  unseen_picture boolean;
  later boolean;
begin
  select * into held from public.photos where owner_id = sent.owner_id and id = sent.id;
  meal := private.standing_review(sent.owner_id, coalesce(held.review_id, sent.review_id));

  if held.id is null then
    if meal.id is null and sent.deleted_at is not null then
      return '{}';
    end if;
    insert into public.photos (owner_id, id, review_id, position, picture_id, picture_at, updated_at, device_id, version)
    values (
      sent.owner_id, sent.id, coalesce(meal.id, sent.review_id), sent.position, coalesce(sent.picture_id, sent.id),
      sent.updated_at, sent.updated_at, sent.device_id, sent.version
    );
    if coalesce(sent.deleted_at, meal.deleted_at) is not null then
      perform private.purge_photos(
        sent.owner_id, array[sent.id], coalesce(sent.deleted_at, meal.deleted_at), sent.updated_at, sent.device_id, sent.version
      );
    end if;
    return case when meal.id = sent.review_id and meal.deleted_at is null and sent.remote_key is null
      then '{}' else array[sent.id] end;
  end if;

  later := (sent.updated_at, sent.device_id) > (held.updated_at, held.device_id);
  unseen_picture := sent.picture_id is distinct from held.picture_id and sent.picture_id <> all (held.past_pictures);

  if held.deleted_at is not null then
    if sent.deleted_at is not null or meal.deleted_at is not null or not on_phone then
      return array[sent.id];
    end if;
    -- A photo that only went with its meal follows the meal into the draft.
    if not exists (select from public.reviews where id = held.review_id and deleted_at = held.deleted_at) then
      if not (later and unseen_picture) then
        return array[sent.id];
      end if;
      meal := private.draft_for_photo(meal, sent.id, sent.updated_at, sent.version);
    end if;
    select private.next_id(sent.owner_id, sent.id), meal.id into sent.id, sent.review_id;
    return private.merge_photo(sent, on_phone, false) || array[held.id, sent.id];
  end if;

  if sent.deleted_at is not null then
    if with_review and held.review_id <> sent.review_id then
      return array[sent.id];
    end if;
    if held.picture_at > sent.updated_at then
      meal := private.draft_for_photo(meal, sent.id, held.picture_at, sent.version);
      if meal.deleted_at is null then
        update public.photos set review_id = meal.id, version = sent.version
        where owner_id = sent.owner_id and id = sent.id and review_id <> meal.id;
        return array[sent.id];
      end if;
    end if;
    perform private.purge_photos(sent.owner_id, array[sent.id], sent.deleted_at, sent.updated_at, sent.device_id, sent.version);
    return array[sent.id];
  end if;

  if not later and not unseen_picture then
    return array[sent.id];
  end if;
  if later then
    select sent.position, sent.updated_at, sent.device_id into held.position, held.updated_at, held.device_id;
  end if;
  if unseen_picture and (later or sent.updated_at > held.picture_at) then
    held.past_pictures := held.past_pictures || held.picture_id;
    select sent.picture_id, sent.updated_at, null, null, null
    into held.picture_id, held.picture_at, held.remote_key, held.width, held.height;
  elsif unseen_picture then
    held.past_pictures := held.past_pictures || sent.picture_id;
  end if;
  update public.photos set
    position = held.position, picture_id = held.picture_id, picture_at = held.picture_at,
    past_pictures = held.past_pictures, remote_key = held.remote_key, width = held.width, height = held.height,
    updated_at = held.updated_at, device_id = held.device_id, version = sent.version
  where owner_id = sent.owner_id and id = sent.id;
  return array[sent.id];
end $$;

-- Places, lists and entries are plain last-writer-wins, so each batch is one statement. These return the ids stored.

create function private.merge_places(owner uuid, new_version bigint, sent jsonb) returns setof uuid
language sql set search_path = '' as $$
  insert into public.saved_places as held (
    owner_id, id, provider_id, name, lat, lng, address, category, hours, timezone, closed_permanently, source,
    original, shared_by, deleted_at, updated_at, device_id, version
  )
  select
    owner, id, provider_id, name, lat, lng, address, category, hours, timezone, closed_permanently, source,
    original, shared_by, deleted_at, updated_at, device_id, new_version
  from jsonb_populate_recordset(null::public.saved_places, sent)
  on conflict (owner_id, id) do update set
    provider_id = excluded.provider_id, name = excluded.name, lat = excluded.lat, lng = excluded.lng,
    address = excluded.address, category = excluded.category, hours = excluded.hours, timezone = excluded.timezone,
    closed_permanently = excluded.closed_permanently, source = excluded.source, original = excluded.original,
    shared_by = excluded.shared_by, deleted_at = excluded.deleted_at,
    updated_at = excluded.updated_at, device_id = excluded.device_id, version = excluded.version
  where (excluded.updated_at, excluded.device_id) > (held.updated_at, held.device_id)
  returning id
$$;

create function private.merge_lists(owner uuid, new_version bigint, sent jsonb) returns setof uuid
language sql set search_path = '' as $$
  insert into public.lists as held (owner_id, id, name, icon, position, deleted_at, updated_at, device_id, version)
  select owner, id, name, icon, position, deleted_at, updated_at, device_id, new_version
  from jsonb_populate_recordset(null::public.lists, sent)
  on conflict (owner_id, id) do update set
    name = excluded.name, icon = excluded.icon, position = excluded.position, deleted_at = excluded.deleted_at,
    updated_at = excluded.updated_at, device_id = excluded.device_id, version = excluded.version
  where (excluded.updated_at, excluded.device_id) > (held.updated_at, held.device_id)
  returning id
$$;

create function private.merge_entries(owner uuid, new_version bigint, sent jsonb) returns setof uuid
language sql set search_path = '' as $$
  insert into public.list_entries as held (
    owner_id, id, list_id, place_id, note, tips, added_at, removed_at, updated_at, device_id, version
  )
  select owner, id, list_id, place_id, note, tips, added_at, removed_at, updated_at, device_id, new_version
  from jsonb_populate_recordset(null::public.list_entries, sent)
  on conflict (owner_id, id) do update set
    list_id = excluded.list_id, place_id = excluded.place_id, note = excluded.note, tips = excluded.tips,
    added_at = excluded.added_at, removed_at = excluded.removed_at,
    updated_at = excluded.updated_at, device_id = excluded.device_id, version = excluded.version
  where (excluded.updated_at, excluded.device_id) > (held.updated_at, held.device_id)
  returning id
$$;

revoke all on function
  private.next_id, private.standing_review, private.purge_photos, private.merge_review, private.draft_for_photo,
  private.merge_photo, private.merge_places, private.merge_lists, private.merge_entries
  from public;
