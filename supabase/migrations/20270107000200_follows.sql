-- Clients read their own rows of these two tables, and change them only through the functions below.
create table public.follows (
  follower_id uuid not null references public.users on delete cascade,
  followee_id uuid not null references public.users on delete cascade,
  created_at timestamptz not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index follows_by_followee on public.follows (followee_id, follower_id);

create table public.blocks (
  blocker_id uuid not null references public.users on delete cascade,
  blocked_id uuid not null references public.users on delete cascade,
  created_at timestamptz not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on public.blocks (blocked_id, blocker_id);

alter table public.follows enable row level security;
alter table public.blocks enable row level security;
grant select on public.follows, public.blocks to authenticated;
grant all on public.follows, public.blocks to service_role;

create policy "People see follows to and from them" on public.follows for select to authenticated
  using ((select auth.uid()) in (follower_id, followee_id));
create policy "People see whom they blocked" on public.blocks for select to authenticated
  using (blocker_id = (select auth.uid()));

create function private.is_following(viewer uuid, owner uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.follows where follower_id = viewer and followee_id = owner)
$$;

-- In either direction.
create function private.is_blocked(a uuid, b uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.blocks where (blocker_id, blocked_id) in ((a, b), (b, a)))
$$;

create policy "A block hides both profiles" on public.users as restrictive for select to authenticated
  using (not private.is_blocked((select auth.uid()), id));

-- A row as the app's Person.
create function private.person(profile public.users) returns jsonb
language sql stable parallel safe
return jsonb_build_object(
  'id', profile.id, 'handle', profile.handle, 'displayName', profile.display_name, 'avatarKey', profile.avatar_key
);

-- A token outlives its account, and definer functions pass by every policy, so each of them starts here.
create function private.caller() returns uuid
language plpgsql stable set search_path = '' as $$
begin
  if not private.has_account() then raise exception 'account_gone'; end if;
  return auth.uid();
end $$;

-- Held until commit by whatever passes between two people, so that nothing slips in beside a block.
create function private.lock_pair(a uuid, b uuid) returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtext(least(a, b)::text), hashtext(greatest(a, b)::text))
$$;

-- Someone who blocked the caller and someone who has left get the same refusal.
create function public.follow_person(person uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me constant uuid := private.caller();
begin
  perform private.lock_pair(me, person);
  if person = me or private.is_blocked(me, person) or not exists (select from public.users where id = person) then
    raise exception 'person_unavailable';
  elsif (select count(*) from public.follows where follower_id = me and followee_id <> person) >= 2000 then
    raise exception 'too_many_follows';
  end if;
  insert into public.follows (follower_id, followee_id) values (me, person) on conflict do nothing;
end $$;

create function public.unfollow_person(person uuid) returns void
language sql security definer set search_path = '' as $$
  delete from public.follows where follower_id = auth.uid() and followee_id = person
$$;

create function public.remove_follower(person uuid) returns void
language sql security definer set search_path = '' as $$
  delete from public.follows where follower_id = person and followee_id = auth.uid()
$$;

-- Every policy on reviews and photos asks only about the follow, so ending both is what hides them.
create function private.end_follows() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_pair(new.blocker_id, new.blocked_id);
  delete from public.follows
  where (follower_id, followee_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
  return new;
end $$;
create trigger end_follows before insert on public.blocks for each row execute function private.end_follows();

create function public.block_person(person uuid) returns void
language sql security definer set search_path = '' as $$
  insert into public.blocks (blocker_id, blocked_id)
  select private.caller(), id from public.users where id = person and id <> auth.uid()
  on conflict do nothing
$$;

create function public.unblock_person(person uuid) returns void
language sql security definer set search_path = '' as $$
  delete from public.blocks where blocker_id = auth.uid() and blocked_id = person
$$;

-- Everyone the caller follows, is followed by or has blocked. One JSON value, since the API cuts a set off at 1,000 rows.
create function public.my_people() returns jsonb
language sql stable security definer set search_path = '' as $$
  with me as (select private.caller() as id),
  ties as (
    select followee_id as id, 'following' as tie from public.follows, me where follower_id = me.id
    union all select follower_id, 'followsMe' from public.follows, me where followee_id = me.id
    union all select blocked_id, 'blocked' from public.blocks, me where blocker_id = me.id
  )
  select coalesce(jsonb_agg(private.person(profile) || jsonb_build_object(
    'following', 'following' = any (held), 'followsMe', 'followsMe' = any (held), 'blocked', 'blocked' = any (held)
  )), '[]')
  from (select id, array_agg(tie) as held from ties group by id) tied
  join public.users profile using (id)
$$;

create index users_by_handle_prefix on public.users (handle collate "C");

-- Handles that begin with `prefix`, an exact match first. No character of a handle sorts after the tilde.
create function public.find_people(prefix text) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me constant uuid := private.caller();
begin
  if prefix is null or prefix !~ '^[a-z0-9_]{2,20}$' then return '[]'; end if;
  return (
    select coalesce(jsonb_agg(person), '[]') from (
      select private.person(profile) as person from public.users profile
      where handle collate "C" >= prefix and handle collate "C" < prefix || '~'
        and id <> me and not private.is_blocked(me, id)
      order by handle collate "C" limit 30
    ) page
  );
end $$;

revoke all on function
  private.is_following, private.is_blocked, private.person, private.caller, private.lock_pair, private.end_follows,
  public.follow_person, public.unfollow_person, public.remove_follower, public.block_person, public.unblock_person,
  public.my_people, public.find_people
  from public, anon;
grant execute on function private.is_following, private.is_blocked to authenticated, service_role;
grant execute on function
  public.follow_person, public.unfollow_person, public.remove_follower, public.block_person, public.unblock_person,
  public.my_people, public.find_people
  to authenticated;
