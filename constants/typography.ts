export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  hero: { fontSize: 44, lineHeight: 50, fontFamily: FONT_FAMILIES.bold },
  display: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  label: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.semibold },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text size that the layouts are designed for. */
export const MAX_FONT_SCALE = 2;
