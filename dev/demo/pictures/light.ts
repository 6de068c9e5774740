import { at, define, type Mark } from './brush';

function filtered(margin: number, steps: string, marks: Mark[]): Mark {
  const region = `x="${-margin}" y="${-margin}" width="${1 + 2 * margin}" height="${1 + 2 * margin}"`;
  return `<g filter="${define(`<filter ${region} color-interpolation-filters="sRGB">${steps}</filter>`)}">${marks.join('')}</g>`;
}

const dropShadow = (height: number, opacity: number) =>
  `<feDropShadow dx="${height * 0.6}" dy="${height * 0.85}" stdDeviation="${height * 0.7}" flood-color="#1c0902" flood-opacity="${opacity}"/>`;

const innerEdge = (reach: number, colour: string, opacity: number, onto: string, result: string) => `
  <feGaussianBlur in="SourceAlpha" stdDeviation="${Math.abs(reach) * 0.7}"/>
  <feOffset dx="${reach * 0.65}" dy="${reach * 0.85}" result="shifted"/>
  <feFlood flood-color="${colour}" flood-opacity="${opacity}"/>
  <feComposite in2="shifted" operator="out"/>
  <feComposite in2="${onto}" operator="atop" result="${result}"/>`;

export const soft = (blur: number, ...marks: Mark[]): Mark =>
  filtered(0.4, `<feGaussianBlur stdDeviation="${blur}"/>`, marks);

/** Rounded at its edges, and casting a shadow. */
export const raised = (height: number, ...marks: Mark[]): Mark =>
  filtered(
    0.3,
    innerEdge(-height, '#3a1200', 0.32, 'SourceGraphic', 'shaded') +
      innerEdge(height * 0.6, '#fff8e8', 0.4, 'shaded', 'lit') +
      dropShadow(height, 0.45),
    marks,
  );

/** A small thing on top of its own shadow. Each filter costs a pass over the whole picture, and this needs none. */
export function laid(height: number, ...marks: Mark[]): Mark {
  const shadow = marks.join('').replace(/(fill|stroke)="(?!none)[^"]+"/g, '$1="#1c09021c"');
  return at(height * 0.8, height * 1.1, 0, shadow) + at(height * 0.3, height * 0.45, 0, shadow) + marks.join('');
}

/** Flat, and standing above the table. */
export const lifted = (height: number, ...marks: Mark[]): Mark => filtered(0.25, dropShadow(height, 0.5), marks);

/** In the shade of a rim. */
export const sunken = (depth: number, ...marks: Mark[]): Mark =>
  filtered(0.1, innerEdge(depth, '#1c0902', 0.42, 'SourceGraphic', 'shaded'), marks);

/** Lumpy, with lumps of about this size. A wet surface also glints. */
export function textured(
  { lump, depth, wet = 0 }: { lump: number; depth: number; wet?: number },
  ...marks: Mark[]
): Mark {
  const sun = '<feDistantLight azimuth="235" elevation="55"/>';
  const glints = `
    <feSpecularLighting in="lumps" surfaceScale="${depth * 1.6}" specularConstant="${wet}" specularExponent="90">${sun}</feSpecularLighting>
    <feComposite in2="matt" operator="atop"/>`;
  const steps = `
    <feTurbulence type="fractalNoise" baseFrequency="${1 / lump}" numOctaves="3" result="lumps"/>
    <feDiffuseLighting surfaceScale="${depth}" diffuseConstant="1.22" lighting-color="#fffaf2">${sun}</feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1" result="matt"/>${wet ? glints : ''}`;
  return filtered(0, steps, marks);
}

/** With edges that no compass drew. */
export const ragged = (amount: number, ...marks: Mark[]): Mark =>
  filtered(
    0.15,
    `<feTurbulence type="fractalNoise" baseFrequency=".03" numOctaves="3" result="noise"/>
     <feDisplacementMap in="SourceGraphic" in2="noise" scale="${amount}" xChannelSelector="R" yChannelSelector="G"/>
     <feGaussianBlur stdDeviation=".5"/>`,
    marks,
  );

/** Streaks in the colour of what is drawn: wood's grain, or the clouding of stone. */
export const streaked = (across: number, down: number, ...marks: Mark[]): Mark =>
  filtered(
    0,
    `<feTurbulence type="fractalNoise" baseFrequency="${across} ${down}" numOctaves="4"/>
     <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 2.4 -.85" result="streaks"/>
     <feComposite in="SourceGraphic" in2="streaks" operator="in"/>`,
    marks,
  );
