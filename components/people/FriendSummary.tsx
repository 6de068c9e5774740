import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import type { ProfileCounts } from '@/lib/people/profiles';
import type { Friend } from '@/lib/people/tables';
import { space } from '@/theme';
import { Counts } from './Counts';
import { FollowButton } from './FollowButton';

interface Props {
  friend: Friend;
  counts?: ProfileCounts | null;
}

const FOR_ANYONE = ['followers', 'following'] as const;
const FOR_FOLLOWERS = ['meals', 'gems', ...FOR_ANYONE] as const;

export function FriendSummary({ friend, counts }: Props) {
  const { t } = useTranslation();
  const counted = friend.following ? FOR_FOLLOWERS : FOR_ANYONE;
  return (
    <View style={styles.summary}>
      <View style={styles.person}>
        <Avatar ring person={friend} size={64} />
        <View style={styles.words}>
          <Txt variant="subtitle" role="heading" aria-level={2} numberOfLines={3}>
            {friend.displayName}
          </Txt>
          <View style={styles.line}>
            <Txt color="fgQuiet">{t('people.handle', { handle: friend.handle })}</Txt>
            {friend.followsMe && <Badge color="fgQuiet" label={t('people.followsYou')} />}
          </View>
        </View>
      </View>
      {!friend.blocked && (
        <Card flush>
          <Counts cells={counted.map((name) => ({ label: t(`people.counts.${name}`), count: counts?.[name] }))} />
        </Card>
      )}
      <FollowButton large person={friend} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.wide },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.wide, paddingVertical: space.tight },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap, rowGap: space.tight },
});
