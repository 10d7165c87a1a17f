import { deriveFromCollection, deriveFromPartition, listPartitionKeys } from '@/cache/reading';
import { compareStrings } from '@/domain/compareStrings';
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

function mergeSortedEntries(left: CatalogEntry[], right: CatalogEntry[]): CatalogEntry[] {
  const merged: CatalogEntry[] = [];
  let rightIndex = 0;
  let rightEntry = right[0];
  for (const leftEntry of left) {
    while (rightEntry && rightEntry.searchText < leftEntry.searchText) {
      merged.push(rightEntry);
      rightEntry = right[++rightIndex];
    }
    merged.push(leftEntry);
  }
  return merged.concat(right.slice(rightIndex));
}

const loadSortedPartition = deriveFromPartition('products', (products) =>
  products
    .map(createEntry)
    .sort((left, right) => compareStrings(left.searchText, right.searchText)),
);

/** Resolves with every product, sorted by name. It merges in pairs, because `sort` cannot yield. */
export const loadCatalog = deriveFromCollection('products', async (cache) => {
  const slice = startTimeSlice();
  const sortedRuns: CatalogEntry[][] = [];
  for (const key of listPartitionKeys(cache, 'products')) {
    sortedRuns.push(await loadSortedPartition(cache, key));
    await slice.yieldIfElapsed();
  }
  while (sortedRuns.length > 1) {
    const [left = [], right = []] = sortedRuns.splice(0, 2);
    sortedRuns.push(mergeSortedEntries(left, right));
    await slice.yieldIfElapsed();
  }
  return sortedRuns[0] ?? [];
});
