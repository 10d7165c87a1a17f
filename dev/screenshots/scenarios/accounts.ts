import { getBalanceStatus, type BalanceStatus } from '@/domain/dues';
import type { PartyKind } from '@/domain/ledger';

import { buildParty } from '../../../test/fakes/recordBuilders';
import type { GetRecords, Scenario } from '../scenario';

const CUSTOMERS_PATH = '/accounts?view=customers';

const createLedgerPath = (kind: PartyKind, status: BalanceStatus) => (getRecords: GetRecords) => {
  const party = getRecords('parties').find(
    (each) => each.kind === kind && getBalanceStatus(each) === status,
  );
  if (!party) throw new Error(`The starting state has no ${kind} with balance status "${status}"`);
  return `/ledger?id=${encodeURIComponent(party.id)}`;
};
const getDebtorPath = createLedgerPath('customer', 'owed');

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
  { name: 'suppliers', state: 'synced', path: '/accounts?view=suppliers' },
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
  { name: 'ledger-customer', state: 'synced', path: getDebtorPath },
  { name: 'ledger-supplier', state: 'synced', path: createLedgerPath('supplier', 'owed') },
  {
    name: 'ledger-share',
    state: 'synced',
    path: getDebtorPath,
    steps: ({ page }) => page.getByRole('button', { name: 'Share' }).click(),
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
