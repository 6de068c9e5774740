import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { Recipient } from '@/lib/inbox/recipients';
import type { Offer } from '@/lib/inbox/sending';
import { placesInWords } from '@/lib/inbox/wording';
import { radius, space, themedStyles } from '@/theme';
import { PlaceHeading } from './PlaceHeading';

interface Props {
  offer: Offer;
  chosen: Recipient[];
}

/** The card as friends will see it, and what of the user's own it gives away. */
export function OfferPreview({ offer, chosen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { places, review } = offer;
  const coverShows =
    review?.audience === 'followers' && (chosen.length === 0 || chosen.some(({ followsMe }) => followsMe));
  const hasOwnPlace = places.some(({ source, sharedBy }) => source !== 'provider' && sharedBy === null);
  const reach = [review && t(`inbox.send.reach.${review.audience}`), hasOwnPlace && t('inbox.send.reach.ownPlace')]
    .filter(Boolean)
    .join(' ');
  return (
    <View style={styles.preview}>
      <PlaceHeading
        compact
        lead={t('inbox.send.preview')}
        name={placesInWords(places)}
        category={places[0].category}
        cover={coverShows ? review.cover : null}
        verdict={review?.verdict ?? null}
        details={places.length > 1 ? places.map(({ name }) => name).join(', ') : (review?.dish ?? places[0].address)}
      />
      {reach ? (
        <View style={styles.reach}>
          <Icon name="eye-outline" size={16} color="fgQuiet" />
          <Txt variant="caption" style={styles.words}>
            {reach}
          </Txt>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  preview: { gap: 10, padding: space.wide, borderRadius: radius.field, backgroundColor: c.inset },
  reach: { flexDirection: 'row', gap: 6 },
  words: { flex: 1 },
}));
