import type { Sale } from '@contract/documents';

import { normalizeText, parseSearchTerms } from './search';

/** By party id. The null `customerId` of a walk-in sale has no entry. */
export type CustomerIndex = ReadonlyMap<string | null, { name: string; searchText: string }>;

/** Leaves out the customer, whose name can change without a change to `sale`. */
export function buildSaleSearchText({ number, lines }: Sale): string {
  return normalizeText([number, ...lines.map((line) => line.name)].join(' '));
}

/** Drops the "#" that people type before a sale number. */
export function parseSaleSearchTerms(searchText: string): string[] {
  return parseSearchTerms(searchText.replace(/(^|\s)#/g, ' '));
}

/** Returns true when each of `terms` occurs in `saleText` or `customerText`. */
export function containsTerms(terms: string[], saleText = '', customerText = ''): boolean {
  return terms.every((term) => saleText.includes(term) || customerText.includes(term));
}
