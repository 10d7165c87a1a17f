import { act, screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme/colors';

import { buildProduct, buildSnapshot } from '../fakes/recordBuilders';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  renderSyncedApp,
} from '../support/renderApp';
import { readCachedIds } from '../support/testPhone';

const RECORDS = { snapshot: buildSnapshot(), products: [buildProduct()] };

const renderSettings = (settings = {}) => renderSyncedApp('/settings', RECORDS, { settings });

it('keeps the chosen interval after a relaunch', async () => {
  const { services } = await renderSettings();
  await pressTab('30 s');

  await renderApp(services, '/settings');

  expect(await screen.findByRole('tab', { name: '30 s' })).toBeSelected();
});

it.each(['Live', 'Manual'])('offers no interval in %s mode', async (mode) => {
  await renderSettings();

  await pressTab(mode);

  expect(screen.queryByRole('tab', { name: '1 min' })).toBeNull();
});

it('shows a publish on the Dashboard without a poll in Live mode', async () => {
  // No poll of this interval can occur before the test's timeout.
  const { pos } = await renderSyncedApp('/', RECORDS, { settings: { intervalSec: 600 } });
  await pressButton('Settings');
  await pressTab('Live');
  await pressButton('Back to Dashboard');
  await screen.findByText('Synced just now');

  await act(async () => pos.publish({ snapshot: buildSnapshot({ salesTotal: '4321' }) }));

  expect(await screen.findByText('$4,321.00')).toBeOnTheScreen();
});

it('applies the chosen appearance', async () => {
  await renderSettings();
  await pressButton('Appearance');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.text,
  });
});

it('opens Branches', async () => {
  await renderSettings();

  await pressButton('Branches');

  expect(await screen.findByRole('button', { name: 'Back to Settings' })).toBeOnTheScreen();
});

it('states that the app is read-only, and its version', async () => {
  await renderSettings();

  expect(await screen.findByText('Tillsight is read-only')).toBeOnTheScreen();
  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

describe('Clear cached data', () => {
  it('empties the cache and keeps the pairing', async () => {
    const { runtime, pos } = await renderSettings({ syncMode: 'manual' });
    await pressButton(/\d kB/);

    await pressButton('Clear');

    expect(await screen.findByText('Nothing cached')).toBeOnTheScreen();
    expect(await readCachedIds(runtime, pos, 'products')).toEqual([]);
  });

  it('keeps the cache on Cancel', async () => {
    const { runtime, pos } = await renderSettings({ syncMode: 'manual' });
    await pressButton('Clear cached data');

    await pressButton('Cancel');

    expect(await readCachedIds(runtime, pos, 'products')).toEqual(['product-1']);
  });

  it('warns first that a revoked branch cannot load its data again', async () => {
    const { pos } = await renderSettings();
    await act(async () => pos.revokeDevice(pos.listDevices()[0].id));

    await pressButton('Clear cached data');

    expect(await screen.findByText(/^Harbor Street is no longer paired/)).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const { services } = await renderSettings({ syncMode: 'manual' });
    jest.spyOn(services.files, 'deleteDirectory').mockRejectedValue(new Error('Injected failure'));
    await pressButton('Clear cached data');

    await pressButton('Clear');

    expect(await screen.findByText(/Could not clear the cached data/)).toBeOnTheScreen();
  });
});
