import Big from 'big.js';

import { startTimeSlice } from '@/lib/timeSlice';
import { isPositive } from '@contract/decimal';
import type { Product } from '@contract/documents';

import { formatCount, formatQuantity } from './numberFormat';
import { formatWithUnit, getStockStatus } from './stock';

const SALES_PERIOD_DAYS = 7;
const MAX_ESTIMATE_DAYS = 365;

export function needsReorder(product: Product): boolean {
  const status = getStockStatus(product);
  return status === 'low' || status === 'out';
}

/** Says how long a tracked product's `stock` lasts at the rate of `sold7d`. */
export function formatDaysLeft({ stock, sold7d }: Product, locale: string): string {
  if (!isPositive(stock)) return 'None left';
  if (!isPositive(sold7d)) return 'No sales in 7 days';
  const dayCount = new Big(stock).times(SALES_PERIOD_DAYS).div(sold7d);
  if (dayCount.lt(1)) return 'Less than a day left';
  if (dayCount.gt(MAX_ESTIMATE_DAYS)) return 'Over a year left';
  return `About ${formatCount(dayCount.round().toNumber(), 'day', locale)} left`;
}

/** Sorts by days left, then by units sold. Remaining ties keep the order of `entries`. */
export function sortByUrgency<Entry extends { product: Product }>(
  entries: readonly Entry[],
): Entry[] {
  return entries
    .map((entry) => {
      const stock = Number(entry.product.stock);
      const soldCount = Math.max(0, Number(entry.product.sold7d));
      // Stock without sales gives Infinity, which sorts last.
      return { entry, soldCount, weeksLeft: stock > 0 ? stock / soldCount : 0 };
    })
    .sort((left, right) => left.weeksLeft - right.weeksLeft || right.soldCount - left.soldCount)
    .map(({ entry }) => entry);
}

function formatReorderItem(product: Product, locale: string): string {
  const { name, sku, unit, stock, reorderLevel, sold7d } = product;
  return [
    sku ? `${name} (${sku})` : name,
    `In stock: ${formatWithUnit(stock, unit, locale)} · ${formatDaysLeft(product, locale)}`,
    `Reorder level: ${formatQuantity(reorderLevel, locale)} · Sold in 7 days: ${formatQuantity(sold7d, locale)}`,
  ].join('\n');
}

/** Yields the text of the reorder list. It has no prices or costs, because a supplier may get it. */
export async function* generateReorderText(
  headerLines: string[],
  products: readonly Product[],
  locale: string,
): AsyncGenerator<string> {
  const slice = startTimeSlice();
  yield `${headerLines.join('\n')}\n`;
  for (const product of products) {
    yield `\n${formatReorderItem(product, locale)}\n`;
    await slice.yieldIfElapsed();
  }
}
