import { z } from 'zod';

import { dateSchema, idSchema, type Decimal, type Instant } from './fields';

export const PAYMENT_STATUSES = ['paid', 'partial', 'unpaid', 'refunded'] as const;
export const REPORT_PERIODS = ['today', 'd7', 'd30', 'month'] as const;
export const ALERT_TYPES = ['lowStock', 'dueOpened', 'dueSettled', 'largeSale'] as const;

export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
export type ReportPeriod = (typeof REPORT_PERIODS)[number];
export type AlertType = (typeof ALERT_TYPES)[number];

interface FieldSchemas {
  decimal: z.ZodType<Decimal>;
  datetime: z.ZodType<Instant>;
}

/**
 * Creates the schemas of the data model. A POS may send a `decimal` or `datetime` in several
 * forms while Firestore holds one, so the caller supplies those two schemas.
 */
export function createRecordSchemas({ decimal, datetime }: FieldSchemas) {
  const count = z.int().nonnegative();
  return {
    snapshot: z.object({
      date: dateSchema,
      salesTotal: decimal,
      salesCount: count,
      revenue: decimal,
      profit: decimal,
      expenses: decimal,
      customerDuesTotal: decimal,
      pendingPoCount: count,
      generatedAt: datetime,
    }),
    sales: z.object({
      id: idSchema,
      number: z.string(),
      createdAt: datetime,
      customerId: idSchema.nullable().default(null),
      subtotal: decimal,
      tax: decimal,
      discount: decimal,
      total: decimal,
      paid: decimal,
      paymentStatus: z.enum(PAYMENT_STATUSES),
      lines: z.array(
        z.object({
          productId: idSchema,
          name: z.string(),
          qty: decimal,
          unitPrice: decimal,
          lineTotal: decimal,
        }),
      ),
      receiptText: z.string(),
    }),
    products: z.object({
      id: idSchema,
      name: z.string(),
      sku: z.string(),
      barcode: z.string().nullable().default(null),
      unit: z.string(),
      price: decimal,
      cost: decimal,
      stock: decimal,
      reorderLevel: decimal,
      sold7d: decimal,
      isStockTracked: z.boolean().default(true),
    }),
    accounts: z.object({
      id: idSchema,
      kind: z.enum(['register', 'bank']),
      name: z.string(),
      balance: decimal,
    }),
    cashflow: z.object({ date: dateSchema, inflow: decimal, outflow: decimal }),
    parties: z.object({
      id: idSchema,
      kind: z.enum(['customer', 'supplier']),
      name: z.string(),
      balance: decimal,
    }),
    ledger: z.object({
      id: idSchema,
      partyId: idSchema,
      date: datetime,
      memo: z.string(),
      debit: decimal,
      credit: decimal,
      runningBalance: decimal,
    }),
    reports: z.object({
      period: z.enum(REPORT_PERIODS),
      revenue: decimal,
      profit: decimal,
      salesCount: count,
      prevRevenue: decimal,
      prevProfit: decimal,
      series: z.array(
        z.object({ date: z.union([dateSchema, datetime]), revenue: decimal, profit: decimal }),
      ),
      topProducts: z.array(z.object({ productId: idSchema, name: z.string(), qty: decimal })),
    }),
    alerts: z.object({
      id: idSchema,
      type: z.enum(ALERT_TYPES),
      refId: idSchema,
      amount: decimal.nullable().default(null),
      title: z.string(),
      createdAt: datetime,
    }),
  };
}
