import type { Scenario, ScenarioContext } from '../scenario';
import { createPressStep } from '../steps';

const openClearDialog = createPressStep('Clear cached data');

const removeScreenLock = ({ controls }: ScenarioContext) =>
  controls.setScreenLockResult('notEnrolled');

const variants: Omit<Scenario, 'state'>[] = [
  { name: 'automatic', path: '/', steps: createPressStep('Settings') },
  { name: 'live', settings: { syncMode: 'live' } },
  { name: 'manual', settings: { syncMode: 'manual' } },
  { name: 'about', steps: ({ page }) => page.getByText('Version').scrollIntoViewIfNeeded() },
  { name: 'appearance', steps: createPressStep('Appearance') },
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
  state: 'synced',
  path: '/settings',
  ...variant,
}));
