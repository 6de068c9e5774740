import { useCallback, useMemo } from 'react';
import { useLatest } from '@/hooks/useLatest';
import { clusterIndex } from '@/lib/map/clusters';
import { markersInView } from '@/lib/map/markers';
import type { Pin } from '@/lib/map/pins';
import { ClusterMarker } from './ClusterMarker';
import { usePlane, type MapFrame } from './mapContext';
import { PlaceMarker } from './PlaceMarker';

interface Props extends MapFrame {
  pins: Pin[];
  selectedId: string | null;
  /** With one pin, or with all of a cluster's. */
  onPress(pins: Pin[]): void;
}

export function Markers({ camera, size, pins, selectedId, onPress }: Props) {
  const { justDragged } = usePlane();
  const clustersAt = useMemo(() => clusterIndex(pins), [pins]);
  const latest = useLatest(onPress);
  const press = useCallback((pressed: Pin[]) => justDragged() || latest.current(pressed), [justDragged, latest]);

  return markersInView(clustersAt, camera, size).map(({ members, x, labelWidth, offScreen }) => {
    const [pin] = members;
    return members.length > 1 ? (
      <ClusterMarker key={pin.id} pins={members} x={x} offScreen={offScreen} onPress={press} />
    ) : (
      <PlaceMarker
        key={pin.id}
        pin={pin}
        x={x}
        labelWidth={labelWidth}
        selected={pin.id === selectedId}
        offScreen={offScreen}
        onPress={press}
      />
    );
  });
}
