import type { CollectionIndex } from '@/cache/cacheIndex';
import { RETENTION_DAY_COUNT } from '@/domain/retention';
import type { BranchDocument } from '@contract/branch';
import { addDays } from '@contract/businessDate';
import type { CollectionName } from '@contract/collections';
import type { Instant, IsoDate } from '@contract/fields';

export function getCollectionUpdatedAt(branch: BranchDocument, name: CollectionName): Instant {
  return branch.collectionUpdatedAt[name] ?? branch.createdAt;
}

/** Returns true when `collection` holds every change up to `updatedAt`. */
export function isCollectionCurrent(collection: CollectionIndex, updatedAt: Instant): boolean {
  return collection.completedUpdatedAt !== null && collection.completedUpdatedAt >= updatedAt;
}

/** A cursor outside the server's history means that the branch was restored or created again. */
export function isCursorOutOfRange(
  { cursor }: CollectionIndex,
  branch: BranchDocument,
  name: CollectionName,
): boolean {
  if (!cursor) return false;
  return (
    cursor.updatedAt < branch.createdAt || cursor.updatedAt > getCollectionUpdatedAt(branch, name)
  );
}

/**
 * The server expires tombstones, so old cursors could miss deletions. A `verifiedDate` far in the
 * future came from a wrong clock and proves nothing.
 */
export function areCursorsExpired(verifiedDate: IsoDate, today: IsoDate): boolean {
  return (
    verifiedDate < addDays(today, -RETENTION_DAY_COUNT) ||
    verifiedDate > addDays(today, RETENTION_DAY_COUNT)
  );
}

/** A newer app may be able to validate the records that `collection` left out. */
export function canRecoverSkippedRecords(collection: CollectionIndex, appVersion: string): boolean {
  return collection.skippedInAppVersion !== null && collection.skippedInAppVersion !== appVersion;
}
