'worklet';

import type { Size } from '@/lib/base/geometry';
import type { Trail } from '@/lib/photos/edits';

/** One byte a pixel: 1 wherever the brush passed. */
export function trailMask({ points, width: brush }: Trail, { width, height }: Size): Uint8Array {
  const mask = new Uint8Array(width * height);
  const radius = brush / 2;
  const dab = (x: number, y: number) => {
    for (let row = Math.max(0, Math.round(y - radius)); row < Math.min(height, Math.round(y + radius)); row++) {
      const half = Math.sqrt(Math.max(0, radius ** 2 - (row + 0.5 - y) ** 2));
      const left = Math.max(0, Math.round(x - half));
      const right = Math.min(width, Math.round(x + half));
      if (left < right) mask.fill(1, row * width + left, row * width + right);
    }
  };
  points.forEach((to, index) => {
    const from = points[Math.max(0, index - 1)];
    // Dabs this close leave scallops of under half a pixel.
    const dabs = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / Math.sqrt(brush)));
    for (let n = 1; n <= dabs; n++) dab(from.x + ((to.x - from.x) * n) / dabs, from.y + ((to.y - from.y) * n) / dabs);
  });
  return mask;
}
