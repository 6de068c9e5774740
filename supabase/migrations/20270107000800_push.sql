-- A user with no row has all three on.
create table public.notification_prefs (
  user_id uuid primary key default auth.uid() references public.users on delete cascade,
  -- It governs recommendations too.
  friend_post boolean not null default true,
  new_follower boolean not null default true,
  reaction boolean not null default true
);

alter table public.notification_prefs enable row level security;
grant select, insert, update on public.notification_prefs to authenticated;
grant all on public.notification_prefs to service_role;
create policy "People keep their own preferences" on public.notification_prefs to authenticated
  using (user_id = (select auth.uid()));

-- One row a phone. No client can read a token, not even its own.
create table private.push_tokens (
  token text primary key check (char_length(token) between 16 and 1024),
  user_id uuid not null references public.users on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  registered_at timestamptz not null default now()
);
create index push_tokens_by_user on private.push_tokens (user_id);

-- Ids alone. The words are looked up when a push is sent, so nothing deleted or hidden by then can leave in one.
create table private.push_outbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  kind text not null check (kind in ('friendPost', 'recommendation', 'follower', 'reaction')),
  actor_id uuid not null references public.users on delete cascade,
  -- The review, the follower, or the request that recommended one place or several.
  ref_id uuid not null,
  attempts int not null default 0,
  due_at timestamptz not null default now(),
  created_at timestamptz not null default now(),
  unique (user_id, kind, actor_id, ref_id)
);
create index push_outbox_due on private.push_outbox (due_at);
create index push_outbox_by_actor on private.push_outbox (actor_id);

alter table private.push_tokens enable row level security;
alter table private.push_outbox enable row level security;

create function private.wants_push(recipient uuid, kind text) returns boolean
language sql stable set search_path = '' as $$
  select not exists (
    select from public.notification_prefs
    where user_id = recipient
      and not case kind when 'follower' then new_follower when 'reaction' then reaction else friend_post end
  )
$$;

create function private.push_inbox_item() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  ref uuid := new.ref_id;
begin
  if new.kind = 'recommendation' then
    if not private.is_following(new.user_id, new.actor_id) then return null; end if;
    select request_id into ref from public.recommendations where id = new.ref_id;
  end if;
  insert into private.push_outbox (user_id, kind, actor_id, ref_id)
  select new.user_id, new.kind, new.actor_id, ref where private.wants_push(new.user_id, new.kind)
  on conflict do nothing;
  return null;
end $$;
create trigger push after insert on public.inbox_items for each row execute function private.push_inbox_item();

create function private.push_friend_post() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.push_outbox (user_id, kind, actor_id, ref_id)
  select follower_id, 'friendPost', new.owner_id, new.id from public.follows
  where followee_id = new.owner_id and private.wants_push(follower_id, 'friendPost')
  on conflict do nothing;
  return null;
end $$;
create trigger push_when_added after insert on public.reviews
  for each row when (new.is_news) execute function private.push_friend_post();
create trigger push_when_shared after update of is_news on public.reviews
  for each row when (new.is_news and not old.is_news) execute function private.push_friend_post();

-- What a push is about, or null if that is gone or is no longer the recipient's to see.
create function private.push_subject(push private.push_outbox) returns jsonb
language sql stable set search_path = '' as $$
  select case push.kind
    when 'follower' then (
      select jsonb_build_object('id', push.actor_id) where private.is_following(push.actor_id, push.user_id)
    )
    when 'recommendation' then (
      select jsonb_build_object(
        'id', place_id, 'place', place ->> 'name', 'places', count(*) over (),
        'dish', dish, 'verdict', verdict, 'message', message, 'isReply', is_reply
      )
      from public.recommendations
      where (from_user_id, request_id, to_user_id) = (push.actor_id, push.ref_id, push.user_id)
        and private.is_following(push.user_id, push.actor_id)
      limit 1
    )
    else (
      select jsonb_build_object('id', review.id, 'place', place.name, 'dish', dish, 'verdict', verdict, 'emoji', emoji)
      from public.reviews review
      join public.saved_places place on (place.owner_id, place.id) = (review.owner_id, review.place_id)
      left join public.reactions on (review_id, user_id) = (review.id, push.actor_id)
      where review.id = push.ref_id and private.can_read_review(push.user_id, review.id)
        and (push.kind = 'friendPost' or emoji is not null)
    )
  end
  where private.wants_push(push.user_id, push.kind) and push.created_at > now() - interval '1 day'
$$;

-- Takes up to `size` pushes that are due, and keeps them from other callers until their next try. One that is to be
-- dropped comes with no subject.
create function public.lease_pushes(size int) returns jsonb
language sql security definer set search_path = '' as $$
  with due as materialized (
    select id from private.push_outbox where due_at <= now() order by due_at limit size for update skip locked
  ),
  leased as (
    update private.push_outbox push set attempts = attempts + 1, due_at = now() + interval '30 seconds' * 4 ^ attempts
    from due where push.id = due.id returning push
  )
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', (push).id, 'userId', (push).user_id, 'kind', (push).kind,
    'actor', (select display_name from public.users where id = (push).actor_id),
    'subject', case when (push).attempts <= 5 then private.push_subject(push) end,
    'tokens', array(
      select jsonb_build_object('platform', platform, 'value', token) from private.push_tokens
      where user_id = (push).user_id
    )
  )), '[]')
  from leased
$$;

create function public.finish_pushes(ids uuid[]) returns void
language sql security definer set search_path = '' as $$
  delete from private.push_outbox where id = any (ids)
$$;

-- A phone belongs to whoever signed in on it last, and a user keeps their ten latest phones.
create function public.keep_push_token(account uuid, device_platform text, device_token text) returns void
language sql security definer set search_path = '' as $$
  insert into private.push_tokens (token, user_id, platform) values (device_token, account, device_platform)
  on conflict (token) do update set user_id = account, platform = device_platform, registered_at = now();
  delete from private.push_tokens where token in (
    select token from private.push_tokens where user_id = account order by registered_at desc offset 10
  );
$$;

-- It needs no login, so that a phone that signed out offline can still finish the job. Knowing the token is the proof.
create function public.forget_push_token(device_token text) returns void
language sql security definer set search_path = '' as $$
  delete from private.push_tokens where token = device_token
$$;

revoke all on function
  private.wants_push, private.push_inbox_item, private.push_friend_post, private.push_subject,
  public.lease_pushes, public.finish_pushes, public.keep_push_token, public.forget_push_token
  from public, anon, authenticated;
grant execute on function public.lease_pushes, public.finish_pushes, public.keep_push_token to service_role;
grant execute on function public.forget_push_token to anon, authenticated;
