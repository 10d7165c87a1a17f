import type { Sale } from '@contract/documents';
import type { PaymentStatus } from '@contract/records';

import { compareStrings } from './compareStrings';
import { buildSaleSearchText } from './saleSearch';

export const STATUS_LABELS: Record<PaymentStatus, string> = {
  paid: 'Paid',
  partial: 'Partial',
  unpaid: 'Unpaid',
  refunded: 'Refunded',
};

export type SaleSummary = ReturnType<typeof summarizeSale>;

/** Keeps only what the list shows and searches, so that 90 days of rows fit in memory. */
export function summarizeSale(sale: Sale) {
  return {
    id: sale.id,
    number: sale.number,
    createdAt: sale.createdAt,
    businessDate: sale.businessDate,
    customerId: sale.customerId,
    total: sale.total,
    paymentStatus: sale.paymentStatus,
    productCount: new Set(sale.lines.map((line) => line.productId)).size,
    searchText: buildSaleSearchText(sale),
  };
}

/** Orders equal times by number. Comparing lengths first puts "S-10" above "S-9". */
export function sortNewestFirst(sales: readonly Sale[]): Sale[] {
  return [...sales].sort(
    (left, right) =>
      compareStrings(right.createdAt, left.createdAt) ||
      right.number.length - left.number.length ||
      compareStrings(right.number, left.number),
  );
}

/** `name` is undefined when the cache has no party with `customerId`. */
export function getCustomerLabel(customerId: string | null, name: string | undefined): string {
  return customerId === null ? 'Walk-in' : (name ?? 'Unknown customer');
}
