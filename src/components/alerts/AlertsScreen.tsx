import { router } from 'expo-router';

import { markAllAlertsRead } from '@/stores/alertActions';
import { useAlertHistory, useUnreadAlertCount } from '@/stores/alertHooks';
import { useRuntime, useSync } from '@/stores/hooks';

import { useSyncAllBranches } from '../branches/useSyncAllBranches';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { StackScreen } from '../navigation/StackScreen';
import { ScrollContent } from '../ScrollContent';
import { SkeletonList } from '../SkeletonList';
import { QueryFallback } from '../sync/QueryFallback';
import { usePullToSync } from '../sync/usePullToSync';
import { AlertList } from './AlertList';
import { AlertNotices } from './AlertNotices';

export function AlertsScreen() {
  return (
    <StackScreen title="Alerts" content="list" action={<MarkAllReadButton />}>
      <AlertsContent />
    </StackScreen>
  );
}

function MarkAllReadButton() {
  const runtime = useRuntime();
  if (useUnreadAlertCount() === 0) return null;
  return <Button variant="link" label="Mark all read" onPress={() => markAllAlertsRead(runtime)} />;
}

function AlertsContent() {
  const { history, reloadHistory } = useAlertHistory();
  const syncBranches = useSyncAllBranches();
  const refreshControl = usePullToSync(syncBranches);

  if (history.status === 'ready' && history.days.length > 0) {
    return <AlertList days={history.days} refreshControl={refreshControl} />;
  }
  return (
    <ScrollContent refreshControl={refreshControl}>
      <AlertNotices />
      {history.status === 'ready' ? (
        <NoAlertsState isComplete={history.isComplete} onSync={syncBranches} />
      ) : (
        <QueryFallback
          result={{ status: history.status, retryQuery: reloadHistory }}
          skeleton={<SkeletonList label="Loading alerts" />}
        />
      )}
    </ScrollContent>
  );
}

function NoAlertsState({ isComplete, onSync }: { isComplete: boolean; onSync: () => void }) {
  const isBusy = useSync((state) =>
    Object.values(state.activityByBranchId).some(({ isSyncing }) => isSyncing),
  );
  return isComplete ? (
    <EmptyState
      icon="notifications-outline"
      title="No alerts yet"
      message="Low stock, customer dues and large sales from all your branches appear here."
      action={{ label: 'Choose alerts', onPress: () => router.navigate('/settings') }}
    />
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title="No alerts synced yet"
      message="Sync to load the earlier alerts of your branches."
      action={{ label: 'Sync', onPress: onSync, isBusy }}
    />
  );
}
