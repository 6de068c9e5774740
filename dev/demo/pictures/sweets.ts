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
  radial,
  scatter,
  sized,
  slab,
  type Mark,
} from './brush';
import { blueberry, crumbs, flecks, raspberry, sprig, strawberry } from './ingredients';
import { laid, ragged, raised, soft, sunken, textured } from './light';
import { coffee, drink, fork, napkin, plate, spoon, stone, wood } from './tableware';

const dusting = (radius: number, colour: string) =>
  faint(
    0.7,
    scatter(radius * 4, radius, () => at(between(0, 30), 0, 0, disc(between(0.5, 1.7), colour))),
  );

const pancake = () =>
  raised(
    12,
    textured(
      { lump: 18, depth: 1.4 },
      blob(262, radial('#c97c2c', '#dc9a43 .6', '#cf8433 .82', '#f6dc9e .94'), 0.025, 16),
    ),
  );

export const pancakes = (): Mark[] => [
  wood('#a9cfd0', '#7fb0b5'),
  at(-430, 240, 14, napkin('#fbf6ea', '#e2a12d')),
  plate(410, '#fbf8f1', '#cdb98f'),
  at(70, 90, 0, laid(3, blob(235, '#b9640f', 0.16, 12))),
  at(22, 26, 0, pancake()),
  at(-16, 10, 0, pancake()),
  at(-6, -22, 0, pancake()),
  faint(0.8, laid(4, textured({ lump: 130, depth: 9, wet: 0.8 }, blob(170, '#b45c0b', 0.3, 13)))),
  at(-30, -40, 18, raised(8, slab(96, 86, 16, radial('#fff2b0', '#fbdf7c')))),
  around(6, 165, () => at(between(-25, 25), 0, between(0, 360), sized(1.1, strawberry()))),
  at(
    0,
    0,
    30,
    around(6, 150, () => scatter(2, 48, blueberry)),
    around(5, 325, () => scatter(2, 40, blueberry)),
  ),
  at(50, 30, 0, sized(0.55, sprig())),
  dusting(280, '#fff'),
  at(510, -300, 0, drink('#fba51a')),
  at(495, 170, 6, fork()),
];

const custardTart = () =>
  raised(
    12,
    textured(
      { lump: 12, depth: 3 },
      ragged(
        9,
        disc(124, radial('#e9b45c', '#e5ab52 .85', '#b8722a')),
        hoop(113, 2.5, '#9c5a1c'),
        hoop(105, 3, '#fae0a2'),
      ),
    ),
  ) +
  sunken(
    6,
    textured(
      { lump: 44, depth: 5, wet: 0.7 },
      ragged(
        20,
        disc(95, radial('#ffd54a', '#f9bf2c')),
        soft(
          5,
          scatter(6, 62, () => blob(between(13, 27), '#c06a14')),
        ),
        soft(
          2,
          scatter(6, 58, () => blob(between(7, 19), oneOf('#4a1f08', '#7a370c'), 0.4)),
        ),
      ),
    ),
  );

export const custardTarts = (): Mark[] => [
  stone('#1f4f7c', '#143759'),
  at(
    -110,
    10,
    0,
    plate(410, '#fbf8f1', '#2f5fae'),
    around(40, 380, () => disc(6, '#2f5fae')),
    at(-15, -215, 0, custardTart()),
    at(200, -75, 0, custardTart()),
    at(-212, -50, 0, custardTart()),
    at(135, 172, 0, custardTart()),
    at(-120, 188, 0, custardTart()),
    dusting(240, '#8a4a1a'),
    crumbs(12, 60, 7, '#e5ab52'),
  ),
  at(450, -130, 0, coffee('#f1e7d2')),
  at(
    450,
    250,
    40,
    raised(6, line('M-110 0H110M-96 30H124', 26, '#8f4d22')),
    line('M-110 2H110M-96 32H124', 3, '#54280e'),
  ),
];

export const chocolateTart = (): Mark[] => [
  stone('#d9a6a6', '#c4868c'),
  plate(415, '#f8f3ea', '#c9a24f'),
  raised(
    14,
    textured(
      { lump: 9, depth: 2 },
      disc(300, '#c98a43'),
      around(34, 296, () => disc(27, '#c98a43')),
    ),
  ),
  sunken(9, textured({ lump: 260, depth: 12, wet: 0.25 }, disc(278, radial('#542a16', '#37190c')))),
  faint(0.25, soft(9, line('M-225-60A235 235 0 0 1-60-225', 22, '#fff'))),
  at(
    0,
    0,
    -70,
    around(16, 212, (index) => (index < 9 ? sized(1.25, raspberry()) : '')),
    at(
      0,
      0,
      14,
      around(16, 142, (index) => (index < 8 ? (index % 2 ? blueberry : raspberry)() : '')),
    ),
  ),
  at(70, 30, 0, crumbs(36, 190, 8, '#a9c653')),
  at(175, 70, 0, sized(0.55, sprig())),
  flecks(30, 230, '#f0c95a', '#fff'),
  at(120, 50, 0, dusting(170, '#fff')),
  at(500, 70, 7, spoon()),
  at(-520, -320, 0, coffee('#25424f')),
];
