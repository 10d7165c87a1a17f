import { act, screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/theme/colors';

import { buildSnapshot } from '../fakes/recordBuilders';
import {
  pressButton,
  renderApp,
  renderSyncedApp,
  renderUnpairedApp,
  setAppState,
} from '../support/renderApp';
import { blockRequests, createSyncedPhone, getDaysAgo } from '../support/testPhone';

const MANUAL = { settings: { syncMode: 'manual' } };

async function renderWithPairing(changes, { isOnline = true } = {}) {
  const { pos, services, runtime } = await createSyncedPhone({ snapshot: buildSnapshot() }, MANUAL);
  await runtime.branches.getState().updatePairing(pos.branchId, changes);
  services.network.setOnline(isOnline);
  await renderApp(services);
}

function getYesterdayAt(hour, minute) {
  const time = new Date();
  time.setDate(time.getDate() - 1);
  time.setHours(hour, minute);
  return time.toISOString();
}

it('opens on Welcome when no branch is paired', async () => {
  await renderUnpairedApp();

  expect(await screen.findByRole('button', { name: 'Scan pairing code' })).toBeOnTheScreen();
});

it('shows the branch and its last sync in the header', async () => {
  await renderSyncedApp('/');

  expect(await screen.findByRole('button', { name: /Harbor Street/ })).toHaveTextContent(
    /Synced just now/,
  );
});

it('says that it is syncing while a request is slow', async () => {
  const { server } = await renderSyncedApp('/');
  blockRequests(server, () => true);

  await pressButton('Sync now');

  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
});

it('shows a stale time in amber', async () => {
  await renderWithPairing({ lastSyncAt: getYesterdayAt(18, 5) });

  expect(screen.getByText('Synced yesterday')).toHaveStyle({ color: LIGHT_COLORS.warning });
});

it('names the day in the offline banner when the last sync was yesterday', async () => {
  await renderWithPairing({ lastSyncAt: getYesterdayAt(18, 5) }, { isOnline: false });

  expect(screen.getByText('Offline — showing data from yesterday, 18:05')).toBeOnTheScreen();
});

it('says when a silent desktop was last seen', async () => {
  await renderWithPairing({ lastSyncAt: getDaysAgo(0), lastPublishedAt: getYesterdayAt(11, 0) });

  expect(screen.getByText('Desktop last seen yesterday, 11:00')).toBeOnTheScreen();
});

it('shows a toast when a sync fails', async () => {
  const { server } = await renderSyncedApp('/');
  server.setReachable(false);

  await pressButton('Sync now');

  expect(await screen.findByText('Sync failed, retrying')).toBeOnTheScreen();
});

it('says when the desktop has revoked the pairing', async () => {
  const { pos } = await renderSyncedApp('/');

  await act(async () => pos.revokeDevice(pos.listDevices()[0].id));

  expect(await screen.findByText('Pairing removed on desktop')).toBeOnTheScreen();
});

it('syncs when the app returns to the foreground', async () => {
  const { server } = await renderSyncedApp('/');
  await setAppState('background');
  server.requests.length = 0;

  await setAppState('active');

  expect(server.requests).toMatchObject([{ method: 'getBranch' }]);
});

it('leads from an unknown link to the tabs', async () => {
  await renderSyncedApp('/no-such-page');

  await pressButton('Continue');

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});
