export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { card: 16, control: 12, pill: 24 } as const;

/** Minimum width and height of a touch target, in points. */
export const MIN_TARGET_SIZE = 44;

/** Limits the text size of bars and headers, which take their height from the scrolling content. */
export const MAX_CHROME_FONT_SCALE = 1.15;

export const fontFamilies = {
  regular: 'NotoSansEthiopic_400Regular',
  semibold: 'NotoSansEthiopic_600SemiBold',
  bold: 'NotoSansEthiopic_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  compactLabel: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 18 },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typography;
