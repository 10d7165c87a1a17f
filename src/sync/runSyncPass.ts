import type { CacheIndex } from '@/cache/cacheIndex';
import { findRecord } from '@/cache/reading';
import { getCutoffDate } from '@/domain/retention';
import type { BranchDocument } from '@contract/branch';
import { getBusinessDate } from '@contract/businessDate';
import { COLLECTION_NAMES, SNAPSHOT_ID } from '@contract/collections';
import type { IsoDate } from '@contract/fields';

import { areCursorsExpired, canRecoverSkippedRecords, isCursorOutOfRange } from './cursorRules';
import { parseDocuments } from './parseDocuments';
import { syncCollection } from './syncCollection';
import { getWritableCache, type SyncContext } from './syncContext';

/** Brings the whole cache up to date. When nothing has changed, that takes one request. */
export async function runSyncPass(context: SyncContext): Promise<BranchDocument> {
  // Read first: the alert check can move its cursor past the branch document that follows.
  const index = context.cache.getIndex();
  const branch = await context.session.getBranch();
  if (branch.lastPublishedAt === null) {
    // Any cached record is from a branch that was since created again under the same id.
    if (index.verifiedDate !== null) await getWritableCache(context).deleteAll();
    return branch;
  }

  const today = getBusinessDate(Math.max(Date.now(), Date.parse(branch.lastPublishedAt)), branch);
  await resetRejectedCursors(context, index, branch, today);
  if (isAwaitingFirstPage(context)) {
    await syncCollection(context, 'snapshot', branch);
    await loadLatestSales(context);
  }

  // A failure is reported only when every load has ended, so that passes never overlap.
  const loads = COLLECTION_NAMES.map((name) => syncCollection(context, name, branch));
  const failure = (await Promise.allSettled(loads)).find((result) => result.status === 'rejected');
  if (failure) {
    context.cache.markInterruption();
    throw failure.reason;
  }

  const cutoffDate = getCutoffDate(branch.lastPublishedAt, branch);
  for (const name of COLLECTION_NAMES) {
    await getWritableCache(context).pruneCollection(name, cutoffDate);
  }
  await getWritableCache(context).setVerifiedDate(today);
  return branch;
}

async function resetRejectedCursors(
  context: SyncContext,
  { collections, verifiedDate }: CacheIndex,
  branch: BranchDocument,
  today: IsoDate,
): Promise<void> {
  const isExpired = verifiedDate !== null && areCursorsExpired(verifiedDate, today);
  for (const name of COLLECTION_NAMES) {
    if (
      isExpired ||
      isCursorOutOfRange(collections[name], branch, name) ||
      canRecoverSkippedRecords(collections[name], context.appVersion)
    ) {
      await getWritableCache(context).scheduleReload(name);
    }
  }
  // Dating the reset lets an interrupted reload resume instead of starting again.
  if (isExpired || verifiedDate === null) await getWritableCache(context).setVerifiedDate(today);
}

function isAwaitingFirstPage({ cache }: SyncContext): boolean {
  const { cursor, completedUpdatedAt, stagedPartitions } = cache.getCollection('sales');
  return cursor === null && completedUpdatedAt === null && stagedPartitions === null;
}

/** Loads the snapshot's day ahead of the history, which arrives in publication order. */
async function loadLatestSales(context: SyncContext): Promise<void> {
  const snapshot = await findRecord(context.cache, 'snapshot', SNAPSHOT_ID);
  if (!snapshot) return;
  // The day is one unpaged response, which a slow connection may never finish. Paging covers it.
  const documents = await context.session.getSalesOfDay(snapshot.date).catch(() => []);
  const { changes } = await parseDocuments('sales', documents);
  await getWritableCache(context).commitBatch('sales', {
    changes,
    startCursor: null,
    endCursor: null,
    completedUpdatedAt: null,
    skippedInAppVersion: null,
  });
}
