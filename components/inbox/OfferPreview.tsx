import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { Recipient } from '@/lib/inbox/recipients';
import type { Offer } from '@/lib/inbox/sending';
import { namesInWords, placesInWords } from '@/lib/inbox/wording';
import { t } from '@/locales';
import { radius, space, themedStyles } from '@/theme';
import { PlaceHeading } from './PlaceHeading';

interface Props {
  offer: Offer;
  chosen: Recipient[];
}

function reachInWords({ review }: Offer, outsiders: Recipient[]): string | null {
  if (!review) return null;
  if (review.audience === 'private') return t('inbox.send.reach.onlyMe');
  if (outsiders.length === 0) return t('inbox.send.reach.followers');
  return t('inbox.send.reach.outsiders', { names: namesInWords(outsiders), count: outsiders.length });
}

/** The card as friends will see it, and what of the user's own it gives away. */
export function OfferPreview({ offer, chosen }: Props) {
  const styles = useStyles();
  const { places, review } = offer;
  const outsiders = chosen.filter(({ followsMe }) => !followsMe);
  const coverShows = review?.audience === 'followers' && (chosen.length === 0 || outsiders.length < chosen.length);
  const hasOwnPlace = places.some(({ source, sharedBy }) => source !== 'provider' && sharedBy === null);
  const reach = [reachInWords(offer, outsiders), hasOwnPlace && t('inbox.send.reach.ownPlace')]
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
