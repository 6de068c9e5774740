import type { IconName } from '@/components/ui/Icon';
import type { Accent } from '@/theme';

const COLORS = {
  bookmark: 'action',
  heart: 'hazard',
  restaurant: 'action',
  cafe: 'highlight',
  pizza: 'gem',
  'fast-food': 'highlight',
  fish: 'action',
  egg: 'highlight',
  'ice-cream': 'letdown',
  nutrition: 'hazard',
  leaf: 'gem',
  flame: 'hazard',
  wine: 'letdown',
  beer: 'highlight',
  sunny: 'highlight',
  moon: 'letdown',
  sparkles: 'highlight',
  gift: 'hazard',
  people: 'action',
  home: 'gem',
  briefcase: 'action',
  airplane: 'letdown',
  train: 'hazard',
  boat: 'action',
  bicycle: 'gem',
  earth: 'gem',
  paw: 'highlight',
  'musical-notes': 'letdown',
  wallet: 'gem',
  trophy: 'highlight',
} satisfies Partial<Record<IconName, Accent>>;

type ListIcon = keyof typeof COLORS;

export const LIST_ICONS = Object.keys(COLORS) as ListIcon[];

/** Props for Icon or IconDisc. An icon that only a later release knows shows as a bookmark. */
export function listIcon(stored: string): { name: ListIcon; color: Accent } {
  const name = LIST_ICONS.find((known) => known === stored) ?? 'bookmark';
  return { name, color: COLORS[name] };
}
