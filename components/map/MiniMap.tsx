import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Tap } from '@/components/ui/Tap';
import { useLive } from '@/hooks/useLive';
import type { PlaceFacts } from '@/lib/base/types';
import { panBy, project } from '@/lib/map/camera';
import { PIN } from '@/lib/map/labels';
import { closeOn } from '@/lib/map/views';
import { pinOf } from '@/lib/places/distance';
import { readPlaceSummaries, SUMMARY_TABLES } from '@/lib/reviews/placeSummaries';
import { space } from '@/theme';
import { Anchored } from './Anchored';
import { MapView } from './MapView';
import { pinLook } from './pinLook';
import { PinShape } from './PinShape';

interface Props {
  place: PlaceFacts;
}

/** Where a place is, leading to the full map. Nothing for a place with no pin. */
export function MiniMap({ place }: Props) {
  const { t } = useTranslation();
  const summary = useLive(readPlaceSummaries, SUMMARY_TABLES, { ids: [place.id] }).data?.at(0);
  const pin = pinOf(place);
  if (!pin) return null;
  return (
    <Card flush>
      <MapView
        still
        key={`${pin.lat}/${pin.lng}`}
        startAt={() => panBy(closeOn(pin), 0, PIN.height / 2)}
        style={styles.map}
      >
        {() => (
          <Anchored {...project(pin)} {...PIN} foot={PIN.height}>
            <PinShape large {...pinLook({ verdict: null, lists: [], ...summary, place })} />
          </Anchored>
        )}
      </MapView>
      <Tap
        label={t('map.showPlace')}
        onPress={() => router.push({ pathname: '/map', params: { place: place.id } })}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <IconDisc name="expand" size={32} />
      </Tap>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 150, pointerEvents: 'none' },
  overlay: { alignItems: 'flex-end', padding: space.wide },
});
