import { subtractDecimals, sumDecimals } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { markChanged, type Books } from './books';
import type { Account } from './entities';

type Direction = 'inflow' | 'outflow';

function changeBalance(books: Books, account: Account, direction: Direction, amount: Decimal) {
  account.balance =
    direction === 'inflow'
      ? sumDecimals([account.balance, amount])
      : subtractDecimals(account.balance, amount);
  markChanged(books, account);
}

/** Posts money that enters or leaves the business. A negative `amount` reverses a posting. */
export function postCash(
  books: Books,
  account: Account,
  direction: Direction,
  amount: Decimal,
  day = books.today,
): void {
  changeBalance(books, account, direction, amount);
  day[direction] = day[direction].plus(amount);
  markChanged(books, day);
}

/** Moves money between the store's own accounts, which is not cash flow. */
export function transferCash(
  books: Books,
  source: Account,
  target: Account,
  amount: Decimal,
): void {
  changeBalance(books, source, 'outflow', amount);
  changeBalance(books, target, 'inflow', amount);
}
