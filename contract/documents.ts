import { z } from 'zod';

import type { CollectionName } from './collections';
import { dateSchema, decimalSchema, instantSchema } from './fields';
import { createRecordSchemas } from './records';

const records = createRecordSchemas({ decimal: decimalSchema, datetime: instantSchema });

const serverFields = { id: z.string().min(1), updatedAt: instantSchema };

/** Every `businessDate` (sale) or `partyId` (ledger entry) that an id has had, the current one too. */
const previousPartitionKeys = z.array(z.string());

/** A record as Firestore holds it, less `branchId` and `expiresAt`, which the phone does not read. */
export const documentSchemas = {
  snapshot: records.snapshot.extend(serverFields),
  sales: records.sales.extend({ ...serverFields, businessDate: dateSchema, previousPartitionKeys }),
  products: records.products.extend(serverFields),
  accounts: records.accounts.extend(serverFields),
  cashflow: records.cashflow.extend(serverFields),
  parties: records.parties.extend(serverFields),
  ledger: records.ledger.extend({
    ...serverFields,
    businessDate: dateSchema,
    previousPartitionKeys,
    /** Ascends, as a string, in the order of first publication. */
    sortKey: z.string(),
  }),
  reports: records.reports.extend(serverFields),
  alerts: records.alerts.extend({
    ...serverFields,
    /** On a derived alert: the sale number, or the name of the product or party. */
    subject: z.string().optional(),
    /** On a derived `lowStock` alert, whose `amount` is the remaining stock. */
    unit: z.string().optional(),
    /** On a `largeSale` alert: the day that holds the sale. */
    businessDate: dateSchema.optional(),
  }),
} satisfies Record<CollectionName, z.ZodType>;

export const tombstoneSchema = z.object({
  ...serverFields,
  isDeleted: z.literal(true),
  previousPartitionKeys: previousPartitionKeys.optional(),
});

export type RecordOf<Name extends CollectionName> = z.infer<(typeof documentSchemas)[Name]>;
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type DashboardSnapshot = RecordOf<'snapshot'>;
export type Sale = RecordOf<'sales'>;
export type SaleLine = Sale['lines'][number];
export type Product = RecordOf<'products'>;
export type MoneyAccount = RecordOf<'accounts'>;
export type CashFlowDay = RecordOf<'cashflow'>;
export type Party = RecordOf<'parties'>;
export type LedgerEntry = RecordOf<'ledger'>;
export type ReportSummary = RecordOf<'reports'>;
export type AlertEvent = RecordOf<'alerts'>;
