import type { Books } from '../books/books';
import { serializeBalance, serializeProduct, serializeSale } from './records';
import { createSnapshot } from './summaries';

const PRODUCT_COUNT = 60;
const RECENT_SALE_COUNT = 8;

/** Returns what a cashier sees: today's figures, the latest sales, popular products and customers. */
export function createOverview(books: Books) {
  return {
    snapshot: createSnapshot(books),
    recentSales: books.today.sales
      .slice(-RECENT_SALE_COUNT)
      .reverse()
      .map((sale) => ({ ...serializeSale(books, sale), customerName: sale.customer?.name })),
    products: books.products.slice(0, PRODUCT_COUNT).map((item) => serializeProduct(books, item)),
    customers: books.customers.map(serializeBalance),
  };
}
