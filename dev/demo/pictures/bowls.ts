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
import {
  avocadoFan,
  cherryTomato,
  chillies,
  crumbs,
  cucumber,
  flecks,
  friedEgg,
  halfEgg,
  herbs,
  mussel,
  noodles,
  pickledOnions,
  prawn,
  radish,
  rice,
  salmon,
  sesame,
  sprig,
  springOnions,
  wedge,
} from './ingredients';
import { laid, lifted, ragged, raised, soft, sunken, textured } from './light';
import { bowl, chopsticks, dip, drink, napkin, skillet, spoon, stone, wood } from './tableware';

function tomatoStew(): Mark {
  const peppers = scatter(80, 305, () => blob(between(12, 34), oneOf('#f0661f', '#b0200d', '#f58a26'), 0.4));
  return textured(
    { lump: 42, depth: 9, wet: 0.6 },
    ragged(22, disc(345, radial('#e2431b', '#cf3213 .8', '#8d1c0b')), faint(0.65, peppers)),
  );
}

const flatbread = () =>
  raised(
    10,
    textured(
      { lump: 70, depth: 10 },
      blob(175, radial('#f8e4b6', '#ecc683'), 0.1),
      ragged(
        22,
        soft(
          3,
          scatter(24, 140, () => blob(between(6, 19), oneOf('#b8722c', '#7c4318', '#d79c4d'))),
        ),
      ),
    ),
  );

export const shakshuka = (): Mark[] => [
  wood('#5b3d28', '#2f1d11'),
  at(-390, 220, -18, napkin('#2f5b8c', '#dbe8f5')),
  at(-520, -360, 0, flatbread()),
  skillet(395),
  tomatoStew(),
  at(-140, -95, 0, friedEgg()),
  at(135, -120, 0, friedEgg()),
  at(150, 120, 0, friedEgg()),
  at(-90, 165, 0, friedEgg()),
  crumbs(46, 315, 14, '#fffaf0'),
  herbs(26, 310),
  flecks(150, 300, '#2b1a10', '#7d1608', '#2f7d2a'),
  sized(0.8, sprig()),
  at(500, -300, 0, dip('#fdf8ec', '#c8683c', flecks(30, 40, '#c2381a', '#6d8f2a'))),
  at(490, -110, 0, cherryTomato()),
  at(560, -50, 0, cherryTomato()),
];

const broth = (colour: string, edge: string) =>
  sunken(14, disc(335, radial(colour, `${colour} .75`, edge))) +
  faint(
    0.45,
    scatter(130, 320, () => disc(between(3, 11), radial('#f4b73a', '#ffe9a8'))),
  );

const pork = () =>
  raised(
    7,
    textured(
      { lump: 14, depth: 1.6, wet: 0.3 },
      ragged(
        12,
        disc(92, radial('#e9b99a', '#e2ab86 .8', '#7d3d18')),
        line('M0 0a16 16 0 0 1 28 12a38 38 0 0 1-72 0a54 54 0 0 1 104-34', 12, '#fae6cf'),
      ),
    ),
  );

export const ramen = (): Mark[] => [
  stone('#22303c', '#121b24'),
  bowl(405, '#b5271d', '#1c1a1c'),
  hoop(362, 9, '#f3d9a8', '26 12'),
  broth('#dfa552', '#b8742b'),
  at(-20, 40, 0, noodles(90, 250, 11, '#fadf8e', '#d8a441')),
  times(2, (sheet) =>
    at(
      150 + sheet * 85,
      -255 + sheet * 55,
      28 + sheet * 16,
      lifted(8, textured({ lump: 7, depth: 3, wet: 0.15 }, slab(150, 230, 4, '#24381f'))),
    ),
  ),
  at(-195, -105, 0, pork()),
  at(-95, -185, 70, pork()),
  at(205, 40, -60, halfEgg()),
  at(115, 175, -25, halfEgg()),
  at(
    -175,
    150,
    0,
    laid(
      3,
      scatter(46, 72, () => slab(22, 19, 8, radial('#ffe45c', '#f5b812'))),
    ),
  ),
  at(25, -35, 0, springOnions(44, 78), chillies(4, 60)),
  sesame(90, 280),
  at(490, 90, 8, chopsticks('#d9b27a')),
  at(-505, -290, 0, dip('#b9260c', '#e9e2d2', flecks(60, 54, '#5d1205', '#f2b04a'))),
  at(-510, 300, 0, dip('#dfe9c2', '#41606f', springOnions(24, 48))),
];

const beef = () =>
  laid(
    5,
    textured(
      { lump: 12, depth: 1.8, wet: 0.3 },
      ragged(
        20,
        oval(100, 58, radial('#e08a86', '#bd8268 .7', '#8a5a40')),
        faint(0.6, line('M-70-10q60-26 130 8M-50 22q50-14 96 4', 4, '#f6dfcc')),
      ),
    ),
  );

export const pho = (): Mark[] => [
  wood('#2c7570', '#17494a'),
  bowl(405, '#f6f3ea', '#2a4f93'),
  hoop(364, 14, '#2a4f93', '4 16'),
  broth('#c98f45', '#9c6226'),
  noodles(80, 275, 16, '#fdf6e2', '#dcc596'),
  times(5, (slice) => at(-190 + slice * 52, 10 - slice * 52, 58 + slice * 14, beef())),
  at(
    165,
    110,
    0,
    laid(
      3,
      scatter(34, 85, () => line('M-42 0q40-20 80 0', 9, '#fffdf0') + at(42, 2, 20, oval(10, 6, '#e9dc6c'))),
    ),
  ),
  at(-70, 170, 0, pickledOnions(9, 70)),
  springOnions(46, 280),
  herbs(12, 250),
  chillies(9, 220),
  at(35, 15, 0, sprig()),
  at(215, -105, -120, sized(1.2, wedge('lime'))),
  at(-490, 40, -7, chopsticks('#2a1a14')),
  at(510, 270, 0, dip('#4a1c0e', '#f6f3ea', chillies(3, 32))),
  at(510, -290, 30, sprig()),
  at(535, -120, 20, wedge('lime')),
];

export const poke = (): Mark[] => [
  stone('#f2c9b8', '#e6ad9b'),
  at(430, 270, 20, napkin('#f7f1e4', '#2e7d78')),
  bowl(400, '#1f5f63', '#2d7c7f'),
  rice(335),
  at(-185, -105, 35, sized(1.1, avocadoFan(6))),
  times(5, (slice) => at(-5 + slice * 46, -265 + slice * slice * 6, 0, sized(1.15, cucumber()))),
  at(
    225,
    0,
    0,
    scatter(40, 92, () => laid(3, oval(23, 16, radial('#a9d95c', '#69ab30')))),
  ),
  at(
    105,
    210,
    0,
    scatter(20, 88, () => laid(4, slab(48, 46, 9, radial('#ffd23d', '#fbaa14')))),
  ),
  at(
    -95,
    225,
    0,
    laid(
      3,
      scatter(70, 72, () => line('M-32 0q30-22 64 0', 8, oneOf('#6c2478', '#93389b', '#c789cb'))),
    ),
  ),
  at(
    -235,
    105,
    0,
    scatter(6, 55, () => sized(1.2, radish())),
  ),
  scatter(20, 112, () => laid(6, salmon(68, 60))),
  springOnions(14, 110),
  sesame(130, 290),
  at(490, 60, 10, chopsticks('#3a2418')),
  at(-510, -300, 0, dip('#35160b', '#fbf6ea', sesame(14, 40))),
  at(-510, 280, 40, wedge('lime')),
];

export const curry = (): Mark[] => [
  stone('#27405e', '#16263c'),
  at(480, -290, 0, sized(1.25, flatbread()), herbs(7, 150)),
  bowl(395, '#b9733a', '#e0a163'),
  sunken(12, textured({ lump: 80, depth: 8, wet: 0.4 }, disc(350, radial('#f29a2e', '#e87d1a .8', '#c4520e')))),
  at(
    70,
    20,
    0,
    faint(
      0.9,
      soft(
        1.5,
        line('M0 0a50 50 0 0 1 86 40a124 124 0 0 1-236-10a196 196 0 0 1 372-70a240 240 0 0 1-250 300', 13, '#fff3dc'),
      ),
    ),
  ),
  at(
    95,
    35,
    0,
    raised(
      10,
      textured(
        { lump: 22, depth: 4, wet: 0.6 },
        scatter(12, 195, () => blob(50, radial('#e8792a', '#c5440f .7', '#96300b'), 0.25, 7)),
      ),
    ),
  ),

  at(-165, -45, 0, lifted(9, rice(160)), flecks(26, 130, '#f1a70f', '#6b4018')),
  at(60, 40, 0, herbs(17, 230), chillies(5, 200)),
  at(-110, 205, 0, pickledOnions(7, 50)),
  at(-490, 60, -8, spoon()),
  at(500, 290, 0, dip('#eef5dc', '#d9985a', flecks(40, 50, '#3f9330', '#b7471a'))),
];

export const seafoodRice = (): Mark[] => [
  wood('#cfd9dc', '#9fb2ba'),
  at(-420, -250, 24, napkin('#f8f3e8', '#c3352b')),
  raised(
    7,
    around(2, 415, () => hoop(78, 22, '#c62f22')),
  ),
  bowl(415, '#2d2b2d', '#57555a'),
  sunken(16, disc(378, '#a8560f'), rice(362, '#cf8312', '#f9c23a')),
  laid(
    4,
    scatter(15, 320, () => line('M-44 0q44-16 88 0', 16, '#d92d16')),
  ),
  laid(
    3,
    scatter(70, 340, () => disc(10.5, radial('#9bd150', '#4f9a28'))),
  ),
  around(6, 275, () => at(0, 0, between(-20, 20), mussel())),
  at(
    0,
    0,
    30,
    around(6, 205, () => sized(1.12, prawn())),
  ),
  around(3, 46, () => at(0, 0, -70, wedge('lemon'))),
  herbs(16, 330),
  flecks(90, 340, '#2f7d2a', '#9c2a0c'),
  at(520, 340, 0, drink('#efd77a')),
];

function dumpling(): Mark {
  const pleats = around(13, 0, () => line('M9 0Q42 2 68 34', 4.5, '#cdb283') + line('M9-5Q44-4 72 27', 4, '#fffdf5'));
  return (
    raised(13, blob(96, radial('#fdf6e4', '#f6e7c6 .7', '#e6cd9e'), 0.04, 12)) +
    faint(0.75, pleats) +
    laid(3, hoop(10, 9, '#fbf1da')) +
    flecks(9, 9, '#f4741c')
  );
}

export const dumplings = (): Mark[] => [
  stone('#8f231c', '#5f1210'),
  bowl(400, '#b98a48', '#e5c283'),
  sunken(
    26,
    disc(360, '#5d3d19'),
    within(
      disc(360, '#000'),
      times(15, (slat) => at(slat * 50 - 350, 0, 0, slab(42, 740, 0, oneOf('#d9b470', '#d0a862', '#e0be7e')))),
    ),
  ),
  laid(4, hoop(372, 18, '#dcb672')),
  ragged(
    20,
    around(
      9,
      170,
      () =>
        laid(4, shape('M-170 0C-60-130 160-130 160 0C160 130-60 130-170 0', radial('#dcefae', '#8fc653'))) +
        line('M-60 0H140M30 0l70-56M30 0l70 56', 5, '#eef8d2'),
    ),
  ),
  times(6, (index) => at(208 * Math.cos(index * 1.047), 208 * Math.sin(index * 1.047), 0, dumpling())),
  dumpling(),
  springOnions(14, 290),
  sesame(40, 280),
  at(
    505,
    -270,
    0,
    dip(
      '#2e1209',
      '#f5efe0',
      scatter(9, 26, () => line('M-22 0h44', 4, '#f1d68c')),
    ),
  ),
  at(520, -70, 0, dip('#d2400f', '#1f2a2e', flecks(60, 54, '#5d1205', '#f2b04a'))),
  at(-495, 70, -9, chopsticks('#1c1614')),
];
