import { usePairing, useSyncAction, useSyncActivity } from '@/stores/branchHooks';

import { EmptyState } from '../EmptyState';
import { SCAN_AGAIN_ACTION } from '../sync/ConnectionBanner';

/** Replaces a summary, named by `subject`, that is absent from its synced collection. */
export function UnpublishedState({ title, subject }: { title: string; subject: string }) {
  const { isRevoked } = usePairing();
  const { isSyncing } = useSyncActivity();
  const syncAction = { label: 'Check again', onPress: useSyncAction(), isBusy: isSyncing };
  return (
    <EmptyState
      icon="desktop-outline"
      title={title}
      message={`The desktop has not sent ${subject}. Keep it open and online.`}
      action={isRevoked ? SCAN_AGAIN_ACTION : syncAction}
    />
  );
}
