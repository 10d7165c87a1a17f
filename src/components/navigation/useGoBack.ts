import { router } from 'expo-router';

import { useBranches } from '@/stores/hooks';

/** Returns the function that leaves a screen, which has nothing behind it after a deep link. */
export function useGoBack(): () => void {
  const hasBranch = useBranches((state) => state.branches.length > 0);
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(hasBranch ? '/' : '/welcome');
  };
}
