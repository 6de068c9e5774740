import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenBadge } from '@/components/places/OpenBadge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { openPlace } from '@/hooks/openPlace';
import type { NearbyPlace } from '@/lib/map/nearby';
import { standingInWords } from '@/lib/map/wording';
import { formatDistance } from '@/lib/places/distance';
import { space } from '@/theme';
import { pinLook } from './pinLook';
import { PlaceThumb } from './PlaceThumb';

export const NearbyRow = memo(function NearbyRow({ summary, find, verdict, metres }: NearbyPlace) {
  const { place, cover } = summary;
  return (
    <Card flush>
      <Row
        title={place.name}
        caption={standingInWords(summary, find)}
        leading={<PlaceThumb cover={cover} size={52} {...pinLook({ ...summary, verdict })} />}
        trailing={
          <View style={styles.facts}>
            <Txt variant="button">{formatDistance(metres)}</Txt>
            <OpenBadge place={place} />
          </View>
        }
        onPress={() => openPlace(place.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-end', gap: space.tight },
});
