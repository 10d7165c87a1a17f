import Big from 'big.js';

import { compareDecimals, isPositive, subtractDecimals } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { markChanged, markDeleted, type Books } from './books';
import { postCash } from './cash';
import type { LedgerEntry, Party, Sale } from './entities';

type EntryFields = Pick<LedgerEntry, 'memo' | 'sale'> & { debit?: Decimal; credit?: Decimal };

function applyEntry(books: Books, entry: LedgerEntry): void {
  const { party } = entry;
  const change = new Big(entry.debit).minus(entry.credit).times(party.kind === 'customer' ? 1 : -1);
  party.balance = change.plus(party.balance).toFixed();
  if (entry.runningBalance !== party.balance) markChanged(books, entry);
  entry.runningBalance = party.balance;
}

export function postEntry(books: Books, party: Party, fields: EntryFields): void {
  const entry: LedgerEntry = {
    collection: 'ledger',
    id: `entry-${++books.lastNumbers.entry}`,
    party,
    time: books.time,
    debit: '0',
    credit: '0',
    runningBalance: '0',
    ...fields,
  };
  party.entries.push(entry);
  books.today.entries.push(entry);
  applyEntry(books, entry);
  markChanged(books, entry);
  markChanged(books, party);
}

/** Deletes the entries of `sale` and recomputes the running balances of `customer`. */
export function deleteSaleEntries(books: Books, customer: Party, sale: Sale): void {
  customer.balance = '0';
  for (const entry of customer.entries) {
    if (entry.sale === sale) markDeleted(books, entry);
    else applyEntry(books, entry);
  }
  customer.entries = customer.entries.filter((entry) => entry.sale !== sale);
  sale.day.entries = sale.day.entries.filter((entry) => entry.sale !== sale);
  markChanged(books, customer);
}

/** Applies the payments of `party` to its oldest sales first, and cancels a payment no longer due. */
export function allocatePayments(books: Books, party: Party): void {
  if (!isPositive(party.balance)) party.paymentTime = null;
  let remainingDue = isPositive(party.balance) ? party.balance : '0';
  for (const sale of [...party.sales].reverse()) {
    const creditAmount = subtractDecimals(sale.total, sale.paidAtCheckout);
    const due = compareDecimals(creditAmount, remainingDue) < 0 ? creditAmount : remainingDue;
    const paid = subtractDecimals(sale.total, due);
    remainingDue = subtractDecimals(remainingDue, due);
    if (compareDecimals(paid, sale.paid) === 0) continue;
    sale.paid = paid;
    markChanged(books, sale);
  }
}

/** Posts a bank transfer from a customer or to a supplier. */
export function postPayment(books: Books, party: Party, amount: Decimal, memo: string): void {
  const isCustomer = party.kind === 'customer';
  postEntry(books, party, isCustomer ? { memo, credit: amount } : { memo, debit: amount });
  postCash(books, books.accounts.operating, isCustomer ? 'inflow' : 'outflow', amount);
  allocatePayments(books, party);
}

export function settleBalance(books: Books, party: Party): void {
  postPayment(books, party, party.balance, books.branch.vocabulary.memos.payment);
}
