import { Mutex } from 'async-mutex';

import { serializeWithVersion } from '@/lib/formatVersion';
import type { KeyValueStore } from '@/services/storage';
import type { CollectionName } from '@contract/collections';
import type { IsoDate } from '@contract/fields';

import {
  createEmptyIndex,
  listPartitionFiles,
  markOutdatedCollections,
  parseCacheIndex,
  type CacheIndex,
  type CollectionIndex,
} from './cacheIndex';
import type { PartitionStorage } from './partitionStorage';

/**
 * Opens the index at `storageKey` and runs its commits one at a time. A commit writes new files,
 * replaces the index with one `setItem`, and then deletes the replaced files, so a crash or a full
 * disk at any step leaves the previous commit intact.
 */
export async function openIndexStorage(
  keyValueStore: KeyValueStore,
  partitionStorage: PartitionStorage,
  storageKey: string,
) {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let index = parseCacheIndex(await keyValueStore.getItem(storageKey));
  let mayHaveOrphanFiles = true;

  function publishIndex(nextIndex: CacheIndex): void {
    index = nextIndex;
    listeners.forEach((listener) => listener());
  }

  async function saveIndex(nextIndex: CacheIndex): Promise<void> {
    const text = serializeWithVersion(nextIndex);
    await keyValueStore.setItem(storageKey, text);
    publishIndex(nextIndex);
  }

  async function runCommit(
    name: CollectionName,
    updateCollection: (collection: CollectionIndex) => Promise<CollectionIndex | null>,
    targetUpdatedAt = index.targetUpdatedAt,
  ): Promise<boolean> {
    if (mayHaveOrphanFiles) {
      await partitionStorage.deleteFilesExcept(
        listPartitionFiles(Object.values(index.collections)),
      );
    }
    mayHaveOrphanFiles = true;
    const previous = index.collections[name];
    const next = await updateCollection(previous);
    if (next) {
      const collections = { ...index.collections, [name]: next };
      await saveIndex({ ...index, targetUpdatedAt, collections });
      const keptFiles = new Set(listPartitionFiles([next]));
      await partitionStorage.deleteFiles(
        listPartitionFiles([previous]).filter((file) => !keptFiles.has(file)),
      );
    }
    mayHaveOrphanFiles = false;
    return next !== null;
  }

  return {
    getIndex: () => index,

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Resolves with false, and commits nothing, when `updateCollection` resolves with null. */
    commitCollection: (...parameters: Parameters<typeof runCommit>) =>
      mutex.runExclusive(() => runCommit(...parameters)),

    /** Writes nothing, because the next launch derives the same marks. */
    markInterruption: () => publishIndex(markOutdatedCollections(index)),

    setVerifiedDate: (verifiedDate: IsoDate) =>
      mutex.runExclusive(async () => {
        if (verifiedDate !== index.verifiedDate) await saveIndex({ ...index, verifiedDate });
      }),

    /** Deletes the index and every file, after the commits that are already queued. */
    deleteAll: () =>
      mutex.runExclusive(async () => {
        await keyValueStore.removeItem(storageKey);
        publishIndex(createEmptyIndex());
        await partitionStorage.deleteDirectory();
      }),
  };
}
