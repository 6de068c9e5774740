import type { Random } from './random';

const list = (words: string) => words.split(/,\s+/);

const MOODS =
  list(`Little, Golden, Blue, Old, Quiet, Salty, Copper, Lucky, Wild, Crooked, Velvet, Morning, Midnight, Paper,
  Humble, Smoky, Green, Amber, Northern, Secret`);
const THINGS =
  list(`Olive, Lantern, Fig, Anchor, Sparrow, Ladle, Pepper, Orchard, Heron, Almond, Barrel, Fennel, Harbour,
  Juniper, Kettle, Lemon, Marrow, Nettle, Oyster, Quince, Saffron, Thistle, Walnut, Açorda, Crème`);
const KINDS = list(
  'Kitchen, Café, Bistro, Canteen, Taberna, Grill, Bakery, Noodle Bar, Trattoria, Counter, Diner, 食堂',
);
const STYLES = list(
  'Grilled, Crispy, Braised, Smoked, Spicy, Roast, Chilled, Charred, House, Slow-cooked, Pickled, Steamed',
);
const DISHES =
  list(`shakshuka, octopus, ramen, gnocchi, sardines, dumplings, aubergine, risotto, brisket pho, tacos, bacalhau,
  falafel, laksa, ceviche, gyoza, lasagne, bibimbap, croquettes, moussaka, pierogi, crème brûlée, phở gà, 味噌ラーメン, 小笼包`);
const SUBJECTS =
  list(`The broth, The crust, Our waiter, The sauce, The bread, The terrace, Dessert, The wine, The portion,
  The coffee, The dressing, The queue, The bill, The dining room`);
const REMARKS = list(`was better than I remembered, needed more salt, arrived still bubbling, is worth the trip alone,
  took far too long, surprised everyone at the table, felt a little tired, was generous for the price,
  reminded me of last summer, would suit a rainy evening, has changed since spring, made up for the noise`);

export const inventPlaceName = ({ pick }: Random): string => `${pick(MOODS)} ${pick(THINGS)} ${pick(KINDS)}`;

export const inventDish = ({ pick }: Random): string => `${pick(STYLES)} ${pick(DISHES)}`;

export const inventNote = ({ pick, below }: Random): string =>
  Array.from({ length: below(7) }, () => `${pick(SUBJECTS)} ${pick(REMARKS)}.`).join(' ');
