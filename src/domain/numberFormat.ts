import Big from 'big.js';

import type { Decimal } from '@contract/fields';

export interface MoneyFormat {
  locale: string;
  currency: string;
}

const MAX_FRACTION_DIGITS = 6;
/** Intl on Hermes accepts only doubles, which hold 15 significant digits. */
const MAX_EXACT_INTEGER_DIGITS = 15 - MAX_FRACTION_DIGITS;
const formatters = new Map<string, { formatter: Intl.NumberFormat; fractionDigits?: number }>();

/** Caches by arguments, because Hermes builds each Intl.NumberFormat through the platform. */
function getFormatter(locale: string, options: Intl.NumberFormatOptions) {
  const key = locale + JSON.stringify(options);
  let entry = formatters.get(key);
  if (!entry) {
    const formatter = new Intl.NumberFormat(locale, options);
    entry = { formatter, fractionDigits: formatter.resolvedOptions().maximumFractionDigits };
    formatters.set(key, entry);
  }
  return entry;
}

function roundDecimal(value: Decimal, locale: string, options: Intl.NumberFormatOptions): Big {
  const rounded = new Big(value).round(getFormatter(locale, options).fractionDigits);
  // Intl prints negative zero with its sign.
  return rounded.eq(0) ? new Big(0) : rounded;
}

/** Formats a power of ten of the same length, and then fills in the digits that a double would lose. */
function formatLongDecimal(value: Big, locale: string, options: Intl.NumberFormatOptions): string {
  const { minimumFractionDigits = 0 } = getFormatter(locale, options).formatter.resolvedOptions();
  const { s: sign, c: coefficient, e: exponent } = value;
  const fractionDigits = Math.max(minimumFractionDigits, coefficient.length - exponent - 1);
  const digits = [...value.abs().toFixed(fractionDigits).replace('.', '')];
  const { formatter } = getFormatter(locale, { ...options, minimumFractionDigits: fractionDigits });
  const digitFormatter = getFormatter(locale, {}).formatter;
  return formatter
    .format(Number(`${sign}e${exponent}`))
    .replace(/\p{Nd}/gu, () => digitFormatter.format(Number(digits.shift())));
}

function formatDecimal(value: Decimal, locale: string, options: Intl.NumberFormatOptions): string {
  const rounded = roundDecimal(value, locale, options);
  const integerDigitCount = rounded.e + 1;
  const text =
    integerDigitCount <= MAX_EXACT_INTEGER_DIGITS
      ? getFormatter(locale, options).formatter.format(rounded.toNumber())
      : formatLongDecimal(rounded, locale, options);
  return text.replace('-', '−');
}

export function formatMoney(value: Decimal, { locale, currency }: MoneyFormat): string {
  return formatDecimal(value, locale, { style: 'currency', currency });
}

/** Keeps digits beyond the currency's minor unit, as in a fuel price of $3.459. */
export function formatUnitPrice(value: Decimal, { locale, currency }: MoneyFormat): string {
  return formatDecimal(value, locale, {
    style: 'currency',
    currency,
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  });
}

/** Returns true when `value` is still negative after rounding to the currency's minor unit. */
export function isDisplayedAsNegative(value: Decimal, { locale, currency }: MoneyFormat): boolean {
  return roundDecimal(value, locale, { style: 'currency', currency }).lt(0);
}

/** Returns true when both amounts are equal after rounding to the currency's minor unit. */
export function isDisplayedAsEqual(left: Decimal, right: Decimal, format: MoneyFormat): boolean {
  return formatMoney(left, format) === formatMoney(right, format);
}

export function formatQuantity(value: Decimal | number, locale: string): string {
  return formatDecimal(String(value), locale, { maximumFractionDigits: MAX_FRACTION_DIGITS });
}

/** Formats a count with its noun: "1 sale", "1,068 sales". */
export function formatCount(count: number, singularNoun: string, locale: string): string {
  return `${formatQuantity(count, locale)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats `percent` ("12.44") with one fraction digit ("12.4%"). */
export function formatPercent(percent: Decimal, locale: string): string {
  return `${formatDecimal(percent, locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 })}%`;
}
