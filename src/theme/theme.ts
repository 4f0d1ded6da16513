/** PostScript names. src/assets/fonts/fonts.json maps each to its file. */
export const fonts = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semibold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
  arabicRegular: 'IBMPlexSansArabic-Regular',
  arabicSemibold: 'IBMPlexSansArabic-SemiBold',
} as const;

const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 32 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
  },
} as const;

const metrics = {
  fonts,
  typography,
  spacing: { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32, xxl: 48 },
  radii: { sm: 4, md: 8, lg: 12, xl: 16, full: 999 },
  iconSizes: { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 },
  sizes: {
    border: 1,
    focusRing: 2,
    stripe: 4,
    avatar: 36,
    largeAvatar: 64,
    touchTarget: 44,
    field: 48,
    pill: 56,
    floatingButton: 56,
    header: 60,
    signInCard: 400,
    listPane: 400,
    dialog: 520,
    tallSheet: 680,
    readableWidth: 720,
    wideBreakpoint: 900,
  },
  opacity: { pressed: 0.7, disabled: 0.45 },
} as const;

const lightColors = {
  page: '#FFFFFF',
  surface: '#F9FAFB',
  surfaceAlt: '#F3F4F6',
  /** Cards, fields and sheets. */
  card: '#FFFFFF',
  text: '#111827',
  textSecondary: '#374151',
  textMuted: '#5B6472',
  border: '#E5E7EB',
  /** The outline of a control, at 3:1 against its surroundings. */
  borderStrong: '#868E9C',
  /** A fill behind `onBrand`. Use `brandText` for text and icons. */
  brand: '#007A3A',
  brandText: '#007A3A',
  onBrand: '#FFFFFF',
  /** A fill behind `onBrand`. Use `dangerText` for text and icons. */
  danger: '#B91C1C',
  dangerText: '#B91C1C',
  inverseSurface: '#1F2937',
  onInverse: '#F9FAFB',
  scrim: 'rgba(3, 7, 18, 0.55)',
  transparent: 'transparent',
  /** Letters and scans look the same in both schemes. */
  paper: '#FFFFFF',
  ink: '#111827',
  inkMuted: '#4B5563',
  /** The camera and the viewer are dark in both schemes. */
  mediaBackground: '#030712',
  onMedia: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  page: '#111827',
  surface: '#1F2937',
  surfaceAlt: '#374151',
  card: '#1F2937',
  text: '#F9FAFB',
  textSecondary: '#D1D5DB',
  textMuted: '#AEB5C0',
  border: '#374151',
  borderStrong: '#788191',
  brandText: '#00C75F',
  dangerText: '#F99090',
  inverseSurface: '#F3F4F6',
  onInverse: '#111827',
  scrim: 'rgba(3, 7, 18, 0.72)',
};

export const TONES = [
  'neutral',
  'brand',
  'info',
  'warning',
  'success',
  'danger',
  'review',
] as const;
export type Tone = (typeof TONES)[number];

export interface ToneColors {
  /** Stripes, bars and chart marks. Never text. */
  accent: string;
  tint: string;
  /** Text and icons, on `tint` or on any surface. */
  text: string;
}

const lightTones: Record<Tone, ToneColors> = {
  neutral: { accent: '#9CA3AF', tint: '#F3F4F6', text: '#374151' },
  brand: { accent: '#007A3A', tint: '#E6F5EC', text: '#00632F' },
  info: { accent: '#3B82F6', tint: '#E3EEFE', text: '#1E40AF' },
  warning: { accent: '#F59E0B', tint: '#FEF3C7', text: '#854D0E' },
  success: { accent: '#10B981', tint: '#D9F7E8', text: '#065F46' },
  danger: { accent: '#DC2626', tint: '#FEF0F0', text: '#B91C1C' },
  review: { accent: '#8B5CF6', tint: '#EFEBFE', text: '#5B21B6' },
};

const darkTones: Record<Tone, ToneColors> = {
  neutral: { accent: '#6B7280', tint: '#374151', text: '#E5E7EB' },
  brand: { accent: '#00C75F', tint: '#10362A', text: '#6EE7A0' },
  info: { accent: '#60A5FA', tint: '#1C3358', text: '#BFDBFE' },
  warning: { accent: '#FBBF24', tint: '#433417', text: '#FDE68A' },
  success: { accent: '#34D399', tint: '#123D35', text: '#A7F3D0' },
  danger: { accent: '#F87171', tint: '#3B1F28', text: '#FCA5A5' },
  review: { accent: '#A78BFA', tint: '#352C5E', text: '#DDD6FE' },
};

export type TextVariant = keyof typeof typography;
export type IconSize = keyof typeof metrics.iconSizes;
export type SpacingName = keyof typeof metrics.spacing;

export type Theme = typeof metrics & {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  /** `boxShadow` of parts that float over content. */
  shadow: string;
};

export const lightTheme: Theme = {
  ...metrics,
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  shadow: '0 6px 16px rgba(17, 24, 39, 0.18)',
};

export const darkTheme: Theme = {
  ...metrics,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  shadow: '0 6px 16px rgba(0, 0, 0, 0.5)',
};
