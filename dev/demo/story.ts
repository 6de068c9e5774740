import type { Audience, Verdict } from '@/lib/base/types';
import type { Emoji } from '@/lib/people/tables';
import { DISHES, type Dish } from './pictures/dishes';
import type { PlaceName } from './places';

export const PEOPLE = {
  noor: { displayName: 'Noor Haddad', avatar: 'shakshuka' },
  mara_eats: { displayName: 'Mara', avatar: null },
  theo: { displayName: 'Theo', avatar: null },
  junebug: { displayName: 'June', avatar: null },
  sam: { displayName: 'Sam Okoro', avatar: 'pizza' },
} satisfies Record<string, { displayName: string; avatar: Dish | null }>;

export type Handle = keyof typeof PEOPLE;

export const HANDLES = Object.keys(PEOPLE) as Handle[];

/** These exist only on this computer's Supabase. */
export const loginOf = (handle: Handle) => ({ email: `${handle}@dishmanac.test`, password: 'second-helping' });

export type DemoMeal = [
  daysAgo: number,
  place: PlaceName,
  verdict: Verdict | null,
  pictures: Dish[],
  dish: string,
  note: string,
  audience?: Audience,
];

const views = (dish: Dish, count: number): Dish[] => Array(count).fill(dish);
const EVERY_DISH = Object.keys(DISHES) as Dish[];
const FEAST = [...views('seafoodRice', 1), ...EVERY_DISH, ...EVERY_DISH].slice(0, 30);

/** Newest first. A meal with no verdict is a draft. */
// prettier-ignore
export const MEALS: Record<Handle, DemoMeal[]> = {
  noor: [
    [0, 'Little Olive Kitchen', 'gem', ['shakshuka', 'burrata', 'shakshuka', 'avocadoToast', 'pancakes', 'custardTarts'], 'Shakshuka with extra feta', 'Still bubbling when it arrived. Ask for the second basket of bread.'],
    [1, 'Low Tide Bowls', null, views('poke', 1), 'Salmon poke', 'Very fresh, very small. Sleep on it.'],
    [2, 'Trattoria Nove', 'disappointment', views('spaghetti', 2), 'Spaghetti al pomodoro', 'Looked the part, tasted of nothing. Forty minutes for that.'],
    [4, 'Night Heron Ramen', 'gem', views('ramen', 3), 'Miso ramen, extra egg', 'Worth the queue in the rain. Sit at the counter.'],
    [6, 'Morning Crumb', 'gem', views('custardTarts', 2), 'Custard tarts, still warm', 'A new tray comes out on the hour. Bought five to share, shared two.'],
    [11, 'The Long Table', 'gem', FEAST, 'My birthday: everything on the menu', 'Twelve of us, five hours, no leftovers. The seafood rice got a round of applause.'],
    [17, 'Eighteen Pleats', 'gem', views('dumplings', 3), 'Crab soup dumplings', 'Bite, sip, then the ginger. Order two baskets from the start.'],
    [23, 'Terrace 360', 'disappointment', views('avocadoToast', 1), 'Avocado toast', 'You pay for the view. The egg had seen it for some time.'],
    [29, 'Cocoa Attic', 'gem', views('chocolateTart', 2), 'Chocolate and raspberry tart', 'It says it serves four. Nobody needs to know.', 'private'],
    [38, 'Forno Basso', 'gem', views('pizza', 3), 'Margherita', 'Blistered crust, sweet tomatoes, ninety seconds in the oven. They have fixed it.'],
    [47, 'Copper Ladle', 'gem', views('curry', 2), 'Malai kofta', 'Medium means hot here. The garlic naan is the size of the table.'],
    [56, 'Little Olive Kitchen', 'gem', views('burrata', 2), 'Burrata and heritage tomatoes', 'Four kinds of tomato, and oil that makes you cough.'],
    [68, 'Slow Sunday', 'gem', views('pancakes', 2), 'Buttermilk pancakes', 'Get there before ten or bring a book.'],
    [83, 'Seven Seats', 'gem', views('sushi', 3), 'Lunch set', 'There really are seven seats. Book a month ahead.'],
    [104, 'Salt & Lime', 'gem', views('tacos', 2), 'Tacos al pastor', 'Tortillas pressed to order. Three is not enough.'],
    [131, 'Tin & Ember', 'gem', views('sardines', 3), 'Grilled sardines', 'Charcoal, coarse salt and a paper tablecloth.'],
    [158, 'Forno Basso', 'disappointment', views('pizza', 1), 'Margherita', 'Soggy in the middle. It was their first week, so maybe once more.'],
    [190, 'Old Tram Canteen', 'gem', [], 'Caldo verde', 'No photo, too hungry.'],
  ],
  mara_eats: [
    [0, 'Pho Lantern', 'gem', views('pho', 3), 'Brisket pho', 'The broth takes two days and you can tell.'],
    [5, 'Glasshouse Table', 'gem', views('burrata', 2), 'Tomatoes from the roof', 'Picked that morning, one floor up.'],
    [14, 'Trattoria Nove', 'disappointment', views('spaghetti', 1), 'Spaghetti', 'I should have warned Noor.'],
    [20, 'Little Olive Kitchen', 'gem', views('shakshuka', 1), 'Shakshuka', 'My Saturday, every Saturday.'],
  ],
  theo: [
    [1, 'The Saffron Boat', 'gem', views('seafoodRice', 3), 'Seafood rice for two', 'Fight for the crust at the bottom of the pan.'],
    [8, 'Tin & Ember', 'gem', views('sardines', 2), 'Sardines', 'Came home smelling of smoke. No regrets.'],
  ],
  junebug: [
    [3, 'Cocoa Attic', 'gem', views('chocolateTart', 2), 'The famous tart', 'Dark, glossy and barely sweet.'],
    [9, 'Terrace 360', 'disappointment', views('pancakes', 1), 'Pancakes', 'Cold in the middle, like the waiter.'],
  ],
  sam: [[2, 'Salt & Lime', 'gem', views('tacos', 2), 'Tacos at one in the morning', 'The green salsa is not a toy.']],
};

type DemoList = [name: string, icon: string, places: PlaceName[]];

export const TO_TRY: PlaceName[] = ['Cork & Candle', 'Auntie Bea’s Hatch', 'Two Spoons Gelato', 'Low Tide Bowls'];

export const LISTS: DemoList[] = [
  ['Date night', 'heart', ['Seven Seats', 'Cocoa Attic', 'Tin & Ember', 'Cork & Candle', 'Copper Ladle']],
  ['Brunch', 'cafe', ['Little Olive Kitchen', 'Slow Sunday', 'Morning Crumb']],
  ['Night out', 'moon', ['Night Heron Ramen', 'Salt & Lime', 'Forno Basso']],
  [
    'For visitors',
    'earth',
    ['The Long Table', 'Eighteen Pleats', 'Morning Crumb', 'Tin & Ember', 'Little Olive Kitchen', 'Old Tram Canteen'],
  ],
];

// prettier-ignore
export const FOLLOWS: [follower: Handle, followee: Handle][] = [
  ['noor', 'mara_eats'], ['noor', 'theo'], ['noor', 'junebug'], ['theo', 'mara_eats'], ['junebug', 'mara_eats'],
  ['mara_eats', 'theo'], ['mara_eats', 'noor'], ['theo', 'noor'], ['junebug', 'noor'], ['sam', 'noor'],
];

/** To the author's latest meal at the place. */
export const REACTIONS: [from: Handle, emoji: Emoji, author: Handle, place: PlaceName][] = [
  ['theo', 'want', 'mara_eats', 'Pho Lantern'],
  ['junebug', 'yum', 'mara_eats', 'Pho Lantern'],
  ['noor', 'wow', 'theo', 'The Saffron Boat'],
  ['mara_eats', 'wow', 'noor', 'The Long Table'],
  ['theo', 'want', 'noor', 'Night Heron Ramen'],
  ['mara_eats', 'yum', 'noor', 'Little Olive Kitchen'],
  ['theo', 'want', 'noor', 'Little Olive Kitchen'],
  ['junebug', 'yum', 'noor', 'Little Olive Kitchen'],
];

/** All to Noor, who has already put the first in "To try". */
export const RECOMMENDATIONS: [from: Handle, place: PlaceName, message: string][] = [
  ['mara_eats', 'Glasshouse Table', 'Ask for a table by the vines.'],
  ['mara_eats', 'Pho Lantern', 'The brisket pho. Thank me later.'],
];
