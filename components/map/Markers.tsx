import { useCallback, useMemo } from 'react';
import { useLatest } from '@/hooks/useLatest';
import { nearestCopy } from '@/lib/map/camera';
import { clusterIndex } from '@/lib/map/clusters';
import { markersInView } from '@/lib/map/markers';
import type { Pin } from '@/lib/map/pins';
import { ClusterMarker } from './ClusterMarker';
import { usePlane, type MapFrame } from './mapContext';
import { PlaceMarker } from './PlaceMarker';

interface Props extends MapFrame {
  pins: Pin[];
  selected: Pin | undefined;
  /** With one pin, or with all of a cluster's. */
  onPress(pins: Pin[]): void;
}

export function Markers({ camera, size, pins, selected, onPress }: Props) {
  const { justDragged } = usePlane();
  const clustersAt = useMemo(() => clusterIndex(pins), [pins]);
  const latest = useLatest(onPress);
  const press = useCallback((pressed: Pin[]) => justDragged() || latest.current(pressed), [justDragged, latest]);

  const markers = markersInView(clustersAt, camera, size);
  // The chosen place always shows, on top of its cluster if it is in one.
  if (selected && markers.some(({ members }) => members.length > 1 && members.includes(selected)))
    markers.push({
      ...selected,
      x: nearestCopy(selected.x, camera.x),
      members: [selected],
      labelWidth: 0,
      offScreen: false,
    });

  return markers.map(({ members, x, labelWidth, offScreen }) => {
    const [pin] = members;
    return members.length > 1 ? (
      <ClusterMarker key={`around ${pin.id}`} pins={members} x={x} offScreen={offScreen} onPress={press} />
    ) : (
      <PlaceMarker
        key={pin.id}
        pin={pin}
        x={x}
        labelWidth={labelWidth}
        selected={pin === selected}
        offScreen={offScreen}
        onPress={press}
      />
    );
  });
}
