import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../Banner';
import type { FailedAttempt } from './usePairingAttempt';

const BANNERS: Record<FailedAttempt['failure'], ComponentProps<typeof Banner>> = {
  invalid: { icon: 'alert-circle-outline', tone: 'warning', message: 'Not a pairing code' },
  expired: {
    icon: 'time-outline',
    tone: 'warning',
    message: 'Code expired — refresh it on the desktop',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    message: 'Pairing needs a connection',
  },
  storage: {
    icon: 'alert-circle-outline',
    tone: 'negative',
    message: 'Could not save the pairing — free up some storage, then scan a new code',
  },
};

interface FailureBannerProps {
  attempt: FailedAttempt;
  onRetry: (codeText: string) => void;
}

export function FailureBanner({ attempt: { failure, codeText }, onRetry }: FailureBannerProps) {
  const retryAction = { label: 'Try again', onPress: () => onRetry(codeText) };

  useEffect(() => {
    // VoiceOver has no live regions.
    AccessibilityInfo.announceForAccessibility(BANNERS[failure].message);
  }, [failure]);

  return (
    <Banner {...BANNERS[failure]} action={failure === 'unreachable' ? retryAction : undefined} />
  );
}
