import type { Scenario } from '../scenario';

const DAY_MS = 86_400_000;

/** Opens `cardName` after the POS has published a snapshot that its other records do not match. */
const createMismatchScenario = (name: string, cardName: RegExp): Scenario => ({
  name,
  state: 'synced',
  beforeLaunch: ({ controls, getRecords }) => {
    const [snapshot] = getRecords('snapshot');
    return controls.publishRecords({
      snapshot: snapshot && { ...snapshot, salesTotal: '5140', revenue: '4760' },
    });
  },
  steps: ({ page }) => page.getByRole('button', { name: cardName }).click(),
});

export const scenarios: Scenario[] = [
  { name: 'today', state: 'synced' },
  {
    name: 'chart-selection',
    state: 'synced',
    steps: ({ page }) => page.getByRole('img', { name: /Sales through the day/ }).click(),
  },
  {
    name: 'definitions',
    state: 'synced',
    steps: ({ page }) => page.getByRole('button', { name: 'About these figures' }).click(),
  },
  {
    name: 'earlier-day',
    state: 'synced',
    beforeLaunch: ({ controls }) => controls.advanceClock(DAY_MS),
  },
  { name: 'loading', state: 'noCache', beforeLaunch: ({ controls }) => controls.hangRequests() },
  {
    name: 'first-sync',
    state: 'noCache',
    beforeLaunch: ({ controls }) => controls.hangRequests({ collection: 'sales', afterCount: 4 }),
    steps: ({ page }) => page.getByText('Loading sales history').waitFor(),
  },
  createMismatchScenario('mismatch-sales', /Sales count/),
  createMismatchScenario('mismatch-report', /Revenue/),
  { name: 'no-sales', state: 'empty' },
  {
    name: 'no-snapshot',
    state: 'unpublished',
    beforeLaunch: ({ controls }) => controls.publishRecords({}),
  },
  { name: 'extreme', state: 'extreme' },
];
