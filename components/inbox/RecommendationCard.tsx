import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { groupBy } from '@/lib/base/collections';
import { timeAgo } from '@/lib/base/dates';
import { dotted } from '@/lib/base/text';
import type { Place } from '@/lib/base/types';
import type { Recommendation } from '@/lib/inbox/items';
import type { PlaceCard } from '@/lib/inbox/sections';
import { withoutRepeats } from '@/lib/inbox/tips';
import { namesInWords } from '@/lib/inbox/wording';
import { distanceLabel } from '@/lib/places/distance';
import { openState } from '@/lib/places/openState';
import { t } from '@/locales';
import { useFix } from '@/stores/positionStore';
import { openCard } from './cardActions';
import { CardFooter } from './CardFooter';
import { PlaceHeading } from './PlaceHeading';
import { SenderButton } from './SenderButton';
import { Voice } from './Voice';

interface Props {
  card: PlaceCard;
  glowing: boolean;
}

const VOICES_AT_FIRST = 3;

function formatSenderLine(recommendations: Recommendation[]): string {
  const senders = Array.from(groupBy(recommendations, ({ from }) => from.id).values(), ([{ from }]) => from);
  const names = namesInWords(senders);
  if (recommendations.every(({ isReply }) => isReply)) return t('inbox.card.tried', { names });
  const isWarning = recommendations.every(({ verdict }) => verdict === 'disappointment');
  return t(isWarning ? 'inbox.card.warns' : 'inbox.card.recommends', { names, count: senders.length });
}

function hoursInWords(place: Place, now: Date): string | null {
  const { open, label } = openState(place, now);
  if (open === null) return null;
  return open ? t('inbox.card.openNow') : label;
}

// Each refresh reads every card afresh, and most have not changed.
const saysTheSame = (before: Props, after: Props) => JSON.stringify(before) === JSON.stringify(after);

export const RecommendationCard = memo(function RecommendationCard({ card, glowing }: Props) {
  const { place, recommendations } = card;
  const now = useNow();
  const fix = useFix();
  const [open] = useAction(() => openCard(card));
  const [heard, setHeard] = useState(VOICES_AT_FIRST);
  const voices = withoutRepeats(recommendations);
  const [newest] = voices;
  const alone = voices.length === 1;
  const wordless = alone && !newest.message && !newest.dish && !newest.review;

  return (
    <Card glowing={glowing ? 'highlight' : undefined}>
      <View style={styles.top}>
        <Tap onPress={open} style={styles.place}>
          <PlaceHeading
            lead={dotted(formatSenderLine(recommendations), timeAgo(newest.createdAt, now.getTime()))}
            name={place.name}
            category={place.category}
            cover={recommendations.find(({ review }) => review?.cover)?.review?.cover ?? null}
            verdict={alone ? newest.verdict : null}
            details={dotted(distanceLabel(place, fix) ?? place.address, hoursInWords(place, now))}
            unread={recommendations.some(({ read }) => !read)}
          />
        </Tap>
        {wordless && <SenderButton person={newest.from} />}
      </View>
      {!wordless &&
        voices.slice(0, heard).map((voice) => <Voice key={voice.id} recommendation={voice} named={!alone} />)}
      {voices.length > heard && (
        <Button
          kind="plain"
          label={t('inbox.card.moreVoices', { more: voices.length - heard })}
          onPress={() => setHeard(Infinity)}
        />
      )}
      <CardFooter card={card} />
    </Card>
  );
}, saysTheSame);

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
});
