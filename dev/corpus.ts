import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const root = resolve(process.env.CORPUS_DIR ?? '../shared/data');

/** Real photos, saved-places files and OpenStreetMap extracts. They are other people's work, so a clone may lack them. */
export const hasCorpus = existsSync(root);

export const corpusPath = (...parts: string[]): string => resolve(root, ...parts);
