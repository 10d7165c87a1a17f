import type { BranchConnection } from '@/pairing/branchConnection';
import { listenToBranch } from '@/sync/listenToBranch';
import type { BranchDocument } from '@contract/branch';

import { markRevoked, type CoreStores } from './coreStores';
import { runStoreEffect } from './storeEffect';

/** Keeps one listener on each paired branch while the phone is online, in every sync mode. */
export function listenToBranches(
  stores: CoreStores,
  onChange: (branchId: string, document: BranchDocument) => void,
): () => void {
  const listeners = new Map<BranchConnection, () => void>();

  function getReachableBranches() {
    if (!stores.device.getState().isOnline) return [];
    return stores.branches.getState().branches.filter(({ pairing }) => !pairing.isRevoked);
  }

  function stopListenersExcept(connections: BranchConnection[]): void {
    for (const [connection, stopListener] of listeners) {
      if (connections.includes(connection)) continue;
      stopListener();
      listeners.delete(connection);
    }
  }

  function startMissingListeners(): void {
    for (const branch of getReachableBranches()) {
      if (listeners.has(branch.connection)) continue;
      const stopListener = listenToBranch(branch.connection, {
        onChange: (document) => onChange(branch.id, document),
        onRevoked: () => markRevoked(stores, branch),
      });
      listeners.set(branch.connection, stopListener);
    }
  }

  const stopEffect = runStoreEffect(
    [stores.branches, stores.device],
    () => getReachableBranches().map(({ connection }) => connection),
    (connections) => {
      stopListenersExcept(connections);
      startMissingListeners();
    },
  );
  return () => {
    stopEffect();
    stopListenersExcept([]);
  };
}
