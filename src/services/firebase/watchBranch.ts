import { doc, onSnapshot, type Firestore } from 'firebase/firestore';

import { branchDocumentSchema } from '@contract/branch';

import type { BranchSession } from '../backend';
import type { Authenticator } from './authenticator';

export function createBranchWatcher(
  firestore: Firestore,
  authenticator: Authenticator,
  branchId: string,
): BranchSession['watchBranch'] {
  return (onChange, onError) => {
    let isStopped = false;
    let unsubscribe: (() => void) | undefined;

    function stopListener(): void {
      isStopped = true;
      unsubscribe?.();
    }

    function reportError(error: unknown): void {
      if (isStopped) return;
      stopListener();
      onError(error);
    }

    async function startListener(): Promise<void> {
      await authenticator.ensureSignIn();
      if (isStopped) return;
      unsubscribe = onSnapshot(
        doc(firestore, 'branches', branchId),
        (snapshot) => {
          // While it cannot connect, the SDK reports the document as missing.
          if (!snapshot.exists()) return;
          const result = branchDocumentSchema.safeParse(snapshot.data());
          if (result.success) onChange(result.data);
          else reportError(result.error);
        },
        // A new sign-in either confirms a revocation or prepares the caller's next attempt.
        (error) => authenticator.renewSignIn().then(() => reportError(error), reportError),
      );
    }

    startListener().catch(reportError);
    return stopListener;
  };
}
