import { isRevocation, type BranchConnection } from '@/pairing/branchConnection';
import type { BranchDocument } from '@contract/branch';

import { getRetryDelayMs } from './retryDelay';

const MAX_RETRY_DELAY_MS = 60_000;

interface BranchCallbacks {
  onChange: (document: BranchDocument) => void;
  onRevoked: () => void;
}

/** Keeps a listener on the branch document, and starts it again with backoff after an error. */
export function listenToBranch(
  connection: BranchConnection,
  { onChange, onRevoked }: BranchCallbacks,
): () => void {
  let isStopped = false;
  let failureCount = 0;
  let cancelAttempt: (() => void) | undefined;

  function handleChange(document: BranchDocument): void {
    failureCount = 0;
    onChange(document);
  }

  function handleError(error: unknown): void {
    if (isStopped) return;
    if (isRevocation(error)) return onRevoked();
    const timer = setTimeout(startListener, getRetryDelayMs(++failureCount, MAX_RETRY_DELAY_MS));
    cancelAttempt = () => clearTimeout(timer);
  }

  function startListener(): void {
    connection
      .getSession()
      .then((session) => {
        if (!isStopped) cancelAttempt = session.watchBranch(handleChange, handleError);
      })
      .catch(handleError);
  }

  startListener();
  return () => {
    isStopped = true;
    cancelAttempt?.();
  };
}
