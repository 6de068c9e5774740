-- Places, lists and entries are plain last-writer-wins, so each batch is one statement. These return the ids stored.

create function private.merge_places(owner uuid, new_version bigint, sent jsonb) returns setof uuid
language sql set search_path = '' as $$
  insert into public.saved_places as held (
    owner_id, id, provider_id, name, lat, lng, address, category, hours, timezone, closed_permanently, source,
    original, shared_by, deleted_at, updated_at, device_id, version
  )
  select
    owner, id, provider_id, name, lat, lng, address, category, hours, timezone, closed_permanently, source,
    original, shared_by, deleted_at, updated_at, device_id, new_version
  from jsonb_populate_recordset(null::public.saved_places, sent)
  on conflict (owner_id, id) do update set
    provider_id = excluded.provider_id, name = excluded.name, lat = excluded.lat, lng = excluded.lng,
    address = excluded.address, category = excluded.category, hours = excluded.hours, timezone = excluded.timezone,
    closed_permanently = excluded.closed_permanently, source = excluded.source, original = excluded.original,
    shared_by = excluded.shared_by, deleted_at = excluded.deleted_at,
    updated_at = excluded.updated_at, device_id = excluded.device_id, version = excluded.version
  where (excluded.updated_at, excluded.device_id) > (held.updated_at, held.device_id)
  returning id
$$;

create function private.merge_lists(owner uuid, new_version bigint, sent jsonb) returns setof uuid
language sql set search_path = '' as $$
  insert into public.lists as held (owner_id, id, name, icon, position, deleted_at, updated_at, device_id, version)
  select owner, id, name, icon, position, deleted_at, updated_at, device_id, new_version
  from jsonb_populate_recordset(null::public.lists, sent)
  on conflict (owner_id, id) do update set
    name = excluded.name, icon = excluded.icon, position = excluded.position, deleted_at = excluded.deleted_at,
    updated_at = excluded.updated_at, device_id = excluded.device_id, version = excluded.version
  where (excluded.updated_at, excluded.device_id) > (held.updated_at, held.device_id)
  returning id
$$;

create function private.merge_entries(owner uuid, new_version bigint, sent jsonb) returns setof uuid
language sql set search_path = '' as $$
  insert into public.list_entries as held (
    owner_id, id, list_id, place_id, note, tips, added_at, removed_at, updated_at, device_id, version
  )
  select owner, id, list_id, place_id, note, tips, added_at, removed_at, updated_at, device_id, new_version
  from jsonb_populate_recordset(null::public.list_entries, sent)
  on conflict (owner_id, id) do update set
    list_id = excluded.list_id, place_id = excluded.place_id, note = excluded.note, tips = excluded.tips,
    added_at = excluded.added_at, removed_at = excluded.removed_at,
    updated_at = excluded.updated_at, device_id = excluded.device_id, version = excluded.version
  where (excluded.updated_at, excluded.device_id) > (held.updated_at, held.device_id)
  returning id
$$;

revoke all on function private.merge_places, private.merge_lists, private.merge_entries from public;
