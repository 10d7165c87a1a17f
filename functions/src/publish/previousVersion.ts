import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';

import type { Change, PublishContext, StoredDocument } from './types';

export function getPreviousDocument<Name extends CollectionName>(
  change: Change & { collection: Name },
  context: PublishContext,
): StoredDocument<Name> | undefined {
  // Only planPublish produces these documents, so they need no second validation.
  return context.getStoredData(change) as StoredDocument<Name> | undefined;
}

/** Returns undefined for a deleted record too. */
export function getPreviousRecord<Name extends CollectionName>(
  change: Change & { collection: Name },
  context: PublishContext,
): RecordOf<Name> | undefined {
  const document = getPreviousDocument<Name>(change, context);
  return document && isRecord(document) ? document : undefined;
}

function isRecord<Name extends CollectionName>(
  document: StoredDocument<Name>,
): document is RecordOf<Name> {
  return !('isDeleted' in document);
}
