import { RECORD_COLLECTIONS } from '@/alerts/alertTarget';
import { getPartitionKey } from '@/cache/partitioning';
import type { AlertTarget } from '@/services/push';

import type { CacheQuery } from './cacheQuery';

/** Resolves with true when the cache holds any version of the alert's record. */
export const hasAlertRecordQuery: CacheQuery<AlertTarget, boolean> = {
  collections: ['alerts', 'sales', 'products', 'parties'],
  async load(cache, { type, refId, businessDate }) {
    const name = RECORD_COLLECTIONS[type];
    const group = name === 'sales' ? businessDate : refId;
    if (!group) return false;
    const records = await cache.readPartition(name, getPartitionKey(name, group));
    return records.some(({ id }) => id === refId);
  },
};
