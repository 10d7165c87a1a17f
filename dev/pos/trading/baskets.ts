import Big from 'big.js';

import { isPositive, subtractDecimals, sumDecimals } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { multiplyMoney, roundMoney } from '../books/amounts';
import type { Books } from '../books/books';
import type { Basket, Product, SaleItem } from '../books/entities';
import { getSurplus } from '../books/stock';
import { POPULARITY_SKEW } from '../catalog/createProducts';

const RETAIL_LINE_COUNTS = [1, 1, 2, 2, 3, 3, 4, 5, 7];
const RETAIL_QUANTITIES = [1, 1, 1, 1, 1, 2, 2, 3];
const WHOLESALE_QUANTITIES = [2, 4, 6, 6, 8, 12, 18];
const CHOSEN_TOTAL_LINE_COUNT = 5;

export function createItem(
  product: Product,
  quantity: number,
  unitPrice = product.price,
): SaleItem {
  return { product, quantity, unitPrice };
}

export function priceBasket({ branch }: Books, items: SaleItem[], discountRate = 0): Basket {
  const lines = items.map(({ product, quantity, unitPrice }) => ({
    product,
    quantity,
    unitPrice,
    lineTotal: multiplyMoney(unitPrice, quantity, branch),
  }));
  const subtotal = sumDecimals(lines.map((line) => line.lineTotal));
  const discount = multiplyMoney(subtotal, discountRate, branch);
  const netAmount = subtractDecimals(subtotal, discount);
  const tax = multiplyMoney(netAmount, branch.taxRate, branch);
  return { lines, subtotal, discount, tax, total: sumDecimals([netAmount, tax]) };
}

/** Picks at most `maxCount` different products that are in stock. */
function pickProducts({ products, random }: Books, maxCount: number): Product[] {
  const picks = Array.from({ length: maxCount }, () => random.pickItem(products, POPULARITY_SKEW));
  return [...new Set(picks)].filter((product) => product.stock > 0);
}

export function createRandomBasket(books: Books, kind: 'retail' | 'wholesale'): Basket {
  const { random } = books;
  const isRetail = kind === 'retail';
  const items = pickProducts(books, random.pickItem(RETAIL_LINE_COUNTS)).map((product) => {
    const count = random.pickItem(isRetail ? RETAIL_QUANTITIES : WHOLESALE_QUANTITIES);
    const quantity = product.unit === 'kg' ? (count * random.getInteger(4, 18)) / 20 : count;
    return createItem(product, Math.min(quantity, product.stock));
  });
  const hasDelivery = !isRetail && random.getBoolean(0.15);
  if (hasDelivery || items.length === 0) items.push(createItem(books.service, 1));
  const hasDiscount = random.getBoolean(isRetail ? 0.06 : 0.4);
  return priceBasket(books, items, hasDiscount ? random.pickItem([0.05, 0.1]) : 0);
}

/**
 * Creates a basket of exactly `total`, tax included, that takes no product into low stock. The
 * service has an open price and covers what the products leave.
 */
export function createBasketWithTotal(books: Books, total: Decimal): Basket {
  const { branch } = books;
  const netAmount = roundMoney(new Big(total).div(new Big(branch.taxRate).plus(1)), branch);
  const products = pickProducts(books, CHOSEN_TOTAL_LINE_COUNT);
  // The largest surplus comes last, where it can take whatever the others could not.
  products.sort((left, right) => getSurplus(left) - getSurplus(right));
  const items: SaleItem[] = [];
  let remainder = netAmount;
  for (const [index, product] of products.entries()) {
    const lineBudget = new Big(remainder).div(products.length - index);
    const budgetQuantity = lineBudget.div(product.price).round(0, Big.roundDown).toNumber();
    const quantity = Math.min(budgetQuantity, Math.ceil(getSurplus(product)) - 1);
    if (quantity <= 0) continue;
    items.push(createItem(product, quantity));
    remainder = subtractDecimals(remainder, multiplyMoney(product.price, quantity, branch));
  }
  if (isPositive(remainder)) items.push(createItem(books.service, 1, remainder));
  return { ...priceBasket(books, items), tax: subtractDecimals(total, netAmount), total };
}
