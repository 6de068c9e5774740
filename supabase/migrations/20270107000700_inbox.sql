-- Clients read their own Inbox. Its rows are written by triggers, by the recommend function and by mark_inbox alone.
create table public.recommendations (
  id uuid primary key default gen_random_uuid(),
  -- Shared by everything that one tap of Send made.
  request_id uuid not null,
  from_user_id uuid not null references public.users on delete cascade,
  to_user_id uuid not null references public.users on delete cascade,
  place_id uuid not null,
  -- The app's PlaceFacts when it was sent, so that it outlives the sender's edits.
  place jsonb not null,
  -- Whose private place it is, and null for a catalogue place.
  place_owner_id uuid check (place_owner_id in (from_user_id, to_user_id)),
  -- It grants no access, and has no foreign key because the review may not have synced yet.
  review_id uuid,
  verdict text check (verdict in ('gem', 'disappointment')),
  dish text not null default '' check (char_length(dish) <= 120),
  message text not null default '' check (char_length(message) <= 200),
  -- A verdict sent back to the friend who recommended the place.
  is_reply boolean not null default false,
  state text not null default 'new' check (state in ('new', 'added', 'dismissed')),
  created_at timestamptz not null default now(),
  unique (from_user_id, request_id, to_user_id, place_id),
  check (from_user_id <> to_user_id)
);
create index recommendations_received on public.recommendations (to_user_id, place_id);
create index recommendations_sent on public.recommendations (from_user_id, to_user_id, created_at);
create index recommendations_by_review on public.recommendations (review_id) where review_id is not null;

create table public.inbox_items (
  id uuid primary key default gen_random_uuid(),
  -- The order of arrival, which pages and "mark all read" go by.
  position bigint generated always as identity,
  user_id uuid not null references public.users on delete cascade,
  kind text not null check (kind in ('recommendation', 'follower', 'reaction')),
  actor_id uuid not null references public.users on delete cascade,
  -- The recommendation, the follower, or the review that was reacted to.
  ref_id uuid not null,
  read boolean not null default false,
  -- What is taken back is hidden and not deleted, so that doing it again makes no second item and no second push.
  hidden boolean not null default false,
  created_at timestamptz not null default now(),
  unique (ref_id, actor_id, user_id, kind)
);
create index inbox_items_shown on public.inbox_items (user_id, kind, hidden, position);
create index inbox_items_unread on public.inbox_items (user_id, kind, position) where not read and not hidden;
create index inbox_items_by_actor on public.inbox_items (actor_id, user_id);

alter table public.recommendations enable row level security;
alter table public.inbox_items enable row level security;
grant select on public.recommendations, public.inbox_items to authenticated;
grant all on public.recommendations, public.inbox_items to service_role;

-- Not the sender, who is never told that a place was dismissed.
create policy "People read what was recommended to them" on public.recommendations for select to authenticated
  using (to_user_id = (select auth.uid()));
create policy "People read their own Inbox" on public.inbox_items for select to authenticated
  using (user_id = (select auth.uid()) and not hidden);

create function private.show_item(recipient uuid, item_kind text, actor uuid, ref uuid, shown boolean) returns void
language plpgsql set search_path = '' as $$
begin
  if not shown then
    update public.inbox_items set hidden = true
    where (ref_id, actor_id, user_id, kind) = (ref, actor, recipient, item_kind) and not hidden;
  elsif recipient <> actor then
    insert into public.inbox_items (user_id, kind, actor_id, ref_id) values (recipient, item_kind, actor, ref)
    on conflict (ref_id, actor_id, user_id, kind) do update set hidden = false;
  end if;
end $$;

create function private.show_follower() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  follow constant public.follows := coalesce(new, old);
begin
  perform private.show_item(follow.followee_id, 'follower', follow.follower_id, follow.follower_id, tg_op = 'INSERT');
  return null;
end $$;
create trigger show_in_inbox after insert or delete on public.follows
  for each row execute function private.show_follower();

create function private.show_reaction() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  reaction constant public.reactions := coalesce(new, old);
begin
  perform private.show_item(owner_id, 'reaction', reaction.user_id, id, tg_op = 'INSERT')
  from public.reviews where id = reaction.review_id;
  return null;
end $$;
create trigger show_in_inbox after insert or delete on public.reactions
  for each row execute function private.show_reaction();

create function private.show_recommendation() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.show_item(new.to_user_id, 'recommendation', new.from_user_id, new.id, new.state <> 'dismissed');
  return null;
end $$;
create trigger show_in_inbox after insert or update of state on public.recommendations
  for each row execute function private.show_recommendation();

-- The follows and reactions between the two end by their own triggers.
create function private.drop_blocked_recommendations() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  with dropped as (
    delete from public.recommendations
    where (from_user_id, to_user_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id))
    returning id
  )
  delete from public.inbox_items where kind = 'recommendation' and ref_id in (select id from dropped);
  return null;
end $$;
create trigger drop_recommendations after insert on public.blocks
  for each row execute function private.drop_blocked_recommendations();

-- The place and the message stay: they were written to the friend, and are no part of the review.
create function private.purge_review_from_inboxes() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.inbox_items where kind = 'reaction' and ref_id = new.id;
  update public.recommendations set review_id = null, verdict = null, dish = ''
  where review_id = new.id and from_user_id = new.owner_id;
  return null;
end $$;
create trigger purge_from_inboxes after insert or update of deleted_at on public.reviews
  for each row when (new.deleted_at is not null) execute function private.purge_review_from_inboxes();

-- Marks `items` read, with everything up to the position `through`. An `answer` becomes the state of those of `items`
-- that are recommendations. Sending twice changes nothing.
create function public.mark_inbox(items uuid[] default '{}', through bigint default 0, answer text default null)
returns void
language plpgsql security definer set search_path = '' as $$
declare
  me constant uuid := private.caller();
begin
  update public.recommendations set state = answer
  where to_user_id = me and state <> answer
    and id in (select ref_id from public.inbox_items where id = any (items) and kind = 'recommendation');
  update public.inbox_items set read = true where id = any (items) and user_id = me and not read;
  update public.inbox_items set read = true where user_id = me and not read and not hidden and position <= through;
end $$;

revoke all on function
  private.show_item, private.show_follower, private.show_reaction, private.show_recommendation,
  private.drop_blocked_recommendations, private.purge_review_from_inboxes, public.mark_inbox
  from public, anon;
grant execute on function public.mark_inbox to authenticated;
