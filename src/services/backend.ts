import type { BranchDocument } from '@contract/branch';
import type {
  DeviceCredentials,
  FailureReason,
  PushRegistration,
  RedeemPairingRequest,
  RedeemPairingResponse,
} from '@contract/callables';
import type { CollectionName } from '@contract/collections';
import type { Instant, IsoDate } from '@contract/fields';

export const REQUEST_TIMEOUT_MS = 30_000;

/** A position in a collection ordered by `updatedAt`, then by document id. */
export interface Cursor {
  updatedAt: Instant;
  documentId: string;
}

export interface RemoteDocument extends Cursor {
  /** A record or a tombstone, not yet validated. */
  data: unknown;
}

/** The server refused a request and gave `reason`. Any other rejection is a transport or server error. */
export class RefusalError extends Error {
  constructor(readonly reason: FailureReason) {
    super(`The server refused the request with reason "${reason}"`);
  }
}

/**
 * One device's access to one branch. Every request signs in when necessary, has a timeout, and
 * rejects with a `revoked` RefusalError only when the server confirms the revocation.
 */
export interface BranchSession {
  getBranch(): Promise<BranchDocument>;
  getPage(name: CollectionName, after: Cursor | null, pageSize: number): Promise<RemoteDocument[]>;
  countDocuments(name: CollectionName, after: Cursor | null): Promise<number>;
  getSalesOfDay(businessDate: IsoDate): Promise<RemoteDocument[]>;
  /**
   * Calls `onChange` with the current branch document and with each later version, across
   * reconnections. The listener ends after `onError`. Returns the function that unsubscribes.
   */
  watchBranch(
    onChange: (branch: BranchDocument) => void,
    onError: (error: unknown) => void,
  ): () => void;
  registerPush(registration: PushRegistration): Promise<void>;
  unregisterPush(): Promise<void>;
  close(): Promise<void>;
}

export interface Backend {
  redeemPairing(request: RedeemPairingRequest): Promise<RedeemPairingResponse>;
  unpairDevice(credentials: DeviceCredentials): Promise<void>;
  /** Makes no request. The `customToken` of a pairing saves the first token exchange. */
  openSession(credentials: DeviceCredentials, customToken?: string): BranchSession;
}
