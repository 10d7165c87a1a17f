import { useBranch } from '@/stores/branchHooks';
import { useDevice } from '@/stores/hooks';
import { getCalendarDate } from '@contract/businessDate';
import type { IsoDate } from '@contract/fields';

/** Returns the store's current calendar date, which ignores `dayStartHour`. */
export function useCalendarToday(): IsoDate {
  const { timeZone } = useBranch().profile;
  return useDevice((state) => getCalendarDate(state.now, timeZone));
}
