import { useState } from 'react';

import { useSyncActivity } from '@/stores/branchHooks';

/**
 * Returns `value`, but defers a change until the running sync ends. A sync commits the snapshot
 * before the other collections, so a comparison with it differs briefly on each pass.
 */
export function useValueAfterSync(value: boolean): boolean {
  const { isSyncing } = useSyncActivity();
  const [deferredValue, setDeferredValue] = useState(value);
  if (!isSyncing && deferredValue !== value) setDeferredValue(value);
  return deferredValue;
}
