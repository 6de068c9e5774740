import { listIcon } from '@/components/lists/listIcons';
import { placeIcon } from '@/components/places/placeIcon';
import { verdictLook } from '@/components/ui/verdictLook';
import { pinKind, type PinKind, type Standing } from '@/lib/map/pins';
import type { ColorName } from '@/theme';
import type { PinLook } from './PinShape';

// List pins are all gold, whatever their list's own colour, so that green and violet mean a verdict and nothing else.
export const PIN_COLORS = {
  gem: verdictLook.gem.color,
  listed: 'highlight',
  disappointment: verdictLook.disappointment.color,
  other: 'action',
  closed: 'fieldEdge',
} satisfies Record<PinKind, ColorName>;

export function pinLook(standing: Standing): PinLook {
  const { place, verdict, lists } = standing;
  const color = PIN_COLORS[pinKind(standing)];
  if (verdict) return { color, icon: verdictLook[verdict].icon };
  return { color, icon: lists.length > 0 ? listIcon(lists[0].icon).name : placeIcon(place.category) };
}
