const sharedColors = {
  onHeader: '#FFFFFF',
  /** A round button on the header gradient. */
  headerControl: 'rgba(255, 255, 255, 0.16)',
  /** A track or tile on the header gradient. */
  headerInset: 'rgba(2, 6, 23, 0.26)',
  /** Text on a white control in the header. */
  headerSelectedText: '#1D4ED8',
  /** Paper and QR codes stay dark on white in both themes. */
  paper: '#FFFFFF',
  ink: '#0F172A',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F5F9FF',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F7',
  border: '#E2E8F0',
  borderStrong: '#C3CDDB',
  text: '#0F172A',
  textSecondary: '#556378',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryText: '#1D4ED8',
  primaryContainer: '#DBEAFE',
  success: '#047857',
  successContainer: '#D1FAE5',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  danger: '#B91C1C',
  dangerContainer: '#FEE2E2',
  accent: '#6D28D9',
  accentContainer: '#EDE9FE',
  chartSecondary: '#0D9488',
  headerStart: '#2563EB',
  headerEnd: '#0F766E',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0B1220',
  surface: '#151E30',
  surfaceMuted: '#1E293B',
  border: '#27344B',
  borderStrong: '#41516D',
  text: '#F1F5F9',
  textSecondary: '#9FB0C7',
  primary: '#60A5FA',
  onPrimary: '#0B1220',
  primaryText: '#93C5FD',
  primaryContainer: '#172C55',
  success: '#4ADE9B',
  successContainer: '#0D3329',
  warning: '#FBBF24',
  warningContainer: '#3A2A0A',
  danger: '#FCA5A5',
  dangerContainer: '#401619',
  accent: '#C4B5FD',
  accentContainer: '#2A1F52',
  chartSecondary: '#2DD4BF',
  headerStart: '#1E3A8A',
  headerEnd: '#134E4A',
};

/** Pairs of a text colour and the container that it is legible on. */
export const TONES = {
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
