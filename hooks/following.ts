import type { Person } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { block, follow, removeFollower, unblock, unfollow } from '@/lib/people/follows';
import { t } from '@/locales';
import { confirm, snack } from '@/stores/promptStore';
import { offerPushes } from './offerPushes';

export async function followPerson(person: Person): Promise<void> {
  await follow(services(), person);
  void offerPushes();
}

export async function unfollowPerson(person: Person): Promise<void> {
  await unfollow(services(), person);
  snack(t('people.unfollowed', { name: person.displayName }), () => follow(services(), person));
}

function confirmParting(step: 'remove' | 'block', { displayName: name }: Person): Promise<boolean> {
  return confirm({
    title: t(`people.${step}.title`, { name }),
    body: t(`people.${step}.body`),
    action: t(`people.${step}.action`),
    danger: true,
  });
}

export async function removeFromFollowers(person: Person): Promise<void> {
  if (!(await confirmParting('remove', person))) return;
  await removeFollower(services(), person);
  snack(t('people.remove.done', { name: person.displayName }));
}

export async function blockPerson(person: Person): Promise<void> {
  if (!(await confirmParting('block', person))) return;
  await block(services(), person);
  snack(t('people.block.done', { name: person.displayName }));
}

export async function unblockPerson(person: Person): Promise<void> {
  await unblock(services(), person);
  snack(t('people.unblocked', { name: person.displayName }));
}
