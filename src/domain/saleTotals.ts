import { isPositive, sumDecimals } from '@contract/decimal';
import type { Sale } from '@contract/documents';
import type { Decimal } from '@contract/fields';

type SaleAmount = Pick<Sale, 'total' | 'paymentStatus'>;

function isReversed({ total, paymentStatus }: SaleAmount): boolean {
  return paymentStatus === 'refunded' && isPositive(total);
}

/** Returns what `sale` adds to a sum: a return is negative, and a sale marked `refunded` is 0. */
export function getNetTotal(sale: SaleAmount): Decimal {
  return isReversed(sale) ? '0' : sale.total;
}

export function getNetTax(sale: Sale): Decimal {
  return isReversed(sale) ? '0' : sale.tax;
}

export function sumSales(sales: readonly SaleAmount[]): Decimal {
  return sumDecimals(sales.map(getNetTotal));
}
