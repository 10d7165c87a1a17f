import { createStore } from 'zustand';

import type { BackgroundScheduler } from '@/services/device';

/** The panel runs the job in place of the operating system. */
export const backgroundJob = createStore(() => ({ isEnabled: false, runJob: async () => {} }));

export const backgroundScheduler: BackgroundScheduler = {
  defineJob: (runJob) => backgroundJob.setState({ runJob }),
  setEnabled: async (isEnabled) => backgroundJob.setState({ isEnabled }),
};
