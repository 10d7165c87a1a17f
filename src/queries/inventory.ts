import { deriveFromCollection } from '@/cache/reading';
import { stripBarcodePadding } from '@/domain/barcode';
import { sortByUrgency } from '@/domain/reorder';
import { filterByTerms, parseSearchTerms } from '@/domain/search';
import { selectFastSelling } from '@/domain/stock';

import type { CacheQuery } from './cacheQuery';
import { loadCatalog, type CatalogEntry } from './catalog';

const SEGMENT_LOADERS = {
  all: loadCatalog,
  lowStock: deriveFromCollection('products', async (cache) =>
    sortByUrgency((await loadCatalog(cache)).filter((entry) => entry.needsReorder)),
  ),
  fastSelling: deriveFromCollection('products', async (cache) =>
    selectFastSelling(await loadCatalog(cache)),
  ),
};

export type InventorySegment = keyof typeof SEGMENT_LOADERS;

export interface InventoryFilter {
  segment: InventorySegment;
  searchText: string;
}

export interface InventoryListing extends InventoryFilter {
  entries: readonly CatalogEntry[];
  /** This count and `lowStockCount` cover the whole catalog, whatever the filter. */
  productCount: number;
  lowStockCount: number;
}

export const inventoryQuery: CacheQuery<InventoryFilter, InventoryListing> = {
  collections: ['products'],
  async load(cache, { segment, searchText }) {
    const terms = parseSearchTerms(searchText).map(stripBarcodePadding);
    return {
      segment,
      searchText: searchText.trim(),
      entries: filterByTerms(await SEGMENT_LOADERS[segment](cache), terms),
      productCount: (await loadCatalog(cache)).length,
      lowStockCount: (await SEGMENT_LOADERS.lowStock(cache)).length,
    };
  },
};
