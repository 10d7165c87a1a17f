import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as numberFormat from '@/domain/numberFormat';

import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryServer } from '../fakes/memoryServer';
import { buildSnapshot } from '../fakes/recordBuilders';
import {
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
  renderSyncedApp,
} from '../support/renderApp';
import { getDaysAgo, preparePhone } from '../support/testPhone';

const HARBOR = { name: 'Harbor Street', sales: { salesTotal: '750', salesCount: 12 } };
const AIRPORT = { name: 'Airport', sales: { salesTotal: '250', salesCount: 1 } };
const NAKANO = { name: 'Nakano', currency: 'JPY', sales: { salesTotal: '312480' } };
const OUTLET = { name: 'Outlet', sales: { salesTotal: '40', salesCount: 3, date: '2026-03-07' } };

async function createPhone(branches, settings = {}) {
  const server = createMemoryServer();
  const posList = branches.map(({ sales, ...profile }) => {
    const pos = server.createBranch(profile);
    pos.publish({ snapshot: buildSnapshot(sales) });
    return pos;
  });
  const services = createFakeServices(server.backend);
  await preparePhone(services, posList, settings);
  return { services, posList };
}

async function renderBranches(branches, path = '/branches') {
  const phone = await createPhone(branches, { syncMode: 'manual' });
  return { ...phone, runtime: await renderApp(phone.services, path) };
}

const findCard = (name) => screen.findByRole('button', { name: new RegExp(`^${name}`) });

async function unpairBranch(name) {
  await pressButton('Edit');
  await pressButton(`Unpair ${name}`);
  await pressButton('Unpair');
}

async function openListFromTabs() {
  await pressButton(/Harbor Street/);
  await pressButton('All branches');
}

describe('a branch card', () => {
  it('shows the status, the last sync and the sales in its own currency', async () => {
    await renderBranches([HARBOR, NAKANO]);

    expect(await findCard('Nakano')).toHaveTextContent(/OK¥312,48012 sales todaySynced just now/);
  });

  it('names the date of figures from an earlier day', async () => {
    await renderBranches([OUTLET]);

    expect(await screen.findByText('3 sales on Sat 7 Mar')).toBeOnTheScreen();
  });

  it('says when the desktop has published nothing', async () => {
    await renderSyncedApp('/branches');

    expect(await screen.findByText('No figures from the desktop yet')).toBeOnTheScreen();
  });

  it('asks for a connection when it is offline with no cache', async () => {
    const { services, runtime } = await renderBranches([HARBOR]);

    await act(async () => services.network.setOnline(false));
    await act(() => runtime.branches.getState().clearCaches());

    expect(screen.getByText('No data synced yet — connect to the internet')).toBeOnTheScreen();
  });

  it.each([
    [/Stale/, { lastSyncAt: getDaysAgo(1) }],
    [/Revoked/, { isRevoked: true }],
    [/Desktop last seen/, { lastPublishedAt: getDaysAgo(1) }],
  ])('shows %s, with a warning on the total', async (expected, changes) => {
    const { runtime, posList } = await renderBranches([HARBOR, AIRPORT]);

    await act(() => runtime.branches.getState().updatePairing(posList[1].branchId, changes));

    expect(await findCard('Airport')).toHaveTextContent(expected);
    expect(screen.getByText('May be missing recent sales: Airport')).toBeOnTheScreen();
  });

  it.each([
    ['/branches', async () => {}],
    ['/reports', openListFromTabs],
  ])('opens its Dashboard after a launch at %s', async (path, openList) => {
    await renderBranches([HARBOR, NAKANO], path);
    await openList();

    await pressButton(/Nakano/);

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(await screen.findByText('¥312,480')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('the total', () => {
  it('shows the sum and shares of one currency and day, and what it excludes', async () => {
    await renderBranches([NAKANO, HARBOR, AIRPORT, OUTLET]);

    expect(await screen.findByText('$1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('13 sales today')).toBeOnTheScreen();
    expect(screen.getByText('75.0%')).toBeOnTheScreen();
    expect(
      screen.getByText('Not included: Nakano (in JPY), Outlet (figures from Sat 7 Mar)'),
    ).toBeOnTheScreen();
  });

  it('is replaced by a note when no branches share a currency and a day', async () => {
    await renderBranches([HARBOR, NAKANO, OUTLET]);

    expect(await screen.findByText(/A total appears when/)).toBeOnTheScreen();
    expect(screen.queryByText(/Total of/)).toBeNull();
  });
});

describe('syncing every branch', () => {
  async function openAfterSales(syncMode) {
    const { services, posList } = await createPhone([HARBOR, AIRPORT], { syncMode });
    for (const pos of posList) pos.publish({ snapshot: buildSnapshot({ salesTotal: '900' }) });
    await renderApp(services, '/branches');
  }

  it.each([
    ['auto', '$1,800.00'],
    ['live', '$1,800.00'],
    ['manual', '$1,000.00'],
  ])('on opening in %s mode gives %s', async (syncMode, expected) => {
    await openAfterSales(syncMode);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('follows a pull in manual mode', async () => {
    await openAfterSales('manual');

    await pullToRefresh();

    expect(await screen.findByText('$1,800.00')).toBeOnTheScreen();
  });
});

describe('unpairing', () => {
  it('keeps the branch when the confirmation is cancelled', async () => {
    await renderBranches([HARBOR]);
    fireEvent(await findCard('Harbor Street'), 'accessibilityAction');

    await pressButton('Cancel');

    expect(await findCard('Harbor Street')).toBeOnTheScreen();
  });

  it('the active branch activates the next one', async () => {
    await renderBranches([HARBOR, AIRPORT]);

    await unpairBranch('Harbor Street');

    expect(await findCard('Airport')).toBeSelected();
    expect(screen.queryByText(/Harbor Street/)).toBeNull();
  });

  it('the last branch deletes its cache and returns to Welcome', async () => {
    const { services } = await renderBranches([HARBOR], '/');
    await openListFromTabs();

    await unpairBranch('Harbor Street');

    expect(await screen.findByRole('button', { name: 'Scan pairing code' })).toBeOnTheScreen();
    expect(services.files.texts.size).toBe(0);
  });

  it('reports a failure and keeps the branch', async () => {
    const { services } = await renderBranches([HARBOR, NAKANO]);
    jest.spyOn(services.files, 'deleteDirectory').mockRejectedValue(new Error('I/O error'));

    await unpairBranch('Nakano');

    expect(await screen.findByText('Could not unpair Nakano — try again')).toBeOnTheScreen();
    expect(await findCard('Nakano')).toBeOnTheScreen();
  });
});

describe('the switcher', () => {
  it('lists each branch with its status, and checks the active one', async () => {
    const { posList } = await renderBranches([HARBOR, NAKANO], '/');
    await act(async () => posList[1].revokeDevice(posList[1].listDevices()[0].id));

    await pressButton(/Harbor Street/);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Harbor Street.*OK/);
    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Nakano.*Revoked/);
  });

  it('renders no frame with the previous currency or figures', async () => {
    await renderBranches([HARBOR, NAKANO], '/');
    await screen.findByText('$750.00');
    await pressButton(/Harbor Street/);
    // Every rendered amount passes through this function, also in a frame that no query can observe.
    const formatMoney = jest.spyOn(numberFormat, 'formatMoney');

    fireEvent.press(screen.getByRole('radio', { name: /Nakano/ }));
    const firstFrameAmounts = screen.queryAllByText(/\$|750/, { includeHiddenElements: true });
    await screen.findByText('¥312,480');

    const renderedAmounts = formatMoney.mock.results.map(({ value }) => value);
    expect(firstFrameAmounts).toHaveLength(0);
    expect(renderedAmounts).toContain('¥312,480');
    expect(renderedAmounts.join(' ')).not.toMatch(/\$|750/);
  });

  it('keeps the current tab', async () => {
    await renderBranches([HARBOR, NAKANO], '/reports');
    await pressButton(/Harbor Street/);

    await pressControl('radio', /Nakano/);

    expect(screen.getByRole('button', { name: /Nakano/ })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Reports' })).toBeSelected();
  });
});
