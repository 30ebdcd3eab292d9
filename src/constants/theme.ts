import type { TextStyle } from 'react-native';

export const colors = {
  canvas: '#121216',
  sheet: '#17171D',
  card: '#1C1C23',
  input: '#212129',
  chip: '#24242E',
  border: 'rgba(255,255,255,0.08)',
  borderStrong: 'rgba(255,255,255,0.16)',
  track: 'rgba(255,255,255,0.12)',
  textPrimary: '#F3EFE8',
  textSecondary: '#C9C6CF',
  textTertiary: '#9C99A6',
  accent: '#FF6B35',
  onAccent: '#160A04',
  warning: '#F0B65A',
  success: '#6EE7A0',
  danger: '#F0858A',
  black: '#000000',
  white: '#FFFFFF',
  transparent: 'transparent',
  /** Controls and pills that sit on an image. */
  overlay: 'rgba(18,18,22,0.72)',
  /** Opaque enough to be read on Android, where `BlurView` does not blur. */
  bar: 'rgba(33,33,41,0.92)',
  backdrop: 'rgba(0,0,0,0.66)',
} as const;
export type ColorName = keyof typeof colors;

/** `color` is a six-digit hex token. */
export function withAlpha(color: string, alpha: number): string {
  return `${color}${Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

const TINT_ALPHA = 0.14;
const createTone = (color: string) => ({ color, tint: withAlpha(color, TINT_ALPHA) });

export const tones = {
  accent: createTone(colors.accent),
  warning: createTone(colors.warning),
  success: createTone(colors.success),
  danger: createTone(colors.danger),
  neutral: { color: colors.textSecondary, tint: colors.chip },
};
export type Tone = keyof typeof tones;

export const radii = { small: 8, medium: 12, large: 16, extraLarge: 24, pill: 999 } as const;

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  control: 52,
  icon: 20,
  tabBar: 64,
  header: 60,
} as const;

/** One family per weight: Android ignores `fontWeight` on a loaded font. */
export const fonts = {
  serif: 'DMSerifDisplay_400Regular',
  serifItalic: 'DMSerifDisplay_400Regular_Italic',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  mono: 'SpaceMono_400Regular',
  monoBold: 'SpaceMono_700Bold',
} as const;

const createTextStyle = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textStyles = {
  display: createTextStyle(fonts.serif, 40, 44),
  title1: createTextStyle(fonts.serif, 32, 36),
  title2: createTextStyle(fonts.serif, 24, 28),
  title3: createTextStyle(fonts.serif, 20, 24),
  productName: createTextStyle(fonts.serif, 17, 20),
  headline: createTextStyle(fonts.semibold, 17, 24),
  control: createTextStyle(fonts.semibold, 16, 20),
  body: createTextStyle(fonts.regular, 15, 20),
  bodyStrong: createTextStyle(fonts.semibold, 15, 20),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semibold, 13, 18),
  footnote: createTextStyle(fonts.regular, 12, 16),
  label: { ...createTextStyle(fonts.mono, 11, 16), letterSpacing: 0.9, textTransform: 'uppercase' },
  numberLarge: { ...createTextStyle(fonts.monoBold, 32, 40), letterSpacing: -1 },
  numberMedium: { ...createTextStyle(fonts.monoBold, 20, 26), letterSpacing: -0.5 },
  number: { ...createTextStyle(fonts.monoBold, 15, 20), letterSpacing: -0.3 },
  numberSmall: createTextStyle(fonts.mono, 12, 16),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

export const durations = {
  press: 100,
  selection: 160,
  reveal: 500,
  skeleton: 1500,
  toast: 4000,
} as const;
