import { z } from 'zod';

import { branchDocumentSchema } from './branch';
import { branchIdSchema, thresholdSchema } from './fields';

export const FUNCTIONS_REGION = 'us-central1';

const secretSchema = z.string().min(1).max(256);

/** The JSON in the QR code. `exp` is in Unix seconds. */
export const pairingPayloadSchema = z.object({
  v: z.literal(1),
  branchId: branchIdSchema,
  code: secretSchema,
  exp: z.number(),
});

export const redeemPairingRequestSchema = z.object({
  branchId: branchIdSchema,
  code: secretSchema,
  deviceName: z.string().nullish(),
});

export const redeemPairingResponseSchema = z.object({
  deviceToken: secretSchema,
  customToken: z.string(),
  branch: branchDocumentSchema,
});

/** The request of `exchangeDeviceToken` and `unpairDevice`. */
export const deviceCredentialsSchema = z.object({
  branchId: branchIdSchema,
  deviceToken: secretSchema,
});

export const exchangeDeviceTokenResponseSchema = z.object({ customToken: z.string() });

export const pushRegistrationSchema = z.object({
  pushToken: z.string().min(1).max(4096).nullable(),
  largeSaleThreshold: thresholdSchema,
});

/** The `details` of a callable's error. */
export const failureDetailsSchema = z.object({ reason: z.enum(['invalid', 'expired', 'revoked']) });

export type PairingPayload = z.infer<typeof pairingPayloadSchema>;
export type RedeemPairingRequest = z.infer<typeof redeemPairingRequestSchema>;
export type RedeemPairingResponse = z.infer<typeof redeemPairingResponseSchema>;
export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
export type FailureReason = z.infer<typeof failureDetailsSchema>['reason'];
