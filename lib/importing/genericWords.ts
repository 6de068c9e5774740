import { wordsOf } from '@/lib/places/searchWords';

// Words that say what sort of place it is and not which one, each line a sort.
const SORTS = [
  'restaurant restaurants restaurante ristorante restauracja restaurace restauracia restoran restorant restaurang resto ravintola étterem lokanta lokantası ресторан εστιατόριο مطعم מסעדת レストラン 食堂 餐厅 餐廳 饭店 식당 ร้านอาหาร',
  'cafe caffe coffee kaffee koffie kahve kafe kopi cafeteria caffetteria kawiarnia kavarna espresso roasters кафе кофейня مقهى قهوة קפה カフェ コーヒー 珈琲 喫茶 咖啡 카페 커피',
  'bar pub lounge kneipe cocktail cocktails wine бар паб バー 居酒屋 酒吧',
  'bakery boulangerie patisserie bäckerei konditorei padaria pastelaria confeitaria panaderia pasteleria pasticceria',
  'pizza pizzas pizzeria pizzaria',
  'gelato gelateria gelataria geladaria heladeria eiscafe glacier',
  'bistro bistrot brasserie',
  'trattoria osteria hostaria',
  'tavern taverna taberna taverne tasca tasquinha',
  'cervejaria cerveceria brewery brauhaus marisqueira',
  'grill bbq churrasqueira parrilla steakhouse',
  'burger burgers hamburgueria',
  'taqueria tacos',
  'kebab kebap döner',
  'snack imbiss deli diner',
  'kitchen cuisine cucina cocina cozinha cantina canteen eatery food',
  'sushi 寿司',
  'ramen ラーメン',
];

const FILLERS =
  'the a an and of at by co ltd inc shop le la les l du de des d et chez au aux el los las y del il lo gli di da dal della e o os as do dos das der die und zum zur am im het';

/** The sort of place that a word names, as a number. */
export const SORT_OF_WORD = new Map(SORTS.flatMap((line, sort) => wordsOf(line).map((word) => [word, sort] as const)));

export const FILLER_WORDS = new Set(FILLERS.split(' '));
