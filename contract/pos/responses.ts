import { z } from 'zod';

import { instantSchema } from '../fields';

const countSchema = z.int().nonnegative();

/** The three counts add up to the request's records and deletions; derived alerts are not counted. */
export const publishResponseSchema = z.object({
  writtenCount: countSchema,
  unchangedCount: countSchema,
  skippedCount: countSchema,
  updatedAt: instantSchema,
});

export const deviceSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  pairedAt: instantSchema,
  lastSignInAt: instantSchema,
});

export const deviceListSchema = z.object({ devices: z.array(deviceSummarySchema) });

const issueSchema = z.object({ path: z.string(), message: z.string() });

const errorCodeSchema = z.enum([
  'invalid-request',
  'unauthenticated',
  'not-found',
  'limit-exceeded',
  'unavailable',
]);

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    issues: z.array(issueSchema).optional(),
  }),
});

export type PublishResponse = z.infer<typeof publishResponseSchema>;
export type DeviceSummary = z.infer<typeof deviceSummarySchema>;
export type Issue = z.infer<typeof issueSchema>;
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  'invalid-request': 400,
  unauthenticated: 401,
  'not-found': 404,
  'limit-exceeded': 413,
  unavailable: 503,
};
