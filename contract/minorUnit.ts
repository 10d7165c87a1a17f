import Big from 'big.js';

import type { Decimal } from './fields';

const fractionDigitCounts = new Map<string, number | undefined>();

/** Caches by `currency`, because building an Intl.NumberFormat is slow. */
function getFractionDigitCount(currency: string): number | undefined {
  if (!fractionDigitCounts.has(currency)) {
    const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
    fractionDigitCounts.set(currency, formatter.resolvedOptions().maximumFractionDigits);
  }
  return fractionDigitCounts.get(currency);
}

/** Returns true when `amount` is 0 in the minor unit of `currency`, so that nobody can pay it. */
export function roundsToZero(amount: Decimal, currency: string): boolean {
  return new Big(amount).round(getFractionDigitCount(currency)).eq(0);
}
