import { RETENTION_DAY_COUNT } from '@/domain/retention';
import { useSyncAction, useSyncActivity } from '@/stores/branchHooks';

import { EmptyState } from '../EmptyState';
import { useGoBack } from '../navigation/useGoBack';

export function MissingSaleState({ isAwaitingSync }: { isAwaitingSync: boolean }) {
  const { isSyncing } = useSyncActivity();
  const syncBranch = useSyncAction();
  const goBack = useGoBack();

  if (isAwaitingSync) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="This sale has not loaded yet"
        message="It opens here after the next sync."
        action={{ label: 'Sync now', onPress: syncBranch, isBusy: isSyncing }}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title="Sale not found"
      message={`It was deleted on the desktop, or is older than the ${RETENTION_DAY_COUNT} days that this phone keeps.`}
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
