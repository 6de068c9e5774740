import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/shell/Missing';
import { IconButton } from '@/components/ui/IconButton';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { VerdictChips } from '@/components/ui/VerdictChips';
import { useFromFriends } from '@/hooks/useFromFriends';
import { useLive } from '@/hooks/useLive';
import type { VerdictFilter } from '@/lib/base/types';
import { readFriend } from '@/lib/people/follows';
import { fetchProfile } from '@/lib/people/profiles';
import { FriendSummary } from './FriendSummary';
import { showPersonMenu } from './personMenu';
import { StaleStrip } from './StaleStrip';
import { WallList } from './WallList';

interface Props {
  id: string;
}

export function FriendProfile({ id }: Props) {
  const { t } = useTranslation();
  const [verdict, setVerdict] = useState<VerdictFilter>('all');
  const kept = useLive(readFriend, ['friends'], id).data;
  const { data: profile, error, reload } = useFromFriends(fetchProfile, id);
  const title = t('people.profile.title');
  if (profile === null) return <Missing title={t('people.profile.goneTitle')} body={t('people.profile.goneBody')} />;

  return (
    <LoadedPage title={title} live={{ data: kept ?? profile, error, reload }}>
      {(friend) => {
        const summary = <FriendSummary friend={friend} counts={profile?.counts} />;
        const closed = friend.blocked ? 'blocked' : 'locked';
        return (
          <Page
            title={title}
            scroll={false}
            actions={
              <IconButton
                bare
                icon="ellipsis-horizontal"
                label={t('common.more')}
                onPress={() => showPersonMenu(friend)}
              />
            }
          >
            {friend.following ? (
              <WallList
                query={{ authorId: id, verdict }}
                onRefresh={reload}
                header={
                  <>
                    {summary}
                    <VerdictChips value={verdict} onChange={setVerdict} />
                  </>
                }
              />
            ) : (
              <Scroller onRefresh={reload}>
                {summary}
                <StaleStrip inset error={error} onRetry={reload} />
                <Notice
                  icon={friend.blocked ? 'ban' : 'lock-closed'}
                  color="highlight"
                  title={t(`people.profile.${closed}Title`)}
                  body={t(`people.profile.${closed}Body`)}
                />
              </Scroller>
            )}
          </Page>
        );
      }}
    </LoadedPage>
  );
}
