-- How a follower reads friends' meals. Each call takes `held`, the ids that the phone has kept from earlier calls,
-- and answers `gone` with those that it must now drop.

-- When a meal was logged, so that an old journal shared at once does not flood the wall. It is never later than the
-- sharing, so that a wrong clock cannot hold a meal at the top.
create function private.posted_at(created_at bigint, shared_at timestamptz) returns bigint
language sql immutable parallel safe
return least(created_at, (extract(epoch from shared_at - timestamptz 'epoch') * 1000)::bigint);

-- `lat` or `lng` without the owner's correction.
create function private.uncorrected(original jsonb, field text, corrected float8) returns float8
language sql immutable parallel safe
return coalesce((original ->> field)::float8, corrected);

create view private.shared_reviews as
  select *, private.posted_at(created_at, shared_at) as posted_at from public.reviews
  where published and audience = 'followers';

create index reviews_on_wall on public.reviews (owner_id, verdict, private.posted_at(created_at, shared_at), id)
  include (created_at, shared_at, place_id) where published and audience = 'followers';
create index reviews_at_place on public.reviews (owner_id, place_id)
  include (id, visited_on, created_at, shared_at) where published and audience = 'followers';
create index saved_places_by_pin on public.saved_places
  (owner_id, private.uncorrected(original, 'lat', lat), private.uncorrected(original, 'lng', lng));

-- The catalogue speaks for its own places. A private place that the author was given by someone else may be that
-- person's home, so only its name travels on.
create function private.place_for(viewer uuid, place public.saved_places) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(
    (select private.place_facts(listed)::jsonb from public.places listed where listed.id = place.id),
    private.shared_place(place) || case when place.shared_by <> viewer
      then '{"lat": null, "lng": null, "address": null}'::jsonb else '{}' end
  )
$$;

-- Every reply is made here, and this is what checks the follow.
create function private.meals_reply(viewer uuid, review_ids uuid[], held uuid[]) returns json
language plpgsql stable set search_path = '' set extra_float_digits = 1 as $$
begin
  if cardinality(held) > 2000 then raise exception 'too_many_rows'; end if;
  return json_build_object(
    'meals', array(
      select json_build_object(
        'id', review.id, 'dish', review.dish, 'note', review.note, 'verdict', review.verdict,
        'visitedOn', review.visited_on, 'createdAt', review.posted_at,
        'author', private.person(author), 'place', private.place_for(viewer, place),
        'photos', coalesce(album.photos, '[]'),
        'coverAt', coalesce(array_position(album.ids, review.cover_photo_id) - 1, 0),
        'reactions', private.reactions_to(viewer, review.id)
      )
      from unnest(review_ids) with ordinality as requested (id, sort_index)
      -- `offset 0` forces a primary key lookup. Otherwise the planner may scan every followee's reviews.
      cross join lateral (select * from private.shared_reviews where id = requested.id offset 0) review
      join public.follows on follower_id = viewer and followee_id = review.owner_id
      join public.users author on author.id = review.owner_id
      join public.saved_places place on place.owner_id = review.owner_id and place.id = review.place_id
      cross join lateral (
        select array_agg(photo.id order by position, photo.id) as ids,
          json_agg(json_build_object('pictureId', picture_id, 'remoteKey', remote_key) order by position, photo.id) as photos
        from public.photos photo where review_id = review.id and remote_key is not null
      ) album
      order by sort_index
    ),
    'gone', array(
      select unnest(held) except
      select id from private.shared_reviews
      where id = any (held) and (owner_id in (select followee_id from public.follows where follower_id = viewer)) is true
    )
  );
end $$;

-- A page of the wall, or of one friend's profile. Each friend's gems and disappointments are two runs of the index.
-- One look at the head of every run finds the few that can reach this page, and only those are read further.
create function public.friend_meals_page(
  most integer, author uuid default null, only_verdict text default null,
  before_at bigint default null, before_id uuid default null, held uuid[] default '{}'
) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me constant uuid := private.caller();
  page constant integer := least(greatest(most, 1), 50);
  below_at constant bigint := coalesce(before_at, 1e15);
  below_id constant uuid := coalesce(before_id, '00000000-0000-0000-0000-000000000000');
begin
  return private.meals_reply(me, array(
    select review.id
    from (
      select followee_id, kind
      from public.follows, unnest(array['gem', 'disappointment']) kind, lateral (
        select posted_at, id from private.shared_reviews
        where owner_id = followee_id and verdict = kind and (posted_at, id) < (below_at, below_id)
        order by posted_at desc, id desc limit 1
      ) head
      where follower_id = me and followee_id = coalesce(author, followee_id) and kind = coalesce(only_verdict, kind)
      order by head.posted_at desc, head.id desc limit page
    ) run, lateral (
      select posted_at, id from private.shared_reviews shared
      where owner_id = followee_id and verdict = kind and (posted_at, id) < (below_at, below_id)
        -- A review can arrive before its place. It must not take a slot, since a short page ends the wall.
        and (select true from public.saved_places where owner_id = followee_id and id = shared.place_id)
      order by posted_at desc, id desc limit page
    ) review
    order by review.posted_at desc, review.id desc limit page
  ), held);
end $$;

create function public.friend_meal(review uuid, held uuid[] default '{}') returns json
language sql stable security definer set search_path = '' as $$
  select private.meals_reply(private.caller(), array[review], held)
$$;

-- Each friend's latest visit, however long ago.
create function public.friend_meals_at(place uuid, held uuid[] default '{}') returns json
language sql stable security definer set search_path = '' as $$
  select private.meals_reply(me, array(
    select latest.id from public.follows, lateral (
      select id from private.shared_reviews where owner_id = followee_id and place_id = place
      order by visited_on desc, posted_at desc, id desc limit 1
    ) latest
    where follower_id = me
  ), held)
  from private.caller() me
$$;

-- The latest visit by any friend to each of the nearest places. The phone rounds its position to a hundredth of a
-- degree, so this reaches 3.9 km to cover 3 km from wherever it really is.
create function public.friend_meals_near(near_lat float8, near_lng float8, held uuid[] default '{}') returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me constant uuid := private.caller();
  reach constant float8 := 0.035;
begin
  return private.meals_reply(me, array(
    select id from (
      select distinct on (place.id) latest.id, away
      from public.follows
      cross join lateral (
        select id, private.uncorrected(original, 'lat', lat) - near_lat as north,
          abs(private.uncorrected(original, 'lng', lng) - near_lng) as east
        from public.saved_places
        where owner_id = followee_id and coalesce(shared_by, me) = me
          and private.uncorrected(original, 'lat', lat) between near_lat - reach and near_lat + reach
        offset 0
      ) place
      cross join lateral (select sqrt(north ^ 2 + (least(east, 360 - east) * cosd(near_lat)) ^ 2) as away) distance
      cross join lateral (
        select id, visited_on, posted_at from private.shared_reviews where owner_id = followee_id and place_id = place.id
        order by visited_on desc, posted_at desc, id desc limit 1
      ) latest
      where follower_id = me and away <= reach
      order by place.id, visited_on desc, posted_at desc, latest.id desc
    ) visited
    order by away limit 500
  ), held);
end $$;

-- Null if they have left or have blocked the caller. Only a follower learns how many meals they have shared.
create function public.person_profile(person uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.person(profile) || jsonb_build_object(
    'following', ties.following, 'followsMe', private.is_following(person, me), 'blocked', ties.blocked,
    'counts', case when not ties.blocked then (
      select jsonb_build_object(
        'meals', case when ties.following then count(*) end,
        'gems', case when ties.following then count(*) filter (where verdict = 'gem') end,
        'followers', (select count(*) from public.follows where followee_id = person),
        'following', (select count(*) from public.follows where follower_id = person)
      )
      from private.shared_reviews where owner_id = person
    ) end
  )
  from public.users profile, private.caller() me, lateral (
    select private.is_following(me, person) as following,
      exists (select from public.blocks where blocker_id = me and blocked_id = person) as blocked
  ) ties
  where profile.id = person and (ties.blocked or not private.is_blocked(me, person))
$$;

revoke all on function
  private.posted_at, private.uncorrected, private.place_for, private.meals_reply, public.friend_meals_page,
  public.friend_meal, public.friend_meals_at, public.friend_meals_near, public.person_profile
  from public, anon;
-- Indexes run as whoever writes the row.
grant execute on function private.posted_at, private.uncorrected to service_role;
grant execute on function
  public.friend_meals_page, public.friend_meal, public.friend_meals_at, public.friend_meals_near, public.person_profile
  to authenticated;
