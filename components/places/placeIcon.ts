import type { IconName } from '@/components/ui/Icon';

const ICONS: [category: RegExp, icon: IconName][] = [
  [/pizza/i, 'pizza'],
  [/caf[eé]|coffee|\btea\b|bakery|pastr|cake|donut|bagel/i, 'cafe'],
  [/\bpub\b|beer/i, 'beer'],
  [/^bar$|wine|cocktail|tapas/i, 'wine'],
  [/ice cream|dessert|frozen|gelato/i, 'ice-cream'],
  [/sushi|fish|seafood|poke|peruvian/i, 'fish'],
  [/fast food|burger|sandwich|kebab|shawarma|chicken|hot dog/i, 'fast-food'],
  [/barbecue|grill|steak/i, 'flame'],
  [/vegan|vegetarian|salad|juice/i, 'leaf'],
  [/breakfast|brunch/i, 'egg'],
];

export const placeIcon = (category: string | null | undefined): IconName =>
  ICONS.find(([pattern]) => category && pattern.test(category))?.[1] ?? 'restaurant';
