import { addDays } from '@contract/businessDate';
import { sumDecimals } from '@contract/decimal';

import { addQuantities, multiplyMoney } from './amounts';
import { markChanged, type Books } from './books';
import { DAY_MS } from './days';
import type { Party, Product, PurchaseOrder } from './entities';
import { postEntry } from './ledger';

/** Returns the stock above the reorder level: 0 or less for a product that is low. */
export function getSurplus(product: Product): number {
  return addQuantities(product.stock, -product.reorderLevel);
}

export function changeStock(books: Books, product: Product, quantity: number): void {
  if (product.isStockTracked) product.stock = addQuantities(product.stock, quantity);
  markChanged(books, product);
}

/** Orders the `orderQuantity` of each of `products`. */
export function createOrder(books: Books, supplier: Party, products: Product[]): PurchaseOrder {
  const order = {
    number: `PO-${++books.lastNumbers.order}`,
    supplier,
    products,
    deliveryDate: addDays(books.today.date, books.random.getInteger(1, 3)),
  };
  books.pendingOrders.add(order);
  return order;
}

/** Adds the goods of `order` to stock and their cost to the supplier's balance. */
export function receiveOrder(books: Books, order: PurchaseOrder): void {
  const { supplier, products } = order;
  for (const product of products) changeStock(books, product, product.orderQuantity);
  const costs = products.map(({ cost, orderQuantity }) =>
    multiplyMoney(cost, orderQuantity, books.branch),
  );
  postEntry(books, supplier, { memo: order.number, credit: sumDecimals(costs) });
  supplier.paymentTime ??= books.time + books.random.getInteger(3, 9) * DAY_MS;
  books.pendingOrders.delete(order);
}
