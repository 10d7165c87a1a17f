import type { PairingPayload, PushRegistration } from '@contract/callables';
import type { Decimal } from '@contract/fields';
import type { DeviceSummary } from '@contract/pos/responses';

import { toInstant } from './time';

const CODE_LIFETIME_SECONDS = 5 * 60;
const MAX_DEVICE_NAME_LENGTH = 100;
const DEFAULT_DEVICE_NAME = 'Phone';

export interface PairingCodeState {
  /** The end of validity in Unix seconds, as in the QR payload. */
  exp: number;
  isUsed: boolean;
}

export interface DeviceDocument extends DeviceSummary {
  pushRegistration: PushRegistration | null;
}

export function createPairingPayload(branchId: string, code: string, time: number): PairingPayload {
  return { v: 1, branchId, code, exp: Math.floor(time / 1000) + CODE_LIFETIME_SECONDS };
}

export function isRedeemable({ exp, isUsed }: PairingCodeState, time: number): boolean {
  return !isUsed && time < exp * 1000;
}

export function createDeviceDocument(
  id: string,
  name: string | null | undefined,
  time: number,
): DeviceDocument {
  return {
    id,
    name: name?.trim().slice(0, MAX_DEVICE_NAME_LENGTH).toWellFormed() || DEFAULT_DEVICE_NAME,
    pairedAt: toInstant(time),
    lastSignInAt: toInstant(time),
    pushRegistration: null,
  };
}

export function getDeviceThreshold(device: DeviceDocument): Decimal {
  return device.pushRegistration?.largeSaleThreshold ?? '0';
}
