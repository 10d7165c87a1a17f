import { addDays } from '@contract/businessDate';
import { subtractDecimals } from '@contract/decimal';

import { convertDollars } from '../books/amounts';
import { markChanged, REGISTER_FLOAT_DOLLARS, type Books } from '../books/books';
import { postCash, transferCash } from '../books/cash';
import { createDay } from '../books/days';
import { settleBalance } from '../books/ledger';
import { createOrder, getSurplus, receiveOrder } from '../books/stock';
import { HISTORY_DAY_COUNT } from '../demoBranches';
import { getCyclicItem } from '../random';

const EXPENSE_DOLLARS_PER_SALE = 6;

function depositRegisterCash(books: Books): void {
  const { frontRegister, deliRegister, operating } = books.accounts;
  const floatAmount = convertDollars(REGISTER_FLOAT_DOLLARS, books.branch);
  for (const register of [frontRegister, deliRegister]) {
    transferCash(books, register, operating, subtractDecimals(register.balance, floatAmount));
  }
}

function payExpenses(books: Books): void {
  const { accounts, branch, random, today } = books;
  const averageDollars = (branch.size.saleCount / HISTORY_DAY_COUNT) * EXPENSE_DOLLARS_PER_SALE;
  today.expenses = convertDollars(averageDollars * random.getFloat(0.5, 1.5), branch);
  postCash(books, accounts.operating, 'outflow', today.expenses);
}

/** A supplier has at most one pending order, so that no product is ordered twice. */
function orderLowProducts(books: Books): void {
  const { pendingOrders, products, suppliers } = books;
  for (const supplier of suppliers) {
    if ([...pendingOrders].some((order) => order.supplier === supplier)) continue;
    const lowProducts = products.filter(
      (product, index) =>
        getCyclicItem(suppliers, index) === supplier &&
        !product.isDiscontinued &&
        getSurplus(product) <= 0,
    );
    if (lowProducts.length > 0) createOrder(books, supplier, lowProducts);
  }
}

/** Posts the back-office transactions that start a business day. */
export function openDay(books: Books): void {
  depositRegisterCash(books);
  payExpenses(books);
  for (const party of [...books.customers, ...books.suppliers]) {
    if (party.paymentTime !== null && party.paymentTime <= books.time) settleBalance(books, party);
  }
  orderLowProducts(books);
  for (const order of books.pendingOrders) {
    if (order.deliveryDate <= books.today.date) receiveOrder(books, order);
  }
}

/** Moves the clock forward to `time`, opening each business day on the way. */
export function advanceClock(books: Books, time: number): void {
  while (time >= books.today.endTime) {
    // This day leaves the window of `sold7d`.
    books.days.at(-7)?.soldQuantities.forEach((_, product) => markChanged(books, product));
    books.soldQuantitiesByPeriod.clear();
    books.today = createDay(addDays(books.today.date, 1), books.branch);
    books.days.push(books.today);
    books.time = books.today.startTime;
    openDay(books);
  }
  books.time = Math.max(books.time, time);
}
