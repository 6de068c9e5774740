import { randomUUID } from 'node:crypto';
import { signedOutDevice, signUpDevice } from '@/dev/accounts';
import { addToCatalogue } from '@/dev/catalogue';
import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { setAvatar } from '@/lib/account/avatars';
import { saveEdits } from '@/lib/db/table';
import { placesTable } from '@/lib/db/tables';
import { addToList } from '@/lib/lists/entries';
import { createList } from '@/lib/lists/lists';
import { ownPlace, placeFrom } from '@/lib/places/records';
import { invoke, rpc, unwrap } from '@/lib/remote/calls';
import type { Remote } from '@/lib/remote/client';
import { deleteReview } from '@/lib/reviews/save';
import { openLink } from '@/lib/sync/link';
import { syncOnce, syncRows } from '@/lib/sync/run';

/** The blocked, removed and deleted people all followed the owner once. The deleted one still holds a valid token. */
export const ROLES = ['owner', 'follower', 'stranger', 'blocked', 'removed', 'deleted', 'signedOut'] as const;
export type Role = (typeof ROLES)[number];

const allBut = (...left: Role[]) => ROLES.filter((role) => !left.includes(role));

export const NOBODY: Role[] = [];
export const OWNER: Role[] = ['owner'];
export const FOLLOWER: Role[] = ['follower'];
export const OWNER_AND_FOLLOWER: Role[] = ['owner', 'follower'];
export const ACCOUNTS = allBut('deleted', 'signedOut');
export const UNBLOCKED_ACCOUNTS = allBut('blocked', 'deleted', 'signedOut');
export const ANYONE = allBut();

export interface Actor {
  id: string;
  remote: Remote;
}

export const SPOT = { lat: -54.42, lng: 3.35 };

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** One of everything. Text for the owner alone has "secret" in it, and text that followers may read has "shared". */
export async function setScene() {
  const devices = [];
  while (devices.length < allBut('signedOut').length) devices.push(await signUpDevice());
  const actors = Object.fromEntries([
    ...devices.map(({ person, services }, index) => [ROLES[index], { id: person.id, remote: services.remote }]),
    ['signedOut', { id: randomUUID(), remote: (await signedOutDevice()).services.remote }],
  ]) as Record<Role, Actor>;
  const { owner, follower, blocked, removed, deleted } = actors;
  const { services, person } = devices[0];

  const [listed] = await addToCatalogue([{ name: 'Bouvet Bistro', ...SPOT }]);
  const spot = (name: string) => ownPlace(randomUUID(), { name, pin: SPOT });
  const meal = (words: string, more = {}) =>
    writeMeal(services, { dish: words, note: words, place: spot(words), photos: [words], ...more });
  const meals = {
    shared: await meal('the shared one'),
    corrected: await meal('the shared one', { place: placeFrom(listed) }),
    draft: await meal('a secret draft', { publish: false }),
    onlyMe: await meal('a secret meal', { audience: 'private' }),
    deleted: await meal('a secret regret'),
  };
  await syncOnce(services);
  await deleteReview(services, meals.deleted.id);
  await services.db.write(async (tx) => {
    await saveEdits(tx, placesTable, [
      { ...placeFrom(listed), timezone: 'a secret zone', original: { timezone: null } },
    ]);
    const list = await createList(tx, randomUUID(), { name: 'a secret list', icon: 'star' });
    await addToList(tx, list.id, [
      { place: meals.shared.place, note: 'a secret note' },
      { place: spot('a secret home') },
    ]);
  });
  const unuploaded = await meal('a secret wait', { publish: false });
  await syncRows(openLink(services)!);

  for (const { remote } of [follower, blocked, removed, deleted])
    await rpc(remote, 'follow_person', { person: owner.id });
  await rpc(follower.remote, 'set_reaction', { review: meals.shared.id, choice: 'yum' });
  const tip = spot('a secret tip');
  await invoke(follower.remote, 'recommend', { id: randomUUID(), to: [owner.id], places: [tip] });
  await rpc(owner.remote, 'file_report', { person: blocked.id, why: 'spam', words: 'a secret report' });
  await rpc(owner.remote, 'block_person', { person: blocked.id });
  await rpc(owner.remote, 'remove_follower', { person: removed.id });
  await invoke(deleted.remote, 'delete-account');

  await setAvatar(services, owner.id, Buffer.from('avatar'));
  await invoke(owner.remote, 'set-own-number', { number: '+447700900123' });
  await unwrap(owner.remote.from('notification_prefs').insert({ reaction: false }));
  await serverSql('select keep_push_token($1, $2, $3)', [owner.id, 'ios', `a secret token ${owner.id}`]);
  const [{ avatarKey, inboxItem }] = await serverSql(
    `select avatar_key as "avatarKey", item.id as "inboxItem"
     from users join inbox_items item on user_id = users.id and kind = 'recommendation' where users.id = $1`,
    [owner.id],
  );

  return { ...actors, handle: person.handle, meals: { ...meals, unuploaded }, listed, tip, avatarKey, inboxItem };
}

/** Puts back who follows and blocks whom, and who reacted. */
export async function restoreTies({ owner, follower, blocked, meals }: Scene) {
  await serverSql('delete from blocks where $1 in (blocker_id, blocked_id) and blocked_id <> $2', [
    owner.id,
    blocked.id,
  ]);
  await serverSql('delete from follows where $1 in (follower_id, followee_id) and follower_id <> $2', [
    owner.id,
    follower.id,
  ]);
  await serverSql(
    `with blocking as (insert into blocks values ($1, $3) on conflict do nothing),
       following as (insert into follows values ($2, $1) on conflict do nothing)
     insert into reactions (review_id, user_id, emoji) values ($4, $2, 'yum') on conflict do nothing`,
    [owner.id, follower.id, blocked.id, meals.shared.id],
  );
}

/** The roles for whom `attempt` succeeds, tried one at a time. */
export async function whoCan(scene: Scene, attempt: (actor: Actor, role: Role) => Promise<unknown>) {
  const able: Role[] = [];
  // The owner goes last, so that nobody is refused only because the thing was already done.
  for (const role of [...ROLES].reverse()) if (await attempt(scene[role], role)) able.unshift(role);
  return able;
}

export function expectNoLeak(role: Role, reply: unknown) {
  const seen = `${role} got ${JSON.stringify(reply)}`;
  if (role !== 'owner') expect(seen).not.toContain('a secret');
  if (!OWNER_AND_FOLLOWER.includes(role)) expect(seen).not.toContain('the shared');
}
