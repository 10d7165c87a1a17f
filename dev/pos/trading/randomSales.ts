import { isNegative, isPositive, isZero, sumDecimals } from '@contract/decimal';

import { convertDollars, multiplyMoney } from '../books/amounts';
import type { Books } from '../books/books';
import { DAY_MS } from '../books/days';
import type { Account, Basket, Party, Sale } from '../books/entities';
import { postPayment } from '../books/ledger';
import { postSale } from '../books/sales';
import { createItem, createRandomBasket, priceBasket } from './baskets';

const RETURN_PROBABILITY = 0.02;
const SALES_PER_CUSTOMER = 3;
const CUSTOMER_SKEW = 1.6;
const DEPOSIT_DOLLARS = 250;

/** By payment behavior: the possible shares paid at checkout, and the days until the rest is paid. */
const PAYMENT_TERMS = {
  prompt: { paidShares: [1, 1, 1, 1, 1, 0.4, 0, 0], minDays: 2, maxDays: 12 },
  late: { paidShares: [1, 1, 0.25, 0], minDays: 35, maxDays: 100 },
  prepaid: { paidShares: [0], minDays: 1, maxDays: 3 },
};

/** Picks a register for a cash payment, or the bank account for a card payment. */
export function pickAccount({ accounts, random }: Books): Account {
  return random.pickItem([accounts.operating, accounts.frontRegister, accounts.deliRegister], 2);
}

export function postWalkInSale(books: Books, basket: Basket): void {
  postSale(books, basket, {
    account: pickAccount(books),
    customer: null,
    paidAtCheckout: basket.total,
  });
}

/** Returns the sale that refunds `sale`, if any. Both are always on the same day. */
export function findReturn(sale: Sale): Sale | undefined {
  return sale.day.sales.find((other) => other.originalSale === sale);
}

function isReturnable(sale: Sale): boolean {
  return !sale.customer && !sale.originalSale && isZero(sale.discount) && !findReturn(sale);
}

/** Refunds the first line of `originalSale` from the account that received its payment. */
function postReturn(books: Books, originalSale: Sale): void {
  const items = originalSale.lines
    .slice(0, 1)
    .map(({ product, quantity, unitPrice }) => createItem(product, -quantity, unitPrice));
  const basket = priceBasket(books, items);
  const payment = { account: originalSale.account, customer: null, paidAtCheckout: basket.total };
  postSale(books, basket, payment, originalSale);
}

function postCustomerSale(books: Books, customer: Party): void {
  const { branch, random } = books;
  const { paidShares, minDays, maxDays } = PAYMENT_TERMS[customer.paymentBehavior];
  const basket = createRandomBasket(books, 'wholesale');
  const isCoveredByDeposit = isNegative(sumDecimals([customer.balance, basket.total]));
  if (customer.paymentBehavior === 'prepaid' && !isCoveredByDeposit) {
    postPayment(
      books,
      customer,
      convertDollars(DEPOSIT_DOLLARS, branch),
      branch.vocabulary.memos.deposit,
    );
  }
  const paidAtCheckout = multiplyMoney(basket.total, random.pickItem(paidShares), branch);
  postSale(books, basket, { account: pickAccount(books), customer, paidAtCheckout });
  if (isPositive(customer.balance)) {
    customer.paymentTime ??= books.time + random.getInteger(minDays, maxDays) * DAY_MS;
  }
}

/** Posts a return, a sale to an account customer or, most often, a walk-in sale. */
export function postRandomSale(books: Books): void {
  const { branch, customers, random, today } = books;
  if (today.sales.length > 1 && random.getBoolean(RETURN_PROBABILITY)) {
    const sale = random.pickItem(today.sales);
    if (isReturnable(sale)) return postReturn(books, sale);
  }
  if (random.getBoolean((customers.length * SALES_PER_CUSTOMER) / branch.size.saleCount)) {
    const customer = random.pickItem(customers, CUSTOMER_SKEW);
    const isOnCreditHold = customer.paymentBehavior === 'late' && isPositive(customer.balance);
    if (!isOnCreditHold) return postCustomerSale(books, customer);
  }
  postWalkInSale(books, createRandomBasket(books, 'retail'));
}
