import { addDays, getBusinessDate } from '@contract/businessDate';
import type { Instant } from '@contract/fields';

import { createBooks, type Books } from './books/books';
import { HISTORY_DAY_COUNT, type DatasetSize, type DemoBranch } from './demoBranches';
import { createOverview } from './publishing/overview';
import {
  iterateCurrentRequests,
  iterateHistoryRequests,
  takeChangeRequest,
} from './publishing/requests';
import { advanceClock, openDay } from './trading/clock';
import * as operations from './trading/operations';
import { postRandomSale } from './trading/randomSales';
import { createSaleTimes } from './trading/schedule';

type Time = Date | Instant | number;

interface ShopOptions {
  branch: DemoBranch;
  seed: number;
  /** The end of the generated history. */
  now: Time;
  size?: DatasetSize;
  /** The number of business days, today included. It does not change the sales per day. */
  dayCount?: number;
}

interface TimeOption {
  /** The time of the operation. Defaults to that of the previous one, or the end of the history. */
  now?: Time;
}

export type Shop = ReturnType<typeof createShop>;

function generateBooks(options: ShopOptions): Books {
  const { branch, seed, now, size = branch.size, dayCount = HISTORY_DAY_COUNT } = options;
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > HISTORY_DAY_COUNT) {
    throw new RangeError(`dayCount must be an integer from 1 to ${HISTORY_DAY_COUNT}: ${dayCount}`);
  }
  const endTime = new Date(now).getTime();
  const firstDate = addDays(getBusinessDate(endTime, branch), 1 - dayCount);
  const books = createBooks({ ...branch, size }, seed, firstDate);
  const saleTimes = createSaleTimes(books.branch, endTime, books.random);
  openDay(books);
  for (const saleTime of saleTimes.filter((time) => time >= books.today.startTime)) {
    advanceClock(books, saleTime);
    postRandomSale(books);
    // The backfill publishes the history.
    books.changedEntities.clear();
  }
  advanceClock(books, endTime);
  return books;
}

/**
 * Generates a store's history, which is the same for the same options. Each operation changes the
 * books and returns the request that publishes the change, or throws an `InputError`.
 */
export function createShop(options: ShopOptions) {
  const books = generateBooks(options);

  function bindOperation<Options>(operation: (books: Books, options: Options) => void) {
    return (operationOptions: Options & TimeOption) => {
      advanceClock(books, new Date(operationOptions.now ?? books.time).getTime());
      operation(books, operationOptions);
      return takeChangeRequest(books);
    };
  }

  /** Binds an operation that can be called with no argument. */
  function bindWithDefaults<Options>(operation: (books: Books, options: Partial<Options>) => void) {
    return (operationOptions: Partial<Options> & TimeOption = {}) =>
      bindOperation(operation)(operationOptions);
  }

  return {
    getBackfillRequests: () => [...iterateCurrentRequests(books), ...iterateHistoryRequests(books)],
    /** The two halves of the backfill, for an upload that operations may interrupt. */
    iterateCurrentRequests: () => iterateCurrentRequests(books),
    iterateHistoryRequests: () => iterateHistoryRequests(books),
    getOverview: () => createOverview(books),
    recordSale: bindOperation(operations.recordSale),
    recordRandomSale: bindWithDefaults(postRandomSale),
    sellToLowStock: bindWithDefaults(operations.sellToLowStock),
    restockProduct: bindWithDefaults(operations.restockProduct),
    openDue: bindOperation(operations.openDue),
    settleDue: bindWithDefaults(operations.settleDue),
    deleteSale: bindOperation(operations.deleteSale),
    /** Only advances the clock, which opens a new business day when one has begun. */
    createHeartbeat: bindWithDefaults(() => {}),
    /** True when a new day changed more records than fit in a request. Heartbeats carry the rest. */
    hasUnpublishedChanges: () => books.changedEntities.size > 0,
  };
}
