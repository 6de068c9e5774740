import { seededRandom } from '@/dev/random';

/** SVG markup. Everything is drawn around 0,0 and then placed with `at`. The light comes from the top left. */
export type Mark = string;

let random = seededRandom(0);
let definitions = new Map<string, string>();

/** A whole picture, 1250 by 1000 units. The same seed paints the same one. */
export function canvas(seed: number, paint: () => Mark[]): string {
  [random, definitions] = [seededRandom(seed), new Map()];
  const marks = paint().join('');
  const defs = [...definitions].map(([markup, id]) => markup.replace(' ', ` id="${id}" `)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-625 -500 1250 1000"><defs>${defs}</defs>${marks}</svg>`;
}

export function define(markup: string): string {
  if (!definitions.has(markup)) definitions.set(markup, `d${definitions.size}`);
  return `url(#${definitions.get(markup)})`;
}

export const between = (low: number, high: number): number => low + random.next() * (high - low);
export const oneOf = (...colours: string[]): string => random.pick(colours);
export const times = (count: number, draw: (index: number) => Mark): Mark =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Colours from the centre outwards, evenly spread unless written as '#fff .8'. */
export function radial(...colours: string[]): string {
  const stops = times(colours.length, (index) => {
    const [colour, offset = index / (colours.length - 1)] = colours[index].split(' ');
    return `<stop offset="${offset}" stop-color="${colour}"/>`;
  });
  return define(`<radialGradient r=".5">${stops}</radialGradient>`);
}

export const at = (x: number, y: number, turn: number, ...marks: Mark[]): Mark =>
  `<g transform="translate(${x} ${y}) rotate(${turn})">${marks.join('')}</g>`;
export const sized = (scale: number, ...marks: Mark[]): Mark => `<g transform="scale(${scale})">${marks.join('')}</g>`;
export const faint = (opacity: number, ...marks: Mark[]): Mark =>
  `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${marks.join('')}</g>`;
export const within = (outline: Mark, ...marks: Mark[]): Mark =>
  `<g clip-path="${define(`<clipPath >${outline}</clipPath>`)}">${marks.join('')}</g>`;

export const oval = (rx: number, ry: number, fill: string): Mark => `<ellipse rx="${rx}" ry="${ry}" fill="${fill}"/>`;
export const disc = (radius: number, fill: string): Mark => oval(radius, radius, fill);
export const hoop = (radius: number, width: number, colour: string, dashes = 'none'): Mark =>
  `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
export const slab = (width: number, height: number, corner: number, fill: string): Mark =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;
export const shape = (path: string, fill: string): Mark => `<path d="${path}" fill="${fill}"/>`;
export const line = (path: string, width: number, colour: string): Mark =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const polar = (radius: number, angle: number): [number, number] => [radius * Math.cos(angle), radius * Math.sin(angle)];

/** A round shape with an uneven edge. */
export function blob(radius: number, fill: string, wobble = 0.2, corners = 9): Mark {
  const points = Array.from({ length: corners }, (_, index) =>
    polar(radius * between(1 - wobble, 1 + wobble), (index / corners) * 2 * Math.PI),
  );
  const halfWay = (index: number) =>
    points[index].map((value, axis) => (value + points[(index + 1) % corners][axis]) / 2);
  return shape(`M${halfWay(corners - 1)}${times(corners, (index) => `Q${points[index]} ${halfWay(index)}`)}`, fill);
}

/** Loosely but evenly over a disc, from the rim inwards, each turned at random. */
export const scatter = (count: number, radius: number, draw: () => Mark): Mark => {
  const start = between(0, 7);
  return times(count, (index) => {
    const distance = radius * Math.sqrt((count - index - between(0, 0.9)) / count);
    return at(...polar(distance, start + index * 2.4 + between(-0.3, 0.3)), between(0, 360), draw());
  });
};

/** In a circle, each with its x axis pointing outwards. */
export const around = (count: number, radius: number, draw: (index: number) => Mark): Mark =>
  times(count, (index) => at(...polar(radius, (index / count) * 2 * Math.PI), (index / count) * 360, draw(index)));
