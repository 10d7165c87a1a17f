import { memoizeSuccess } from '@/lib/memoizeSuccess';
import { RefusalError, type Backend, type BranchSession } from '@/services/backend';

import type { DeviceTokens } from './deviceTokens';

/** The lifetime of a branch's network work. Closing it cancels everything that is in flight. */
export interface BranchConnection {
  signal: AbortSignal;
  getSession(): Promise<BranchSession>;
  close(): void;
}

/** Reads no token and makes no request until the first `getSession`. */
export function createBranchConnection(
  backend: Backend,
  tokens: DeviceTokens,
  branchId: string,
  customToken?: string,
): BranchConnection {
  const controller = new AbortController();
  let session: BranchSession | undefined;

  return {
    signal: controller.signal,

    getSession: memoizeSuccess(async () => {
      const credentials = await tokens.getCredentials(branchId);
      if (controller.signal.aborted) throw new Error(`The connection to "${branchId}" is closed`);
      // A phone restored from a backup has the pairing without its token, and needs a new scan too.
      if (!credentials) throw new RefusalError('revoked');
      session = backend.openSession(credentials, customToken);
      return session;
    }),

    close() {
      controller.abort();
      void session?.close();
      session = undefined;
    },
  };
}

export function isRevocation(error: unknown): boolean {
  return error instanceof RefusalError && error.reason === 'revoked';
}
