import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { photoFile } from '@/dev/testPhotos';
import * as bowls from './bowls';
import { canvas } from './brush';
import * as plates from './plates';
import * as sweets from './sweets';

export const DISHES = { ...bowls, ...plates, ...sweets };

export type Dish = keyof typeof DISHES;

/** The path of a JPEG of the dish, seen from above. It is painted once, and again when its drawing changes. */
export function dishPicture(dish: Dish): Promise<string> {
  const svg = canvas(7, DISHES[dish]);
  const version = createHash('sha256').update(svg).digest('hex').slice(0, 8);
  return photoFile(`${dish}-${version}.jpg`, () => sharp(Buffer.from(svg)).jpeg({ quality: 92 }));
}
