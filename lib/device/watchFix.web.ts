import type { LatLng } from '@/lib/base/types';

// expo-location's own watcher mixes up its ids with the browser's, and goes silent after a permission prompt.
export async function watchFix(onFix: (fix: LatLng) => void): Promise<() => void> {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude }),
    null,
    {
      enableHighAccuracy: true,
    },
  );
  return () => navigator.geolocation.clearWatch(id);
}
