-- One row for each tap of Send. It answers a retry with the first answer, and it is what the rate limit counts.
create table private.recommendation_requests (
  sender_id uuid not null references public.users on delete cascade,
  id uuid not null,
  size int not null,
  refusals jsonb not null,
  created_at timestamptz not null default now(),
  primary key (sender_id, id)
);
create index recommendation_requests_by_time on private.recommendation_requests (sender_id, created_at);
alter table private.recommendation_requests enable row level security;

-- Whose private place this is, whatever the sender calls it. Null for a catalogue place.
create function private.place_owner(sender uuid, sent_id uuid, claimed_source text) returns uuid
language sql stable set search_path = '' as $$
  select coalesce(
    (select place_owner_id from public.recommendations
      where to_user_id = sender and place_id = sent_id and place_owner_id is not null order by created_at limit 1),
    (select coalesce(shared_by, sender) from public.saved_places
      where owner_id = sender and id = sent_id and source <> 'provider'),
    (select coalesce(shared_by, owner_id) from public.follows
      join public.saved_places on owner_id = followee_id and id = sent_id
      where follower_id = sender and source <> 'provider' limit 1),
    case when claimed_source <> 'provider' then sender end
  )
  where not exists (select from public.places where id = sent_id)
$$;

-- Null if these places may go to this friend. A block and a deleted account both read as no follow, so neither shows.
create function private.refusal_to_recommend(sender uuid, friend uuid, owners uuid[]) returns text
language sql set search_path = '' as $$
  select case
    when not private.is_following(sender, friend) and not private.is_following(friend, sender) then 'notFriends'
    when exists (select from unnest(owners) owner where owner not in (sender, friend)) then 'privatePlace'
    when not private.is_following(friend, sender) and cardinality(owners) + (
      select count(*) from public.recommendations where from_user_id = sender and to_user_id = friend and state = 'new'
    ) > 5 then 'tooManyWaiting'
  end
$$;

-- For the recommend function alone, which has checked who the sender is and the shape of the request. A trigger adds
-- each Inbox item in the same transaction. Answers with the reason for each friend who got nothing.
create function public.deliver_recommendations(
  sender uuid, request uuid, friends uuid[], places jsonb, message text, review jsonb default null
) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  wanted constant int := cardinality(friends) * jsonb_array_length(places);
  answer jsonb;
  snapshots jsonb[];
  owners uuid[];
  friend uuid;
  reason text;
begin
  perform private.lock_pair(sender, sender);
  select refusals into answer from private.recommendation_requests where sender_id = sender and id = request;
  if found then return answer; end if;

  if not exists (select from public.users where id = sender) then
    raise exception 'account_gone';
  elsif exists (
    select from jsonb_array_elements(places) place
    where not private.are_place_facts(place - array['id', 'providerId', 'source'])
  ) then
    raise exception 'bad_place';
  elsif (
    select count(*) >= 60 or sum(size) + wanted > 500 from private.recommendation_requests
    where sender_id = sender and created_at > now() - interval '1 hour'
  ) then
    raise exception 'too_fast';
  end if;

  if exists (
    select from public.reviews where id = (review ->> 'id')::uuid and (owner_id <> sender or deleted_at is not null)
  ) then
    review := null;
  end if;

  select
    array_agg(coalesce((select private.place_facts(listed) from public.places listed where id = sent_id)::jsonb, sent)),
    array_agg(private.place_owner(sender, sent_id, sent ->> 'source'))
  into snapshots, owners
  from jsonb_array_elements(places) sent, cast(sent ->> 'id' as uuid) sent_id;

  answer := '{}';
  -- In one order, so that friends who send to each other at the same moment cannot deadlock.
  for friend in select distinct unnest(friends) order by 1 loop
    perform private.lock_pair(sender, friend);
    reason := private.refusal_to_recommend(sender, friend, owners);
    if reason is not null then
      answer := answer || jsonb_build_object(friend, reason);
      continue;
    end if;
    insert into public.recommendations
      (request_id, from_user_id, to_user_id, place_id, place, place_owner_id, review_id, verdict, dish, message, is_reply)
    select request, sender, friend, (snapshot ->> 'id')::uuid, snapshot, owner,
      (review ->> 'id')::uuid, review ->> 'verdict', coalesce(review ->> 'dish', ''), message,
      review is not null and exists (
        select from public.recommendations
        where to_user_id = sender and place_id = (snapshot ->> 'id')::uuid and from_user_id = friend and not is_reply
      )
    from unnest(snapshots, owners) given (snapshot, owner);
  end loop;

  insert into private.recommendation_requests (sender_id, id, size, refusals) values (sender, request, wanted, answer);
  return answer;
end $$;

-- When the caller last sent each friend each of `places`, and the last place of all that they sent to each.
create function public.sent_recommendations(places uuid[]) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(jsonb_build_object(
    'friendId', to_user_id, 'placeId', place_id, 'sentAt', floor(extract(epoch from created_at) * 1000)
  )), '[]')
  from (
    select distinct on (to_user_id, asked) to_user_id, place_id, created_at,
      case when place_id = any (places) then place_id end as asked
    from public.recommendations where from_user_id = (select private.caller())
    order by to_user_id, asked, created_at desc
  ) latest
$$;

revoke all on function
  private.place_owner, private.refusal_to_recommend, public.deliver_recommendations, public.sent_recommendations
  from public, anon, authenticated;
grant execute on function public.deliver_recommendations to service_role;
grant execute on function public.sent_recommendations to authenticated;
