create table public.reactions (
  id uuid primary key default gen_random_uuid(),
  review_id uuid not null references public.reviews on delete cascade,
  user_id uuid not null references public.users on delete cascade,
  emoji text not null check (emoji in ('yum', 'want', 'wow')),
  created_at timestamptz not null default now(),
  unique (review_id, user_id)
);
create index reactions_by_user on public.reactions (user_id);

alter table public.reactions enable row level security;
grant select on public.reactions to authenticated;
grant all on public.reactions to service_role;

create policy "Reactions are read with their review" on public.reactions for select to authenticated using (
  private.can_read_review((select auth.uid()), review_id) and not private.is_blocked((select auth.uid()), user_id)
);

-- A null `choice` takes the reaction back, which needs no right to the review. Sending twice changes nothing.
create function public.set_reaction(review uuid, choice text default null) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me constant uuid := private.caller();
begin
  if choice is null then
    delete from public.reactions where review_id = review and user_id = me;
    return;
  end if;
  perform private.lock_pair(me, owner_id) from public.reviews where id = review;
  if not private.can_read_review(me, review) then raise exception 'review_unavailable'; end if;
  insert into public.reactions as held (review_id, user_id, emoji) values (review, me, choice)
  on conflict (review_id, user_id) do update set emoji = choice where held.emoji <> choice;
end $$;

-- The app's Reactions. The tally leaves out the viewer, whose phone may hold a newer choice than `mine`.
create function private.reactions_to(viewer uuid, review uuid) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', review,
    'mine', min(emoji) filter (where user_id = viewer),
    'tally', jsonb_build_object(
      'yum', count(*) filter (where user_id <> viewer and emoji = 'yum'),
      'want', count(*) filter (where user_id <> viewer and emoji = 'want'),
      'wow', count(*) filter (where user_id <> viewer and emoji = 'wow')
    )
  )
  from public.reactions
  where review_id = review and user_id not in (
    select blocked_id from public.blocks where blocker_id = viewer
    union all select blocker_id from public.blocks where blocked_id = viewer
  )
$$;

-- With the other people who reacted, latest first. Null for a review that the caller may not read.
create function public.review_reactions(review uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.reactions_to(me, review) || jsonb_build_object('people', array(
    select private.person(profile) || jsonb_build_object('emoji', emoji)
    from public.reactions reaction join public.users profile on profile.id = user_id
    where review_id = review and user_id <> me and not private.is_blocked(me, user_id)
    order by reaction.created_at desc limit 200
  ))
  from private.caller() me where private.can_read_review(me, review)
$$;

create function public.reactions_to_mine() returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(private.reactions_to(owner_id, id)), '[]') from public.reviews review
  where owner_id = (select private.caller()) and exists (select from public.reactions where review_id = review.id)
$$;

create function private.drop_review_reactions() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.reactions where review_id = new.id;
  return null;
end $$;
create trigger drop_reactions after update of deleted_at on public.reviews
  for each row when (new.deleted_at is not null) execute function private.drop_review_reactions();

create function private.drop_blocked_reactions() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.reactions using public.reviews review
  where review.id = review_id
    and (user_id, review.owner_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
  return null;
end $$;
create trigger drop_reactions after insert on public.blocks
  for each row execute function private.drop_blocked_reactions();

revoke all on function
  private.reactions_to, private.drop_review_reactions, private.drop_blocked_reactions,
  public.set_reaction, public.review_reactions, public.reactions_to_mine
  from public, anon;
grant execute on function public.set_reaction, public.review_reactions, public.reactions_to_mine to authenticated;
