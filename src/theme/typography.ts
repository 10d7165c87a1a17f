import { Platform, type TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export type Font = keyof typeof FONT_FAMILIES;

const SYSTEM_FONTS: Record<Font, TextStyle> = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  mono: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
};

export const TEXT_VARIANTS = {
  display: { font: 'bold', fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  title: { font: 'bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  figure: { font: 'bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { font: 'semibold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  intro: { font: 'regular', fontSize: 17, lineHeight: 24 },
  row: { font: 'medium', fontSize: 15, lineHeight: 20 },
  body: { font: 'regular', fontSize: 14, lineHeight: 20 },
  callout: { font: 'medium', fontSize: 13, lineHeight: 18 },
  label: { font: 'regular', fontSize: 12, lineHeight: 16 },
  caption: { font: 'semibold', fontSize: 11, lineHeight: 16 },
  overline: {
    font: 'semibold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  mono: { font: 'mono', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle & { font: Font }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Matches a character outside Latin, Greek, Cyrillic, punctuation, currency and math symbols. */
const UNSUPPORTED_CHARACTER = /[^\s\u0020-\u052f\u1e00-\u20bf\u2100-\u22ff]/;

/** Uses the system font when the bundled one lacks a glyph of `text`, which Android draws blank. */
export function getFontStyle(font: Font, text: string): TextStyle {
  return UNSUPPORTED_CHARACTER.test(text)
    ? SYSTEM_FONTS[font]
    : { fontFamily: FONT_FAMILIES[font] };
}

/** Large variants scale less, as in the platforms' own type scales, so that words stay whole. */
export function getFontScaleLimit(variant: TextVariant): number {
  if (variant === 'heading') return 1.7;
  return TEXT_VARIANTS[variant].fontSize > TEXT_VARIANTS.heading.fontSize ? 1.4 : 2;
}
