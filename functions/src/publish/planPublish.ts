import isDeepEqual from 'fast-deep-equal';

import type { BranchDocument } from '@contract/branch';
import { getBusinessDate } from '@contract/businessDate';
import type { CollectionName } from '@contract/collections';
import type { Instant } from '@contract/fields';
import { roundsToZero } from '@contract/minorUnit';
import type { PublishResponse } from '@contract/pos/responses';

import { getNextUpdatedAt } from '../branchDocument';
import { DAY_MS, toInstant } from '../time';
import { deriveAlerts } from './deriveAlerts';
import { getDerivedFields } from './derivedFields';
import { getPreviousRecord } from './previousVersion';
import type { Change, Publication, PublishContext } from './types';

const RETENTION_MS = 100 * DAY_MS;
const EXPIRING_COLLECTIONS: CollectionName[] = ['sales', 'ledger', 'cashflow', 'alerts'];

interface Write {
  collection: CollectionName;
  data: { id: string; updatedAt: Instant; branchId?: string; isDeleted?: boolean };
}

interface PublishPlan {
  /** `expiresAt` is the value of the document's TTL field, or null if it is kept. */
  writes: (Write & { expiresAt: Date | null })[];
  branch: BranchDocument;
  response: PublishResponse;
}

/** Computes everything that one publish transaction writes. */
export function planPublish(
  { changes, isBackfill }: Publication,
  context: PublishContext,
): PublishPlan {
  const { branch, time } = context;
  const updatedAt = getNextUpdatedAt(branch, time);

  const retainedChanges = changes
    .filter((change) => !isSkipped(change, context))
    .map((change) => clearResidualBalance(change, branch.currency));
  const recordWrites = planRecordWrites(retainedChanges, context, updatedAt);
  const alerts = isBackfill ? [] : deriveAlerts(retainedChanges, context, updatedAt);
  const writes = recordWrites.concat(
    alerts.map((alert) => ({ collection: 'alerts', data: { ...alert, branchId: branch.id } })),
  );

  return {
    writes: writes.map((write) => ({ ...write, expiresAt: getExpiry(write, time) })),
    branch: {
      ...branch,
      updatedAt,
      lastPublishedAt: toInstant(time),
      collectionUpdatedAt: {
        ...branch.collectionUpdatedAt,
        ...Object.fromEntries(writes.map(({ collection }) => [collection, updatedAt])),
      },
    },
    response: {
      writtenCount: recordWrites.length,
      unchangedCount: retainedChanges.length - recordWrites.length,
      skippedCount: changes.length - retainedChanges.length,
      updatedAt,
    },
  };
}

/** A stored record is updated at any age, because phones may hold its earlier version. */
function isSkipped(change: Change, context: PublishContext): boolean {
  if (!change.record || getPreviousRecord<CollectionName>(change, context)) return false;
  const cutoff = toInstant(context.time - RETENTION_MS);
  if (change.collection === 'sales') return change.record.createdAt < cutoff;
  return change.collection === 'ledger' && change.record.date < cutoff;
}

/** Stores a balance that rounds to zero as 0, so that alerts, lists and reminders agree on it. */
function clearResidualBalance(change: Change, currency: string): Change {
  if (change.collection !== 'parties' || !change.record) return change;
  if (!roundsToZero(change.record.balance, currency)) return change;
  return { ...change, record: { ...change.record, balance: '0' } };
}

function planRecordWrites(changes: Change[], context: PublishContext, updatedAt: Instant): Write[] {
  return changes.flatMap((change, index) => {
    const { collection, id, record } = change;
    const sortKey = `${updatedAt}#${String(index).padStart(3, '0')}`;
    const data = {
      ...(record ? { ...record, branchId: context.branch.id } : { isDeleted: true }),
      ...getDerivedFields(change, context, { changes, sortKey }),
      id,
      updatedAt,
    };
    const previous = getPreviousRecord<CollectionName>(change, context);
    const isUnchanged = previous ? hasSameContent(previous, data) : !record;
    // A report has no date field, so phones take its day from `updatedAt`.
    const isReportOfNewDay =
      collection === 'reports' &&
      previous !== undefined &&
      getBusinessDate(previous.updatedAt, context.branch) <
        getBusinessDate(updatedAt, context.branch);
    return isUnchanged && !isReportOfNewDay ? [] : [{ collection, data }];
  });
}

function hasSameContent(left: object, right: object): boolean {
  const ignoredFields = { updatedAt: null, expiresAt: null };
  return isDeepEqual({ ...left, ...ignoredFields }, { ...right, ...ignoredFields });
}

function getExpiry({ collection, data }: Write, time: number): Date | null {
  const isExpiring = data.isDeleted || EXPIRING_COLLECTIONS.includes(collection);
  return isExpiring ? new Date(time + RETENTION_MS) : null;
}
