import { StyleSheet, View } from 'react-native';

import { formatLastSync, formatPhoneTime, getExpiredHeartbeatTime } from '@/domain/freshness';
import { useBranchStatus, usePairing, useSyncActivity } from '@/stores/branchHooks';
import { useDevice } from '@/stores/hooks';
import type { Tone } from '@/theme/colors';

import { Dot } from '../Dot';
import { Typography } from '../Typography';

function useSyncLabel(): { text: string; tone: Tone } {
  const { lastSyncAt } = usePairing();
  const status = useBranchStatus();
  const { isSyncing, failureCount } = useSyncActivity();
  const text = useDevice((state) => formatLastSync(lastSyncAt, state.now));

  if (status === 'revoked') return { text, tone: 'negative' };
  if (isSyncing) return { text: 'Syncing…', tone: 'accent' };
  if (lastSyncAt === null) return { text, tone: 'textMuted' };
  return { text, tone: status === 'stale' || failureCount > 0 ? 'warning' : 'positive' };
}

/** Says how old the scoped branch's figures are. */
export function SyncStatusLine() {
  const { text, tone } = useSyncLabel();
  const heartbeatTime = getExpiredHeartbeatTime(usePairing());
  const lastSeenText = useDevice(
    (state) => heartbeatTime && formatPhoneTime(heartbeatTime, state.now),
  );

  return (
    <View>
      <View style={styles.row}>
        <Dot tone={tone} />
        <Typography
          variant="label"
          tone={tone === 'positive' ? 'textMuted' : tone}
          style={styles.text}
        >
          {text}
        </Typography>
      </View>
      {lastSeenText && (
        <Typography variant="label" tone="warning">
          Desktop last seen {lastSeenText}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
