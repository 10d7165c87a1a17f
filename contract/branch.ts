import moment from 'moment-timezone';
import { z } from 'zod';

import { branchIdSchema, instantSchema, thresholdSchema } from './fields';

export const branchProfileSchema = z.object({
  id: branchIdSchema,
  name: z.string().trim().min(1).max(100),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as "USD"'),
  timeZone: z
    .string()
    .refine(
      (name) => moment.tz.zone(name) !== null,
      'Expected an IANA time zone such as "America/New_York"',
    ),
  dayStartHour: z.int().min(0).max(23),
  largeSaleThreshold: thresholdSchema,
});

/** The document `branches/{branchId}`. */
export const branchDocumentSchema = branchProfileSchema.extend({
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** Null until the POS sends its first request. */
  lastPublishedAt: instantSchema.nullable(),
  /** The newest `updatedAt` by collection name. A collection that was never written has no key. */
  collectionUpdatedAt: z.record(z.string(), instantSchema),
});

export type BranchProfile = z.infer<typeof branchProfileSchema>;
export type BranchDocument = z.infer<typeof branchDocumentSchema>;
