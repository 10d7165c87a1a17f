import type { Scenario } from '../scenario';

const SCAN = { state: 'unpaired', path: '/scan' } as const;

export const scenarios: Scenario[] = [
  { ...SCAN, name: 'scan' },
  { ...SCAN, name: 'invalid', steps: ({ controls }) => controls.scanText('Lunch menu') },
  { ...SCAN, name: 'expired', steps: ({ controls }) => controls.scanExpiredCode() },
  { ...SCAN, name: 'camera-error', steps: ({ controls }) => controls.failCamera() },
  {
    ...SCAN,
    name: 'camera-denied',
    beforeLaunch: ({ controls }) => controls.setCameraPermission('blocked'),
  },
  {
    ...SCAN,
    name: 'busy',
    beforeLaunch: ({ controls }) => controls.hangRequests(),
    steps: ({ controls }) => controls.scanValidCode(),
  },
  {
    ...SCAN,
    name: 'offline',
    beforeLaunch: ({ controls }) => controls.setOnline(false),
    steps: ({ controls }) => controls.scanValidCode(),
  },
  {
    ...SCAN,
    name: 'success',
    async steps({ page, controls }) {
      // A running clock would open Branch list before the capture.
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
      await controls.scanValidCode();
      await page.getByText('Paired with this phone').waitFor();
    },
  },
  {
    ...SCAN,
    name: 'first-sync',
    beforeLaunch: ({ controls }) => controls.hangRequests({ collection: 'sales' }),
    async steps({ page, controls }) {
      await controls.scanValidCode();
      await page.getByText('First sync').waitFor();
    },
  },
];
