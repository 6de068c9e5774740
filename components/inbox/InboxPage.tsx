import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Strip } from '@/components/ui/Strip';
import { TabPage } from '@/components/ui/TabPage';
import { useAction } from '@/hooks/useAction';
import { useInbox } from '@/hooks/useInbox';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { isUnreachable } from '@/lib/base/errors';
import { services } from '@/lib/boot/services';
import { markAllRead } from '@/lib/inbox/marks';
import { unreadInWords } from '@/lib/inbox/wording';
import { InboxList } from './InboxList';
import { RefreshButton } from './RefreshButton';

export function InboxPage() {
  const { t } = useTranslation();
  const view = useInbox();
  const { inbox, refresh } = view;
  const unread = useUnreadCount();
  const [readAll] = useAction(() => markAllRead(services()));

  return (
    <TabPage
      title={t('common.tabs.inbox')}
      caption={unreadInWords(unread) ?? (inbox.data?.fetched ? t('inbox.nothingNew') : undefined)}
      actions={
        <>
          <RefreshButton onRefresh={refresh.reload} />
          <IconButton icon="checkmark-done" label={t('inbox.markAllRead')} disabled={unread === 0} onPress={readAll} />
        </>
      }
    >
      {inbox.data?.fetched && refresh.error ? (
        <Strip text={isUnreachable(refresh.error) ? undefined : t('inbox.stale')} />
      ) : null}
      <InboxList {...view} />
    </TabPage>
  );
}
