import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { AlertTarget } from '@/services/push';
import { selectAlert, syncAlertRecord } from '@/stores/alertActions';
import { usePairing, useSyncActivity } from '@/stores/branchHooks';
import { findBranch } from '@/stores/branchStore';
import { useBranches, useDevice, useRuntime } from '@/stores/hooks';

import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { StackScreen } from '../navigation/StackScreen';
import { useGoBack } from '../navigation/useGoBack';
import { BranchScope } from '../shell/BranchScope';
import { SkeletonList } from '../SkeletonList';
import { getRecordHref } from './alertNavigation';
import { UnsyncedRecordState } from './UnsyncedRecordState';

/** Switches to the alert's branch and syncs its record, whose screen then replaces this one. */
export function AlertTargetScreen({ target }: { target: AlertTarget }) {
  const branch = useBranches((state) => findBranch(state, target.branchId));
  const goBack = useGoBack();
  return (
    <StackScreen>
      {branch ? (
        <BranchScope branch={branch}>
          <RecordLoader target={target} />
        </BranchScope>
      ) : (
        <EmptyState
          icon="unlink-outline"
          title="This branch is no longer paired"
          message="Its alerts were removed from this phone. To see them, scan a new code on its desktop."
          action={{ label: 'Continue', onPress: goBack }}
        />
      )}
    </StackScreen>
  );
}

function RecordLoader({ target }: { target: AlertTarget }) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useDevice((state) => state.isOnline);
  const { profile, lastSyncAt } = usePairing();
  const { isSyncing } = useSyncActivity();
  const [failure, setFailure] = useState<{ lastSyncAt: typeof lastSyncAt } | null>(null);
  const hasSyncedSinceFailure = failure !== null && failure.lastSyncAt !== lastSyncAt;

  const loadRecord = useEffectEvent(() => {
    selectAlert(runtime, target);
    return syncAlertRecord(runtime, target);
  });
  const handleResult = useEffectEvent((isCurrent: boolean) => {
    if (isCurrent) router.replace(getRecordHref(target));
    else setFailure({ lastSyncAt });
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    void loadRecord().then((isCurrent) => {
      if (!controller.signal.aborted) handleResult(isCurrent);
    });
    return () => controller.abort();
  }, [isFocused, isOnline, hasSyncedSinceFailure]);

  if (failure && !(isSyncing && isOnline)) return <UnsyncedRecordState target={target} />;
  return (
    <>
      {isSyncing && <Banner icon="sync-outline" message={`Syncing ${profile.name}…`} />}
      <SkeletonList label="Opening the alert" />
    </>
  );
}
