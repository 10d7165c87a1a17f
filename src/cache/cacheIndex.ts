import { z } from 'zod';

import { parseJson } from '@/lib/parseJson';
import { COLLECTION_NAMES } from '@contract/collections';
import { dateSchema, instantSchema } from '@contract/fields';

const partitionFileSchema = z.object({
  fileName: z.string(),
  /** Detects a damaged file, and is the file's weight in the memory cache. */
  textLength: z.number().positive(),
  /** The retention date of the oldest record, or null in a collection that is never pruned. */
  oldestDate: z.string().nullable(),
});

const partitionsSchema = z.record(z.string(), partitionFileSchema);

const collectionIndexSchema = z.object({
  /** The files that screens read, by partition key. */
  partitions: partitionsSchema,
  /** False while `partitions` holds only some pages of a load. */
  isComplete: z.boolean(),
  /** The files of a reload in progress, which replace `partitions` with its last page. */
  stagedPartitions: partitionsSchema.nullable(),
  cursor: z.object({ updatedAt: instantSchema, documentId: z.string().min(1) }).nullable(),
  /** Every change up to this `updatedAt` is merged. */
  completedUpdatedAt: instantSchema.nullable(),
  /** The app version that left out a record because it could not validate it. */
  skippedInAppVersion: z.string().nullable(),
});

export type PartitionFile = z.infer<typeof partitionFileSchema>;
export type Partitions = z.infer<typeof partitionsSchema>;
export type CollectionIndex = z.infer<typeof collectionIndexSchema>;

const EMPTY_COLLECTION: CollectionIndex = {
  partitions: {},
  isComplete: false,
  stagedPartitions: null,
  cursor: null,
  completedUpdatedAt: null,
  skippedInAppVersion: null,
};

/** Resets the cursor, so that the next sync reloads the collection behind its visible records. */
export function resetCursor({
  partitions,
  isComplete,
}: Pick<CollectionIndex, 'partitions' | 'isComplete'>): CollectionIndex {
  const hasRecords = Object.keys(partitions).length > 0;
  return { ...EMPTY_COLLECTION, partitions, isComplete, stagedPartitions: hasRecords ? {} : null };
}

/** A damaged cursor costs a reload; a damaged file list costs the collection's records too. */
const recoverableCollectionSchema = collectionIndexSchema
  .or(collectionIndexSchema.pick({ partitions: true, isComplete: true }).transform(resetCursor))
  .catch(() => ({ ...EMPTY_COLLECTION, partitions: {} }));

const cacheIndexSchema = z.object({
  /** The last day on which every cursor was known to be current or was reset. */
  verifiedDate: dateSchema.nullable(),
  /** The server's `collectionUpdatedAt` in the latest pass that committed business records. */
  targetUpdatedAt: z.record(z.string(), instantSchema).catch({}),
  collections: z.record(z.enum(COLLECTION_NAMES), recoverableCollectionSchema),
});

export type CacheIndex = z.infer<typeof cacheIndexSchema>;

export function createEmptyIndex(): CacheIndex {
  return cacheIndexSchema.parse({ verifiedDate: null, collections: {} });
}

/** After an interrupted pass, marks each collection that is older than the others as incomplete. */
export function markOutdatedCollections(index: CacheIndex): CacheIndex {
  const collections = { ...index.collections };
  for (const name of COLLECTION_NAMES) {
    const { isComplete, completedUpdatedAt } = collections[name];
    const isOutdated =
      completedUpdatedAt !== null && completedUpdatedAt < (index.targetUpdatedAt[name] ?? '');
    if (isComplete && isOutdated) collections[name] = { ...collections[name], isComplete: false };
  }
  return { ...index, collections };
}

/** Returns an empty index when `text` is missing or damaged. */
export function parseCacheIndex(text: string | null): CacheIndex {
  return markOutdatedCollections(cacheIndexSchema.catch(createEmptyIndex).parse(parseJson(text)));
}

export function listPartitionFiles(collections: CollectionIndex[]): PartitionFile[] {
  return collections.flatMap(({ partitions, stagedPartitions }) => [
    ...Object.values(partitions),
    ...Object.values(stagedPartitions ?? {}),
  ]);
}
