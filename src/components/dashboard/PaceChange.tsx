import { formatDate, formatTime } from '@/domain/dateFormat';
import { getBaselineDate } from '@/domain/pace';
import { useBranch } from '@/stores/branchHooks';
import { getBusinessDate } from '@contract/businessDate';

import { ChangeChip } from '../ChangeChip';
import { Skeleton } from '../Skeleton';
import { Typography } from '../Typography';
import type { PaceViewProps } from './usePace';

/** The change against the baseline day. Without a baseline, it gives the time of the figures. */
export function PaceChange({ state, snapshot: { date, generatedAt }, isToday }: PaceViewProps) {
  const { profile } = useBranch();
  if (state.status === 'loading') return <Skeleton width={220} height={20} />;

  const pace = state.status === 'ready' ? state.pace : null;
  const time = pace?.baseline ? pace.cutoffTime : generatedAt;
  const timeText = formatTime(time, profile.timeZone);
  const isWholeDay = getBusinessDate(time, profile) > date;
  if (!pace?.baseline) {
    return (
      <Typography variant="label" tone="textMuted">
        {isWholeDay ? 'Whole day' : `As of ${timeText}`}
      </Typography>
    );
  }

  const baselineDate = getBaselineDate(date);
  const dayText = isToday ? formatDate(baselineDate, '[last] dddd') : formatDate(baselineDate);
  const caption = isWholeDay ? `against ${dayText}` : `against ${dayText} by ${timeText}`;
  return <ChangeChip percent={pace.baseline.changePercent} caption={caption} />;
}
