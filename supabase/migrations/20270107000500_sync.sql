-- How a pushed review meets the one that the server holds. docs/sync.md tells these rules as stories.

create table private.sync_counters (
  owner_id uuid primary key references auth.users on delete cascade,
  version bigint not null default 0,
  salt uuid not null default gen_random_uuid()
);
alter table private.sync_counters enable row level security;

-- The id under which a row goes on when its own is deleted or is another account's. It is the same on every retry and
-- from every phone, and the salt keeps anyone else from claiming it first.
create function private.next_id(owner uuid, id uuid) returns uuid
language plpgsql stable set search_path = '' as $$
begin
  return (select md5(salt::text || id::text)::uuid from private.sync_counters where owner_id = owner);
end $$;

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

create function private.purge_photos(
  owner uuid, photo_ids uuid[], deleted bigint, stamp bigint, device text, new_version bigint
) returns void language sql set search_path = '' as $$
  update public.photos set
    past_pictures = past_pictures || picture_id, sweep_until = now() + interval '1 hour',
    picture_id = null, remote_key = null, width = null, height = null,
    deleted_at = deleted, updated_at = stamp, device_id = device, version = new_version
  where owner_id = owner and id = any (photo_ids) and deleted_at is null
$$;

-- Stores, in one statement, those of `sent` that the server has never met, and returns their ids.
create function private.add_reviews(sent public.reviews[]) returns setof uuid
language sql set search_path = '' as $$
  insert into public.reviews (
    id, owner_id, place_id, dish, note, verdict, visited_on, published, audience, cover_photo_id, created_at,
    deleted_at, shared_at, is_news, updated_at, device_id, version
  )
  select
    id, owner_id, place_id, dish, note, verdict, visited_on, published, audience, cover_photo_id, created_at,
    deleted_at, case when shared then now() end, shared and is_news is true, updated_at, device_id, version
  from unnest(sent) fresh, private.next_id(owner_id, id) next,
    lateral (select published and audience = 'followers' as shared) facts
  where (select true from public.reviews where id = next) is null
  on conflict (id) do nothing
  returning id
$$;

-- Returns the ids of the rows that the phone must take back: none if the row was stored as sent.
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
  if held.id is null then
    perform private.add_reviews(array[sent]);
    if found then
      return returned;
    end if;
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

revoke all on function
  private.next_id, private.standing_review, private.purge_photos, private.add_reviews, private.merge_review
  from public;
