import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from '../fakes/recordBuilders';
import {
  listRowTexts,
  pressButton,
  pressTab,
  pullToRefresh,
  renderSyncedApp,
} from '../support/renderApp';

const PRODUCTS = [
  { id: 'milk', name: 'Oat milk (1 L)', barcode: '036000291452', sold7d: '312' },
  { id: 'fruit', name: 'Clémentines', stock: '0.25', unit: 'kg', reorderLevel: '1' },
  { id: 'cream', name: 'cream', stock: '-3', sold7d: '9', barcode: '0012345678905' },
  { id: 'service', name: 'Delivery', stock: '0', price: '0', isStockTracked: false },
  {
    id: 'beans',
    name: 'Espresso beans',
    unit: 'bags',
    stock: '6',
    reorderLevel: '12',
    sold7d: '41',
    price: '24.5',
    cost: '15.8',
  },
].map((fields, index) => buildProduct({ sku: `SKU-${index}`, ...fields }));

const NAME_PATTERN = /^(Oat milk \(1 L\)|Clémentines|cream|Delivery|Espresso beans)$/;

const listNames = () => listRowTexts(NAME_PATTERN);

const getRow = (name) => screen.getByRole('button', { name });

async function renderInventory(products = PRODUCTS) {
  const phone = await renderSyncedApp(
    '/inventory',
    { products },
    { settings: { syncMode: 'manual' } },
  );
  await screen.findByRole('searchbox');
  return phone;
}

async function typeSearch(text) {
  await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), text));
}

async function scanBarcode(code, products = PRODUCTS) {
  const { services } = await renderInventory(products);
  await pressButton('Scan a barcode');
  await act(async () => services.camera.getViewfinder().onScan(code));
  return services;
}

describe('Inventory', () => {
  it('lists products by name, ignoring case and accents', async () => {
    await renderInventory();

    expect(listNames()).toEqual([
      'Clémentines',
      'cream',
      'Delivery',
      'Espresso beans',
      'Oat milk (1 L)',
    ]);
  });

  it('marks each row with its stock status', async () => {
    await renderInventory();

    expect(getRow('Clémentines')).toHaveTextContent(/Low0\.25kg$/);
    expect(getRow('cream')).toHaveTextContent(/Out−3pcs$/);
    expect(getRow('Delivery')).toHaveTextContent('DeliverySKU-3Not tracked');
  });

  it.each([
    ['clementine', 'Clémentines'],
    ['MILK oat', 'Oat milk (1 L)'],
    ['(', 'Oat milk (1 L)'],
    ['sku-4', 'Espresso beans'],
    ['0036000291452', 'Oat milk (1 L)'],
    ['012345678905', 'cream'],
  ])('finds %j', async (text, expected) => {
    await renderInventory();

    await typeSearch(text);

    expect(listNames()).toEqual([expected]);
  });

  it('lists low stock most urgent first, without services', async () => {
    await renderInventory();

    await pressTab('Low stock · 3');

    expect(listNames()).toEqual(['cream', 'Espresso beans', 'Clémentines']);
    expect(getRow('Espresso beans')).toHaveTextContent(/About 1 day left/);
  });

  it('shares the listed part of the reorder list', async () => {
    const { services } = await renderInventory();
    await pressTab(/Low stock/);
    await typeSearch('beans');

    await pressButton('Share reorder list');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(services.sharing.sharedFiles[0].text.split('\n')).toEqual([
      'Reorder list: Harbor Street',
      expect.stringMatching(/^Stock on \d+ \w+ \d{4} at \d\d:\d\d$/),
      'Products matching “beans”',
      '',
      'Espresso beans (SKU-4)',
      'In stock: 6 bags · About 1 day left',
      'Reorder level: 12 · Sold in 7 days: 41',
      '',
    ]);
  });

  it('ranks fast sellers by units sold', async () => {
    await renderInventory();

    await pressTab('Fast selling');

    expect(listNames()).toEqual(['Oat milk (1 L)', 'Espresso beans', 'cream']);
    expect(getRow('Espresso beans')).toHaveTextContent(/41 bags sold/);
  });

  it('extends a search without matches in a segment to all products', async () => {
    await renderInventory();
    await pressTab('Fast selling');
    await typeSearch('delivery');

    await pressButton('Search all products');

    expect(listNames()).toEqual(['Delivery']);
  });

  it('keeps the filter when a pull brings changes', async () => {
    const { pos } = await renderInventory();
    await pressTab(/Low stock/);
    await typeSearch('oat');
    pos.publish({ isBackfill: true, products: [{ ...PRODUCTS[0], stock: '3' }] });

    await pullToRefresh();

    await screen.findByText('Less than a day left');
    expect(listNames()).toEqual(['Oat milk (1 L)']);
  });

  it.each([
    ['All', [], 'No products yet'],
    ['Low stock', [buildProduct()], 'Nothing to reorder'],
    ['Fast selling', [buildProduct()], 'No sales in the last 7 days'],
  ])('explains an empty "%s"', async (segment, products, expected) => {
    await renderInventory(products);

    await pressTab(segment);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Product detail', () => {
  it.each([
    [
      'Espresso beans',
      ['$24.50', '$15.80', '41 bags', '12 bags', '35.5%', '$94.80', 'About 1 day left'],
    ],
    ['cream', ['−3', 'Out of stock', '$0.00']],
    ['Clémentines', ['0.25', 'No sales in 7 days']],
    ['Delivery', ['Not tracked', '—']],
  ])('shows the figures of %s', async (name, expectedTexts) => {
    await renderInventory();

    await pressButton(name);

    await screen.findByRole('heading', { name });
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('leads from an unknown product to Inventory', async () => {
    await renderSyncedApp('/product?id=deleted', { products: PRODUCTS });

    await pressButton('Open Inventory');

    expect(await screen.findByRole('tab', { name: 'Inventory' })).toBeSelected();
  });
});

describe('Barcode lookup', () => {
  it.each([
    ['0036000291452', 'Oat milk (1 L)'],
    ['012345678905', 'cream'],
    ['SKU-4', 'Espresso beans'],
  ])('opens the product of %s', async (code, name) => {
    await scanBarcode(code);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('returns from the scanned product to Inventory', async () => {
    await scanBarcode('012345678905');
    await screen.findByRole('heading', { name: 'cream' });

    await pressButton(/^Back/);

    expect(await screen.findByRole('tab', { name: 'Inventory' })).toBeSelected();
  });

  it('does not match a part of a barcode', async () => {
    await scanBarcode('36000291');

    expect(await screen.findByText('Not in this catalog')).toBeOnTheScreen();
  });

  it('scans again after an unknown barcode', async () => {
    const services = await scanBarcode('4006381333931');
    await pressButton('Scan another barcode');

    await act(async () => services.camera.getViewfinder().onScan('012345678905'));

    expect(await screen.findByRole('heading', { name: 'cream' })).toBeOnTheScreen();
  });

  it('lists the products that share a barcode', async () => {
    await scanBarcode('036000291452', [PRODUCTS[0], { ...PRODUCTS[2], barcode: '0036000291452' }]);

    await screen.findByText('2 products match');
    expect(listNames()).toEqual(['cream', 'Oat milk (1 L)']);
  });
});
