import { router } from 'expo-router';

import { formatPhoneTime } from '@/domain/freshness';
import { usePairing } from '@/stores/branchHooks';
import { useDevice } from '@/stores/hooks';

import { Banner } from '../Banner';

export const SCAN_AGAIN_ACTION = { label: 'Scan again', onPress: () => router.navigate('/scan') };

/** Says why the scoped branch cannot sync: its pairing is revoked, or the phone is offline. */
export function ConnectionBanner() {
  const { isRevoked, lastSyncAt } = usePairing();
  const isOnline = useDevice((state) => state.isOnline);
  const syncTime = useDevice((state) => lastSyncAt && formatPhoneTime(lastSyncAt, state.now));

  if (isRevoked) {
    return (
      <Banner
        icon="unlink-outline"
        tone="negative"
        message="Pairing removed on desktop"
        action={SCAN_AGAIN_ACTION}
      />
    );
  }
  if (isOnline) return null;
  const message = syncTime ? `Offline — showing data from ${syncTime}` : 'Offline';
  return <Banner icon="cloud-offline-outline" message={message} />;
}
