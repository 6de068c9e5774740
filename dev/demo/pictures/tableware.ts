import { at, between, disc, faint, hoop, line, oval, radial, scatter, shape, slab, times, type Mark } from './brush';
import { laid, lifted, ragged, raised, soft, streaked, sunken, textured } from './light';

const wholeTable = (fill: string) => slab(1260, 1010, 0, fill);

export const wood = (colour: string, grain: string): Mark =>
  wholeTable(colour) +
  streaked(0.0022, 0.09, wholeTable(grain)) +
  faint(
    0.4,
    times(4, (plank) => line(`M-630 ${plank * 250 - 390}h1260`, 4, '#1a0d05')),
  );

export const stone = (colour: string, cloud: string): Mark =>
  wholeTable(colour) +
  streaked(0.003, 0.005, faint(0.6, wholeTable(cloud))) +
  faint(
    0.7,
    scatter(900, 800, () => disc(between(0.6, 2.6), cloud)),
  );

export function napkin(colour: string, stripe: string): Mark {
  const stripes = times(9, (index) => at(index * 56 - 224, 0, 0, slab(index % 2 ? 6 : 18, 520, 0, stripe)));
  const cloth = slab(520, 520, 6, colour) + faint(0.45, stripes) + faint(0.3, at(0, 0, 90, stripes));
  return lifted(7, textured({ lump: 190, depth: 16 }, ragged(4, cloth)));
}

const gleam = (radius: number) =>
  faint(
    0.55,
    soft(
      3,
      line(
        `M${-radius * 0.94} ${-radius * 0.34}A${radius} ${radius} 0 0 1 ${-radius * 0.34} ${-radius * 0.94}`,
        6,
        '#fff',
      ),
    ),
  );

export const plate = (radius: number, glaze: string, rim: string): Mark =>
  lifted(20, disc(radius, glaze)) +
  hoop(radius - 3, 7, rim) +
  at(-3, -4, 0, disc(radius * 0.84, '#1c090214')) +
  at(3, 4, 0, disc(radius * 0.83, radial(`${glaze} .93`, `${glaze}00`))) +
  faint(
    0.3,
    scatter(260, radius - 10, () => disc(between(0.6, 1.8), rim)),
  ) +
  gleam(radius - 16);

export const bowl = (radius: number, glaze: string, rim: string): Mark =>
  lifted(radius / 13, disc(radius, rim)) + sunken(radius / 12, disc(radius * 0.96 - 3, glaze)) + gleam(radius * 0.98);

/** A small bowl of sauce. */
export const dip = (sauce: string, glaze: string, ...toppings: Mark[]): Mark =>
  bowl(88, glaze, glaze) + sunken(8, disc(66, sauce)) + toppings.join('') + gleam(50);

export const skillet = (radius: number): Mark =>
  raised(12, at(0, 0, 32, at(radius + 130, 0, 0, slab(380, 84, 42, '#26262b')))) + bowl(radius, '#232328', '#3a3a41');

export const chopsticks = (colour: string): Mark =>
  lifted(
    6,
    times(2, (index) => at(index * 44 - 22, 0, index * -4 + 2, shape('M-4-330h8l6 660h-20z', colour))),
  );

const BRASS = '#d8b567';
const handle = shape('M-7-110h14l7 370q-14 26-28 0z', BRASS);

export const fork = (): Mark =>
  laid(
    5,
    handle,
    shape('M-32-190h64q2 62-25 86h-14q-27-24-25-86z', BRASS),
    times(4, (tine) => line(`M${tine * 18.4 - 27.6}-186v-84`, 9, BRASS)),
  );

export const spoon = (): Mark => laid(5, handle, at(0, -170, 0, oval(46, 70, radial('#f3dfa4', '#c19a48 .85', BRASS))));

export function coffee(glaze: string): Mark {
  const heart = 'M0 52C-78 4-58-58-22-52Q-6-50 0-34Q6-50 22-52C58-58 78 4 0 52';
  return [
    plate(165, glaze, glaze),
    raised(7, at(112, 62, 29, slab(84, 32, 15, glaze))),
    bowl(118, '#fbf7ef', '#fbf7ef'),
    sunken(6, disc(99, radial('#d9a566', '#b9772f .7', '#6f3b14'))),
    soft(1.5, shape(heart, '#fff5e2'), line('M-68 20Q0 108 68 20', 7, '#f6e2c0'), line('M0-34V74', 2.5, '#d9a566')),
  ].join('');
}

export const drink = (colour: string): Mark =>
  lifted(16, faint(0.45, disc(100, '#fff'))) +
  sunken(14, disc(84, colour)) +
  faint(0.7, hoop(98, 4, '#fff')) +
  gleam(70);
