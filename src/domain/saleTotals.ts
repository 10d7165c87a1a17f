import { isPositive, sumDecimals } from '@contract/decimal';
import type { Sale } from '@contract/documents';
import type { Decimal } from '@contract/fields';

type SaleAmount = Pick<Sale, 'total' | 'paymentStatus'>;

/** Returns what `sale` adds to a sum: a return is negative, and a sale marked `refunded` is 0. */
export function getNetTotal({ total, paymentStatus }: SaleAmount): Decimal {
  return paymentStatus === 'refunded' && isPositive(total) ? '0' : total;
}

export function sumSales(sales: readonly SaleAmount[]): Decimal {
  return sumDecimals(sales.map(getNetTotal));
}
