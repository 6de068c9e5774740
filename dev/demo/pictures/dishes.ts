import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { photoFile } from '@/dev/testPhotos';
import * as bowls from './bowls';
import { canvas } from './brush';
import * as plates from './plates';
import * as sweets from './sweets';

export const DISHES = { ...bowls, ...plates, ...sweets };

export type Dish = keyof typeof DISHES;

function paint(dish: Dish): Promise<string> {
  const svg = canvas(7, DISHES[dish]);
  const version = createHash('sha256').update(svg).digest('hex').slice(0, 8);
  return photoFile(`${dish}-${version}.jpg`, () => sharp(Buffer.from(svg)).jpeg({ quality: 92 }));
}

const painted: Partial<Record<Dish, Promise<string>>> = {};

/** The path of a JPEG of the dish, seen from above. It is painted once, and again when its drawing changes. */
export const dishPicture = (dish: Dish): Promise<string> => (painted[dish] ??= paint(dish));

const VIEWS = [
  { left: 0, top: 0, width: 1250, height: 1000 },
  { left: 200, top: 160, width: 850, height: 680 },
  { left: 450, top: 0, width: 800, height: 1000 },
];

/** The whole table, a close-up or an upright shot. */
export const dishView = async (dish: Dish, view: number): Promise<Buffer> =>
  sharp(await dishPicture(dish))
    .extract(VIEWS[view % VIEWS.length])
    .jpeg({ quality: 95 })
    .toBuffer();
