import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Txt } from '@/components/ui/Txt';
import { useLive } from '@/hooks/useLive';
import { useLocate } from '@/hooks/useLocate';
import type { Point } from '@/lib/base/geometry';
import type { LatLng } from '@/lib/base/types';
import { nearestCopy, project, unproject } from '@/lib/map/camera';
import { formatCoordinates, parseCoordinates, roundPin } from '@/lib/map/coordinates';
import { readLastPin } from '@/lib/map/pins';
import { closeOn, followPin, homeInOn, overDistrict, WHOLE_WORLD } from '@/lib/map/views';
import { useFix } from '@/stores/positionStore';
import { alpha, radius, space, themedStyles } from '@/theme';
import type { MapHandle } from './MapSurface';
import { MapView } from './MapView';
import { MovablePin } from './MovablePin';

interface Props {
  pin: LatLng | null;
  /** Null when the coordinates are cleared or cannot be read, so that the pin saved is always the pin shown. */
  onChange(pin: LatLng | null): void;
  /** Where to look while there is no pin. Otherwise it is the fix, or else the journal's last pin. */
  near?: LatLng | null;
}

export function PinPicker({ pin, onChange, near }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const map = useRef<MapHandle>(null);
  const fix = useFix();
  const last = useLive(readLastPin, []);
  const settled = last.data !== undefined || last.error !== null;
  const district = near ?? fix ?? last.data;
  const [typed, setTyped] = useState({ text: '', finished: false });

  function place(chosen: LatLng) {
    setTyped({ text: '', finished: false });
    onChange(roundPin(chosen));
  }

  function drop(point: Point) {
    place(unproject(point));
    map.current?.move(({ camera }) => homeInOn(point, camera));
  }

  const [locate, locating] = useLocate((fix) => {
    place(fix);
    map.current?.move(() => closeOn(fix));
  });

  function type(text: string) {
    const read = parseCoordinates(text);
    // Half-typed coordinates are no mistake yet. Pasted ones are all there is going to be.
    setTyped({ text, finished: text.length > typed.text.length + 1 });
    onChange(read);
    if (read) map.current?.move(() => closeOn(read));
  }

  const { lat, lng } = pin ?? {};
  const before = useRef(pin);
  useEffect(() => {
    const now = lat === undefined || lng === undefined ? null : { lat, lng };
    if (now) map.current?.move(({ camera, size }) => followPin(now, before.current, camera, size));
    before.current = now;
  }, [lat, lng]);

  const read = parseCoordinates(typed.text);
  const typedStands = read?.lat === lat && read?.lng === lng;
  const spot = pin && project(pin);
  return (
    <View style={styles.picker}>
      <View role="group" aria-label={t('map.picker.map')} style={styles.frame}>
        {settled && (
          <MapView
            ref={map}
            startAt={() => (pin ? closeOn(pin) : district ? overDistrict(district) : WHOLE_WORLD)}
            onTap={drop}
            style={styles.map}
          >
            {({ camera }) =>
              spot && <MovablePin key={`${lat}/${lng}`} x={nearestCopy(spot.x, camera.x)} y={spot.y} onDrop={drop} />
            }
          </MapView>
        )}
        <View style={styles.hint}>
          <Txt variant="chip" maxFontSizeMultiplier={1.3}>
            {t(pin ? 'map.picker.moveHint' : 'map.picker.placeHint')}
          </Txt>
        </View>
      </View>
      <Button small kind="tinted" icon="navigate" label={t('map.useMyLocation')} busy={locating} onPress={locate} />
      <Field
        label={t('map.picker.coordinates')}
        placeholder={t('map.picker.paste')}
        value={typedStands ? typed.text : pin ? formatCoordinates(pin) : ''}
        error={!pin && !read && typed.finished && typed.text.trim() ? t('map.picker.unreadable') : null}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        keyboardType="numbers-and-punctuation"
        onChangeText={type}
        onBlur={() => setTyped((current) => ({ ...current, finished: true }))}
      />
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  picker: { gap: space.gap },
  frame: { height: 220, borderRadius: radius.card, borderWidth: 1, borderColor: c.hairline, overflow: 'hidden' },
  map: { flex: 1 },
  hint: {
    position: 'absolute',
    top: space.gap,
    alignSelf: 'center',
    paddingHorizontal: space.wide,
    paddingVertical: space.tight,
    borderRadius: radius.round,
    backgroundColor: alpha(c.panel, 0.92),
    pointerEvents: 'none',
  },
}));
