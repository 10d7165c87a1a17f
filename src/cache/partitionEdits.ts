import { startTimeSlice } from '@/lib/timeSlice';
import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';
import type { IsoDate } from '@contract/fields';

import type { Partitions } from './cacheIndex';
import { getPartitionKey, getRecordPartitionKey, getRetentionDate } from './partitioning';

export interface RecordChange<Name extends CollectionName> {
  id: string;
  /** Null removes the record. */
  record: RecordOf<Name> | null;
  /** The groups that can hold an earlier version of a sale or ledger entry. */
  previousPartitionKeys?: string[];
}

/** By partition key: the function from a partition's records to its new records. */
export type PartitionEdits<Name extends CollectionName> = Map<
  string,
  (records: readonly RecordOf<Name>[]) => RecordOf<Name>[]
>;

/** Plans a merge by id. Of several `changes` to one id, the last applies. */
export async function planMerge<Name extends CollectionName>(
  name: Name,
  changes: RecordChange<Name>[],
): Promise<PartitionEdits<Name>> {
  const slice = startTimeSlice();
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const insertionsByKey = new Map<string, RecordOf<Name>[]>();

  function getOrCreateInsertions(key: string): RecordOf<Name>[] {
    const insertions = insertionsByKey.get(key) ?? [];
    insertionsByKey.set(key, insertions);
    return insertions;
  }

  for (const { id, record, previousPartitionKeys = [id] } of changesById.values()) {
    for (const group of previousPartitionKeys) getOrCreateInsertions(getPartitionKey(name, group));
    if (record) getOrCreateInsertions(getRecordPartitionKey(name, record)).push(record);
    await slice.yieldIfElapsed();
  }

  const edits: PartitionEdits<Name> = new Map();
  for (const [key, insertions] of insertionsByKey) {
    edits.set(key, (records) =>
      records.filter(({ id }) => !changesById.has(id)).concat(insertions),
    );
  }
  return edits;
}

/** Plans the removal of every record from before `cutoffDate`. */
export function planPruning<Name extends CollectionName>(
  name: Name,
  partitions: Partitions,
  cutoffDate: IsoDate,
): PartitionEdits<Name> {
  const isExpired = (date: IsoDate | null) => date !== null && date < cutoffDate;
  const edits: PartitionEdits<Name> = new Map();
  for (const [key, file] of Object.entries(partitions)) {
    if (!isExpired(file.oldestDate)) continue;
    edits.set(key, (records) =>
      records.filter((record) => !isExpired(getRetentionDate(name, record))),
    );
  }
  return edits;
}
