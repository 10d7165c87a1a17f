import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

import { getFittedFontSize } from './textFit';
import { Typography, type TypographyProps } from './Typography';
import { useFontScaleLimit } from './useFontScaleLimit';

export interface FittedTextProps extends Omit<TypographyProps, 'style'> {
  variant: TextVariant;
  width: number;
  /** The strings that must each fit `width` on one line. Defaults to the whole text. */
  unbrokenTexts?: string[];
  children: string;
}

/** Text that follows the system font scale as far as `width` allows. */
export function FittedText({ width, unbrokenTexts, ...textProps }: FittedTextProps) {
  const { fontScale } = useWindowDimensions();
  const { variant, children } = textProps;
  const metrics = TEXT_VARIANTS[variant];
  const maxFontSize = metrics.fontSize * Math.min(fontScale, useFontScaleLimit(variant));
  const fontSize = Math.min(
    ...(unbrokenTexts ?? [children]).map((text) => getFittedFontSize(text, width, maxFontSize)),
  );
  const scale = fontSize / metrics.fontSize;
  const letterSpacing = 'letterSpacing' in metrics ? metrics.letterSpacing * scale : undefined;
  return (
    <Typography
      {...textProps}
      allowFontScaling={false}
      style={{ fontSize, letterSpacing, lineHeight: Math.round(metrics.lineHeight * scale) }}
    />
  );
}
