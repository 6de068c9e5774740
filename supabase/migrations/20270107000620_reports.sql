-- Only the operator reads this table. docs/friends.md says how to work through it.
create table public.reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references public.users on delete cascade,
  person_id uuid not null references public.users on delete cascade,
  -- Null when the report is about the person.
  review_id uuid references public.reviews on delete cascade,
  reason text not null check (reason in ('spam', 'abuse', 'explicit', 'impersonation', 'other')),
  details text not null check (char_length(details) <= 500),
  created_at timestamptz not null default now(),
  handled_at timestamptz,
  check (reporter_id <> person_id)
);
create unique index reports_open on public.reports (reporter_id, person_id, review_id) nulls not distinct
  where handled_at is null;
create index reports_by_reporter on public.reports (reporter_id, created_at);
create index reports_by_person on public.reports (person_id);
create index reports_by_review on public.reports (review_id);

alter table public.reports enable row level security;
grant all on public.reports to service_role;

-- A person can be reported after a block too. Reporting the same thing again updates the report that is still open.
create function public.file_report(person uuid, why text, words text, review uuid default null) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me constant uuid := private.caller();
begin
  if person = me or not exists (select from public.users where id = person) then
    raise exception 'person_unavailable';
  elsif review is not null and not exists (
    select from public.reviews where id = review and owner_id = person and private.can_read_review(me, id)
  ) then
    raise exception 'review_unavailable';
  elsif (select count(*) from public.reports where reporter_id = me and created_at > now() - interval '1 day') >= 20 then
    raise exception 'too_many_reports';
  end if;

  insert into public.reports (reporter_id, person_id, review_id, reason, details) values (me, person, review, why, words)
  on conflict (reporter_id, person_id, review_id) where handled_at is null do update set reason = why, details = words;
end $$;

revoke all on function public.file_report from public, anon;
grant execute on function public.file_report to authenticated;
