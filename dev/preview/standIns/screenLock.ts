import { createStore } from 'zustand';

import type { ScreenLockService } from '@/services/device';

interface LockPrompt {
  message: string;
  answerPrompt(isAuthenticated: boolean): void;
}

export const lockPrompt = createStore<LockPrompt | null>(() => null);

export const screenLockService: ScreenLockService = {
  isEnrolled: async () => true,
  authenticateUser: (message) =>
    new Promise((resolve) => {
      lockPrompt.getState()?.answerPrompt(false);
      lockPrompt.setState({
        message,
        answerPrompt(isAuthenticated) {
          lockPrompt.setState(null);
          resolve(isAuthenticated);
        },
      });
    }),
  // A browser has no app switcher.
  setSwitcherHidden: async () => {},
};
