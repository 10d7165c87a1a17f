import type { Scenario, ScenarioContext } from '../scenario';

const DAY_MS = 86_400_000;
const LIST = { state: 'allSynced', path: '/branches' } as const;

const startEditing = ({ page }: ScenarioContext) =>
  page.getByRole('button', { name: 'Edit' }).click();
const openSwitcher = ({ page }: ScenarioContext) =>
  page.getByRole('button', { name: /Synced/ }).click();

export const scenarios: Scenario[] = [
  { ...LIST, name: 'list' },
  { ...LIST, name: 'total', state: 'sharedCurrency' },
  { ...LIST, name: 'extreme', state: 'extreme' },
  {
    ...LIST,
    name: 'no-cache',
    state: 'noCache',
    beforeLaunch: ({ controls }) => controls.setOnline(false),
  },
  {
    ...LIST,
    name: 'outdated',
    async beforeLaunch({ controls }) {
      await controls.advanceClock(DAY_MS);
      await controls.failRequests({ branchId: 'nakano' });
      await controls.revokeDevice('waterfront');
    },
  },
  {
    ...LIST,
    name: 'swiped',
    async steps({ page }) {
      await page.getByText('OK', { exact: true }).last().hover();
      await page.mouse.down();
      const cardBox = await page.getByRole('button', { name: /KWD/ }).boundingBox();
      if (!cardBox) throw new Error('The card of the KWD branch is not visible');
      await page.mouse.move(cardBox.width / 2, cardBox.y + 24, { steps: 8 });
      await page.mouse.up();
    },
  },
  { ...LIST, name: 'editing', steps: startEditing },
  {
    ...LIST,
    name: 'unpair',
    async steps(context) {
      await startEditing(context);
      await context.page.getByRole('button', { name: 'Unpair Harbor Street' }).click();
    },
  },
  {
    name: 'switcher',
    state: 'allSynced',
    beforeLaunch: ({ controls }) => controls.revokeDevice('waterfront'),
    steps: openSwitcher,
  },
  { name: 'switcher-extreme', state: 'extreme', steps: openSwitcher },
];
