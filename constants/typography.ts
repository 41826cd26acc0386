export const FONT_FAMILY = {
  regular: 'Nunito_400Regular',
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  serif: 'Literata_400Regular',
} as const;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: FONT_FAMILY.extraBold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  quote: { fontFamily: FONT_FAMILY.serif, fontSize: 16, lineHeight: 24 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Cap on system text scaling outside an article. Beyond it, single words outgrow a phone. */
export const MAX_FONT_SCALE = 2;
/** Cap on system text scaling inside bars, whose items share a fixed width. */
export const MAX_BAR_FONT_SCALE = 1.3;
