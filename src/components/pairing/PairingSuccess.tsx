import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState } from '../EmptyState';

const DISPLAY_DURATION_MS = 1400;

/** Leaves Branch list directly above the tabs, or as the only screen after the first pairing. */
function openBranchList(): void {
  if (router.canDismiss()) {
    router.dismissAll();
    router.navigate('/branches');
  } else {
    router.replace('/branches');
  }
}

/** Shows the name of the paired branch briefly, then opens Branch list. */
export function PairingSuccess({ branchName }: { branchName: string }) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    AccessibilityInfo.announceForAccessibility(`Paired with ${branchName}`);
    const timer = setTimeout(openBranchList, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused, branchName]);

  return <EmptyState icon="checkmark-circle" title={branchName} message="Paired with this phone" />;
}
