export interface DeviceService {
  /** Shown in the desktop's list of paired devices. */
  name: string | null;
  /** The BCP 47 tag that formats and parses numbers. */
  locale: string;
  appVersion: string;
  openSettings(): Promise<void>;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): () => void;
}

export interface BackgroundScheduler {
  /** Sets the job. The system can run it with no view mounted, so call this before rendering. */
  defineJob(job: () => Promise<void>): void;
  /** Asks the system to run the job at most every 15 minutes, or to stop running it. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface ScreenLockService {
  /** Resolves with true when the phone has a PIN, pattern, password or biometric lock. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt. Resolves with false on failure or cancellation. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Keeps the app's content out of the app switcher. */
  setSwitcherHidden(isHidden: boolean): Promise<void>;
}
