import { memoizeSuccess } from '@/lib/memoizeSuccess';
import { startTimeSlice } from '@/lib/timeSlice';
import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';

import type { BranchCache } from './branchCache';
import { getPartitionKey } from './partitioning';

/** Returns the keys in ascending order. The keys of `sales` are business dates. */
export function listPartitionKeys(cache: BranchCache, name: CollectionName): string[] {
  return Object.keys(cache.getCollection(name).partitions).sort();
}

export async function readCollection<Name extends Exclude<CollectionName, 'sales'>>(
  cache: BranchCache,
  name: Name,
): Promise<RecordOf<Name>[]> {
  const slice = startTimeSlice();
  const records: RecordOf<Name>[] = [];
  for (const key of listPartitionKeys(cache, name)) {
    records.push(...(await cache.readPartition(name, key)));
    await slice.yieldIfElapsed();
  }
  return records;
}

/** Reads only the partition that can hold `id`. */
export async function findRecord<Name extends Exclude<CollectionName, 'sales' | 'ledger'>>(
  cache: BranchCache,
  name: Name,
  id: string,
): Promise<RecordOf<Name> | null> {
  const records = await cache.readPartition(name, getPartitionKey(name, id));
  return records.find((record) => record.id === id) ?? null;
}

/** Remembers a result for as long as `version`, an immutable part of the index, is referenced. */
function createVersionMemo<Result>() {
  const loaders = new WeakMap<object, () => Promise<Result>>();
  return (version: object, load: () => Promise<Result>) => {
    const loader = loaders.get(version) ?? memoizeSuccess(load);
    loaders.set(version, loader);
    return loader();
  };
}

/**
 * Defines a value that is computed once for each version of a partition. The value outlives the
 * memory cache's copy of the records, so for `sales` it must be much smaller than they are.
 */
export function deriveFromPartition<Name extends CollectionName, Result>(
  name: Name,
  computeValue: (records: readonly RecordOf<Name>[]) => Result | Promise<Result>,
): (cache: BranchCache, key: string) => Promise<Result> {
  const getMemoized = createVersionMemo<Result>();
  return (cache, key) =>
    getMemoized(cache.getCollection(name).partitions[key] ?? {}, async () => {
      const slice = startTimeSlice();
      const records = await cache.readPartition(name, key);
      await slice.yieldIfElapsed();
      return computeValue(records);
    });
}

/** Defines a value that is computed once for each version of the collection `name`. */
export function deriveFromCollection<Result>(
  name: CollectionName,
  computeValue: (cache: BranchCache) => Promise<Result>,
): (cache: BranchCache) => Promise<Result> {
  const getMemoized = createVersionMemo<Result>();
  return (cache) => getMemoized(cache.getCollection(name).partitions, () => computeValue(cache));
}
