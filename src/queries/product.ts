import { findRecord } from '@/cache/reading';
import { listCodeForms, normalizeCode } from '@/domain/barcode';
import { filterByTerms } from '@/domain/search';
import type { Product } from '@contract/documents';

import type { CacheQuery } from './cacheQuery';
import { loadCatalog } from './catalog';

export const productQuery: CacheQuery<{ id: string }, Product | null> = {
  collections: ['products'],
  load: (cache, { id }) => findRecord(cache, 'products', id),
};

/** Finds the products with the barcode `code`, or else with that SKU, as on a store's own labels. */
export const productsByCodeQuery: CacheQuery<{ code: string }, Product[]> = {
  collections: ['products'],
  async load(cache, { code }) {
    const catalog = await loadCatalog(cache);
    const candidates = listCodeForms(code).flatMap((form) =>
      filterByTerms(catalog, [form]).map(({ product }) => ({ form, product })),
    );
    const findByField = (field: 'barcode' | 'sku') =>
      candidates
        .filter(({ form, product }) => normalizeCode(product[field] ?? '') === form)
        .map(({ product }) => product);
    const barcodeMatches = findByField('barcode');
    return barcodeMatches.length > 0 ? barcodeMatches : findByField('sku');
  },
};
