import type { BranchCache } from '@/cache/branchCache';
import { findRecord, readCollection } from '@/cache/reading';
import { startTimeSlice } from '@/lib/timeSlice';
import type { Party, Sale } from '@contract/documents';
import type { IsoDate } from '@contract/fields';

import type { CacheQuery } from './cacheQuery';
import { listSaleDates, loadSaleSummaries } from './saleDays';

interface SaleParams {
  id: string;
  /** The day to read first. The sale can have moved since the link was made. */
  date?: IsoDate;
}

export interface SaleDetailData {
  sale: Sale;
  customer: Party | null;
  /** By product id, for the products that were sold in a fractional quantity. */
  units: ReadonlyMap<string, string>;
}

interface MissingSaleData {
  sale: null;
  isAwaitingSync: boolean;
}

async function findSale(cache: BranchCache, { id, date }: SaleParams, signal: AbortSignal) {
  const hasId = (sale: { id: string }) => sale.id === id;
  const readSale = async (key: IsoDate) => (await cache.readPartition('sales', key)).find(hasId);
  const linkedSale = date && (await readSale(date));
  if (linkedSale) return linkedSale;

  const slice = startTimeSlice();
  for (const key of listSaleDates(cache, null)) {
    if (signal.aborted) break;
    if ((await loadSaleSummaries(cache, key)).some(hasId)) return readSale(key);
    await slice.yieldIfElapsed();
  }
  return undefined;
}

/** Alerts arrive without a sync, so an alert can name a sale that the cache does not have yet. */
async function isSaleAwaitingSync(cache: BranchCache, id: string): Promise<boolean> {
  const { isComplete, completedUpdatedAt } = cache.getCollection('sales');
  if (!isComplete || completedUpdatedAt === null) return true;
  const alerts = await readCollection(cache, 'alerts');
  return alerts.some(
    ({ type, refId, updatedAt }) =>
      type === 'largeSale' && refId === id && updatedAt > completedUpdatedAt,
  );
}

async function loadUnits(cache: BranchCache, { lines }: Sale, signal: AbortSignal) {
  const slice = startTimeSlice();
  const units = new Map<string, string>();
  for (const { productId } of lines.filter(({ qty }) => !Number.isInteger(Number(qty)))) {
    await slice.yieldIfElapsed();
    if (signal.aborted) break;
    const product = await findRecord(cache, 'products', productId);
    if (product) units.set(productId, product.unit);
  }
  return units;
}

export const saleDetailQuery: CacheQuery<SaleParams, SaleDetailData | MissingSaleData> = {
  collections: ['sales', 'parties', 'products', 'alerts'],
  async load(cache, params, { signal, emitPartial }) {
    const sale = await findSale(cache, params, signal);
    if (!sale) return { sale: null, isAwaitingSync: await isSaleAwaitingSync(cache, params.id) };

    const customer = sale.customerId ? await findRecord(cache, 'parties', sale.customerId) : null;
    emitPartial({ sale, customer, units: new Map() });
    return { sale, customer, units: await loadUnits(cache, sale, signal) };
  },
};
