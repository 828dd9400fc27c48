import type { TextStyle } from 'react-native';

export const colors = {
  heading: '#0c2620',
  body: '#2b433b',
  secondary: '#566862',
  primary: '#0f766e',
  accent: '#0d9488',
  tint: '#d8f3ec',
  tintLight: '#effaf7',
  match: '#4d6518',
  matchBackground: '#eef4df',
  warning: '#92400e',
  warningBackground: '#fef3c7',
  danger: '#be123c',
  dangerBackground: '#ffe9ec',
  star: '#d97706',
  fieldBorder: '#d6dedb',
  cardBorder: '#edf2f0',
  controlBorder: '#7f918b',
  surface: '#ffffff',
  neutralBackground: '#f1f5f3',
  skeleton: '#e3ebe8',
  inverseSurface: '#0c2620',
  inverseSecondary: '#cfe0db',
  inverseAccent: '#5eead4',
  inverseTint: '#29433d',
  onPrimary: '#ffffff',
  backdrop: 'rgba(12, 38, 32, 0.45)',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  pageTopRight: ['rgba(13, 148, 136, 0.13)', 'rgba(13, 148, 136, 0)'],
  pageBottomLeft: ['rgba(132, 160, 40, 0.11)', 'rgba(132, 160, 40, 0)'],
  tabBarScrim: ['rgba(249, 251, 245, 0)', 'rgba(249, 251, 245, 1)'],
  featuredCard: ['#115e59', colors.inverseSurface],
  logo: ['#14b8a6', colors.primary],
} as const;

export const tones = {
  neutral: { foreground: 'secondary', background: 'neutralBackground' },
  primary: { foreground: 'primary', background: 'tintLight' },
  match: { foreground: 'match', background: 'matchBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;

export const monogramColors = [
  { foreground: colors.primary, background: colors.tint },
  { foreground: '#92400e', background: '#fdebd7' },
  { foreground: '#1e4a9e', background: '#dfeafd' },
  { foreground: '#5b3aa8', background: '#ebe5fb' },
  { foreground: colors.match, background: colors.matchBackground },
  { foreground: '#9d2456', background: '#fce4ee' },
] as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  page: 16,
} as const;

export const radii = {
  sm: 10,
  md: 14,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

export const shadows = {
  card: '0 6px 16px rgba(12, 38, 32, 0.06)',
  floating: '0 6px 20px rgba(12, 38, 32, 0.14)',
  primary: '0 6px 14px rgba(15, 118, 110, 0.26)',
} as const;

export const durations = { fast: 120, normal: 220, slow: 800 } as const;

// Each face is its own family: fontWeight and fontStyle select none among fonts loaded at run time.
export const fonts = {
  regular: 'Geist_400Regular',
  italic: 'Geist_400Regular_Italic',
  semibold: 'Geist_600SemiBold',
  heading: 'PlusJakartaSans_700Bold',
  display: 'PlusJakartaSans_800ExtraBold',
} as const;

export const MAX_FONT_SCALE = 2;
/** For text that does not scroll or must fit a fixed width, where doubled text would crowd out the content. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

function defineTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, color };
}

export const typography = {
  display: {
    ...defineTextStyle(fonts.display, 32, 38, colors.heading),
    letterSpacing: -0.6,
  },
  title: {
    ...defineTextStyle(fonts.display, 28, 36, colors.heading),
    letterSpacing: -0.5,
  },
  // As large as six wide letters allow on a small phone.
  profileCode: {
    ...defineTextStyle(fonts.display, 40, 50, colors.primary),
    letterSpacing: 5,
  },
  codeCharacter: {
    fontFamily: fonts.heading,
    fontSize: 24,
    color: colors.heading,
  },
  headline: {
    ...defineTextStyle(fonts.heading, 22, 28, colors.heading),
    letterSpacing: -0.3,
  },
  figure: defineTextStyle(fonts.display, 20, 26, colors.heading),
  section: defineTextStyle(fonts.heading, 16, 22, colors.heading),
  button: defineTextStyle(fonts.semibold, 16, 22, colors.heading),
  input: defineTextStyle(fonts.regular, 16, 22, colors.heading),
  row: defineTextStyle(fonts.semibold, 15, 20, colors.heading),
  body: defineTextStyle(fonts.regular, 15, 22, colors.body),
  article: defineTextStyle(fonts.regular, 16, 25, colors.body),
  label: defineTextStyle(fonts.semibold, 13, 18, colors.heading),
  secondary: defineTextStyle(fonts.regular, 13, 18, colors.secondary),
  caption: defineTextStyle(fonts.semibold, 12, 16, colors.secondary),
  tab: defineTextStyle(fonts.semibold, 11, 15, colors.secondary),
  overline: {
    ...defineTextStyle(fonts.semibold, 11, 16, colors.secondary),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
