import type { ChangeBatch } from '@/cache/branchCache';
import { startTimeSlice } from '@/lib/timeSlice';
import type { Cursor } from '@/services/backend';
import type { BranchDocument } from '@contract/branch';
import type { CollectionName } from '@contract/collections';

import { getCollectionUpdatedAt, isCollectionCurrent } from './cursorRules';
import { parseDocuments } from './parseDocuments';
import { getWritableCache, type SyncContext } from './syncContext';

const DEFAULT_PAGE_SIZE = 500;
/** Bounds memory. A batch of sales rewrites only its own days, so it need not keep doubling. */
const MAX_SALE_BATCH_SIZE = 8000;
const MAX_ATTEMPT_COUNT = 10;

/** Brings one cached collection up to the state that `branch` describes. Safe to call concurrently. */
export async function syncCollection(
  context: SyncContext,
  name: CollectionName,
  branch: BranchDocument,
): Promise<void> {
  const serverUpdatedAt = getCollectionUpdatedAt(branch, name);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    if (isCollectionCurrent(context.cache.getCollection(name), serverUpdatedAt)) return;
    await loadPages(context, name, branch);
  }
  throw new Error(`The cursor of "${name}" was moved during ${MAX_ATTEMPT_COUNT} loads in a row`);
}

function createBatch<Name extends CollectionName>(cursor: Cursor | null): ChangeBatch<Name> {
  return {
    changes: [],
    startCursor: cursor,
    endCursor: cursor,
    completedUpdatedAt: null,
    skippedInAppVersion: null,
  };
}

/** Pages to the end, or returns early when another load or a damaged file has moved the cursor. */
async function loadPages<Name extends CollectionName>(
  context: SyncContext,
  name: Name,
  branch: BranchDocument,
): Promise<void> {
  const { session, appVersion, pageSize = DEFAULT_PAGE_SIZE, onProgress } = context;
  // Alerts load in manual mode too, where they must not outdate the business records.
  const targetUpdatedAt = name === 'alerts' ? undefined : branch.collectionUpdatedAt;
  const commitBatch = () =>
    getWritableCache(context).commitBatch(name, { ...batch, targetUpdatedAt });
  const maxBatchSize = name === 'sales' ? MAX_SALE_BATCH_SIZE : Infinity;
  const slice = startTimeSlice();
  let batch = createBatch<Name>(context.cache.getCollection(name).cursor);
  let loadedCount = 0;
  let totalCount: number | undefined;

  while (!context.signal.aborted) {
    const page = await session.getPage(name, batch.endCursor, pageSize).catch(async (error) => {
      if (batch.endCursor !== batch.startCursor) await commitBatch();
      throw error;
    });
    // Full pages of several collections can arrive in one turn of the event loop.
    if (page.length === pageSize) await slice.yieldIfElapsed();
    const { changes, hasInvalidRecord } = await parseDocuments(name, page);
    const lastDocument = page.at(-1);
    batch.changes.push(...changes);
    if (hasInvalidRecord) batch.skippedInAppVersion = appVersion;
    if (lastDocument) {
      batch.endCursor = { updatedAt: lastDocument.updatedAt, documentId: lastDocument.documentId };
    }
    if (page.length < pageSize) break;

    // A page of hashed ids touches every partition. Doubling the batch size keeps the total bytes
    // written linear, where a commit per page would make them quadratic.
    loadedCount += page.length;
    if (batch.changes.length >= Math.min(loadedCount / 2, maxBatchSize)) {
      if (!(await commitBatch())) return;
      batch = createBatch(batch.endCursor);
    }
    if (onProgress) {
      totalCount ??= loadedCount + (await session.countDocuments(name, batch.endCursor));
      onProgress(name, { loadedCount, totalCount: Math.max(totalCount, loadedCount) });
    }
  }

  batch.completedUpdatedAt = getCollectionUpdatedAt(branch, name);
  await commitBatch();
}
