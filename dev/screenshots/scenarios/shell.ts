import type { Scenario } from '../scenario';

const HOUR_MS = 3_600_000;

export const scenarios: Scenario[] = [
  { name: 'synced', state: 'synced' },
  { name: 'three-branches', state: 'allSynced', settings: { activeBranchId: 'nakano' } },
  { name: 'extreme', state: 'extreme' },
  { name: 'empty', state: 'empty', path: '/inventory' },
  { name: 'unpublished', state: 'unpublished' },
  { name: 'offline', state: 'synced', beforeLaunch: ({ controls }) => controls.setOnline(false) },
  { name: 'no-cache', state: 'noCache', beforeLaunch: ({ controls }) => controls.setOnline(false) },
  { name: 'read-error', state: 'synced', beforeLaunch: ({ controls }) => controls.failFileReads() },
  {
    name: 'first-sync',
    state: 'noCache',
    path: '/sales',
    beforeLaunch: ({ controls }) =>
      controls.hangRequests({ method: 'getPage', collection: 'sales', afterCount: 3 }),
    steps: ({ page }) => page.getByText('Loading sales history').waitFor(),
  },
  {
    name: 'stale',
    state: 'synced',
    settings: { syncMode: 'manual' },
    steps: ({ controls }) => controls.advanceClock(2 * HOUR_MS),
  },
  {
    name: 'desktop-silent',
    state: 'synced',
    beforeLaunch: ({ controls }) => controls.advanceClock(2 * HOUR_MS),
    steps: ({ page }) => page.getByText('Desktop last seen').waitFor(),
  },
  {
    name: 'sync-failed',
    state: 'synced',
    beforeLaunch: ({ controls }) => controls.failRequests(),
    steps: ({ page }) => page.getByText('Sync failed, retrying').waitFor(),
  },
  {
    name: 'revoked',
    state: 'synced',
    async steps({ page, controls }) {
      await controls.revokeDevice();
      await page.getByText('Pairing removed on desktop').waitFor();
    },
  },
];
