import config from '@/app.config';
import { palettes } from '@/theme/palettes';

const SURFACES = ['canvas', 'panel', 'inset', 'track'];
const ACCENTS = ['action', 'highlight', 'gem', 'letdown', 'hazard'];

function luminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

describe.each(Object.entries(palettes))('%s', (name, palette) => {
  test('all text reaches a contrast of 4.5', () => {
    const pairs = [
      ...['fgStrong', 'fgBody', 'fgQuiet', ...ACCENTS].flatMap((ink) => SURFACES.map((surface) => [ink, surface])),
      ...ACCENTS.map((accent) => ['onSolid', accent]),
    ];
    const tooFaint = pairs.filter((pair) => {
      const levels = pair.map((token) => luminance(palette[token]));
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
    expect(tooFaint).toEqual([]);
  });

  test('the launch screen has the app’s own colours', () => {
    const [, launch] = config.plugins.find(([plugin]) => plugin.endsWith('launchAppearance'));
    expect(palette).toMatchObject(launch[name]);
  });
});
