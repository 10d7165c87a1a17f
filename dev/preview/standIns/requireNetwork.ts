import type { Backend, BranchSession } from '@/services/backend';
import type { NetworkMonitor } from '@/services/device';

/** Wraps `backend` so that its requests fail and its listeners pause while `network` is offline. */
export function requireNetwork(backend: Backend, network: NetworkMonitor): Backend {
  async function assertOnline(): Promise<void> {
    if (!(await network.isOnline())) throw new Error('The network is offline');
  }

  /** The second check drops the response of a request that was in flight. */
  function guardRequest<Args extends unknown[], Result>(
    sendRequest: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      await assertOnline();
      return sendRequest(...args).finally(assertOnline);
    };
  }

  function guardListener(watchBranch: BranchSession['watchBranch']): BranchSession['watchBranch'] {
    return (onChange, onError) => {
      let isStopped = false;
      let unsubscribe: (() => void) | undefined;

      function updateListener(isOnline: boolean): void {
        unsubscribe?.();
        unsubscribe = isOnline && !isStopped ? watchBranch(onChange, handleError) : undefined;
      }

      function stopListener(): void {
        isStopped = true;
        stopMonitoring();
        updateListener(false);
      }

      function handleError(error: unknown): void {
        stopListener();
        onError(error);
      }

      const stopMonitoring = network.onChange(updateListener);
      void network.isOnline().then(updateListener);
      return stopListener;
    };
  }

  return {
    redeemPairing: guardRequest(backend.redeemPairing),
    unpairDevice: guardRequest(backend.unpairDevice),
    openSession(credentials, customToken) {
      const session = backend.openSession(credentials, customToken);
      return {
        getBranch: guardRequest(session.getBranch),
        getPage: guardRequest(session.getPage),
        countDocuments: guardRequest(session.countDocuments),
        getSalesOfDay: guardRequest(session.getSalesOfDay),
        registerPush: guardRequest(session.registerPush),
        unregisterPush: guardRequest(session.unregisterPush),
        watchBranch: guardListener(session.watchBranch),
        close: session.close,
      };
    },
  };
}
