import Big from 'big.js';

import { isZero, subtractDecimals } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

/** Returns `part` as a percentage of the magnitude of `whole`, or null when `whole` is 0. */
export function getPercent(part: Decimal, whole: Decimal): Decimal | null {
  return isZero(whole) ? null : new Big(part).times(100).div(new Big(whole).abs()).toFixed();
}

/** Returns the change from `previous`, which is positive for a recovery from a loss too. */
export function getChangePercent(current: Decimal, previous: Decimal): Decimal | null {
  return getPercent(subtractDecimals(current, previous), previous);
}
