import Big from 'big.js';

import type { CollectionName } from '@contract/collections';
import { documentSchemas, type RecordOf } from '@contract/documents';

import { createShop } from '../../dev/pos/createShop';
import { createMemoryServer } from '../fakes/memoryServer';

export function sumBy<Item>(items: Item[], getValue: (item: Item) => Big.BigSource): string {
  return items.reduce((sum, item) => sum.plus(getValue(item)), new Big(0)).toFixed();
}

/** Creates a shop and uploads its backfill through the production publish logic. */
export function createPublishedShop(options: Parameters<typeof createShop>[0]) {
  const server = createMemoryServer({ getTime: () => new Date(options.now).getTime() });
  const pos = server.createBranch(options.branch);
  const shop = createShop(options);
  shop.getBackfillRequests().forEach(pos.publish);

  /** Returns the stored records as a phone reads them, without tombstones. */
  function getRecords<Name extends CollectionName>(name: Name) {
    return (
      pos
        .getDocuments(name)
        .filter((document) => !('isDeleted' in document))
        // TypeScript cannot relate the indexed schema to `Name`.
        .map((document) => documentSchemas[name].parse(document) as RecordOf<Name>)
    );
  }

  return { shop, publishRequest: pos.publish, getRecords };
}
