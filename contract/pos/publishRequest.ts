import { z } from 'zod';

import type { BranchProfile } from '../branch';
import { COLLECTION_NAMES, type CollectionName } from '../collections';
import { idSchema } from '../fields';
import { createRecordSchemas } from '../records';
import {
  createPosDateSchema,
  createPosDatetimeSchema,
  createPosPointDateSchema,
  posDecimalSchema,
} from './fields';

/** The limit on the records and deletions of one request. */
export const MAX_CHANGE_COUNT = 500;

/** Creates the schema of `POST /v1/records`. A key may be null, as serializers write an unset one. */
export function createPublishRequestSchema({ timeZone }: Pick<BranchProfile, 'timeZone'>) {
  const records = createRecordSchemas({
    decimal: posDecimalSchema,
    datetime: createPosDatetimeSchema(timeZone),
  });
  const branchIdField = { branchId: z.string().nullish() };
  const date = createPosDateSchema(timeZone);
  const pointSchema = records.reports.shape.series.element.extend({
    date: createPosPointDateSchema(timeZone),
  });
  const reportSchema = records.reports
    .extend({ ...branchIdField, series: z.array(pointSchema) })
    .transform(({ series, ...report }) => {
      // A single point at midnight is the total of its day, not of its first hour.
      const isHourly =
        report.period === 'today' && (series.length > 1 || !series[0]?.date.isMidnight);
      const points = series.map(({ date: parsedDate, ...amounts }) => ({
        date: isHourly && parsedDate.instant ? parsedDate.instant : parsedDate.date,
        ...amounts,
      }));
      return { ...report, series: points };
    });

  return z.strictObject({
    isBackfill: z.boolean().nullish().describe('A history upload, which derives no alerts.'),
    snapshot: records.snapshot.extend({ ...branchIdField, date }).nullish(),
    sales: z.array(records.sales.extend(branchIdField)).nullish(),
    products: z.array(records.products.extend(branchIdField)).nullish(),
    accounts: z.array(records.accounts.extend(branchIdField)).nullish(),
    cashflow: z.array(records.cashflow.extend({ ...branchIdField, date })).nullish(),
    parties: z.array(records.parties.extend(branchIdField)).nullish(),
    ledger: z.array(records.ledger.extend(branchIdField)).nullish(),
    reports: z.array(reportSchema).nullish(),
    alerts: z.array(records.alerts.extend(branchIdField)).nullish(),
    deletedIds: z
      .partialRecord(z.enum(COLLECTION_NAMES).exclude(['snapshot']), z.array(idSchema).nullish())
      .nullish(),
  });
}

type PublishRequestSchema = ReturnType<typeof createPublishRequestSchema>;

/** What a POS sends. */
export type PublishRequestBody = z.input<PublishRequestSchema>;
/** A valid body, with its decimals and datetimes in their stored forms. */
export type PublishRequest = z.output<PublishRequestSchema>;
/** A record of the data model, without the fields that the server sets. */
export type PosRecord<Name extends CollectionName> = z.output<
  ReturnType<typeof createRecordSchemas>[Name]
>;
