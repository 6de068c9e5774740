/** An opaque image from a function that gives each pixel's red, green and blue. */
export function paint(width, height, colourAt) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let at = 0; at < width * height; at++) data.set(colourAt(at % width, (at / width) | 0), 4 * at);
  return { width, height, data };
}

export const colourAt = ({ data, width }, x, y) => [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)];

export const repaint = (image, change) =>
  paint(image.width, image.height, (x, y) => change(colourAt(image, x, y), x, y));
