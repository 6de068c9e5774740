-- How a pushed photo meets the one that the server holds.

create function private.add_photos(sent public.photos[]) returns setof uuid
language sql set search_path = '' as $$
  insert into public.photos (owner_id, id, review_id, position, picture_id, picture_at, updated_at, device_id, version)
  select owner_id, id, review_id, position, picture_id, updated_at, updated_at, device_id, version from unnest(sent)
  on conflict (id, owner_id) do nothing
  returning id
$$;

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

-- Returns the ids of the rows that the phone must take back.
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
    sent.review_id := coalesce(meal.id, sent.review_id);
    sent.deleted_at := coalesce(sent.deleted_at, meal.deleted_at);
    perform private.add_photos(array[sent]);
    if sent.deleted_at is not null then
      perform private.purge_photos(
        sent.owner_id, array[sent.id], sent.deleted_at, sent.updated_at, sent.device_id, sent.version
      );
    end if;
    return array[sent.id];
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
    -- The meal went on as a draft, and took this photo along.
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
    perform private.purge_photos(
      sent.owner_id, array[sent.id], sent.deleted_at, sent.updated_at, sent.device_id, sent.version
    );
    return array[sent.id];
  end if;

  -- Position and picture are settled apart, and a picture that was once replaced never returns.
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

revoke all on function private.add_photos, private.draft_for_photo, private.merge_photo from public;
