// Only .web.ts twins and their workers import this.
import type { Size } from '@/lib/base/geometry';

export function newCanvas({ width, height }: Size, { alpha = false } = {}): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha, willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw on.');
  context.imageSmoothingQuality = 'medium';
  return context;
}

export function drawnPixels(source: CanvasImageSource, { width, height }: Size): Size & { data: Uint8ClampedArray } {
  const context = newCanvas({ width, height }, { alpha: true });
  context.drawImage(source, 0, 0, width, height);
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}
