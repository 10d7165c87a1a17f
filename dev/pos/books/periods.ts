import moment from 'moment-timezone';

import { addDays } from '@contract/businessDate';
import type { IsoDate } from '@contract/fields';
import type { ReportPeriod } from '@contract/records';

import { addQuantities } from './amounts';
import type { Books } from './books';
import type { Day, Product } from './entities';

const PERIOD_DAY_COUNTS = { today: 1, d7: 7, d30: 30 };

/** Returns the days of the `period` that ends on `endDate`, oldest first. */
export function getPeriodDays(
  books: Books,
  period: ReportPeriod,
  endDate = books.today.date,
): Day[] {
  const startDate =
    period === 'month'
      ? `${endDate.slice(0, 7)}-01`
      : addDays(endDate, 1 - PERIOD_DAY_COUNTS[period]);
  return books.days.filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns the day that corresponds to `date` in the preceding `period`. */
export function getPreviousEndDate(period: ReportPeriod, date: IsoDate): IsoDate {
  return period === 'month'
    ? moment.utc(date).subtract(1, 'month').format(moment.HTML5_FMT.DATE)
    : addDays(date, -PERIOD_DAY_COUNTS[period]);
}

export function addSoldQuantity(
  quantities: Map<Product, number>,
  product: Product,
  quantity: number,
): void {
  quantities.set(product, addQuantities(quantities.get(product) ?? 0, quantity));
}

/** Returns the units sold in `period`, net of returns. */
export function getSoldQuantities(books: Books, period: ReportPeriod): Map<Product, number> {
  const cachedQuantities = books.soldQuantitiesByPeriod.get(period);
  if (cachedQuantities) return cachedQuantities;
  const quantities = new Map<Product, number>();
  for (const day of getPeriodDays(books, period)) {
    day.soldQuantities.forEach((quantity, product) =>
      addSoldQuantity(quantities, product, quantity),
    );
  }
  books.soldQuantitiesByPeriod.set(period, quantities);
  return quantities;
}
