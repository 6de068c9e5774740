import type { ScratchImage } from './ports';

export function scratchImage(bytes: Uint8Array, format: 'png' | 'jpeg'): ScratchImage {
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: `image/${format}` }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

/** They go with the page. */
export function forgetScratchImages(): void {}
