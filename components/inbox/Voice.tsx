import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { openReview } from '@/hooks/openReview';
import type { Recommendation } from '@/lib/inbox/items';
import { radius, space, themedStyles } from '@/theme';
import { SenderButton } from './SenderButton';

interface Props {
  recommendation: Recommendation;
  /** With the sender's name and verdict, where nothing above has given them. */
  named: boolean;
}

/** What one friend said of a place. Their face opens their profile, and their words open a review that may be read. */
export function Voice({ recommendation: { from, message, verdict, dish, review }, named }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const caption = dish ? t('inbox.card.had', { dish }) : review && t('inbox.card.theirReview');

  const words = (
    <View style={styles.words}>
      {named && (
        <View style={styles.sender}>
          <Txt variant="row" numberOfLines={1} style={styles.name}>
            {from.displayName}
          </Txt>
          {verdict && <VerdictBadge verdict={verdict} />}
        </View>
      )}
      {message ? <Txt color="fgStrong">{t('inbox.card.quote', { message })}</Txt> : null}
      {caption && <Txt variant="caption">{caption}</Txt>}
    </View>
  );

  return (
    <View style={styles.well}>
      <SenderButton person={from} />
      {review ? (
        <Tap role="link" onPress={() => openReview(review.id)} style={styles.link}>
          {words}
          <Icon name="chevron-forward" size={16} color="fgQuiet" />
        </Tap>
      ) : (
        words
      )}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  well: {
    flexDirection: 'row',
    gap: 2,
    padding: space.tight,
    paddingRight: space.gap,
    borderRadius: radius.field,
    backgroundColor: c.inset,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  words: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: 5 },
  sender: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap },
  name: { maxWidth: '100%' },
}));
