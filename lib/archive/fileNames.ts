import { clip, fold } from '@/lib/base/text';

// What Windows, macOS or a zip reader would refuse or take for a folder, and the marks that turn a name around.
const UNSAFE = /[\0-\x1f\x7f<>:"/\\|?*\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Turns the user's words into names that are safe on any disk, and that differ even where case and accents don't. */
export function createNamer(): (words: string) => string {
  const taken = new Set<string>();
  return (words) => {
    const plain = clip(words.replace(UNSAFE, ' ').replace(/\s+/g, ' '), 56).replace(/^[. ]+|[. ]+$/g, '');
    const stem = plain.replace(WINDOWS_DEVICE, '$1_') || '_';
    let name = stem;
    for (let copy = 2; taken.has(fold(name)); copy++) name = `${stem} (${copy})`;
    taken.add(fold(name));
    return name;
  };
}
