import Big from 'big.js';

import type { Decimal } from './fields';

/** Returns a negative number, 0 or a positive number as `left` is below, equal to or above `right`. */
export function compareDecimals(left: Decimal, right: Decimal): number {
  if (left === right) return 0;
  // Conversion to a double preserves order, so only a tie needs the slower exact comparison.
  return Number(left) - Number(right) || new Big(left).cmp(right);
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toFixed();
}

export function subtractDecimals(minuend: Decimal, subtrahend: Decimal): Decimal {
  return new Big(minuend).minus(subtrahend).toFixed();
}

export function isPositive(value: Decimal): boolean {
  return Number(value) > 0;
}

export function isNegative(value: Decimal): boolean {
  return Number(value) < 0;
}

export function isZero(value: Decimal): boolean {
  return Number(value) === 0;
}
