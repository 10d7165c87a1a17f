import Big from 'big.js';

import type { Decimal } from '@contract/fields';

import type { DemoBranch } from '../demoBranches';

/** Rounds `amount` to the minor unit of the branch's currency. */
export function roundMoney(amount: Big | Decimal, { fractionDigits }: DemoBranch): Decimal {
  // `toFixed` alone keeps the sign of a negative amount that rounds to zero.
  return new Big(amount).round(fractionDigits).toFixed(fractionDigits);
}

/** Converts `dollars` to the branch's currency, as a multiple of its price step. */
export function convertDollars(dollars: number, branch: DemoBranch): Decimal {
  const stepCount = Math.round((dollars * branch.exchangeRate) / Number(branch.priceStep));
  return multiplyMoney(branch.priceStep, stepCount, branch);
}

export function multiplyMoney(
  amount: Decimal,
  factor: Decimal | number,
  branch: DemoBranch,
): Decimal {
  return roundMoney(new Big(amount).times(factor), branch);
}

/** Adds two quantities of at most three fraction digits without floating-point residue. */
export function addQuantities(left: number, right: number): number {
  return Math.round((left + right) * 1000) / 1000;
}
