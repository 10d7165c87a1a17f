import { deriveFromCollection, readCollection } from '@/cache/reading';
import {
  buildSection,
  listDuesRows,
  type BalanceStatus,
  type DuesRow,
  type DuesSections,
} from '@/domain/dues';
import type { PartyKind } from '@/domain/ledger';
import { startTimeSlice, type TimeSlice } from '@/lib/timeSlice';
import type { Party } from '@contract/documents';

import type { CacheQuery } from './cacheQuery';

interface DuesFilter {
  kind: PartyKind;
  searchText: string;
}

export interface DuesListing extends DuesFilter {
  rows: DuesRow[];
  /** Every party, whatever the filter. */
  sections: Record<PartyKind, DuesSections>;
}

async function buildSections(parties: Party[], slice: TimeSlice): Promise<DuesSections> {
  async function buildNextSection(status: BalanceStatus) {
    await slice.yieldIfElapsed();
    return buildSection(parties, status);
  }
  return {
    owed: await buildNextSection('owed'),
    credit: await buildNextSection('credit'),
    settled: await buildNextSection('settled'),
  };
}

export const loadDuesSections = deriveFromCollection('parties', async (cache) => {
  const slice = startTimeSlice();
  const parties = await readCollection(cache, 'parties');
  const filterByKind = (kind: PartyKind) => parties.filter((party) => party.kind === kind);
  return {
    customer: await buildSections(filterByKind('customer'), slice),
    supplier: await buildSections(filterByKind('supplier'), slice),
  };
});

export const duesQuery: CacheQuery<DuesFilter, DuesListing> = {
  collections: ['parties'],
  async load(cache, { kind, searchText }) {
    const sections = await loadDuesSections(cache);
    const rows = listDuesRows(sections[kind], searchText);
    return { kind, searchText: searchText.trim(), rows, sections };
  },
};
