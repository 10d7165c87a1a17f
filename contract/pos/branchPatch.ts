import { z } from 'zod';

import { branchProfileSchema } from '../branch';
import { thresholdSchema } from '../fields';
import { posDecimalSchema } from './fields';

/** The body of `PATCH /v1/branch`. It may repeat `id` and `currency`, as a `GET` returned them. */
export const branchPatchSchema = z
  .strictObject({
    ...branchProfileSchema.shape,
    largeSaleThreshold: posDecimalSchema.pipe(thresholdSchema),
  })
  .partial();

export type BranchPatch = z.input<typeof branchPatchSchema>;
