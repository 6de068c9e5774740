import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeIcon } from '@/components/places/placeIcon';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { Thumbnail } from '@/components/wall/Thumbnail';
import type { PhotoRef, Verdict } from '@/lib/base/types';
import { space } from '@/theme';

interface Props {
  /** The line above the name, such as "Mara recommends". */
  lead: string;
  name: string;
  category: string | null;
  cover: PhotoRef | null;
  verdict: Verdict | null;
  details: string | null;
  compact?: boolean;
  /** At the end of the lead. */
  mark?: ReactNode;
}

/** The top of a recommendation, the same for whoever sends it and whoever gets it. */
export function PlaceHeading({ lead, name, category, cover, verdict, details, compact, mark }: Props) {
  return (
    <View style={styles.heading}>
      <Thumbnail photo={cover} icon={placeIcon(category)} color="highlight" size={compact ? 64 : 76} />
      <View style={styles.words}>
        <View style={styles.lead}>
          <Txt variant="caption" numberOfLines={2} style={styles.fill}>
            {lead}
          </Txt>
          {mark}
        </View>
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
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gap,
    rowGap: 3,
    paddingTop: 2,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
