import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { logMeal } from '@/hooks/composing';
import { startImport } from '@/hooks/startImport';
import { useLocate } from '@/hooks/useLocate';
import { useNow } from '@/hooks/useNow';
import type { LatLng } from '@/lib/base/types';
import { areAtOneSpot } from '@/lib/map/clusters';
import { EVERY_PIN, pinsFor, type MapContents, type Pin, type PinFilter } from '@/lib/map/pins';
import { space, themedStyles } from '@/theme';
import { choosePlace } from './choosePlace';
import { MapFilters } from './MapFilters';
import { MapNote } from './MapNote';
import { MapView } from './MapView';
import { Markers } from './Markers';
import { PlaceSheet } from './PlaceSheet';
import { UnpinnedBanner } from './UnpinnedBanner';
import { useFraming } from './useFraming';

interface Props extends MapContents {
  /** What it was opened on. */
  listId?: string;
  placeId?: string;
}

export function PlacesMap({ summaries, lastPin, listId, placeId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const [filter, setFilter] = useState<PinFilter>({ ...EVERY_PIN, listId: listId ?? null });
  const [selectedId, select] = useState(placeId ?? null);
  const [panelHeight, setPanelHeight] = useState(0);
  const deselect = useCallback(() => select(null), []);

  const pins = useMemo(() => pinsFor(summaries, filter, now), [summaries, filter, now]);
  const selected = pins.find(({ id }) => id === selectedId);
  const covered = selected || pins.length === 0 ? panelHeight : 0;
  const { map, ...framing } = useFraming({ pins, selected, lastPin, covered, fitted: listId !== undefined });
  const [locate, locating] = useLocate(framing.showUser);

  function changeFilter(next: PinFilter) {
    setFilter(next);
    const remaining = pinsFor(summaries, next, now);
    if (!remaining.some(({ id }) => id === selectedId)) deselect();
    if (next.listId && next.listId !== filter.listId) framing.fit(remaining);
    else framing.reveal(remaining);
  }

  async function open(pressed: Pin[]) {
    if (pressed.length === 1) return select(pressed[0].id);
    if (!areAtOneSpot(pressed)) return framing.spread(pressed);
    const title = t('map.atOneSpot', { count: pressed.length });
    const place = await choosePlace(
      title,
      pressed.map(({ summary }) => summary),
    );
    if (place) select(place.id);
  }

  function showPinned(id: string, pin: LatLng) {
    setFilter(EVERY_PIN);
    select(id);
    framing.showPin(pin);
  }

  const buttons = (
    <>
      {pins.length > 0 && !selected && (
        <IconButton icon="scan-outline" label={t('map.fitAll')} onPress={() => framing.fit(pins)} />
      )}
      <Button
        small
        kind="tinted"
        icon="navigate"
        label={t('map.nearMe')}
        busy={locating}
        onPress={locate}
        style={styles.nearMe}
      />
    </>
  );

  return (
    <>
      <UnpinnedBanner summaries={summaries} onPinned={showPinned} />
      <View style={styles.fill}>
        <MapView
          ref={map}
          startAt={framing.startAt}
          onTap={deselect}
          buttons={buttons}
          covered={covered}
          style={styles.fill}
        >
          {(frame) => <Markers {...frame} pins={pins} selected={selected} onPress={open} />}
        </MapView>
        <View style={styles.filters}>
          <MapFilters filter={filter} onChange={changeFilter} />
        </View>
        {selected && <PlaceSheet summary={selected.summary} onClose={deselect} onHeight={setPanelHeight} />}
        {pins.length === 0 &&
          (lastPin ? (
            <MapNote
              icon="funnel"
              title={t('map.noMatch.title')}
              body={t(filter.openOnly ? 'map.unknownHours' : 'map.noMatch.body')}
              onHeight={setPanelHeight}
            >
              <Button kind="outline" label={t('map.noMatch.clear')} onPress={() => changeFilter(EVERY_PIN)} />
            </MapNote>
          ) : (
            <MapNote icon="location" title={t('map.empty.title')} body={t('map.empty.body')} onHeight={setPanelHeight}>
              <ButtonRow>
                <Button grow kind="outline" label={t('lists.import')} onPress={startImport} />
                <Button grow label={t('map.sheet.log')} onPress={logMeal} />
              </ButtonRow>
            </MapNote>
          ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((c) => ({
  fill: { flex: 1 },
  filters: { position: 'absolute', top: space.gap, left: space.gutter, right: space.gutter, pointerEvents: 'box-none' },
  nearMe: { borderColor: c.hairline, backgroundColor: c.panel },
}));
