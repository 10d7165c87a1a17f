import { compareDecimals, isPositive, isZero } from '@contract/decimal';

import type { Books } from '../books/books';
import type { Product } from '../books/entities';
import { settleBalance } from '../books/ledger';
import { postSale, reverseSale } from '../books/sales';
import { createOrder, getSurplus, receiveOrder } from '../books/stock';
import { InputError } from '../inputError';
import { getCyclicItem } from '../random';
import { createBasketWithTotal, createItem, priceBasket } from './baskets';
import { parseAmount } from './parseAmount';
import { findReturn, pickAccount, postWalkInSale } from './randomSales';

// Each operation validates its input before it changes the books. Without an id, it selects a
// suitable record.

interface SaleOptions {
  total: string;
  /** Defaults to `total`. */
  paid?: string;
  /** Defaults to a walk-in for a paid sale, and otherwise to a customer with a balance of 0. */
  customerId?: string;
}

function selectRecord<Item extends { id: string }>(
  items: Item[],
  noun: string,
  id: string | undefined,
  isDefault: (item: Item) => boolean,
): Item {
  const item = items.find(id === undefined ? isDefault : (candidate) => candidate.id === id);
  if (item) return item;
  throw new InputError(
    id === undefined ? `There is no suitable ${noun}.` : `There is no ${noun} "${id}".`,
  );
}

export function recordSale(books: Books, options: SaleOptions): void {
  const total = parseAmount(options.total, 'The amount', books.branch);
  const paid = parseAmount(options.paid ?? total, 'The amount paid', books.branch);
  if (isZero(total)) throw new InputError('The amount must be more than 0.');
  if (compareDecimals(paid, total) > 0) {
    throw new InputError('The amount paid cannot be more than the sale amount.');
  }
  const isWalkIn = options.customerId === undefined && paid === total;
  const customer = isWalkIn
    ? null
    : selectRecord(books.customers, 'customer', options.customerId, ({ balance }) =>
        isZero(balance),
      );
  const payment = { account: pickAccount(books), customer, paidAtCheckout: paid };
  postSale(books, createBasketWithTotal(books, total), payment);
}

export function openDue(
  books: Books,
  { amount, customerId }: { amount: string; customerId?: string },
): void {
  recordSale(books, { total: amount, paid: '0', customerId });
}

export function settleDue(books: Books, { customerId }: { customerId?: string }): void {
  const customer = selectRecord(books.customers, 'customer', customerId, ({ balance }) =>
    isPositive(balance),
  );
  if (!isPositive(customer.balance)) throw new InputError(`${customer.name} owes nothing.`);
  settleBalance(books, customer);
}

/** A small surplus keeps the sale below the large-sale threshold, so that it raises one alert. */
function hasSmallSurplus(product: Product): boolean {
  return getSurplus(product) > 0 && getSurplus(product) <= 8;
}

export function sellToLowStock(books: Books, { productId }: { productId?: string }): void {
  const product = selectRecord(books.products, 'product', productId, hasSmallSurplus);
  const surplus = getSurplus(product);
  if (surplus <= 0) throw new InputError(`${product.name} is already low. Restock it first.`);
  postWalkInSale(books, priceBasket(books, [createItem(product, surplus)]));
}

export function restockProduct(books: Books, { productId }: { productId?: string }): void {
  const product = selectRecord(
    books.products,
    'product',
    productId,
    (item) => getSurplus(item) <= 0,
  );
  const supplier = getCyclicItem(books.suppliers, books.products.indexOf(product));
  receiveOrder(books, createOrder(books, supplier, [product]));
}

export function deleteSale(books: Books, { saleId }: { saleId: string }): void {
  const sale = books.salesById.get(saleId);
  if (!sale) throw new InputError(`There is no sale "${saleId}".`);
  const refund = findReturn(sale);
  if (refund) throw new InputError(`${sale.number} has a return. Delete ${refund.number} first.`);
  reverseSale(books, sale);
}
