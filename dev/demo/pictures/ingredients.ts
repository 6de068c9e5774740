import {
  around,
  at,
  between,
  blob,
  disc,
  faint,
  hoop,
  line,
  oneOf,
  oval,
  radial,
  scatter,
  shape,
  sized,
  slab,
  times,
  within,
  type Mark,
} from './brush';
import { laid, ragged, raised, textured } from './light';

export const shine = (radius: number): Mark =>
  at(
    -radius * 0.36,
    -radius * 0.42,
    -38,
    oval(radius * 0.34, radius * 0.18, radial('#ffffffdd', '#ffffff99', '#ffffff00')),
  );

export function basil(): Mark {
  const green = radial(oneOf('#62b13c', '#55a637', '#73bd45'), '#2c7524');
  const veins = line('M-44 0H44M-24 0l20-17M-24 0l20 17M2 0l18-13M2 0l18 13', 1.8, '#1f5d1b');
  return sized(between(0.75, 1.15), shape('M-48 0C-40-40 22-40 54 0C22 40-40 40-48 0', green), faint(0.5, veins));
}

export const sprig = (): Mark =>
  laid(5, around(3, 46, basil)) + laid(4, at(0, 0, 55, sized(0.62, around(3, 42, basil))));

export function coriander(): Mark {
  const green = oneOf('#3f9330', '#57aa38', '#2f7d2a');
  return (
    line('M0 0q-14 4-30 0', 2.5, green) +
    times(3, (lobe) => at(0, 0, lobe * 68 - 68, at(12, 0, 0, blob(10, green, 0.4, 11))))
  );
}

export const herbs = (count: number, radius: number): Mark => laid(2.5, scatter(count, radius, coriander));
export const flecks = (count: number, radius: number, ...colours: string[]): Mark =>
  scatter(count, radius, () => blob(between(1.4, 3.6), oneOf(...colours), 0.5, 5));
export const sesame = (count: number, radius: number): Mark =>
  scatter(count, radius, () => oval(5, 2.6, oneOf('#fbeecb', '#f0d9a4', '#221c1a')));
export const springOnions = (count: number, radius: number): Mark =>
  laid(
    2.5,
    scatter(count, radius, () => hoop(between(8, 13), 6, oneOf('#58a832', '#8ccb4e', '#cfe9a0'))),
  );
export const chillies = (count: number, radius: number): Mark =>
  laid(
    2.5,
    scatter(count, radius, () => hoop(between(11, 15), 7, '#dc2417') + around(3, 5, () => oval(3.6, 2.6, '#ffd98a'))),
  );
export const crumbs = (count: number, radius: number, size: number, colour: string): Mark =>
  laid(
    3,
    scatter(count, radius, () => blob(between(size / 2.5, size), colour, 0.4, 7)),
  );
export const pickledOnions = (count: number, radius: number): Mark =>
  laid(
    2.5,
    scatter(count, radius, () => line('M-34 0Q0-34 34 0', 8, '#d23d7e') + line('M-32 2Q0-30 32 2', 3, '#f9c3da')),
  );

export const rice = (radius: number, under = '#e2d8c2', grain = '#fffcf3'): Mark =>
  blob(radius, under, 0.03, 14) +
  scatter(Math.round(radius ** 2 / 34), radius, () => oval(12.5, 5.6, under) + oval(11.5, 4.4, grain));

export const yolk = (radius: number): Mark =>
  raised(radius / 9, disc(radius, radial('#ffc21f', '#fca70c .7', '#ee8504'))) + shine(radius);

export const friedEgg = (): Mark =>
  textured({ lump: 46, depth: 4, wet: 0.5 }, ragged(20, blob(98, radial('#fffdf6', '#fff8e6 .78', '#f2b978'), 0.14))) +
  yolk(42);

export const halfEgg = (): Mark =>
  raised(8, oval(82, 63, radial('#fffdf4', '#fdf3dc .82', '#c99558'))) +
  at(6, 0, 0, disc(40, radial('#ec7404', '#fb9d12 .7', '#ffd460')), shine(36));

const CITRUS = { lemon: ['#f2c511', '#fae267'], lime: ['#3f8f22', '#b5d957'] };

export function citrusSlice(fruit: keyof typeof CITRUS): Mark {
  const [peel, flesh] = CITRUS[fruit];
  return (
    disc(68, peel) +
    disc(62, '#fbf8dc') +
    around(10, 0, () => shape('M7 0L53-14Q61 0 53 14z', flesh) + faint(0.5, line('M26-2l20-4M32 4l16 3', 1.5, '#fff')))
  );
}

export const wedge = (fruit: keyof typeof CITRUS): Mark =>
  raised(7, within(shape('M-70-2Q0-14 70-2V70H-70z', '#000'), citrusSlice(fruit)));

export const tomatoSlice = (skin: string, flesh: string): Mark =>
  blob(82, radial(flesh, `${flesh} .8`, skin), 0.04, 12) +
  around(5, 44, () => oval(19, 22, skin) + scatter(6, 14, () => oval(4.2, 2.4, '#ffdf8c')));

export const cherryTomato = (): Mark =>
  raised(8, disc(38, radial('#f4492a', '#c81e12'))) + shine(38) + around(5, 9, () => oval(11, 3, '#3c7d27'));

export const salmon = (width: number, height: number): Mark => {
  const outline = slab(width, height, height / 3.4, radial('#ff8d55', '#f4692f'));
  return (
    outline +
    within(
      outline,
      faint(
        0.7,
        times(12, (stripe) => line(`M${stripe * 22 - 150}-50q38 40 42 100`, 3.6, '#ffdcc2')),
      ),
    )
  );
};

export const avocadoFan = (slices: number): Mark =>
  times(slices, (slice) =>
    at(
      (slice - slices / 2) * 29,
      0,
      (slice - slices / 2) * 3,
      laid(
        3.5,
        shape('M0-105C62-70 62 70 0 105C14 50 14-50 0-105', '#d6e07c'),
        line('M2-102C60-68 60 68 2 102', 11, '#9cc447'),
        line('M4-105C66-70 66 70 4 105', 4, '#4a8427'),
      ),
    ),
  );

export const cucumber = (): Mark =>
  laid(
    3,
    disc(46, '#2f6e2a'),
    disc(42, radial('#cfe6a4', '#ecf6cf .6', '#b7db83')),
    around(7, 15, () => oval(6, 2.4, '#fafdea')),
  );
export const radish = (): Mark => laid(2.5, disc(30, '#d92b5c'), disc(26, radial('#fbe3ea', '#fffafa')));
export const blueberry = (): Mark =>
  laid(4, disc(between(19, 23), radial('#5d6fae', '#262c5c'))) + at(3, 2, 0, hoop(5, 3.5, '#171a38', '4 2'));

export function raspberry(): Mark {
  const drupelet = () => disc(8, radial('#f7607a', '#c8173f .7', '#9c0c2e'));
  return laid(4, disc(27, '#8d0a29'), around(12, 25, drupelet), around(8, 14, drupelet), around(3, 5, drupelet));
}

export function strawberry(): Mark {
  const outline = 'M0 52C-52 16-50-44-16-42Q0-38 16-42C50-44 52 16 0 52';
  return (
    laid(5, shape(outline, radial('#ffc4b4', '#f4483f .65', '#d4172a'))) +
    faint(
      0.5,
      around(11, 22, () => oval(10, 1.3, '#ffe3d8')),
    ) +
    faint(0.7, oval(6, 22, '#fff0e6'))
  );
}

/** Long strands, wound loosely round the centre. */
export function noodles(count: number, radius: number, width: number, colour: string, shade: string): Mark {
  return times(count, (index) => {
    const reach = radius * (1 - (index / count) ** 1.6 * 0.86) * between(0.8, 1);
    const strand = `M${reach} 0A${reach} ${reach * between(0.75, 1)} 0 0 1 ${-reach * between(0.6, 0.95)} ${reach * between(-0.1, 0.45)}`;
    const strokes =
      line(strand, width + 9, '#2a100022') +
      line(strand, width + 2.5, shade) +
      line(strand, width - 1.5, colour) +
      line(strand, width / 5, '#ffffff55');
    return at(between(-24, 24), between(-24, 24), between(0, 360), strokes);
  });
}

export const prawn = (): Mark =>
  laid(
    6,
    at(0, 0, 222, at(46, 0, 0, shape('M0-6L-20 40L0 30L20 40z', '#e2452a'))),
    times(7, (index) =>
      at(0, 0, 204 - index * 32, at(44, 0, 0, oval(13 + index * 2.3, 20, radial('#ffe2c8', '#ff9a62 .65', '#ea5a2c')))),
    ),
  );

export const mussel = (): Mark =>
  laid(7, shape('M-72 0C-40-52 70-54 72 0C70 44-30 40-72 0', radial('#8f9ab5', '#3b4260 .7', '#14151f'))) +
  laid(4, at(12, -3, 0, oval(36, 20, radial('#ffb65c', '#ea7d24'))));
