import { getCutoffTime, hasMissingSales, type Pace } from '@/domain/pace';
import { paceQuery } from '@/queries/pace';
import { useBranch } from '@/stores/branchHooks';
import { findBranch } from '@/stores/branchStore';
import { useBranches } from '@/stores/hooks';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { getBusinessDate } from '@contract/businessDate';
import type { DashboardSnapshot } from '@contract/documents';

export type PaceState =
  | { status: 'loading' | 'incomplete' | 'empty' }
  | { status: 'error'; retryQuery: () => void }
  | { status: 'ready'; pace: Pace };

export interface PaceViewProps {
  state: PaceState;
  snapshot: DashboardSnapshot;
  isToday: boolean;
}

export function usePace(snapshot: DashboardSnapshot): PaceState {
  const { date } = snapshot;
  const { id, timeZone, dayStartHour } = useBranch().profile;
  // Unlike usePairing, this selector does not render the Dashboard again after an idle poll.
  const cutoffTime = useBranches((state) =>
    getCutoffTime(snapshot, findBranch(state, id)?.pairing.lastPublishedAt ?? null),
  );
  const params = { date, cutoffTime, timeZone, dayStartHour };
  const result = useCacheQuery(paceQuery, params);

  if (result.status === 'noCache') return { status: 'incomplete' };
  if (result.status !== 'ready') return result;
  const isDaySynced = result.isComplete && getBusinessDate(cutoffTime, params) >= date;
  if (!isDaySynced) return { status: 'incomplete' };
  const pace = result.data;
  if (pace?.date !== date) return { status: result.isPending ? 'loading' : 'empty' };
  return hasMissingSales(pace, snapshot) ? { status: 'incomplete' } : { status: 'ready', pace };
}
