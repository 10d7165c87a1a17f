import type { BranchCache } from '@/cache/branchCache';
import { deriveFromCollection, findRecord, readCollection } from '@/cache/reading';
import { isDebtor } from '@/domain/dues';
import { SNAPSHOT_ID } from '@contract/collections';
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

export const debtorCountQuery: CacheQuery<undefined, number> = {
  collections: ['parties'],
  load: deriveFromCollection('parties', async (cache) => {
    const parties = await readCollection(cache, 'parties');
    return parties.filter(isDebtor).length;
  }),
};
