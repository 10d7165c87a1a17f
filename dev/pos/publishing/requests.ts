import { MAX_CHANGE_COUNT, type PublishRequestBody } from '@contract/pos/publishRequest';
import { REPORT_PERIODS } from '@contract/records';

import type { Books } from '../books/books';
import type { Day, Entity } from '../books/entities';
import {
  serializeBalance,
  serializeCashFlow,
  serializeEntry,
  serializeProduct,
  serializeSale,
} from './records';
import { createReport, createSnapshot } from './summaries';

/** Leaves room in a request for the snapshot and the reports. */
const MAX_ENTITY_COUNT = MAX_CHANGE_COUNT - 1 - REPORT_PERIODS.length;

function selectCollection<Name extends Entity['collection']>(entities: Entity[], name: Name) {
  return entities.filter(
    (entity): entity is Extract<Entity, { collection: Name }> => entity.collection === name,
  );
}

function serializeEntities(books: Books, entities: Entity[]) {
  const existing = entities.filter((entity) => !books.deletedEntities.has(entity));
  const deleted = entities.filter((entity) => books.deletedEntities.has(entity));
  return {
    sales: selectCollection(existing, 'sales').map((sale) => serializeSale(books, sale)),
    products: selectCollection(existing, 'products').map((item) => serializeProduct(books, item)),
    accounts: selectCollection(existing, 'accounts').map(serializeBalance),
    cashflow: selectCollection(existing, 'cashflow').map(serializeCashFlow),
    parties: selectCollection(existing, 'parties').map(serializeBalance),
    ledger: selectCollection(existing, 'ledger').map(serializeEntry),
    deletedIds: {
      sales: selectCollection(deleted, 'sales').map(({ id }) => id),
      ledger: selectCollection(deleted, 'ledger').map(({ id }) => id),
    },
  };
}

function createSummaries(books: Books) {
  return {
    snapshot: createSnapshot(books),
    reports: REPORT_PERIODS.map((period) => createReport(books, period)),
  };
}

/**
 * Returns the unpublished changes as one request, and marks them as published. A new day can change
 * `sold7d` on more products than fit; the products that changed first then wait for the next request.
 */
export function takeChangeRequest(books: Books) {
  const changes = [...books.changedEntities];
  const entities = [
    ...changes.filter((entity) => entity.collection !== 'products'),
    ...selectCollection(changes, 'products').reverse(),
  ].slice(0, MAX_ENTITY_COUNT);
  for (const entity of entities) books.changedEntities.delete(entity);
  return {
    ...createSummaries(books),
    ...serializeEntities(books, entities),
  } satisfies PublishRequestBody;
}

/** Serializes each batch on demand, so that it includes the operations since the previous batch. */
function* iterateBatches(books: Books, entities: Entity[]): Generator<PublishRequestBody> {
  for (let offset = 0; offset < entities.length; offset += MAX_ENTITY_COUNT) {
    const batch = entities.slice(offset, offset + MAX_ENTITY_COUNT);
    yield { isBackfill: true, ...serializeEntities(books, batch) };
  }
}

function getTransactions(day: Day): Entity[] {
  return [...day.sales, ...day.entries];
}

/** Yields the dashboard's data, today's transactions, the parties and the catalog. */
export function* iterateCurrentRequests(books: Books): Generator<PublishRequestBody> {
  yield { isBackfill: true, ...createSummaries(books) };
  yield* iterateBatches(books, [
    ...Object.values(books.accounts),
    ...books.days,
    ...getTransactions(books.today),
    ...books.customers,
    ...books.suppliers,
    ...books.products,
    books.service,
  ]);
}

/** Yields the transactions before today, newest day first. */
export function iterateHistoryRequests(books: Books): Generator<PublishRequestBody> {
  return iterateBatches(books, books.days.slice(0, -1).reverse().flatMap(getTransactions));
}
