import type { ReactNode } from 'react';

import { usePairing, useSyncAction, useSyncActivity } from '@/stores/branchHooks';
import { useDevice } from '@/stores/hooks';
import type { QueryResult } from '@/stores/useCacheQuery';

import { EmptyState } from '../EmptyState';
import { SCAN_AGAIN_ACTION } from './ConnectionBanner';

interface QueryFallbackProps {
  result: Exclude<QueryResult<unknown>, { status: 'ready' }>;
  skeleton: ReactNode;
}

/** Stands in for a query that has no data, and says why. */
export function QueryFallback({ result, skeleton }: QueryFallbackProps) {
  if (result.status === 'loading') return skeleton;
  if (result.status === 'noCache') return <NoCacheState skeleton={skeleton} />;
  return (
    <EmptyState
      icon="warning-outline"
      title="Could not open the saved data"
      message="If this keeps happening, clear the cached data in Settings."
      action={{ label: 'Try again', onPress: result.retryQuery }}
    />
  );
}

function NoCacheState({ skeleton }: { skeleton: ReactNode }) {
  const { isRevoked, lastSyncAt, lastPublishedAt } = usePairing();
  const { isSyncing, failureCount } = useSyncActivity();
  const isOnline = useDevice((state) => state.isOnline);
  const action = { label: 'Try again', onPress: useSyncAction(), isBusy: isSyncing };
  const title = 'Nothing to show yet';

  if (isRevoked) {
    const message = 'This phone is no longer paired. Scan a new code on the desktop.';
    return (
      <EmptyState
        icon="unlink-outline"
        title={title}
        message={message}
        action={SCAN_AGAIN_ACTION}
      />
    );
  }
  if (!isOnline) {
    const message = 'No data synced yet — connect to the internet';
    return (
      <EmptyState icon="cloud-offline-outline" title={title} message={message} action={action} />
    );
  }
  if (failureCount > 0) {
    const message = 'Check your connection, and that this phone has free storage.';
    return (
      <EmptyState icon="warning-outline" title="Could not sync" message={message} action={action} />
    );
  }
  if (lastSyncAt !== null && lastPublishedAt === null) {
    return (
      <EmptyState
        icon="desktop-outline"
        title="Waiting for the desktop"
        message="The desktop has not sent any figures yet. Keep it open and online."
        action={{ ...action, label: 'Check again' }}
      />
    );
  }
  if (isSyncing) return skeleton;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={title}
      message="Sync to load this branch’s figures."
      action={{ ...action, label: 'Sync' }}
    />
  );
}
