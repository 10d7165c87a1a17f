import type { BranchCache } from '@/cache/branchCache';
import { getPartitionKey } from '@/cache/partitioning';
import { deriveFromCollection, deriveFromPartition } from '@/cache/reading';
import {
  allocateBalance,
  selectEntriesInBalance,
  type AgeingEntry,
  type UnpaidCharge,
} from '@/domain/ageing';
import { compareNewestFirst, type PartyKind } from '@/domain/ledger';
import { startTimeSlice } from '@/lib/timeSlice';
import { sumDecimals } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import type { CacheQuery } from './cacheQuery';
import { loadDuesSections } from './dues';

interface Ageing {
  /** The unpaid charges of all parties, summed by date. */
  charges: UnpaidCharge[];
  /** By party id, newest first. */
  chargesByParty: Map<string, UnpaidCharge[]>;
}

/** Null while a collection is incomplete, because a missing charge would count as older. */
export type AgeingByKind = Record<PartyKind, Ageing> | null;

const loadEntriesByParty = deriveFromPartition('ledger', (records) => {
  const entriesByParty = new Map<string, AgeingEntry[]>();
  for (const record of [...records].sort(compareNewestFirst)) {
    const { partyId, date, businessDate, debit, credit, runningBalance } = record;
    const entries = entriesByParty.get(partyId) ?? [];
    entries.push({ date, businessDate, debit, credit, runningBalance });
    entriesByParty.set(partyId, entries);
  }
  return entriesByParty;
});

async function computeAgeing(cache: BranchCache, kind: PartyKind): Promise<Ageing> {
  const slice = startTimeSlice();
  const sections = await loadDuesSections(cache);
  const totals = new Map<UnpaidCharge['date'], Decimal>();
  const chargesByParty = new Map<string, UnpaidCharge[]>();
  for (const { party } of sections[kind].owed.items) {
    await slice.yieldIfElapsed();
    const entriesByParty = await loadEntriesByParty(cache, getPartitionKey('ledger', party.id));
    const entries = selectEntriesInBalance(party, entriesByParty.get(party.id) ?? []);
    const charges = allocateBalance(party, entries);
    chargesByParty.set(party.id, charges);
    for (const charge of charges) {
      totals.set(charge.date, sumDecimals([totals.get(charge.date) ?? '0', charge.amount]));
    }
  }
  return { charges: Array.from(totals, ([date, amount]) => ({ date, amount })), chargesByParty };
}

/** The nesting keeps one result for each pair of `ledger` and `parties` versions. */
const getAgeingLoader = deriveFromCollection('ledger', async () =>
  deriveFromCollection('parties', async (cache) => ({
    customer: await computeAgeing(cache, 'customer'),
    supplier: await computeAgeing(cache, 'supplier'),
  })),
);

export const ageingQuery: CacheQuery<undefined, AgeingByKind> = {
  collections: ['parties', 'ledger'],
  async load(cache) {
    if (!ageingQuery.collections.every((name) => cache.getCollection(name).isComplete)) return null;
    const loadAgeing = await getAgeingLoader(cache);
    return loadAgeing(cache);
  },
};
