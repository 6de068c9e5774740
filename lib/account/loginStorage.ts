import { createLane } from '@/lib/base/async';
import { chunk } from '@/lib/base/collections';
import type { KeyValueStore } from '@/lib/device/ports';

// Some keychains refuse a value over 2,048 bytes, and a character takes up to four.
const CHARACTERS_A_PIECE = 500;

interface Index {
  side: 'a' | 'b';
  pieces: number;
}

const pieceKeys = (key: string, index: Index | null) =>
  Array.from({ length: index?.pieces ?? 0 }, (_, piece) => `${key}.${index?.side}${piece}`);

/**
 * Keeps long values in secure storage, in pieces. New pieces are written beside the old and the index is switched
 * last, so being killed part-way leaves the old login whole. The SDK reads before every request, so reads are cached.
 */
export function loginStorage(secure: KeyValueStore): KeyValueStore {
  const inTurn = createLane();
  const known = new Map<string, string | null>();
  const readIndex = async (key: string): Promise<Index | null> => JSON.parse((await secure.getItem(key)) ?? 'null');
  const removePieces = (key: string, index: Index | null) =>
    Promise.all(pieceKeys(key, index).map((piece) => secure.removeItem(piece)));

  async function read(key: string) {
    const index = await readIndex(key);
    const pieces = await Promise.all(pieceKeys(key, index).map((piece) => secure.getItem(piece)));
    return index && !pieces.includes(null) ? pieces.join('') : null;
  }

  return {
    getItem: (key) =>
      inTurn(async () => {
        if (!known.has(key)) known.set(key, await read(key));
        return known.get(key) ?? null;
      }),
    setItem: (key, value) =>
      inTurn(async () => {
        const old = await readIndex(key);
        const pieces = chunk(Array.from(value), CHARACTERS_A_PIECE);
        const index: Index = { side: old?.side === 'a' ? 'b' : 'a', pieces: pieces.length };
        await Promise.all(pieceKeys(key, index).map((piece, at) => secure.setItem(piece, pieces[at].join(''))));
        await secure.setItem(key, JSON.stringify(index));
        known.set(key, value);
        await removePieces(key, old);
      }),
    removeItem: (key) =>
      inTurn(async () => {
        known.set(key, null);
        await removePieces(key, await readIndex(key));
        await secure.removeItem(key);
      }),
  };
}
