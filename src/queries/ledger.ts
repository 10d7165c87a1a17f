import { getPartitionKey } from '@/cache/partitioning';
import { findRecord } from '@/cache/reading';
import { buildLedger, type Ledger } from '@/domain/ledger';

import type { CacheQuery } from './cacheQuery';

/** Resolves with null when no party has `partyId`. */
export const ledgerQuery: CacheQuery<{ partyId: string }, Ledger | null> = {
  collections: ['parties', 'ledger'],
  async load(cache, { partyId }) {
    const party = await findRecord(cache, 'parties', partyId);
    if (!party) return null;
    const records = await cache.readPartition('ledger', getPartitionKey('ledger', partyId));
    return buildLedger(party, records);
  },
};
