import { screen } from '@testing-library/react-native';

import { addDays, getBusinessDate } from '@contract/businessDate';

import { buildParty, buildSale, buildSnapshot, DEFAULT_BRANCH } from '../fakes/recordBuilders';
import { renderApp } from '../support/renderApp';
import { blockRequests, createSyncedPhone, getBranch } from '../support/testPhone';

export const TODAY = getBusinessDate(Date.now(), DEFAULT_BRANCH);
export const MANUAL = { settings: { syncMode: 'manual' } };
export const getPastDate = (dayCount) => addDays(TODAY, -dayCount);

export function buildDatedSale(number, dayCount, overrides = {}) {
  return buildSale({
    id: number,
    number,
    createdAt: `${getPastDate(dayCount)} 00:00:00`,
    ...overrides,
  });
}

export const RECORDS = {
  snapshot: buildSnapshot(),
  parties: [buildParty({ name: 'Juniper Café', balance: '890' })],
  sales: [
    buildDatedSale('S-1', 40, { paid: '40', paymentStatus: 'partial', customerId: 'party-1' }),
    buildDatedSale('S-2', 0),
    buildDatedSale('S-3', 0, { total: '40', paymentStatus: 'refunded' }),
    buildDatedSale('S-4', 0, { total: '-15', paymentStatus: 'refunded' }),
  ],
};

/** Returns the screen reader element that groups `label` with its value. */
export async function findRow(label) {
  let element = await screen.findByText(label);
  while (!element.props.accessible) element = element.parent;
  return element;
}

export async function renderFirstSync(path) {
  const { server, pos, services, runtime } = await createSyncedPhone(RECORDS);
  await getBranch(runtime, pos).cache.deleteAll();
  const block = blockRequests(
    server,
    ({ method, collection }) => method === 'getPage' && collection === 'sales',
  );
  await renderApp(services, path);
  return block;
}
