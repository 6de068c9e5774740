-- Each call names the account that it is meant for, so a login that changed meanwhile cannot carry its rows.
create function private.require_account(account uuid) returns void
language plpgsql stable set search_path = '' as $$
begin
  if account is distinct from auth.uid() then
    raise exception 'wrong_account';
  elsif not private.has_account() then
    raise exception 'account_gone';
  end if;
end $$;

-- The counter stays locked until commit, so a user's versions become visible in order and a pull can miss none.
create function private.lock_counter(account uuid) returns bigint
language sql set search_path = '' as $$
  select private.require_account(account);
  insert into private.sync_counters (owner_id) values (account) on conflict do nothing;
  select version from private.sync_counters where owner_id = account for update
$$;

-- Objects that no photo shows any more. Only the Storage API can delete them, so the phone is told their names.
create function private.leftovers(owner uuid) returns table (photo uuid, name text)
language sql stable set search_path = '' as $$
  select p.id, object_name
  from public.photos p, unnest(p.past_pictures) picture,
    unnest(private.object_names(private.photo_key(p.owner_id, p.id, picture))) object_name,
    lateral (select from storage.objects o where o.bucket_id = 'photos' and o.name = object_name limit 1) present
  where p.owner_id = owner and p.sweep_until is not null and (p.remote_key is not null or p.deleted_at is not null)
$$;

-- A page ends between two versions, so it may run over `most` by one push. Being stable, it reads one snapshot.
create function public.sync_pull(account uuid, since bigint, most integer) returns json
language plpgsql stable security definer set search_path = '' set extra_float_digits = 1 as $$
declare
  page constant integer := least(greatest(most, 1), 2000);
  head constant bigint := coalesce((select version from private.sync_counters where owner_id = account), 0);
  upto bigint;
begin
  perform private.require_account(account);

  upto := coalesce((
    (select version from public.saved_places where owner_id = account and version > since order by 1 limit page)
    union all
    (select version from public.reviews where owner_id = account and version > since order by 1 limit page)
    union all
    (select version from public.photos where owner_id = account and version > since order by 1 limit page)
    union all
    (select version from public.lists where owner_id = account and version > since order by 1 limit page)
    union all
    (select version from public.list_entries where owner_id = account and version > since order by 1 limit page)
    order by 1 offset page - 1 limit 1
  ), head);

  return json_build_object(
    'rows', json_build_object(
      'places', (select json_agg(held) from public.saved_places held
        where owner_id = account and version > since and version <= upto),
      'reviews', (select json_agg(held) from public.reviews held
        where owner_id = account and version > since and version <= upto),
      'photos', (select json_agg(held) from public.photos held
        where owner_id = account and version > since and version <= upto),
      'lists', (select json_agg(held) from public.lists held
        where owner_id = account and version > since and version <= upto),
      'listEntries', (select json_agg(held) from public.list_entries held
        where owner_id = account and version > since and version <= upto)
    ),
    'previous', since, 'version', upto, 'more', upto < head,
    'leftovers', array(select name from private.leftovers(account) limit 1000),
    'now', round(extract(epoch from clock_timestamp()) * 1000)
  );
end $$;

-- Finishing an upload is not an edit: other phones pull the row again, but its stamp stays. Returns the row as it
-- then stands, which has no key if the photo has moved on to another picture or an object is missing.
create function public.finish_upload(account uuid, photo uuid, picture uuid, width integer, height integer) returns json
language plpgsql security definer set search_path = '' as $$
declare
  previous constant bigint := private.lock_counter(account);
  key constant text := private.photo_key(account, photo, picture);
  finished boolean;
begin
  update public.photos set
    remote_key = key, width = finish_upload.width, height = finish_upload.height, version = previous + 1,
    sweep_until = case when past_pictures <> '{}' then now() + interval '1 hour' end
  where owner_id = account and id = photo and picture_id = picture and remote_key is null
    and 2 = (
      select count(*) from storage.objects where bucket_id = 'photos' and name = any (private.object_names(key))
    );
  finished := found;
  update private.sync_counters set version = previous + 1 where owner_id = account and finished;

  return json_build_object(
    'rows', json_build_object(
      'photos', (select json_agg(held) from public.photos held where owner_id = account and id = photo)
    ),
    'previous', previous, 'version', previous + finished::integer,
    'leftovers', array(select name from private.leftovers(account) limit 1000),
    'now', round(extract(epoch from clock_timestamp()) * 1000)
  );
end $$;

revoke all on function
  private.require_account, private.lock_counter, private.leftovers, public.sync_pull, public.finish_upload
  from public, anon;
grant execute on function public.sync_pull, public.finish_upload to authenticated;
