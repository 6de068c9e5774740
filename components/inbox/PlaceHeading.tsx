import { StyleSheet, View } from 'react-native';
import { placeIcon } from '@/components/places/placeIcon';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { Thumbnail } from '@/components/wall/Thumbnail';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { PhotoRef, Verdict } from '@/lib/base/types';
import { space } from '@/theme';
import { UnreadDot } from './UnreadDot';

interface Props {
  /** The line above the name, such as "Mara recommends". */
  lead: string;
  name: string;
  category: string | null;
  cover: PhotoRef | null;
  verdict: Verdict | null;
  details: string | null;
  compact?: boolean;
  unread?: boolean;
}

/** The top of a recommendation, the same for whoever sends it and whoever gets it. */
export function PlaceHeading({ lead, name, category, cover, verdict, details, compact, unread }: Props) {
  const { isNarrow } = useScreenSize();
  return (
    <View style={styles.heading}>
      <View>
        <Thumbnail photo={cover} icon={placeIcon(category)} color="highlight" size={compact || isNarrow ? 64 : 76} />
        {unread && <UnreadDot on="square" />}
      </View>
      <View style={styles.words}>
        <Txt variant="caption" numberOfLines={3}>
          {lead}
        </Txt>
        <Txt variant="heading" numberOfLines={compact ? 1 : 2}>
          {name}
        </Txt>
        <View style={styles.details}>
          {verdict && <VerdictBadge verdict={verdict} />}
          {details ? (
            <Txt variant="caption" numberOfLines={2} style={styles.shrink}>
              {details}
            </Txt>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.wide },
  words: { flex: 1, justifyContent: 'center', gap: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gap,
    rowGap: 3,
    paddingTop: 2,
  },
  shrink: { flexShrink: 1 },
});
