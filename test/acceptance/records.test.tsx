import { screen } from '@testing-library/react-native';

import { createMemoryServer } from '../fakes/memoryServer';
import { buildAccount, buildProduct, buildReport, buildSale } from '../fakes/recordBuilders';
import { createPublishedPos, expectText, renderPairedApp } from '../support/emulatorApp';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { closeConnections } from '../support/testPhone';

function enableAirplaneMode(services) {
  const unreachableServer = createMemoryServer();
  unreachableServer.setReachable(false);
  services.backend = unreachableServer.backend;
  services.network.setOnline(false);
}

describe('offline viewing', () => {
  it('shows the cached data on every tab after a relaunch in airplane mode', async () => {
    const pos = await createPublishedPos({
      sales: [buildSale({ number: 'INV-20417' })],
      products: [buildProduct({ name: 'Basmati rice' })],
      accounts: [buildAccount({ name: 'Deli counter' })],
      reports: [buildReport({ period: 'd7', revenue: '31480.20' })],
    });
    const { services, runtime } = await renderPairedApp([pos]);
    closeConnections(runtime);
    enableAirplaneMode(services);

    await renderApp(services);

    await expectText(/^Offline — showing data from .*\d\d:\d\d$/);
    const textByTab = {
      Sales: 'INV-20417',
      Inventory: 'Basmati rice',
      Accounts: 'Deli counter',
      Reports: '$31,480.20',
    };
    for (const [tab, text] of Object.entries(textByTab)) {
      await pressTab(tab);
      await expectText(text);
    }
  });
});

describe('low-stock segment', () => {
  it('lists a product with stock 3 and reorder level 5, and no other', async () => {
    const products = [
      buildProduct({ id: 'rice', name: 'Basmati rice', stock: '3', reorderLevel: '5' }),
      buildProduct({ id: 'milk', name: 'Oat milk', stock: '6', reorderLevel: '5' }),
    ];
    await renderPairedApp([await createPublishedPos({ products })]);

    await pressTab('Inventory');
    await pressTab(/Low stock/);

    await expectText('Basmati rice');
    expect(screen.queryByText('Oat milk')).toBeNull();
  });
});

describe('payment status', () => {
  it('shows a sale of 100 with 40 paid as partial, with a balance of 60', async () => {
    const sale = buildSale({ number: 'INV-7', total: '100', paid: '40', paymentStatus: 'partial' });
    await renderPairedApp([await createPublishedPos({ sales: [sale] })]);

    await pressTab('Sales');
    await pressButton(/INV-7/);

    for (const text of ['Balance due', '$60.00', 'Partial']) await expectText(text);
  });
});
