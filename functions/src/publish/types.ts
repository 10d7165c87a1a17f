import type { BranchDocument } from '@contract/branch';
import type { CollectionName } from '@contract/collections';
import type { RecordOf, Tombstone } from '@contract/documents';
import type { Decimal } from '@contract/fields';
import type { PosRecord } from '@contract/pos/publishRequest';

/** One record or deletion of a request. */
export type Change = {
  [Name in CollectionName]: {
    collection: Name;
    id: string;
    /** The position in the request body, such as `sales[3]`. */
    path: string;
    /** Null for a deletion. */
    record: (PosRecord<Name> & { branchId?: string | null }) | null;
  };
}[CollectionName];

/** A valid `POST /v1/records` request. */
export interface Publication {
  isBackfill: boolean;
  changes: Change[];
}

export type StoredDocument<Name extends CollectionName = CollectionName> =
  RecordOf<Name> | Tombstone;

/** The state that a publish transaction has read. */
export interface PublishContext {
  branch: BranchDocument;
  /** Returns the stored data of a change's document, or undefined when there is none. */
  getStoredData(change: Change): object | undefined;
  /** Each paired device's own large-sale threshold. */
  deviceThresholds: Decimal[];
  /** The current time in Unix milliseconds. */
  time: number;
}
