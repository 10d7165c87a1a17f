import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { triggerHaptic } from '@/lib/haptics';
import type { PairingFailure } from '@/pairing/redeemCode';
import { useBranches, useSettings, useSync, useToasts } from '@/stores/hooks';
import type { BranchProfile } from '@contract/branch';

/** While the server is unreachable, a code that stays in view is sent again after this delay. */
const RETRY_DELAY_MS = 5000;

export interface FailedAttempt {
  status: 'failed';
  failure: PairingFailure | 'storage';
  codeText: string;
  endTime: number;
}

type PairingAttempt =
  { status: 'idle' | 'pending' } | { status: 'paired'; branchName: string } | FailedAttempt;

function isRetryDue({ failure, endTime }: FailedAttempt): boolean {
  return failure === 'unreachable' && Date.now() - endTime >= RETRY_DELAY_MS;
}

/** Turns the camera's repeated scans into one redemption for each code. */
export function usePairingAttempt() {
  const navigation = useNavigation();
  const pairBranch = useBranches((state) => state.pairBranch);
  const syncBranch = useSync((state) => state.syncBranch);
  const updateSettings = useSettings((state) => state.updateSettings);
  const showToast = useToasts((state) => state.showToast);
  const dismissToast = useToasts((state) => state.dismissToast);
  const [attempt, setAttempt] = useState<PairingAttempt>({ status: 'idle' });
  // Refs, because the camera can report a code again before the next render.
  const isLockedRef = useRef(false);
  const failuresRef = useRef(new Map<string, FailedAttempt>());

  function handleSuccess({ id, name }: BranchProfile): void {
    // The branch on screen must not change for a user who has left.
    if (navigation.isFocused()) void updateSettings({ activeBranchId: id });
    else showToast(`Paired with ${name}`);
    void syncBranch(id);
    triggerHaptic('success');
    setAttempt({ status: 'paired', branchName: name });
  }

  function handleFailure(codeText: string, failure: FailedAttempt['failure']): void {
    const failedAttempt = { status: 'failed', failure, codeText, endTime: Date.now() } as const;
    failuresRef.current.set(codeText, failedAttempt);
    isLockedRef.current = false;
    if (failure === 'unreachable') showToast('Could not connect — check your internet connection');
    else if (!navigation.isFocused()) showToast('Pairing failed — scan a new code');
    triggerHaptic('error');
    setAttempt(failedAttempt);
  }

  async function submitCode(codeText: string): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    dismissToast();
    setAttempt({ status: 'pending' });
    const result = await pairBranch(codeText).catch(() => ({ failure: 'storage' as const }));
    if ('failure' in result) handleFailure(codeText, result.failure);
    else handleSuccess(result.profile);
  }

  function handleScan(codeText: string): void {
    const previous = failuresRef.current.get(codeText);
    if (!previous || isRetryDue(previous)) void submitCode(codeText);
    else if (!isLockedRef.current) setAttempt(previous);
  }

  return { attempt, handleScan, submitCode };
}
