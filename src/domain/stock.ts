import Big from 'big.js';

import { isLowStock } from '@contract/alertRules';
import { compareDecimals, isPositive, subtractDecimals } from '@contract/decimal';
import type { Product } from '@contract/documents';
import type { Decimal } from '@contract/fields';

import { formatQuantity } from './numberFormat';
import { getProfitMargin } from './reportRatios';

const FAST_SELLING_COUNT = 20;

export type StockStatus = 'untracked' | 'out' | 'low' | 'sufficient';

export function getStockStatus(product: Product): StockStatus {
  if (!product.isStockTracked) return 'untracked';
  if (!isPositive(product.stock)) return 'out';
  return isLowStock(product) ? 'low' : 'sufficient';
}

/** Returns the profit as a percentage of `price`, or null when `price` is not positive. */
export function getMarginPercent({ price, cost }: Product): Decimal | null {
  return getProfitMargin({ revenue: price, profit: subtractDecimals(price, cost) });
}

/** Returns the cost of the units on hand. Returns 0 for a negative `stock`. */
export function getStockValue({ stock, cost }: Product): Decimal {
  return isPositive(stock) ? new Big(stock).times(cost).toFixed() : '0';
}

/** Returns the entries with the highest positive `sold7d`. Ties keep the order of `entries`. */
export function selectFastSelling<Entry extends { product: Product }>(
  entries: readonly Entry[],
): Entry[] {
  // A bounded list, because sorting the whole catalog would block the JavaScript thread.
  const topEntries: Entry[] = [];
  for (const entry of entries) {
    const threshold = topEntries[FAST_SELLING_COUNT - 1]?.product.sold7d ?? '0';
    if (compareDecimals(entry.product.sold7d, threshold) <= 0) continue;
    topEntries.push(entry);
    topEntries.sort((left, right) => compareDecimals(right.product.sold7d, left.product.sold7d));
    topEntries.splice(FAST_SELLING_COUNT);
  }
  return topEntries;
}

/** Formats `quantity` with `unit`, which can be empty: "0.25 kg". */
export function formatWithUnit(quantity: Decimal, unit: string, locale: string): string {
  return `${formatQuantity(quantity, locale)} ${unit}`.trim();
}
