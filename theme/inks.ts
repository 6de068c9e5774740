const WHITE = '#FFFFFF';
const BLACK = '#0A1422';

/** What people draw and write on photos with, the same in both themes. `contrast` is for words on a label. */
export const inks = {
  white: { colour: WHITE, contrast: BLACK },
  black: { colour: BLACK, contrast: WHITE },
  red: { colour: '#D92D20', contrast: WHITE },
  yellow: { colour: '#FFD43B', contrast: BLACK },
  green: { colour: '#5FDB6E', contrast: BLACK },
  teal: { colour: '#22DDD6', contrast: BLACK },
  violet: { colour: '#7C4DDB', contrast: WHITE },
} as const;

export type InkName = keyof typeof inks;
