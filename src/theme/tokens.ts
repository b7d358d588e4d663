export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, control: 12, card: 14, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  /** From this window width, billing has two panes and lists have columns. */
  wideWindow: 768,
  /** Below this window width, dense rows stack. */
  narrowWindow: 360,
  /** Below this window height, which is a phone in landscape, bars and footers keep to one row. */
  shortWindow: 480,
  maxFormWidth: 640,
  /** Bottom padding that keeps a list's last row clear of the floating button. */
  floatingButtonClearance: 88,
} as const;

export const shadows = {
  card: '0px 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0px 6px 16px rgba(37, 99, 235, 0.35)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** The weight of each font, for text that is set in the system font instead. */
export const fontWeights = {
  [fonts.regular]: '400',
  [fonts.semibold]: '600',
  [fonts.bold]: '700',
} as const;

export const textVariants = {
  display: { fontSize: 32, lineHeight: 42, fontFamily: fonts.bold },
  title: { fontSize: 22, lineHeight: 30, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fonts.bold },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  labelStrong: { fontSize: 14, lineHeight: 20, fontFamily: fonts.semibold },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  captionStrong: { fontSize: 12, lineHeight: 17, fontFamily: fonts.semibold },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fonts.regular },
} as const;

export type TextVariant = keyof typeof textVariants;
