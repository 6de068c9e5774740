import { blockPerson, removeFromFollowers, unblockPerson, unfollowPerson } from '@/hooks/following';
import type { Person } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { readFriend } from '@/lib/people/follows';
import { t } from '@/locales';
import { openSheet, showMenu, snack } from '@/stores/promptStore';
import { ReportForm } from './ReportForm';

async function report(title: string, personId: string, reviewId?: string) {
  const sent = await openSheet<true>({
    title,
    scroll: false,
    render: (close) => <ReportForm personId={personId} reviewId={reviewId} onSent={() => close(true)} />,
  });
  if (sent) snack(t('people.report.sent'));
}

/** What can be done about someone. With `reviewId`, a report is about that meal of theirs. */
export async function showPersonMenu(person: Person, reviewId?: string): Promise<void> {
  const ties = await readFriend(services().db, person.id);
  const reportLabel = t(reviewId ? 'people.report.review' : 'people.report.person');
  await showMenu(person.displayName, [
    ties?.following && { label: t('people.unfollow'), icon: 'remove-circle', run: () => unfollowPerson(person) },
    ties?.followsMe && {
      label: t('people.remove.action'),
      icon: 'person-remove',
      run: () => removeFromFollowers(person),
    },
    { label: reportLabel, icon: 'flag', run: () => report(reportLabel, person.id, reviewId) },
    ties?.blocked
      ? { label: t('people.steps.unblock.label'), icon: 'lock-open', run: () => unblockPerson(person) }
      : { label: t('people.block.action'), icon: 'ban', kind: 'danger', run: () => blockPerson(person) },
  ]);
}
