import { isNegative, isPositive, subtractDecimals } from '@contract/decimal';
import type { Sale } from '@contract/documents';
import type { Decimal } from '@contract/fields';

type SalePayment = Pick<Sale, 'total' | 'paid' | 'paymentStatus'>;

/** Returns total − paid, or 0 for a refunded or overpaid sale. */
export function getBalanceDue({ total, paid, paymentStatus }: SalePayment): Decimal {
  const balance = subtractDecimals(total, paid);
  return paymentStatus !== 'refunded' && isPositive(balance) ? balance : '0';
}

/** Returns paid − total when positive: change, or the part of a return that is not paid out. */
export function getExcessPayment({ total, paid, paymentStatus }: SalePayment) {
  const amount = subtractDecimals(paid, total);
  if (!isPositive(amount)) return null;
  if (!isNegative(total)) return { label: 'Change', amount };
  return paymentStatus === 'refunded' ? null : { label: 'Credit to customer', amount };
}
