import { router } from 'expo-router';

import { RECORD_COLLECTIONS } from '@/alerts/alertTarget';
import { hasAlertRecordQuery } from '@/queries/alertRecord';
import type { AlertTarget } from '@/services/push';
import { usePairing, useSyncAction, useSyncActivity } from '@/stores/branchHooks';
import { useDevice } from '@/stores/hooks';
import { useCacheQuery } from '@/stores/useCacheQuery';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { getRecordHref } from './alertNavigation';

const TITLES = {
  sales: 'This sale has not synced yet',
  products: 'This stock level has not synced yet',
  parties: 'This balance has not synced yet',
};

function getMessage(isRevoked: boolean, isOnline: boolean): string {
  if (isRevoked) return 'Pair this branch again to see it.';
  return isOnline
    ? 'The sync failed. Check your connection and try again.'
    : 'It opens here as soon as you are back online.';
}

export function UnsyncedRecordState({ target }: { target: AlertTarget }) {
  const { isRevoked } = usePairing();
  const { isSyncing } = useSyncActivity();
  const isOnline = useDevice((state) => state.isOnline);
  const hasRecordResult = useCacheQuery(hasAlertRecordQuery, target);
  const retryAction = { label: 'Try again', onPress: useSyncAction(), isBusy: isSyncing };
  return (
    <>
      <ConnectionBanner />
      <EmptyState
        icon="cloud-offline-outline"
        title={TITLES[RECORD_COLLECTIONS[target.type]]}
        message={getMessage(isRevoked, isOnline)}
        action={isRevoked ? undefined : retryAction}
      />
      {hasRecordResult.status === 'ready' && hasRecordResult.data && (
        <Button
          variant="secondary"
          label="Show last synced figures"
          onPress={() => router.replace(getRecordHref(target))}
        />
      )}
    </>
  );
}
