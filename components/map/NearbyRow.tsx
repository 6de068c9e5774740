import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenBadge } from '@/components/places/OpenBadge';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { Thumbnail } from '@/components/wall/Thumbnail';
import { openPlace } from '@/hooks/openPlace';
import type { NearbyPlace } from '@/lib/map/nearby';
import { standingInWords } from '@/lib/map/wording';
import { formatDistance } from '@/lib/places/distance';
import { space } from '@/theme';
import { pinLook } from './pinLook';

export const NearbyRow = memo(function NearbyRow({ summary, find, verdict, metres }: NearbyPlace) {
  const { place, cover } = summary;
  const look = pinLook({ ...summary, verdict });
  return (
    <Card onPress={() => openPlace(place.id)} style={styles.card}>
      <Thumbnail photo={cover} size={52} {...look} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt variant="row" numberOfLines={2} style={styles.words}>
            {place.name}
          </Txt>
          <Txt variant="chip">{formatDistance(metres)}</Txt>
        </View>
        <View style={styles.line}>
          <Txt variant="caption" color={look.color} numberOfLines={3} style={styles.words}>
            {standingInWords(summary, find)}
          </Txt>
          <OpenBadge place={place} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.wide, padding: space.wide },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.gap },
});
