import type { BranchCache } from '@/cache/branchCache';
import {
  deriveFromCollection,
  deriveFromPartition,
  listPartitionKeys,
  readCollection,
} from '@/cache/reading';
import { isInRange, type DateRange, type SaleFilter } from '@/domain/saleFilter';
import { containsTerms, parseSaleSearchTerms, type CustomerIndex } from '@/domain/saleSearch';
import { sortNewestFirst, summarizeSale, type SaleSummary } from '@/domain/saleSummary';
import { sumSales } from '@/domain/saleTotals';
import { normalizeText } from '@/domain/search';
import type { Decimal, IsoDate } from '@contract/fields';

/** The sales of one business date that match a filter, newest first. */
export interface SaleDay {
  businessDate: IsoDate;
  sales: SaleSummary[];
  total: Decimal;
}

export const loadSaleSummaries = deriveFromPartition('sales', (sales) =>
  sortNewestFirst(sales).map(summarizeSale),
);

export const loadCustomerIndex = deriveFromCollection<CustomerIndex>('parties', async (cache) => {
  const parties = await readCollection(cache, 'parties');
  return new Map(parties.map(({ id, name }) => [id, { name, searchText: normalizeText(name) }]));
});

/** Each day's latest result, so that the next page or a sync does not sum that day again. */
const latestResults = new WeakMap<
  SaleSummary[],
  { filterKey: string; customers: CustomerIndex | null; day: SaleDay }
>();

/** Returns the cached business dates within `range`, newest first. */
export function listSaleDates(cache: BranchCache, range: DateRange | null): IsoDate[] {
  return listPartitionKeys(cache, 'sales')
    .filter((date) => !range || isInRange(date, range))
    .reverse();
}

export async function loadSaleDay(
  cache: BranchCache,
  businessDate: IsoDate,
  { status, searchText }: SaleFilter,
): Promise<SaleDay> {
  const terms = parseSaleSearchTerms(searchText);
  const customers = terms.length > 0 ? await loadCustomerIndex(cache) : null;
  const summaries = await loadSaleSummaries(cache, businessDate);
  const filterKey = [status, ...terms].join(' ');
  const latest = latestResults.get(summaries);
  if (latest?.filterKey === filterKey && latest.customers === customers) return latest.day;

  const sales = summaries.filter(
    (sale) =>
      (status === null || sale.paymentStatus === status) &&
      containsTerms(terms, sale.searchText, customers?.get(sale.customerId)?.searchText),
  );
  const day = { businessDate, sales, total: sumSales(sales) };
  latestResults.set(summaries, { filterKey, customers, day });
  return day;
}
