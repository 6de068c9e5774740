import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Toolbar } from '@/components/ui/Toolbar';
import { Txt } from '@/components/ui/Txt';
import { useFetched } from '@/hooks/useFetched';
import { useLive } from '@/hooks/useLive';
import { readCircle, refreshFriends, type Circle } from '@/lib/people/follows';
import type { Friend } from '@/lib/people/tables';
import { useAccountStore } from '@/stores/accountStore';
import { space } from '@/theme';
import { FindFriendsButton } from './FindFriendsButton';
import { FollowButton } from './FollowButton';
import { showPersonMenu } from './personMenu';
import { PersonRow } from './PersonRow';
import { StaleStrip } from './StaleStrip';

interface Props {
  circle: Circle;
}

const WORTH_SEARCHING = 8;

function FriendCard({ friend }: { friend: Friend }) {
  const { t } = useTranslation();
  const action = (
    <>
      {!friend.following && <FollowButton person={friend} />}
      <IconButton
        bare
        icon="ellipsis-vertical"
        color="fgQuiet"
        label={t('people.moreAbout', { name: friend.displayName })}
        onPress={() => showPersonMenu(friend)}
        style={styles.more}
      />
    </>
  );
  return (
    <Card flush>
      <PersonRow brief person={friend} action={action} />
    </Card>
  );
}

export function FriendList({ circle }: Props) {
  const { t } = useTranslation();
  const handle = useAccountStore(({ me }) => me?.handle);
  const [typed, setTyped] = useState<string>();
  const live = useLive(readCircle, ['friends'], circle, typed);
  const { error, reload } = useFetched(refreshFriends);
  const lacking = typed ? 'noMatch' : circle;

  return (
    <>
      <StaleStrip error={error} onRetry={reload} />
      {(typed !== undefined || (live.data?.length ?? 0) > WORTH_SEARCHING) && (
        <Toolbar>
          <SearchField label={t('people.lists.search')} value={typed ?? ''} onChangeText={setTyped} />
        </Toolbar>
      )}
      <Loaded padded live={live}>
        {(friends) => (
          <PagedList
            data={friends}
            renderItem={({ item }) => <FriendCard friend={item} />}
            onRefresh={reload}
            ListEmptyComponent={
              <Notice
                icon={circle === 'blocked' ? 'shield-checkmark' : 'people'}
                title={t(`people.lists.${lacking}.title`)}
                body={t(`people.lists.${lacking}.body`, { handle })}
              >
                {circle !== 'blocked' && <FindFriendsButton />}
              </Notice>
            }
            ListFooterComponent={
              friends.length > 0 && circle !== 'following' ? (
                <Txt center variant="caption" style={styles.footnote}>
                  {t(circle === 'blocked' ? 'people.blocked.about' : 'people.immediate')}
                </Txt>
              ) : null
            }
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  more: { marginHorizontal: -space.wide },
  footnote: { paddingTop: space.section },
});
