import type { RecordChange } from '@/cache/partitionEdits';
import { startTimeSlice } from '@/lib/timeSlice';
import type { RemoteDocument } from '@/services/backend';
import type { CollectionName } from '@contract/collections';
import { documentSchemas, tombstoneSchema, type RecordOf } from '@contract/documents';

/** The fields that locate a cached record, which records and tombstones share. */
const locatorSchema = tombstoneSchema
  .pick({ id: true, isDeleted: true, previousPartitionKeys: true })
  .partial({ isDeleted: true });

/** An invalid record becomes a removal, so that its outdated figures do not stay on screen. */
export async function parseDocuments<Name extends CollectionName>(
  name: Name,
  documents: RemoteDocument[],
): Promise<{ changes: RecordChange<Name>[]; hasInvalidRecord: boolean }> {
  const slice = startTimeSlice();
  const changes: RecordChange<Name>[] = [];
  let hasInvalidRecord = false;

  for (const { data } of documents) {
    const locator = locatorSchema.safeParse(data).data;
    // TypeScript does not relate the schema at `name` to RecordOf<Name>.
    const record = locator?.isDeleted
      ? null
      : (documentSchemas[name].safeParse(data).data as RecordOf<Name> | undefined);
    if (record === undefined) hasInvalidRecord = true;
    if (locator) {
      const { id, previousPartitionKeys } = locator;
      changes.push({ id, previousPartitionKeys, record: record ?? null });
    }
    await slice.yieldIfElapsed();
  }
  return { changes, hasInvalidRecord };
}
