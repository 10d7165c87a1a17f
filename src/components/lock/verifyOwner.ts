import type { ScreenLockService } from '@/services/device';

type VerificationResult = 'verified' | 'refused' | 'notEnrolled';

/** Shows the system prompt if the phone has a screen lock. A platform error counts as `refused`. */
export async function verifyOwner(
  screenLock: ScreenLockService,
  promptMessage: string,
): Promise<VerificationResult> {
  try {
    if (!(await screenLock.isEnrolled())) return 'notEnrolled';
    return (await screenLock.authenticateUser(promptMessage)) ? 'verified' : 'refused';
  } catch {
    return 'refused';
  }
}
