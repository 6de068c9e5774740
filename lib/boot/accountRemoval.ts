import { showJournalOf } from '@/lib/account/aside';
import { endLogin } from '@/lib/account/login';
import { accountsTable, readCurrentAccount } from '@/lib/account/records';
import { releaseJournal } from '@/lib/account/release';
import { closeAccount, fetchStanding } from '@/lib/account/standing';
import { throwIfCancelled, UserError } from '@/lib/base/errors';
import type { TableName } from '@/lib/db/migrations';
import { readById } from '@/lib/db/table';
import { dropUnsent } from '@/lib/inbox/unsent';
import { ensureStarterList } from '@/lib/lists/lists';
import { changePictureFiles } from '@/lib/photos/cleanUp';
import { forgetUnsaved } from '@/lib/photos/editing/opening';
import { PICTURES_FOLDER } from '@/lib/photos/pictures';
import type { Services } from '@/lib/services';
import { withSyncPaused } from '@/lib/sync/control';
import { downloadAllPictures } from '@/lib/sync/downloads';
import { openLink } from '@/lib/sync/link';
import { syncRows } from '@/lib/sync/run';
import { changeAccount } from './accountChange';
import { signOut } from './accountExit';

export type DeletionChoice = 'keepJournal' | 'erasePhone';

/** Removes every journal on the device, set aside or not. What an account has synced stays on the server. */
export async function erasePhone(services: Services): Promise<void> {
  const { db, files, remote } = services;
  if (remote && (await readCurrentAccount(db))) await signOut(services);
  await changePictureFiles(services, async () => {
    await changeAccount(services, async (tx) => {
      for (const { name } of await tx.all<{ name: TableName }>(`SELECT name FROM sqlite_master WHERE type = 'table'`)) {
        await tx.run(`DELETE FROM ${name}`);
        tx.touch(name);
      }
      await ensureStarterList(tx);
    });
    await files.remove(await files.list(PICTURES_FOLDER));
  });
  await forgetUnsaved(services);
  // Deleted text stays in the file's free pages until it is rebuilt.
  await db.all('VACUUM');
}

/** The device's side of a deletion, whichever device asked for it. */
export async function forgetDeletedAccount(services: Services, id: string): Promise<void> {
  const account = await readById(services.db, accountsTable, id);
  await changeAccount(services, async (tx) => {
    if (!(await readById(tx, accountsTable, id))) return;
    if (account?.handle) {
      await showJournalOf(tx, id);
      await releaseJournal(tx, services.files, id);
    }
    await dropUnsent(tx, id);
    await tx.run('DELETE FROM accounts WHERE id = ?', [id]);
    tx.touch('accounts');
  });
  if (account?.hasLogin) await endLogin(services);
}

interface Progress {
  onProgress?(done: number, total: number): void;
  signal?: AbortSignal;
}

async function downloadJournal(services: Services, { onProgress, signal }: Progress): Promise<void> {
  const link = openLink(services);
  try {
    if (link) await syncRows(link);
    await downloadAllPictures(services, onProgress, signal);
  } catch (cause) {
    throwIfCancelled(signal);
    throw new UserError('account.delete.downloadFailed', {}, { cause });
  }
}

/** Safe to run again after any failure. A journal that is kept is whole on this device before anything is deleted. */
export async function deleteAccount(
  services: Services,
  choice: DeletionChoice,
  progress: Progress = {},
): Promise<void> {
  const account = await readCurrentAccount(services.db);
  if (!account) throw new UserError('account.signOut.lapsed');
  const standing = await fetchStanding(services, account.id);
  if (standing === 'open' && choice === 'keepJournal') await downloadJournal(services, progress);
  throwIfCancelled(progress.signal);

  await withSyncPaused(services, async () => {
    await closeAccount(services, account.id).catch((cause) => {
      throw new UserError('account.delete.interrupted', {}, { cause });
    });
    await (choice === 'erasePhone' ? erasePhone(services) : forgetDeletedAccount(services, account.id));
  });
}
