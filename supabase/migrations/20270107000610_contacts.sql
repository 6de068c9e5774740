-- No client reads these tables: every phone number can be tried in turn, so a hash of one is as good as the number.
create table public.contact_hashes (
  user_id uuid not null references public.users on delete cascade,
  kind text not null check (kind in ('email', 'phone')),
  hash text not null check (hash ~ '^[0-9a-f]{64}$'),
  prefix text collate "C" not null generated always as (left(hash, 5)) stored,
  primary key (user_id, kind)
);
create index contact_hashes_by_prefix on public.contact_hashes (prefix);

create table private.unfindable (user_id uuid primary key references public.users on delete cascade);

-- Only how many buckets were asked for. Which ones is never stored.
create table private.contact_lookups (
  user_id uuid primary key references public.users on delete cascade,
  day date not null,
  buckets integer not null
);

alter table public.contact_hashes enable row level security;
alter table private.unfindable enable row level security;
alter table private.contact_lookups enable row level security;
grant all on public.contact_hashes to service_role;

-- Runs when a profile is claimed, and whenever the address behind it changes or is confirmed.
create function private.hash_own_email() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.contact_hashes where user_id = new.id and kind = 'email';
  insert into public.contact_hashes (user_id, kind, hash)
  select id, 'email', encode(sha256(convert_to(lower(login.email), 'utf8')), 'hex')
  from auth.users login join public.users using (id)
  where id = new.id and login.email <> '' and login.email_confirmed_at is not null;
  return null;
end $$;
create trigger hash_own_email after insert on public.users for each row execute function private.hash_own_email();
create trigger hash_own_email after update of email, email_confirmed_at on auth.users
  for each row execute function private.hash_own_email();

-- For the function set-own-number, so that the number itself never reaches the database. Null removes it.
create function public.keep_number_hash(owner uuid, number_hash text default null) returns void
language sql security definer set search_path = '' as $$
  delete from public.contact_hashes where user_id = owner and kind = 'phone' and number_hash is null;
  insert into public.contact_hashes (user_id, kind, hash) select owner, 'phone', number_hash where number_hash is not null
  on conflict (user_id, kind) do update set hash = excluded.hash
$$;

-- For the function match-contacts. Every entry carries its profile: asking for the profiles of the true matches
-- afterwards would tell the server who they are.
create function public.contact_buckets(seeker uuid, prefixes text[]) returns json
language plpgsql security definer set search_path = '' as $$
declare
  used integer;
begin
  if not exists (select from public.users where id = seeker) then raise exception 'account_gone'; end if;

  insert into private.contact_lookups as held values (seeker, (now() at time zone 'utc')::date, cardinality(prefixes))
  on conflict (user_id) do update
  set day = excluded.day, buckets = excluded.buckets + case when held.day = excluded.day then held.buckets else 0 end
  returning buckets into used;
  if used > 50000 then raise exception 'quota_reached'; end if;

  return to_json(array(
    select json_build_object('hash', hash, 'userId', id, 'handle', handle, 'displayName', display_name)
    from public.contact_hashes join public.users on id = user_id
    where prefix = any (prefixes) and id <> seeker and not private.is_blocked(seeker, id)
      and not exists (select from private.unfindable hidden where hidden.user_id = id)
  ));
end $$;

create function public.my_discovery() returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object(
    'findable', not exists (select from private.unfindable where user_id = me),
    'hasNumber', exists (select from public.contact_hashes where user_id = me and kind = 'phone')
  )
  from private.caller() me
$$;

create function public.set_findable(findable boolean) returns void
language sql security definer set search_path = '' as $$
  delete from private.unfindable where user_id = auth.uid() and findable;
  insert into private.unfindable select private.caller() where not findable on conflict do nothing
$$;

revoke all on function
  private.hash_own_email, public.keep_number_hash, public.contact_buckets, public.my_discovery, public.set_findable
  from public, anon, authenticated;
grant execute on function public.keep_number_hash, public.contact_buckets to service_role;
grant execute on function public.my_discovery, public.set_findable to authenticated;
