const dark = {
  canvas: '#040C17',
  panel: '#0C1A2B',
  inset: '#11233A',
  track: '#192C47',
  hairline: '#223A58',
  fieldEdge: '#5C7B9E',
  fgStrong: '#EFF6FD',
  fgBody: '#BAD3EC',
  fgQuiet: '#8CA9C6',
  action: '#22DDD6',
  highlight: '#DDB95C',
  gem: '#5FDB6E',
  // Violet, so that it differs from a gem under red-green colour blindness and never reads as an error.
  letdown: '#BBA2FF',
  hazard: '#FF9280',
  onSolid: '#040C17',
  // A photo is the same in both themes, and so is whatever lies on one.
  onPhoto: '#FFFFFF',
  photoShade: '#000000A6',
  backdrop: '#00000080',
  blackout: '#000000',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;
export type Accent = 'action' | 'highlight' | 'gem' | 'letdown' | 'hazard';

const light: Palette = {
  ...dark,
  canvas: '#F3F7FB',
  panel: '#FFFFFF',
  inset: '#EBF1F8',
  track: '#DEE8F3',
  hairline: '#C4D4E7',
  fieldEdge: '#68829F',
  fgStrong: '#0A1422',
  fgBody: '#1E3350',
  fgQuiet: '#3F5C79',
  action: '#00636A',
  highlight: '#755209',
  gem: '#14682A',
  letdown: '#6436BD',
  hazard: '#A81F14',
  onSolid: '#FFFFFF',
};

export const palettes = { dark, light };

export const alpha = (color: string, opacity: number): string =>
  color.slice(0, 7) +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The app's signature: a faint fill inside a soft border, for content in the same colour. */
export const tint = (color: string) => ({
  backgroundColor: alpha(color, 0.1),
  borderColor: alpha(color, 0.3),
  borderWidth: 1,
});

export const glow = (color: string) => ({ boxShadow: `0 0 18px ${alpha(color, 0.22)}` });
