import Big from 'big.js';

import type { Decimal } from './fields';

/** A cache by currency, because building an Intl.NumberFormat is slow. */
const fractionDigitCounts = new Map<string, number>();

/** Returns the number of digits in the minor unit of `currency`: 2 for USD, 0 for JPY. */
export function getFractionDigitCount(currency: string): number {
  let digitCount = fractionDigitCounts.get(currency);
  if (digitCount === undefined) {
    const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
    digitCount = formatter.resolvedOptions().maximumFractionDigits ?? 0;
    fractionDigitCounts.set(currency, digitCount);
  }
  return digitCount;
}

/** Returns true when `amount` is 0 in the minor unit of `currency`, so that nobody can pay it. */
export function roundsToZero(amount: Decimal, currency: string): boolean {
  return new Big(amount).round(getFractionDigitCount(currency)).eq(0);
}
