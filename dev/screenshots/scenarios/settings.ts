import type { Scenario, ScenarioContext } from '../scenario';

const openClearDialog = ({ page }: ScenarioContext) =>
  page.getByRole('button', { name: 'Clear cached data' }).click();

const removeScreenLock = ({ controls }: ScenarioContext) =>
  controls.setScreenLockResult('notEnrolled');

const variants: Omit<Scenario, 'state'>[] = [
  { name: 'automatic' },
  { name: 'live', settings: { syncMode: 'live' } },
  { name: 'manual', settings: { syncMode: 'manual' } },
  { name: 'about', steps: ({ page }) => page.getByText('Version').scrollIntoViewIfNeeded() },
  {
    name: 'appearance',
    steps: ({ page }) => page.getByRole('button', { name: 'Appearance' }).click(),
  },
  { name: 'clear-cache', steps: openClearDialog },
  {
    name: 'clear-cache-revoked',
    beforeLaunch: ({ controls }) => controls.revokeDevice(),
    steps: openClearDialog,
  },
  {
    name: 'lock-unavailable',
    beforeLaunch: removeScreenLock,
    steps: ({ page }) => page.getByRole('switch', { name: 'App lock' }).click(),
  },
  {
    name: 'locked',
    settings: { isAppLockEnabled: true },
    beforeLaunch: ({ controls }) => controls.setScreenLockResult('failure'),
  },
  { name: 'lock-removed', settings: { isAppLockEnabled: true }, beforeLaunch: removeScreenLock },
];

export const scenarios: Scenario[] = variants.map((variant) => ({
  ...variant,
  state: 'synced',
  path: '/settings',
}));
