import Big from 'big.js';

import { isNegative, isPositive, subtractDecimals, sumDecimals } from '@contract/decimal';

import { multiplyMoney } from './amounts';
import { markChanged, markDeleted, type Books } from './books';
import { postCash } from './cash';
import type { Basket, Payment, Sale } from './entities';
import { allocatePayments, deleteSaleEntries, postEntry } from './ledger';
import { addSoldQuantity } from './periods';
import { changeStock } from './stock';

/** Applies (`sign` 1) or reverses (`sign` -1) the effect of `sale` on stock, totals and cash. */
function applySale(books: Books, sale: Sale, sign: 1 | -1): void {
  const { day } = sale;
  const quantityTotals = [day.soldQuantities, ...books.soldQuantitiesByPeriod.values()];
  for (const { product, quantity } of sale.lines) {
    changeStock(books, product, -sign * quantity);
    for (const totals of quantityTotals) addSoldQuantity(totals, product, sign * quantity);
  }
  const operation = sign === 1 ? 'plus' : 'minus';
  day.revenue = day.revenue[operation](sale.revenue);
  day.profit = day.profit[operation](sale.profit);
  const amount = new Big(sale.paidAtCheckout).abs().times(sign).toFixed();
  postCash(books, sale.account, isNegative(sale.total) ? 'outflow' : 'inflow', amount, day);
}

export function postSale(
  books: Books,
  basket: Basket,
  payment: Payment,
  originalSale?: Sale,
): void {
  const { branch, today } = books;
  const sequenceNumber = ++books.lastNumbers.sale;
  const revenue = subtractDecimals(basket.total, basket.tax);
  const costs = basket.lines.map(({ product, quantity }) =>
    multiplyMoney(product.cost, quantity, branch),
  );
  const sale: Sale = {
    collection: 'sales',
    id: `sale-${sequenceNumber}`,
    number: branch.saleNumberPrefix + sequenceNumber,
    time: books.time,
    day: today,
    paid: payment.paidAtCheckout,
    revenue,
    profit: subtractDecimals(revenue, sumDecimals(costs)),
    originalSale,
    ...basket,
    ...payment,
  };
  today.sales.push(sale);
  books.salesById.set(sale.id, sale);
  applySale(books, sale, 1);
  markChanged(books, sale);

  const { customer, paidAtCheckout } = payment;
  if (!customer) return;
  customer.sales.push(sale);
  postEntry(books, customer, { memo: sale.number, debit: sale.total, sale });
  if (isPositive(paidAtCheckout)) {
    postEntry(books, customer, {
      memo: branch.vocabulary.memos.payment,
      credit: paidAtCheckout,
      sale,
    });
  }
  allocatePayments(books, customer);
}

/** Removes `sale` and its checkout payment. A later payment stays on the customer's account. */
export function reverseSale(books: Books, sale: Sale): void {
  const { customer, day } = sale;
  day.sales = day.sales.filter((other) => other !== sale);
  books.salesById.delete(sale.id);
  // A past sale belongs to only some of the cached periods.
  if (day !== books.today) books.soldQuantitiesByPeriod.clear();
  applySale(books, sale, -1);
  markDeleted(books, sale);

  if (!customer) return;
  customer.sales = customer.sales.filter((other) => other !== sale);
  deleteSaleEntries(books, customer, sale);
  allocatePayments(books, customer);
}
