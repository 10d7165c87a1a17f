import type { Services } from '@/services';
import type { Cursor } from '@/services/backend';
import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';
import type { Instant, IsoDate } from '@contract/fields';

import {
  resetCursor,
  type CacheIndex,
  type CollectionIndex,
  type PartitionFile,
} from './cacheIndex';
import { openIndexStorage } from './indexStorage';
import { planMerge, planPruning, type RecordChange } from './partitionEdits';
import { createPartitionStorage, DamagedFileError, type MemoryCache } from './partitionStorage';

export interface ChangeBatch<Name extends CollectionName> {
  changes: RecordChange<Name>[];
  /** The collection's cursor when the batch was requested. */
  startCursor: Cursor | null;
  endCursor: Cursor | null;
  /** Set only when the batch holds the last page. */
  completedUpdatedAt: Instant | null;
  /** Set only when the batch left out an invalid record. */
  skippedInAppVersion: string | null;
  /** The state that every collection must reach to agree with this batch. */
  targetUpdatedAt?: CacheIndex['targetUpdatedAt'];
}

export type BranchCache = Awaited<ReturnType<typeof openBranchCache>>;

/** Resets the cursor and drops `damagedFile`. The collection's other files stay readable. */
function dropDamagedFile(collection: CollectionIndex, damagedFile: PartitionFile): CollectionIndex {
  const entries = Object.entries(collection.partitions);
  const intactEntries = entries.filter(([, file]) => file !== damagedFile);
  return resetCursor({
    partitions: Object.fromEntries(intactEntries),
    isComplete: collection.isComplete && intactEntries.length === entries.length,
  });
}

/** Opens one branch's cache. It reads the index and no partition. */
export async function openBranchCache(
  { files, keyValueStore }: Pick<Services, 'files' | 'keyValueStore'>,
  memory: MemoryCache,
  branchId: string,
) {
  const storage = createPartitionStorage(files, memory, branchId);
  const { commitCollection, ...indexStorage } = await openIndexStorage(
    keyValueStore,
    storage,
    `cache.${branchId}`,
  );
  const getCollection = (name: CollectionName) => indexStorage.getIndex().collections[name];

  /** Commits an update that reads files. Resolves with false when one of them is damaged. */
  async function commitEdits(...parameters: Parameters<typeof commitCollection>) {
    const [name, updateCollection, targetUpdatedAt] = parameters;
    let isDamaged = false;
    const updateOrReset = (collection: CollectionIndex) =>
      updateCollection(collection).catch((error: unknown) => {
        if (!(error instanceof DamagedFileError)) throw error;
        isDamaged = true;
        return dropDamagedFile(collection, error.file);
      });
    return (await commitCollection(name, updateOrReset, targetUpdatedAt)) && !isDamaged;
  }

  /** Commits records and cursor together. Resolves with false when the cursor has since moved. */
  function commitBatch<Name extends CollectionName>(name: Name, batch: ChangeBatch<Name>) {
    async function mergeBatch(collection: CollectionIndex): Promise<CollectionIndex | null> {
      if (collection.cursor !== batch.startCursor) return null;
      const mergedPartitions = await storage.applyEdits(
        name,
        collection.stagedPartitions ?? collection.partitions,
        await planMerge(name, batch.changes),
      );
      const isLastBatch = batch.completedUpdatedAt !== null;
      return {
        ...collection,
        ...(collection.stagedPartitions && !isLastBatch
          ? { stagedPartitions: mergedPartitions }
          : { stagedPartitions: null, partitions: mergedPartitions, isComplete: isLastBatch }),
        cursor: batch.endCursor,
        completedUpdatedAt: batch.completedUpdatedAt,
        skippedInAppVersion: batch.skippedInAppVersion ?? collection.skippedInAppVersion,
      };
    }
    return commitEdits(name, mergeBatch, batch.targetUpdatedAt);
  }

  async function pruneCollection(name: CollectionName, cutoffDate: IsoDate): Promise<void> {
    const edits = planPruning(name, getCollection(name).partitions, cutoffDate);
    if (edits.size === 0) return;
    await commitEdits(name, async (collection) => ({
      ...collection,
      partitions: await storage.applyEdits(name, collection.partitions, edits),
    }));
  }

  async function scheduleReload(name: CollectionName): Promise<void> {
    await commitCollection(name, async (collection) => resetCursor(collection));
  }

  /** Resolves with a partition's records, in no particular order. */
  async function readPartition<Name extends CollectionName>(
    name: Name,
    key: string,
  ): Promise<readonly RecordOf<Name>[]> {
    const file = getCollection(name).partitions[key];
    if (!file) return [];
    try {
      return await storage.readRecords<Name>(file);
    } catch (error) {
      if (!(error instanceof DamagedFileError)) throw error;
      // A file that a commit replaced during the read is missing too, but is not damage.
      await commitCollection(name, async (collection) =>
        collection.partitions[key] === file ? dropDamagedFile(collection, file) : null,
      );
      return readPartition(name, key);
    }
  }

  return {
    ...indexStorage,
    getByteCount: storage.getByteCount,
    getCollection,
    commitBatch,
    pruneCollection,
    scheduleReload,
    readPartition,
  };
}
