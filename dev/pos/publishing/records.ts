import { compareDecimals, isNegative, isZero } from '@contract/decimal';
import type { PaymentStatus } from '@contract/records';

import type { Books } from '../books/books';
import type { Account, Day, LedgerEntry, Party, Product, Sale } from '../books/entities';
import { getSoldQuantities } from '../books/periods';
import { formatReceipt } from './receipt';

function getPaymentStatus({ paid, total }: Sale): PaymentStatus {
  if (isNegative(total)) return 'refunded';
  if (compareDecimals(paid, total) === 0) return 'paid';
  return isZero(paid) ? 'unpaid' : 'partial';
}

export function serializeSale(books: Books, sale: Sale) {
  const { id, number, subtotal, tax, discount, total, paid } = sale;
  return {
    id,
    number,
    createdAt: new Date(sale.time).toISOString(),
    customerId: sale.customer?.id ?? null,
    subtotal,
    tax,
    discount,
    total,
    paid,
    paymentStatus: getPaymentStatus(sale),
    lines: sale.lines.map(({ product, quantity, unitPrice, lineTotal }) => ({
      productId: product.id,
      name: product.name,
      qty: String(quantity),
      unitPrice,
      lineTotal,
    })),
    receiptText: formatReceipt(sale, books.branch),
  };
}

export function serializeProduct(books: Books, product: Product) {
  const { id, name, sku, barcode, unit, price, cost, isStockTracked } = product;
  return {
    id,
    name,
    sku,
    barcode,
    unit,
    price,
    cost,
    isStockTracked,
    stock: String(product.stock),
    reorderLevel: String(product.reorderLevel),
    sold7d: String(getSoldQuantities(books, 'd7').get(product) ?? 0),
  };
}

/** An account and a party have the same published fields. */
export function serializeBalance<Holder extends Account | Party>(
  holder: Holder,
): Pick<Holder, 'id' | 'kind' | 'name' | 'balance'> {
  const { id, kind, name, balance } = holder;
  return { id, kind, name, balance };
}

export function serializeEntry(entry: LedgerEntry) {
  const { id, party, time, memo, debit, credit, runningBalance } = entry;
  const date = new Date(time).toISOString();
  return { id, partyId: party.id, date, memo, debit, credit, runningBalance };
}

export function serializeCashFlow({ date, inflow, outflow }: Day) {
  return { date, inflow: inflow.toFixed(), outflow: outflow.toFixed() };
}
