-- A phone that holds a journal asks this after its login has lapsed, so it needs no login. It must know the id.
create function public.account_standing(account uuid) returns text
language sql stable security definer set search_path = '' as $$
  select case
    when exists (select from private.closing_accounts where id = account) then 'closing'
    when exists (select from auth.users where id = account) then 'open'
    else 'gone'
  end
$$;
revoke all on function public.account_standing from public;
grant execute on function public.account_standing to anon, authenticated;

-- From here on the account's other phones can upload nothing.
create function public.begin_closing_account(account uuid) returns void
language sql security definer set search_path = '' as $$
  insert into private.closing_accounts values (account) on conflict do nothing
$$;

-- The next objects to remove. Every key starts with its owner's id.
create function public.account_objects(account uuid) returns table (bucket text, keys jsonb)
language sql stable security definer set search_path = '' as $$
  select buckets.id, jsonb_agg(found.name)
  from storage.buckets, lateral (
    select name from storage.objects
    where bucket_id = buckets.id and name ~>=~ (account || '/') and name ~<~ (account || '0')
    limit 200
  ) found
  group by buckets.id
$$;

revoke all on function public.begin_closing_account, public.account_objects from public;
grant execute on function public.begin_closing_account, public.account_objects to service_role;
