import { readAccounts } from '@/lib/account/records';
import type { AskToShare } from '@/lib/boot/accountEntry';
import { signOut } from '@/lib/boot/accountExit';
import { erasePhone } from '@/lib/boot/accountRemoval';
import { emptyCaches } from '@/lib/boot/leftovers';
import { services } from '@/lib/boot/services';
import { isAllSynced } from '@/lib/sync/status';
import { t } from '@/locales';
import { ask, confirm, showError, snack, type Choice } from '@/stores/promptStore';

/** Dismissing the sheet shares nothing. */
export const askToShare: AskToShare = async (count) =>
  (await ask({
    title: t('account.backlog.title', { count }),
    body: t('account.backlog.body'),
    choices: [
      { label: t('account.backlog.keep'), value: false, icon: 'lock-closed' },
      { label: t('account.backlog.share'), value: true, icon: 'people', kind: 'outline' },
    ],
    dismissLabel: null,
  })) ?? false;

export async function offerSignOut(): Promise<void> {
  const synced = await isAllSynced(services());
  const choices: Choice<{ removeJournal: boolean }>[] = [
    { label: t('account.signOut.action'), value: { removeJournal: false } },
  ];
  if (synced) choices.push({ label: t('account.signOut.andRemove'), value: { removeJournal: true }, kind: 'danger' });
  const body = services().identity.accountId
    ? t(synced ? 'account.signOut.synced' : 'account.signOut.unsynced')
    : undefined;
  const choice = await ask({ title: t('account.signOut.title'), body, choices });
  if (!choice) return;
  await signOut(services(), choice);
  snack(t('account.signOut.done'));
}

/** Adds whose journals are set aside on this phone, since erasing takes those too and no screen shows them. */
export async function withOthersNamed(warning: string): Promise<string> {
  const others = (await readAccounts(services().db)).filter(({ handle, ownsJournal }) => handle && !ownsJournal);
  const handles = others.map(({ handle }) => `@${handle}`).join(', ');
  return handles ? `${warning} ${t('account.erase.othersToo', { handles })}` : warning;
}

export async function offerErase(): Promise<void> {
  const body = await withOthersNamed(t('account.erase.body'));
  if (!(await confirm({ title: t('account.erase.title'), body, action: t('account.erase.confirm'), danger: true })))
    return;
  await erasePhone(services());
  emptyCaches();
  snack(t('account.erase.done'));
}

/** For a deletion that this phone learns of afterwards. It erases nothing unasked. */
export async function announceDeletionElsewhere(): Promise<void> {
  const erase = await confirm({
    title: t('account.delete.doneTitle'),
    body: t('account.delete.done.keepJournal'),
    action: t('account.erase.action'),
    danger: true,
    dismissLabel: t('account.delete.keep'),
  });
  if (erase) await offerErase().catch(showError);
}
