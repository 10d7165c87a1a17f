import type { BranchStatus } from '@/domain/freshness';
import { useBranchStatus, usePairing, useSyncActivity } from '@/stores/branchHooks';
import type { Tone } from '@/theme/colors';

import { StatusChip } from '../StatusChip';

const CHIPS: Record<BranchStatus, { label: string; tone: Tone }> = {
  ok: { label: 'OK', tone: 'positive' },
  stale: { label: 'Stale', tone: 'warning' },
  revoked: { label: 'Revoked', tone: 'negative' },
};

export function BranchStatusChip() {
  const status = useBranchStatus();
  const { lastSyncAt } = usePairing();
  const { isSyncing } = useSyncActivity();
  // "Stale" would read as a fault on a branch that was paired a moment ago.
  if (isSyncing && lastSyncAt === null) return <StatusChip label="First sync" tone="accent" />;
  return <StatusChip {...CHIPS[status]} />;
}
