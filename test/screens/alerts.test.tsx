import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildParty, buildProduct, buildSale, buildSnapshot } from '../fakes/recordBuilders';
import { pressButton, pressControl, renderApp, setAppState } from '../support/renderApp';
import { blockRequests, createSyncedPhone, failRequests, pairBranch } from '../support/testPhone';

const NAKANO = { name: 'Nakano', currency: 'JPY', largeSaleThreshold: '50000' };
const LOW_STOCK = { products: [buildProduct({ stock: '3' })] };
const LARGE_SALE = { sales: [buildSale({ id: 'sale-2', number: 'S-2', total: '650' })] };

let server, pos, services, runtime;

beforeEach(async () => {
  ({ server, pos, services, runtime } = await createSyncedPhone(
    { snapshot: buildSnapshot(), sales: [buildSale()], products: [buildProduct()] },
    { branch: { largeSaleThreshold: '500' }, settings: { syncMode: 'manual' } },
  ));
});

const findButton = (name) => screen.findByRole('button', { name });
const setOnline = (isOnline) => act(async () => services.network.setOnline(isOnline));
const tapNotification = ({ target }) => act(async () => void services.push.emitTap(target));

/** Publishes `records` while the app is closed, and resolves with the last notification. */
async function receiveAlerts(records, publisher = pos) {
  publisher.publish(records);
  await services.background.runJob();
  return services.push.notifications.at(-1);
}

async function pairNakano() {
  const nakanoPos = server.createBranch(NAKANO);
  await pairBranch(runtime, nakanoPos);
  return nakanoPos;
}

describe('list', () => {
  it('has an empty state', async () => {
    await renderApp(services, '/alerts');

    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  });

  it('counts unread alerts at launch without reading their files', async () => {
    await receiveAlerts({ ...LOW_STOCK, ...LARGE_SALE });
    const readFile = jest.spyOn(services.files, 'readFile');

    await renderApp(services);

    expect(await findButton('Alerts, 2 unread')).toBeOnTheScreen();
    expect(readFile).not.toHaveBeenCalledWith(pos.branchId, expect.stringMatching(/^alerts/));
  });

  it('lists all branches offline, each in its own currency', async () => {
    await receiveAlerts(LARGE_SALE);
    await receiveAlerts({ sales: [buildSale({ total: '84000' })] }, await pairNakano());
    await setOnline(false);
    await renderApp(services);

    await pressButton('Alerts, 2 unread');

    expect(await findButton(/^Unread, Large sale: \$650.00, S-2, Harbor/)).toBeOnTheScreen();
    expect(await findButton(/^Unread, Large sale: ¥84,000, S-1001, Nakano/)).toBeOnTheScreen();
  });

  it('lists a new alert, with a hint, when permission is denied', async () => {
    services.push.permission = 'denied';
    await renderApp(services, '/alerts');

    await act(async () => void pos.publish(LOW_STOCK));

    expect(await findButton(/^Unread, Oat milk is low, 3 pcs left/)).toBeOnTheScreen();
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    expect(services.push.notifications).toEqual([]);
  });

  it('keeps "Mark all read" across a relaunch', async () => {
    await receiveAlerts(LOW_STOCK);
    await renderApp(services, '/alerts');
    await pressButton('Mark all read');

    await renderApp(services);
    await pressButton('Alerts');

    expect(await findButton(/^Oat milk is low/)).toBeOnTheScreen();
  });

  it('keeps listing a counted alert after its toggle is turned off', async () => {
    await receiveAlerts(LOW_STOCK);
    await renderApp(services);
    await pressButton('Settings');
    await pressControl('switch', 'Low stock');
    await pressButton('Back to Dashboard');

    await pressButton('Alerts, 1 unread');

    expect(await findButton(/^Unread, Oat milk is low/)).toBeOnTheScreen();
  });
});

describe('taps', () => {
  it('shows progress during the sync, opens the sale, and returns to one read row', async () => {
    await receiveAlerts(LARGE_SALE);
    await renderApp(services, '/alerts');
    const { releaseRequests } = blockRequests(server, () => true);

    await pressButton(/Large sale/);
    expect(await screen.findByText('Syncing Harbor Street…')).toBeOnTheScreen();
    await act(async () => releaseRequests());
    expect(await screen.findByText('Sale S-2')).toBeOnTheScreen();
    await pressButton('Back to Alerts');

    expect(await findButton(/^Large sale/)).toBeOnTheScreen();
  });

  it('opens a current record without a request', async () => {
    await receiveAlerts(LARGE_SALE);
    await runtime.sync.getState().syncBranch(pos.branchId);
    await renderApp(services, '/alerts');
    server.requests.length = 0;

    await pressButton(/Large sale/);

    expect(await screen.findByText('Sale S-2')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it.each([
    ['Oat milk', LOW_STOCK],
    ['Corner Cafe', { parties: [buildParty({ balance: '212.4' })] }],
  ])('opens %s above the Dashboard on a cold start', async (name, records) => {
    await tapNotification(await receiveAlerts(records));

    await renderApp(services);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    await pressButton('Back to Dashboard');
    expect(await findButton('Alerts')).toBeOnTheScreen();
  });

  it("opens the older alert of another branch, and closes the first branch's record", async () => {
    const nakanoPos = await pairNakano();
    const receiveSale = (id, number) =>
      receiveAlerts({ sales: [buildSale({ id, number, total: '84000' })] }, nakanoPos);
    const olderNotification = await receiveSale('sale-1', 'R-1');
    await receiveSale('sale-2', 'R-2');
    await tapNotification(await receiveAlerts(LARGE_SALE));
    await renderApp(services);
    await screen.findByText('Sale S-2');

    await tapNotification(olderNotification);

    expect(await screen.findByText('Sale R-1')).toBeOnTheScreen();
    await pressButton('Back to Dashboard');
    expect(await findButton(/Nakano/)).toBeOnTheScreen();
  });

  it('opens the list for a summary', async () => {
    await renderApp(services);

    await tapNotification({ target: null });

    expect(await screen.findByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  });

  it('waits offline and opens the record on reconnection', async () => {
    await tapNotification(await receiveAlerts(LARGE_SALE));
    await setOnline(false);
    await renderApp(services);
    expect(await screen.findByText('This sale has not synced yet')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByText('Sale S-2')).toBeOnTheScreen();
  });

  it('offers the cached version of a record offline', async () => {
    await tapNotification(await receiveAlerts(LOW_STOCK));
    await setOnline(false);
    await renderApp(services);

    await pressButton('Show last synced figures');

    expect(await screen.findByRole('heading', { name: 'Oat milk' })).toBeOnTheScreen();
  });

  it('opens the record when a failed sync is tried again', async () => {
    await tapNotification(await receiveAlerts(LARGE_SALE));
    failRequests(server);
    await renderApp(services);
    await screen.findByText(/The sync failed/);

    server.setRequestHook(null);
    await pressButton('Try again');

    expect(await screen.findByText('Sale S-2')).toBeOnTheScreen();
  });

  it('says that the record was deleted', async () => {
    await tapNotification(await receiveAlerts(LARGE_SALE));
    pos.publish({ deletedIds: { sales: ['sale-2'] } });

    await renderApp(services);

    expect(await screen.findByText('Sale not found')).toBeOnTheScreen();
  });

  it('says that the branch is unpaired', async () => {
    await tapNotification(await receiveAlerts(LARGE_SALE));
    await runtime.branches.getState().unpairBranch(pos.branchId);

    await renderApp(services);

    expect(await screen.findByText('This branch is no longer paired')).toBeOnTheScreen();
    await pressButton('Continue');
    expect(await findButton('Scan pairing code')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  async function submitThreshold(rowName, text) {
    await pressButton(rowName);
    fireEvent.changeText(screen.getByLabelText(/^Amount in/), text);
    await pressButton('Save');
  }

  it("registers the threshold of the chosen branch, in that branch's currency", async () => {
    const nakanoPos = await pairNakano();
    await renderApp(services, '/settings');

    await submitThreshold(/Nakano/, '1,000');

    expect(await findButton(/Nakano/)).toHaveTextContent(/¥1,000/);
    await waitFor(() =>
      expect(nakanoPos.listDevices()[0].pushRegistration.largeSaleThreshold).toBe('1000'),
    );
  });

  it('keeps invalid input and names the cause', async () => {
    await renderApp(services, '/settings');

    await submitThreshold(/Large-sale threshold/, '-5');

    expect(screen.getByText('The amount cannot be negative.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('-5')).toBeOnTheScreen();
  });

  it('keeps unsaved input when its sheet is closed and opened again', async () => {
    await renderApp(services, '/settings');
    await submitThreshold(/Large-sale threshold/, '-5');

    await pressButton('Close');
    await pressButton(/Large-sale threshold/);

    expect(screen.getByDisplayValue('-5')).toBeOnTheScreen();
  });

  it('says when neither side has a threshold', async () => {
    pos.updateBranch({ largeSaleThreshold: '0' });

    await renderApp(services, '/settings');

    expect(await screen.findByText(/No large-sale alerts until you set one/)).toBeOnTheScreen();
  });

  it('opens the system settings after a denial, and reads the permission on return', async () => {
    services.push.permission = 'denied';
    services.device.openSettings = async () => void (services.push.permission = 'granted');
    await renderApp(services, '/settings');

    await pressButton(/Blocked/);
    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });
});

describe('offer', () => {
  it('shows the system prompt after the reason', async () => {
    services.push.permission = 'undetermined';
    await renderApp(services);

    await pressButton('Turn on notifications');

    expect(services.push.permission).toBe('granted');
  });

  it('is made once', async () => {
    services.push.permission = 'undetermined';
    await renderApp(services);
    await pressButton('Not now');

    await renderApp(services);

    await findButton('Alerts');
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  it('is not made when the permission cannot be requested', async () => {
    services.push.permission = 'denied';

    await renderApp(services);

    await findButton('Alerts');
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });
});
