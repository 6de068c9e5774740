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
import { InboxList } from './InboxList';

const MOST_COUNTED = 99;

export function InboxPage() {
  const { t } = useTranslation();
  const view = useInbox();
  const { inbox, refresh } = view;
  const unread = useUnreadCount();
  const [reload, reloading] = useAction(refresh.reload);
  const [readAll] = useAction(() => markAllRead(services()));

  function caption() {
    if (unread > 0) return t('inbox.new', { number: unread > MOST_COUNTED ? `${MOST_COUNTED}+` : unread });
    return inbox.data?.fetched ? t('inbox.nothingNew') : undefined;
  }

  return (
    <TabPage
      title={t('common.tabs.inbox')}
      caption={caption()}
      actions={
        <>
          <IconButton icon="refresh" label={t('common.refresh')} busy={reloading} onPress={reload} />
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
