import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';
import type { IsoDate } from '@contract/fields';

interface Layout<Name extends CollectionName> {
  /** The number of hash buckets, or null when each group is its own partition. */
  bucketCount: number | null;
  /** Records of one group share a partition. The default group is the record's id. */
  getGroup?: (record: RecordOf<Name>) => string;
  /** Set for a collection that is pruned. */
  getRetentionDate?: (record: RecordOf<Name>) => IsoDate;
}

/** Part of the stored format, as is hashText: a change to either needs a migration. */
const LAYOUTS: { [Name in CollectionName]: Layout<Name> } = {
  snapshot: { bucketCount: 1 },
  sales: {
    bucketCount: null,
    getGroup: (sale) => sale.businessDate,
    getRetentionDate: (sale) => sale.businessDate,
  },
  products: { bucketCount: 64 },
  accounts: { bucketCount: 1 },
  cashflow: { bucketCount: 1, getRetentionDate: (day) => day.date },
  parties: { bucketCount: 8 },
  ledger: {
    bucketCount: 64,
    getGroup: (entry) => entry.partyId,
    getRetentionDate: (entry) => entry.businessDate,
  },
  reports: { bucketCount: 1 },
  alerts: { bucketCount: 8, getRetentionDate: (alert) => alert.createdAt.slice(0, 10) },
};

/** The 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** `group` is a sale's `businessDate`, a ledger entry's `partyId`, or any other record's id. */
export function getPartitionKey(name: CollectionName, group: string): string {
  const { bucketCount } = LAYOUTS[name];
  return bucketCount === null ? group : String(hashText(group) % bucketCount);
}

export function getRecordPartitionKey<Name extends CollectionName>(
  name: Name,
  record: RecordOf<Name>,
): string {
  return getPartitionKey(name, LAYOUTS[name].getGroup?.(record) ?? record.id);
}

export function getRetentionDate<Name extends CollectionName>(
  name: Name,
  record: RecordOf<Name>,
): IsoDate | null {
  return LAYOUTS[name].getRetentionDate?.(record) ?? null;
}

/** Returns the earliest retention date of `records`, which must not be empty. */
export function getOldestDate<Name extends CollectionName>(
  name: Name,
  records: RecordOf<Name>[],
): IsoDate | null {
  const getDate = LAYOUTS[name].getRetentionDate;
  return getDate
    ? records.map(getDate).reduce((left, right) => (right < left ? right : left))
    : null;
}
