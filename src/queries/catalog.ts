import { deriveFromCollection, deriveFromPartition, listPartitionKeys } from '@/cache/reading';
import { needsReorder } from '@/domain/reorder';
import { normalizeText } from '@/domain/search';
import { startTimeSlice } from '@/lib/timeSlice';
import type { Product } from '@contract/documents';

export interface CatalogEntry {
  product: Product;
  /** The normalized name, SKU and barcode. It starts with the name, so it is the sort key too. */
  searchText: string;
  needsReorder: boolean;
}

function createEntry(product: Product): CatalogEntry {
  const searchText = normalizeText(
    `${product.name.trim()}\n${product.sku}\n${product.barcode ?? ''}`,
  );
  return { product, searchText, needsReorder: needsReorder(product) };
}

function compareByName(left: CatalogEntry, right: CatalogEntry): number {
  if (left.searchText < right.searchText) return -1;
  return left.searchText === right.searchText ? 0 : 1;
}

// Sorted partitions leave the final sort, which cannot yield, only the merging of their runs.
const loadPartitionEntries = deriveFromPartition('products', (products) =>
  products.map(createEntry).sort(compareByName),
);

/** Resolves with every product, sorted by name. */
export const loadCatalog = deriveFromCollection('products', async (cache) => {
  const slice = startTimeSlice();
  const entries: CatalogEntry[] = [];
  for (const key of listPartitionKeys(cache, 'products')) {
    entries.push(...(await loadPartitionEntries(cache, key)));
    await slice.yieldIfElapsed();
  }
  entries.sort(compareByName);
  await slice.yieldIfElapsed();
  return entries;
});
