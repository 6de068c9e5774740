import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { openReview } from '@/hooks/openReview';
import type { Recommendation } from '@/lib/inbox/items';
import { radius, sizes, space, themedStyles } from '@/theme';

interface Props {
  recommendation: Recommendation;
  /** With the sender's face, name and verdict, where nothing above has given them. */
  named: boolean;
}

/** What one friend said of a place. It opens their review, if the user may read that. */
export function Voice({ recommendation: { from, message, verdict, dish, review }, named }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!named && !message && !dish && !review) return null;

  const content = (
    <>
      <View style={styles.words}>
        {named && (
          <View style={styles.sender}>
            <Avatar person={from} size={26} />
            <Txt variant="row" numberOfLines={1} style={styles.name}>
              {from.displayName}
            </Txt>
            {verdict && <VerdictBadge verdict={verdict} />}
          </View>
        )}
        {message ? <Txt>{t('inbox.card.quote', { message })}</Txt> : null}
        {dish || review ? (
          <Txt variant="caption">{dish ? t('inbox.card.had', { dish }) : t('inbox.card.theirReview')}</Txt>
        ) : null}
      </View>
      {review && <Icon name="chevron-forward" size={18} color="fgQuiet" />}
    </>
  );
  const look = [styles.voice, named && styles.well];
  if (!review) return <View style={look}>{content}</View>;
  return (
    <Tap role="link" onPress={() => openReview(review.id)} style={[look, styles.target]}>
      {content}
    </Tap>
  );
}

const useStyles = themedStyles((c) => ({
  voice: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  well: { padding: 10, borderRadius: radius.field, backgroundColor: c.inset },
  target: { minHeight: sizes.touch },
  words: { flex: 1, gap: space.tight },
  sender: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  name: { flexShrink: 1 },
}));
