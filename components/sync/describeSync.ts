import type { IconName } from '@/components/ui/Icon';
import { timeAgo } from '@/lib/base/dates';
import type { SyncReport } from '@/lib/sync/engine';
import { t } from '@/locales';
import type { ColorName } from '@/theme';

interface Description {
  icon: IconName;
  color: ColorName;
  title: string;
  caption: string;
  progress?: { done: number; total: number };
}

function transfer(icon: IconName, title: string, done: number, left: number): Description {
  const progress = { done, total: done + left };
  return { icon, color: 'action', title, caption: t('sync.card.progress', progress), progress };
}

/** The one thing most worth saying about sync just now. */
export function describeSync(
  report: SyncReport,
  done: { uploaded: number; downloaded: number },
  now: Date,
): Description {
  const { failures, obstacle, unsentRows, photosToUpload, photosToDownload, lastSyncedAt } = report;
  if (failures.length > 0) {
    const count = failures.length;
    return {
      icon: 'alert-circle-outline',
      color: 'hazard',
      title: t('sync.card.failed', { count }),
      caption: t('sync.card.failedBody', { count }),
    };
  }
  if (obstacle === 'offline') {
    const caption = t(unsentRows + photosToUpload > 0 ? 'sync.card.offlineWaiting' : 'sync.card.offlineClear');
    return { icon: 'cloud-offline-outline', color: 'highlight', title: t('sync.card.offline'), caption };
  }
  if (obstacle)
    return {
      icon: 'time-outline',
      color: 'highlight',
      title: t('sync.card.trouble'),
      caption: t('sync.card.troubleBody'),
    };
  if (photosToUpload > 0)
    return transfer('cloud-upload-outline', t('sync.card.uploading'), done.uploaded, photosToUpload);
  if (unsentRows > 0 || lastSyncedAt === null) {
    const caption = unsentRows > 0 ? t('sync.card.sending', { count: unsentRows }) : t('sync.card.checking');
    return { icon: 'sync-outline', color: 'action', title: t('sync.card.syncing'), caption };
  }
  if (photosToDownload > 0)
    return transfer('cloud-download-outline', t('sync.card.downloading'), done.downloaded, photosToDownload);
  const caption = t('sync.card.checked', { when: timeAgo(lastSyncedAt, now.getTime()) });
  return { icon: 'cloud-done-outline', color: 'action', title: t('sync.card.synced'), caption };
}
