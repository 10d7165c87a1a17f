import { buildParty } from '../../../test/fakes/recordBuilders';
import type { Scenario } from '../scenario';
import { createPressStep } from '../steps';

const CUSTOMERS_PATH = '/accounts?view=customers';
const SUPPLIERS_PATH = '/accounts?view=suppliers';
/** The first match is the party with the largest balance. */
const UNPAID_ROW = /Oldest unpaid/;

const listViewStates = (view: string): Scenario[] => {
  const states: Scenario[] = [
    { name: 'synced', state: 'synced' },
    { name: 'empty', state: 'empty' },
    { name: 'extreme', state: 'extreme' },
    {
      name: 'no-cache',
      state: 'noCache',
      beforeLaunch: ({ controls }) => controls.setOnline(false),
    },
    { name: 'loading', state: 'synced', beforeLaunch: ({ controls }) => controls.hangFileReads() },
  ];
  return states.map((each) => ({
    ...each,
    name: `${view}-${each.name}`,
    path: `/accounts?view=${view}`,
  }));
};

export const scenarios: Scenario[] = [
  ...listViewStates('balances'),
  ...listViewStates('customers'),
  {
    name: 'customers-no-ledger',
    state: 'noCache',
    path: CUSTOMERS_PATH,
    beforeLaunch: ({ controls }) => controls.hangRequests({ collection: 'ledger' }),
  },
  { name: 'suppliers', state: 'synced', path: SUPPLIERS_PATH },
  {
    name: 'customers-search',
    state: 'synced',
    path: CUSTOMERS_PATH,
    steps: ({ page }) => page.getByRole('searchbox').fill('st'),
  },
  {
    name: 'customers-no-match',
    state: 'synced',
    path: CUSTOMERS_PATH,
    steps: ({ page }) => page.getByRole('searchbox').fill('observatory'),
  },
  {
    name: 'ledger-customer',
    state: 'synced',
    path: CUSTOMERS_PATH,
    steps: createPressStep(UNPAID_ROW),
  },
  {
    name: 'ledger-supplier',
    state: 'synced',
    path: SUPPLIERS_PATH,
    steps: createPressStep(UNPAID_ROW),
  },
  {
    name: 'ledger-share',
    state: 'synced',
    path: CUSTOMERS_PATH,
    steps: createPressStep(UNPAID_ROW, 'Share'),
  },
  {
    name: 'ledger-no-entries',
    state: 'empty',
    path: '/ledger?id=party-1',
    beforeLaunch: ({ controls }) =>
      controls.publishRecords({ parties: [buildParty({ balance: '500' })] }),
  },
  { name: 'ledger-extreme', state: 'extreme', path: '/ledger?id=party-0' },
  { name: 'ledger-not-found', state: 'synced', path: '/ledger?id=deleted' },
];
