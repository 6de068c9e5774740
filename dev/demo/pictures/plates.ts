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
  basil,
  cherryTomato,
  chillies,
  citrusSlice,
  crumbs,
  flecks,
  friedEgg,
  herbs,
  noodles,
  pickledOnions,
  radish,
  rice,
  salmon,
  sesame,
  shine,
  sprig,
  tomatoSlice,
  wedge,
} from './ingredients';
import { laid, lifted, ragged, raised, soft, sunken, textured } from './light';
import { chopsticks, coffee, dip, drink, fork, napkin, plate, stone, wood } from './tableware';

export const pizza = (): Mark[] => [
  stone('#2b2d31', '#17181b'),
  at(-450, 290, 16, napkin('#f6efe2', '#c3352b')),
  lifted(16, disc(445, '#a9713c')),
  raised(
    14,
    textured(
      { lump: 60, depth: 11 },
      blob(412, radial('#e9b765', '#d6933f .8', '#f3cf8a .9', '#c98537'), 0.025, 22),
      ragged(
        26,
        soft(
          3,
          around(34, 376, () =>
            at(between(-20, 18), between(-26, 26), 0, blob(between(4, 17), oneOf('#3b1f0e', '#8a4a1a', '#b06a26'))),
          ),
        ),
      ),
    ),
  ),
  sunken(
    8,
    textured(
      { lump: 24, depth: 5, wet: 0.5 },
      ragged(
        26,
        disc(332, radial('#dd3a17', '#d23514 .85', '#b42a10')),
        faint(
          0.6,
          scatter(60, 300, () => blob(20, oneOf('#ee6a22', '#b3200c'))),
        ),
      ),
    ),
  ),
  textured(
    { lump: 50, depth: 5, wet: 0.5 },
    ragged(
      30,
      scatter(
        13,
        275,
        () =>
          blob(between(48, 64), radial('#fffbea', '#fff1c9 .72', '#f4b65c')) +
          faint(
            0.6,
            scatter(3, 34, () => blob(between(4, 9), '#d08a34')),
          ),
      ),
    ),
  ),
  faint(
    0.4,
    at(
      0,
      0,
      14,
      around(6, 0, () => line('M0 0H405', 3.5, '#4d1706')),
    ),
  ),
  laid(5, scatter(9, 265, basil)),
  flecks(120, 310, '#3d5a1c', '#2b1a10'),
  at(520, -330, 0, drink('#6d0f22')),
  at(-520, -300, 0, cherryTomato()),
  at(-545, -205, 0, cherryTomato()),
  at(530, 330, 0, sprig()),
];

export const spaghetti = (): Mark[] => [
  wood('#b98a58', '#86582f'),
  at(440, 160, -12, napkin('#5f7d55', '#eef2df')),
  plate(410, '#f8f4ea', '#2a4f93'),
  hoop(384, 3, '#2a4f93'),
  ragged(40, disc(262, '#d9541e')),
  lifted(10, noodles(190, 275, 11, '#f7c868', '#dc8430')),
  raised(8, textured({ lump: 20, depth: 7, wet: 0.6 }, ragged(44, blob(128, radial('#d93214', '#c4280f'))))),
  scatter(8, 235, () => laid(5, sized(0.4, tomatoSlice('#c81e12', '#f4573a')))),
  laid(
    1.5,
    scatter(120, 150, () => slab(between(6, 20), 4.5, 2, '#fff4cf')),
  ),
  flecks(110, 300, '#2b1a10', '#2f7d2a'),
  sprig(),
  at(500, 40, 4, fork()),
  at(-510, -310, 0, drink('#6d0f22')),
];

const maki = (filling: string) =>
  raised(10, disc(66, '#17240f')) +
  sized(0.72, rice(72)) +
  laid(2, at(-7, -4, 20, slab(36, 36, 9, filling)), at(17, 10, 0, blob(15, '#a9cc4f')));

const nigiri = (fish: Mark) =>
  lifted(
    8,
    times(3, (part) => at(part * 52 - 52, 0, 0, sized(0.72, rice(68)))),
  ) + raised(9, textured({ lump: 60, depth: 4, wet: 0.5 }, ragged(7, fish)));

const tuna = () =>
  slab(208, 88, 30, radial('#dc3a4c', '#b01f36')) +
  faint(
    0.3,
    times(6, (stripe) => line(`M${stripe * 28 - 84}-36q22 30 22 72`, 2.5, '#ffc4c8')),
  );

export const sushi = (): Mark[] => [
  wood('#dcbf92', '#bd9763'),
  at(
    0,
    0,
    -6,
    lifted(18, textured({ lump: 90, depth: 7 }, slab(930, 590, 26, '#2c3137'))),
    times(6, (piece) =>
      at(piece * 142 - 355, -130, 100, nigiri(piece % 3 === 1 ? tuna() : salmon(212, 88)), sesame(8, 30)),
    ),
    times(4, (piece) => at(piece * 146 - 345, 135, 0, maki(piece % 2 ? '#c92c42' : '#fb7a42'))),
    at(
      335,
      110,
      0,
      scatter(9, 42, () => laid(3, blob(38, radial('#fcd9cb', '#f3a9a0'), 0.3))),
    ),
    at(235, 205, 0, raised(8, textured({ lump: 12, depth: 3 }, blob(38, '#a4c64e')))),
    at(-40, 385, 90, chopsticks('#8f231c')),
  ),
  at(450, 370, 0, dip('#2e1209', '#eef0ea')),
  at(-480, -400, 0, dip('#a9b84c', '#4c6157')),
];

const taco = () =>
  [
    raised(
      7,
      textured(
        { lump: 16, depth: 1.6 },
        blob(182, radial('#f7dc95', '#edc46c'), 0.025, 16),
        faint(
          0.7,
          soft(
            2.5,
            scatter(60, 170, () => blob(between(3, 10), '#b2722a')),
          ),
        ),
      ),
    ),
    laid(
      3,
      scatter(70, 128, () => line('M-28 0q28-18 56 0', 9, oneOf('#8fc653', '#c4e28a', '#7f2f88'))),
    ),
    textured(
      { lump: 12, depth: 4, wet: 0.5 },
      scatter(36, 108, () => laid(4, blob(28, radial(oneOf('#e2712c', '#c9531c'), '#94330f'), 0.35, 7))),
    ),
    laid(
      3,
      scatter(8, 92, () => slab(26, 22, 5, '#ffd640')),
    ),
    pickledOnions(4, 75),
    crumbs(18, 100, 8, '#fffaf0'),
    herbs(7, 90),
  ].join('');

export const tacos = (): Mark[] => [
  stone('#e9a823', '#d4850f'),
  plate(440, '#1c8a94', '#0e5560'),
  hoop(412, 10, '#f6efe2', '2 22'),
  at(-180, -105, 0, taco()),
  at(180, -105, 0, taco()),
  at(0, 180, 0, taco()),
  at(-270, 190, 50, wedge('lime')),
  at(275, 180, -60, wedge('lime')),
  at(0, -310, 0, scatter(3, 42, radish)),
  at(-520, -330, 0, dip('#c92c14', '#f6efe2', crumbs(12, 46, 8, '#fbe9d2'), herbs(3, 36))),
  at(525, 320, 0, dip('#9cc447', '#b8532c', crumbs(14, 46, 12, '#c3d96c'), chillies(2, 30))),
];

const toast = () =>
  raised(
    12,
    textured({ lump: 13, depth: 4 }, ragged(14, oval(262, 152, radial('#f0cf8c', '#dfab5c .84', '#7c4318 .93')))),
  ) + laid(5, textured({ lump: 22, depth: 5 }, ragged(30, oval(212, 112, '#9dc24a'))));

export const avocadoToast = (): Mark[] => [
  stone('#ece8e1', '#d2cdc6'),
  at(
    -70,
    10,
    0,
    plate(415, '#e7b3a0', '#b8765f'),
    at(-25, -145, -14, toast(), at(-8, 0, 0, avocadoFan(11)), crumbs(14, 115, 13, '#fffaf0'), chillies(4, 120)),
    at(25, 155, -8, toast(), at(-70, 0, 0, lifted(5, friedEgg())), at(120, 0, 0, scatter(4, 58, radish))),
    herbs(10, 330),
    sesame(70, 280),
    flecks(70, 280, '#b7280f', '#2b1a10'),
  ),
  at(470, -270, 0, coffee('#2e7d78')),
  at(450, 250, 14, fork()),
];

function sardine(): Mark {
  const body = shape('M-290 0C-230-72 60-70 225-10V10C60 66-230 66-290 0', '#d5dbdc');
  const skin = soft(9, at(0, -52, 0, oval(300, 42, '#31536e')), at(0, 34, 0, oval(200, 14, '#e2b466')));
  const scorches = faint(
    0.8,
    ragged(
      12,
      times(6, (bar) => line(`M${bar * 56 - 140}-60l-30 120`, 12, '#4a2810')),
    ),
  );
  return (
    raised(
      9,
      shape('M210 0L305-52Q280 0 305 52z', '#4d4f52'),
      textured({ lump: 11, depth: 1.8, wet: 0.6 }, body, within(body, skin, scorches)),
    ) +
    line('M-196-36q24 36 0 72M-288 2l34 8', 3, '#4b4f55') +
    at(-242, -9, 0, disc(11, '#f6efd9'), disc(6, '#1a1a1e'))
  );
}

export const sardines = (): Mark[] => [
  stone('#f3f1ea', '#dfe2e2'),
  times(20, (tile) =>
    at(
      (tile % 5) * 250 - 500,
      Math.floor(tile / 5) * 250 - 375,
      0,
      around(8, 52, (petal) => oval(petal % 2 ? 26 : 42, 13, '#2f5fae')),
      disc(13, '#e9b528'),
      hoop(108, 5, '#7fa1d6', '3 12'),
      at(125, 125, 45, slab(58, 58, 6, '#2f5fae')),
      line('M-125-125h250v250', 3, '#c3c6c4'),
    ),
  ),
  plate(425, '#bd5f32', '#7f3516'),
  faint(0.55, ragged(30, disc(270, '#d99a1c'))),
  times(4, (fish) => at(fish * 22 - 33, fish * 118 - 177, -12, sardine())),
  at(215, -255, 0, laid(5, citrusSlice('lemon'))),
  at(-120, 310, 10, wedge('lemon')),
  at(110, 300, -30, wedge('lemon')),
  herbs(15, 310),
  flecks(150, 290, '#fff', '#fff', '#2f7d2a'),
];

const TOMATOES: [skin: string, flesh: string][] = [
  ['#c21c10', '#f0492e'],
  ['#e79a0c', '#fbc93a'],
  ['#7d1a1c', '#bd3b32'],
  ['#e2590f', '#fb8a35'],
];

export const burrata = (): Mark[] => [
  wood('#e4dccb', '#c5b89f'),
  at(-440, -200, -20, napkin('#d9a441', '#fbf3dc')),
  plate(415, '#25424f', '#132730'),
  around(12, 225, (slice) => laid(7, sized(between(1, 1.18), tomatoSlice(...TOMATOES[slice % 4])))),
  raised(18, textured({ lump: 80, depth: 7, wet: 0.5 }, blob(150, radial('#fffefa', '#f9f2df'), 0.07, 12))),
  laid(5, ragged(18, blob(40, '#fffcf2', 0.3))),
  faint(0.75, ragged(14, line('M-110-50Q10-130 50-70T-70 30T110 30T-10 116', 9, '#d9b514'))),
  laid(
    5,
    at(
      0,
      0,
      20,
      around(7, 215, () => at(between(-40, 50), 0, between(0, 360), basil())),
    ),
  ),
  around(17, 358, () => at(between(-8, 8), between(-24, 24), 0, disc(between(5, 11), '#c2a818'), shine(9))),
  laid(
    2,
    scatter(26, 300, () => oval(11, 5.5, '#eecb8a')),
  ),
  flecks(130, 290, '#2b1a10', '#fff'),
  at(500, 60, 5, fork()),
  at(-520, 330, 0, drink('#efd77a')),
];
