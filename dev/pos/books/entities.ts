import type Big from 'big.js';

import type * as documents from '@contract/documents';
import type { Decimal, IsoDate } from '@contract/fields';

// The mutable state behind each published record. Every time is in Unix milliseconds.

export interface Product extends Omit<
  documents.Product,
  'stock' | 'reorderLevel' | 'sold7d' | 'updatedAt'
> {
  collection: 'products';
  stock: number;
  reorderLevel: number;
  orderQuantity: number;
  /** A discontinued product is left out of automatic purchase orders. */
  isDiscontinued: boolean;
}

export interface Account extends Omit<documents.MoneyAccount, 'updatedAt'> {
  collection: 'accounts';
}

export type PaymentBehavior = 'prompt' | 'late' | 'prepaid';

export interface Party extends Omit<documents.Party, 'updatedAt'> {
  collection: 'parties';
  entries: LedgerEntry[];
  sales: Sale[];
  paymentBehavior: PaymentBehavior;
  /** When the balance is due to be paid, or null if no payment is scheduled. */
  paymentTime: number | null;
}

export interface LedgerEntry {
  collection: 'ledger';
  id: string;
  party: Party;
  time: number;
  memo: string;
  debit: Decimal;
  credit: Decimal;
  runningBalance: Decimal;
  /** The sale whose deletion also deletes this entry. */
  sale?: Sale;
}

export interface SaleItem {
  product: Product;
  quantity: number;
  unitPrice: Decimal;
}

export interface Basket extends Pick<documents.Sale, 'subtotal' | 'discount' | 'tax' | 'total'> {
  lines: (SaleItem & { lineTotal: Decimal })[];
}

export interface Payment {
  account: Account;
  customer: Party | null;
  paidAtCheckout: Decimal;
}

export interface Sale extends Basket, Payment {
  collection: 'sales';
  id: string;
  number: string;
  time: number;
  day: Day;
  /** `paidAtCheckout` plus this sale's share of the customer's other payments. */
  paid: Decimal;
  /** The total less tax. */
  revenue: Decimal;
  /** The revenue less the cost of the goods. */
  profit: Decimal;
  /** On a return: the sale that it refunds. */
  originalSale?: Sale;
}

export interface Day {
  collection: 'cashflow';
  date: IsoDate;
  startTime: number;
  endTime: number;
  sales: Sale[];
  entries: LedgerEntry[];
  soldQuantities: Map<Product, number>;
  revenue: Big;
  profit: Big;
  inflow: Big;
  outflow: Big;
  expenses: Decimal;
}

export interface PurchaseOrder {
  number: string;
  supplier: Party;
  products: Product[];
  deliveryDate: IsoDate;
}

export type Entity = Product | Account | Party | LedgerEntry | Sale | Day;
