import Big from 'big.js';

import { isNegative, isPositive, subtractDecimals } from '@contract/decimal';
import type { Sale } from '@contract/documents';
import type { Decimal } from '@contract/fields';

type SalePayment = Pick<Sale, 'total' | 'paid' | 'paymentStatus'>;

/** Returns total − paid, or 0 for a refunded or overpaid sale. */
export function getBalanceDue({ total, paid, paymentStatus }: SalePayment): Decimal {
  const balance = subtractDecimals(total, paid);
  return paymentStatus !== 'refunded' && isPositive(balance) ? balance : '0';
}

/** Returns the change of a sale, or the part of an unpaid or partial return that is not paid out. */
export function getExcessPayment({ total, paid, paymentStatus }: SalePayment) {
  if (!isNegative(total)) {
    const amount = subtractDecimals(paid, total);
    return isPositive(amount) ? { label: 'Change', amount } : null;
  }
  if (paymentStatus !== 'unpaid' && paymentStatus !== 'partial') return null;
  // A POS can write the payout with either sign.
  const amount = new Big(total).abs().minus(new Big(paid).abs()).toFixed();
  return isPositive(amount) ? { label: 'Credit to customer', amount } : null;
}
