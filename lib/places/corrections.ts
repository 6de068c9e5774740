import type { Place, PlaceFacts } from '@/lib/base/types';

/** The place as others know it: without the user's corrections, which are theirs alone. */
export function uncorrected({ original, ...place }: Place): PlaceFacts {
  const { id, providerId, name, lat, lng, address, category, hours, timezone, closedPermanently, source } = {
    ...place,
    ...original,
  };
  return { id, providerId, name, lat, lng, address, category, hours, timezone, closedPermanently, source };
}
