import type { BranchCache } from '@/cache/branchCache';
import { deriveFromCollection, findRecord, readCollection } from '@/cache/reading';
import { SNAPSHOT_ID } from '@contract/collections';
import { isPositive } from '@contract/decimal';
import type { DashboardSnapshot } from '@contract/documents';

import type { CacheQuery } from './cacheQuery';

/** Resolves with null when the desktop has published no snapshot. */
export function readSnapshot(cache: BranchCache): Promise<DashboardSnapshot | null> {
  return findRecord(cache, 'snapshot', SNAPSHOT_ID);
}

export const snapshotQuery: CacheQuery<undefined, DashboardSnapshot | null> = {
  collections: ['snapshot'],
  load: readSnapshot,
};

/** Counts the customers whose balance is positive. */
export const debtorCountQuery: CacheQuery<undefined, number> = {
  collections: ['parties'],
  load: deriveFromCollection('parties', async (cache) => {
    const parties = await readCollection(cache, 'parties');
    return parties.filter(({ kind, balance }) => kind === 'customer' && isPositive(balance)).length;
  }),
};
