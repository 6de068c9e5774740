import { Accuracy, getLastKnownPositionAsync, watchPositionAsync, type LocationObject } from 'expo-location';
import type { LatLng } from '@/lib/base/types';

const STILL_FRESH_MS = 2 * 60_000;

/** Reports the position now and as it changes. Resolves to the way to stop. */
export async function watchFix(onFix: (fix: LatLng) => void): Promise<() => void> {
  const report = ({ coords }: LocationObject) => onFix({ lat: coords.latitude, lng: coords.longitude });
  const known = await getLastKnownPositionAsync({ maxAge: STILL_FRESH_MS });
  if (known) report(known);
  // Restaurants stand door to door, and the default accuracy is a hundred metres.
  const subscription = await watchPositionAsync(
    { accuracy: Accuracy.High, distanceInterval: 15, timeInterval: 5000, mayShowUserSettingsDialog: false },
    report,
  );
  return () => subscription.remove();
}
