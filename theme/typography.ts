export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  hero: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 37, letterSpacing: -1 },
  title: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.8 },
  subtitle: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.5, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof typeScale;
