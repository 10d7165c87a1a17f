import { useEffect, useState } from 'react';

import { getBranchTotals, type BranchTotal, type DaySales } from '@/domain/branchTotals';
import { getBranchStatus, getExpiredHeartbeatTime } from '@/domain/freshness';
import { watchDaySales } from '@/queries/branches';
import type { PairedBranch } from '@/stores/branchStore';
import { useDevice, useSettings } from '@/stores/hooks';
import { getBusinessDate } from '@contract/businessDate';

/** Returns null until the cache of every branch has been read, so that no partial sum shows. */
export function useBranchTotals(branches: readonly PairedBranch[]): BranchTotal[] | null {
  const now = useDevice((state) => state.now);
  const intervalSec = useSettings((state) => state.intervalSec);
  const [salesById, setSalesById] = useState(new Map<string, DaySales | null>());

  useEffect(() => {
    const cleanups = branches.map(({ id, cache }) =>
      watchDaySales(cache, (sales) =>
        setSalesById((previous) =>
          previous.get(id) === sales ? previous : new Map(previous).set(id, sales),
        ),
      ),
    );
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [branches]);

  if (!branches.every(({ id }) => salesById.has(id))) return null;
  return getBranchTotals(
    branches.map(({ id, pairing }) => ({
      ...pairing.profile,
      today: getBusinessDate(now, pairing.profile),
      isOutdated:
        getBranchStatus(pairing, intervalSec, now) !== 'ok' ||
        getExpiredHeartbeatTime(pairing) !== null,
      sales: salesById.get(id) ?? null,
    })),
  );
}
