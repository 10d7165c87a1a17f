import Big from 'big.js';

import { DECIMAL_PATTERN, type Decimal } from '@contract/fields';
import { getFractionDigitCount } from '@contract/minorUnit';

import { convertToAsciiDigits } from './asciiDigits';
import { formatQuantity, type MoneyFormat } from './numberFormat';

const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
/** "500.-" and "500,–" denote a whole amount. */
const WHOLE_AMOUNT_SUFFIX = /(\d)[.,][-–]+$/;
const NEGATIVE_NOTATION = /^[-−–]|[-−–]$|^\(.*\)$/;
/** Digits without groups, in groups of three, or in Indian groups such as "11 23 000". */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d{2})+ \d{3})$/;

interface ParsedNumber {
  value: Big;
  /** As typed, trailing zeros included. */
  fractionDigitCount: number;
}

function normalizeInput(text: string): string {
  return convertToAsciiDigits(text.normalize('NFKC'))
    .toUpperCase()
    .replace(DIRECTION_MARKS, '')
    .replace(/٫/g, '.')
    .replace(/[\s'‘’٬]+/g, ' ');
}

/** Returns the code and the symbols of the currency, longest first. */
function listCurrencySymbols({ locale, currency }: MoneyFormat): string[] {
  const symbols = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) => {
    const options = { style: 'currency', currency, currencyDisplay } as const;
    const zeroText = normalizeInput(new Intl.NumberFormat(locale, options).format(0));
    return zeroText.replace(/0([.,]0+)?/, '').trim();
  });
  return [currency, ...symbols].sort((left, right) => right.length - left.length);
}

/** Returns null when `text` is not a number with that `decimalSeparator`. */
function parseNumber(text: string, decimalSeparator: string): ParsedNumber | null {
  const [integerText = '', fraction = '', ...extraParts] = text.split(decimalSeparator);
  const integer = integerText.replace(/[.,]/g, ' ');
  const isValid =
    extraParts.length === 0 && INTEGER_PATTERN.test(integer) && /^\d*$/.test(fraction);
  if (!isValid) return null;
  const value = new Big(`0${integer.replaceAll(' ', '')}.${fraction}0`);
  return { value, fractionDigitCount: fraction.length };
}

/** Returns true when `locale` groups digits with a point or a comma, not a space or an apostrophe. */
function hasPunctuatedGroups(locale: string): boolean {
  return /[.,]/.test(formatQuantity('1000000', locale));
}

/**
 * A text such as "1.000" parses both as a decimal and as a grouped integer. Returns a message for
 * the user when the currency's minor unit makes `localeResult` doubtful, and otherwise null.
 */
function describeAmbiguity(
  localeResult: ParsedNumber,
  fallbackResult: ParsedNumber,
  { locale, currency }: MoneyFormat,
): string | null {
  if (localeResult.value.eq(fallbackResult.value)) return null;
  const isDecimalInLocale = localeResult.value.lt(fallbackResult.value);
  const decimalResult = isDecimalInLocale ? localeResult : fallbackResult;
  const integerResult = isDecimalInLocale ? fallbackResult : localeResult;

  const fitsCurrency = decimalResult.fractionDigitCount <= getFractionDigitCount(currency);
  const isAmbiguous = isDecimalInLocale
    ? !fitsCurrency
    : fitsCurrency && !hasPunctuatedGroups(locale);
  if (!isAmbiguous) return null;

  const decimalText = formatQuantity(decimalResult.value.toFixed(), locale);
  const integerText = integerResult.value.toFixed();
  return `This could mean ${decimalText} or ${integerText}. Leave out the thousands separator.`;
}

/** Parses a typed or pasted amount of 0 or more. `error` is a message for the user. */
export function parseAmountInput(
  input: string,
  format: MoneyFormat,
): { amount: Decimal } | { error: string } {
  const { locale, currency } = format;
  const text = listCurrencySymbols(format)
    .reduce((rest, symbol) => rest.replace(symbol, ' '), normalizeInput(input))
    .trim()
    .replace(WHOLE_AMOUNT_SUFFIX, '$1');
  if (NEGATIVE_NOTATION.test(text)) return { error: 'The amount cannot be negative.' };
  if (!/\d/.test(text) || /[^\d., ]/.test(text)) {
    return { error: `Enter an amount in ${currency}, using digits only.` };
  }

  const hasDecimalComma = formatQuantity('0.5', locale).includes(',');
  const localeResult = parseNumber(text, hasDecimalComma ? ',' : '.');
  // Some keypads offer only the separator of another locale.
  const fallbackResult = parseNumber(text, hasDecimalComma ? '.' : ',');
  const number = localeResult ?? fallbackResult;
  if (!number) {
    return { error: `Check the separators. Write it like ${formatQuantity('12500', locale)}.` };
  }

  const ambiguity =
    localeResult && fallbackResult && describeAmbiguity(localeResult, fallbackResult, format);
  if (ambiguity) return { error: ambiguity };

  const fractionDigitCount = getFractionDigitCount(currency);
  const { value } = number;
  if (!value.round(fractionDigitCount).eq(value)) {
    const limit = fractionDigitCount === 0 ? 'no' : `at most ${fractionDigitCount}`;
    return { error: `${currency} amounts have ${limit} decimal places.` };
  }
  const amount = value.toFixed();
  return DECIMAL_PATTERN.test(amount) ? { amount } : { error: 'This amount is too large.' };
}
