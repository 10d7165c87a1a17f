import { useWindowDimensions } from 'react-native';

import { formatMoney, formatUnitPrice, isDisplayedAsNegative } from '@/domain/numberFormat';
import type { TextVariant } from '@/theme/typography';
import { isNegative } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { Figure } from './Figure';
import { FittedText } from './FittedText';
import { useMoneyFormat } from './FormatProvider';
import type { TypographyProps } from './Typography';
import { useHasLargeText } from './useIsCompact';

const BLOCK_VARIANTS: TextVariant[] = ['display', 'title', 'figure'];

/** The width that the gutters, a card's padding and a chevron take from a row. */
const ROW_INSET = 94;
const LEADING_TILE_INSET = 50;

interface AmountProps extends Pick<TypographyProps, 'variant' | 'tone' | 'weight' | 'align'> {
  value: Decimal;
  currency?: string;
  /** Keeps digits beyond the currency's minor unit. */
  isUnitPrice?: boolean;
  /** Takes the parent's width and shrinks to it. Defaults to true for `BLOCK_VARIANTS`. */
  isBlock?: boolean;
}

/** Shows money on one line with every digit. A negative `value` overrides `tone`. */
export function Amount({
  value,
  currency,
  isUnitPrice,
  isBlock,
  variant = 'row',
  tone,
  weight,
  align,
}: AmountProps) {
  const { width } = useWindowDimensions();
  const maxWidth = width - ROW_INSET - (useHasLargeText() ? 0 : LEADING_TILE_INSET);
  const defaultFormat = useMoneyFormat();
  const format = { ...defaultFormat, currency: currency ?? defaultFormat.currency };
  const hasMinusSign = isUnitPrice ? isNegative(value) : isDisplayedAsNegative(value, format);
  const textProps = {
    variant,
    align,
    tone: hasMinusSign ? 'negative' : tone,
    weight: weight ?? (variant === 'row' ? 'semibold' : undefined),
    children: isUnitPrice ? formatUnitPrice(value, format) : formatMoney(value, format),
  } satisfies TypographyProps;

  if (isBlock ?? BLOCK_VARIANTS.includes(variant)) return <Figure {...textProps} />;
  return <FittedText {...textProps} isTabular width={maxWidth} />;
}
