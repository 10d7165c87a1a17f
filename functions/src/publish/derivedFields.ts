import { getBusinessDate } from '@contract/businessDate';
import type { IsoDate } from '@contract/fields';

import { getPreviousDocument, getPreviousRecord } from './previousVersion';
import type { Change, PublishContext } from './types';

interface RequestPosition {
  /** All changes of the request. */
  changes: Change[];
  /** The `sortKey` that the change gets if it is a new ledger entry. */
  sortKey: string;
}

/** Returns the server-set fields that are particular to the collection of `change`. */
export function getDerivedFields(
  change: Change,
  context: PublishContext,
  { changes, sortKey }: RequestPosition,
): object {
  if (change.collection === 'alerts' && change.record?.type === 'largeSale') {
    const businessDate =
      findSaleDate(change.record.refId, changes, context) ??
      getPreviousRecord(change, context)?.businessDate;
    return businessDate ? { businessDate } : {};
  }
  if (change.collection !== 'sales' && change.collection !== 'ledger') return {};

  const storedKeys =
    getPreviousDocument<'sales' | 'ledger'>(change, context)?.previousPartitionKeys ?? [];
  const appendKey = (key: string) => [...new Set([...storedKeys, key])];
  if (!change.record) return { previousPartitionKeys: storedKeys };

  if (change.collection === 'sales') {
    const businessDate = getBusinessDate(change.record.createdAt, context.branch);
    return { businessDate, previousPartitionKeys: appendKey(businessDate) };
  }
  return {
    businessDate: getBusinessDate(change.record.date, context.branch),
    previousPartitionKeys: appendKey(change.record.partyId),
    sortKey: getPreviousRecord(change, context)?.sortKey ?? sortKey,
  };
}

function findSaleDate(saleId: string, changes: Change[], context: PublishContext): IsoDate | null {
  for (const { collection, record } of changes) {
    if (collection === 'sales' && record?.id === saleId) {
      return getBusinessDate(record.createdAt, context.branch);
    }
  }
  return null;
}
