/** The subcollections of `branches/{branchId}` that a POS publishes and a phone syncs. */
export const COLLECTION_NAMES = [
  'snapshot',
  'sales',
  'products',
  'accounts',
  'cashflow',
  'parties',
  'ledger',
  'reports',
  'alerts',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** The id of the only document in `snapshot`. */
export const SNAPSHOT_ID = 'today';
