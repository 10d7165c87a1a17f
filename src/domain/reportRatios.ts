import Big from 'big.js';

import { isPositive } from '@contract/decimal';
import type { ReportSummary } from '@contract/documents';
import type { Decimal } from '@contract/fields';

import { getPercent } from './percent';

/** Returns null when `salesCount` is 0. */
export function getAverageSale(total: Decimal, salesCount: number): Decimal | null {
  return salesCount === 0 ? null : new Big(total).div(salesCount).toFixed();
}

/** Returns `profit` as a percentage of `revenue`, or null unless `revenue` is positive. */
export function getProfitMargin({
  revenue,
  profit,
}: Pick<ReportSummary, 'revenue' | 'profit'>): Decimal | null {
  return isPositive(revenue) ? getPercent(profit, revenue) : null;
}
