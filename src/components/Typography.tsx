import { Children } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { getFontStyle, TEXT_VARIANTS, type Font, type TextVariant } from '@/theme/typography';

import { useFontScaleLimit } from './useFontScaleLimit';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Exclude<Font, 'mono'>;
  align?: TextStyle['textAlign'];
  isTabular?: boolean;
  isHeader?: boolean;
}

export function Typography({
  variant = 'body',
  tone = 'text',
  weight,
  // With "auto", a right-to-left name would leave the edge that its subtitle starts at.
  align = 'left',
  isTabular,
  isHeader,
  style,
  children,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  const fontScaleLimit = useFontScaleLimit(variant);
  const { font, ...metrics } = TEXT_VARIANTS[variant];
  return (
    <Text
      role={isHeader ? 'heading' : undefined}
      maxFontSizeMultiplier={fontScaleLimit}
      style={[
        metrics,
        getFontStyle(weight ?? font, Children.toArray(children).join('')),
        { color: colors[tone], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
