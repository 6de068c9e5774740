-- Table constraints, tested as the table owner so that neither a policy nor sync_push rejects the row first.
begin;
select plan(7);

insert into auth.users (id, email) values
  ('00000000-0000-4000-8000-00000000000a', 'owner@constraints.example'),
  ('00000000-0000-4000-8000-00000000000b', 'other@constraints.example');

insert into public.reviews (id, owner_id, place_id, dish, visited_on, created_at) values (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-00000000000a', gen_random_uuid(), 'Pho', '2027-01-01', 0
);

create temporary view test_review as select * from public.reviews where id = '00000000-0000-4000-8000-000000000001';

select lives_ok(
  $$ update test_review set dish = repeat('x', 120), note = repeat('x', 2000) $$,
  'a review accepts a dish and a note at their maximum lengths'
);

select throws_like(
  $$ update test_review set dish = repeat('x', 121) $$,
  '%"review_dish"%',
  'a review rejects a dish of 121 characters'
);

select throws_like(
  $$ update test_review set note = repeat('x', 2001) $$,
  '%"review_note"%',
  'a review rejects a note of 2,001 characters'
);

select throws_like(
  'update test_review set published = true',
  '%"review_verdict"%',
  'a review cannot be published without a verdict'
);

select throws_like(
  'update test_review set deleted_at = 1',
  '%"review_whole_or_purged"%',
  'a review tombstone cannot retain its content'
);

select throws_like(
  $$
    insert into public.photos (owner_id, id, review_id, position, picture_id)
    select '00000000-0000-4000-8000-00000000000b', gen_random_uuid(), id, 0, gen_random_uuid() from test_review
  $$,
  '%"photo_review"%',
  'a photo cannot reference a review with a different owner_id'
);

select throws_like(
  $$
    insert into public.photos (owner_id, id, review_id, position, picture_id, remote_key)
    select owner_id, gen_random_uuid(), id, 0, gen_random_uuid(), '00000000-0000-4000-8000-00000000000b/photo.jpg'
    from test_review
  $$,
  '%"photo_own_key"%',
  'a photo rejects a remote_key under a different owner_id'
);

select * from finish();
rollback;
