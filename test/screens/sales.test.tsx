import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import Papa from 'papaparse';
import { ScrollView } from 'react-native';

import { formatDate } from '@/domain/dateFormat';
import { addDays, getBusinessDate } from '@contract/businessDate';
import { sumDecimals } from '@contract/decimal';

import {
  buildParty,
  buildProduct,
  buildSale,
  buildSnapshot,
  DEFAULT_BRANCH,
} from '../fakes/recordBuilders';
import {
  listRowTexts,
  pressButton,
  pressControl,
  pressTab,
  pullToRefresh,
  renderApp,
  renderSyncedApp,
} from '../support/renderApp';
import { blockRequests, createSyncedPhone, getBranch } from '../support/testPhone';

const TODAY = getBusinessDate(Date.now(), DEFAULT_BRANCH);
const MANUAL = { settings: { syncMode: 'manual' } };
const getPastDate = (dayCount) => addDays(TODAY, -dayCount);

function buildDatedSale(number, dayCount, overrides = {}) {
  return buildSale({
    id: number,
    number,
    createdAt: `${getPastDate(dayCount)} 00:00:00`,
    ...overrides,
  });
}

const buildDay = (dayCount, length) =>
  Array.from({ length }, (_, index) => buildDatedSale(`S-${dayCount}-${index}`, dayCount));

const RECORDS = {
  snapshot: buildSnapshot(),
  parties: [buildParty({ name: 'Juniper Café', balance: '890' })],
  sales: [
    buildDatedSale('S-1', 40, { paid: '40', paymentStatus: 'partial', customerId: 'party-1' }),
    buildDatedSale('S-2', 0),
    buildDatedSale('S-3', 0, { total: '40', paymentStatus: 'refunded' }),
    buildDatedSale('S-4', 0, { total: '-15', paymentStatus: 'refunded' }),
  ],
};

const listNumbers = () => listRowTexts(/^S-/);

const expectNumbers = (expected) => waitFor(() => expect(listNumbers()).toEqual(expected));

async function searchSales(text) {
  const field = await screen.findByLabelText('Search sales');
  await act(async () => fireEvent.changeText(field, text));
}

/** Returns the screen reader element that groups `label` with its value. */
async function findRow(label) {
  let element = await screen.findByText(label);
  while (!element.props.accessible) element = element.parent;
  return element;
}

async function renderFirstSync(path) {
  const { server, pos, services, runtime } = await createSyncedPhone(RECORDS);
  await getBranch(runtime, pos).cache.deleteAll();
  const block = blockRequests(
    server,
    ({ method, collection }) => method === 'getPage' && collection === 'sales',
  );
  await renderApp(services, path);
  return block;
}

async function exportRows({ sharing }) {
  await pressButton('Export CSV');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return Papa.parse(sharing.sharedFiles[0].text.trimEnd(), { header: true }).data;
}

describe('Sales', () => {
  it('lists the newest sale first', async () => {
    await renderSyncedApp('/sales', RECORDS);

    await expectNumbers(['S-4', 'S-3', 'S-2', 'S-1']);
  });

  it('heads a day with its count and its total after refunds', async () => {
    await renderSyncedApp('/sales', RECORDS);

    expect(await findRow(/^3 sales/)).toHaveTextContent('3 sales · $85.00');
  });

  it('lists a sale before the start hour under the previous day, at the store’s time', async () => {
    const sales = [buildSale({ createdAt: `${getPastDate(4)} 01:30:00` })];
    await renderSyncedApp('/sales', { sales }, { branch: { dayStartHour: 4 } });

    expect(await screen.findByText(/^01:30/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: formatDate(getPastDate(5)) })).toBeOnTheScreen();
  });

  it('counts the distinct products of a sale', async () => {
    const line = { ...buildSale().lines[0], qty: '12' };
    await renderSyncedApp('/sales', { sales: [buildSale({ lines: [line, line] })] });

    expect(await screen.findByText('· 1 product')).toBeOnTheScreen();
  });

  it('loads older days while scrolling', async () => {
    await renderSyncedApp('/sales', { sales: [1, 2, 3, 4].flatMap((day) => buildDay(day, 30)) });
    await screen.findByText('S-1-29');
    const list = screen.UNSAFE_getAllByType(ScrollView).at(-1);

    for (let y = 600; y <= 6600; y += 600) {
      await act(async () => fireEvent.scroll(list, { nativeEvent: { contentOffset: { y } } }));
    }

    expect(await screen.findByText('S-4-0')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await renderSyncedApp('/sales', RECORDS);

    await pressButton('Status: Any status');
    await pressControl('radio', 'Partial');

    await expectNumbers(['S-1']);
  });

  it('filters by a date preset', async () => {
    await renderSyncedApp('/sales', RECORDS);

    await pressButton('Dates: All dates');
    await pressControl('radio', 'Last 7 days');

    await expectNumbers(['S-4', 'S-3', 'S-2']);
  });

  it('filters by a range from the calendar, picked in either order', async () => {
    const dates = ['10', '11', '12', '13'].map((day) => getPastDate(50).slice(0, 8) + day);
    const sales = dates.map((date, index) =>
      buildDatedSale(`S-${index}`, 0, { createdAt: `${date} 12:00:00` }),
    );
    await renderSyncedApp(`/sales?from=${dates[0]}&to=${dates[0]}`, { sales });

    await pressButton(/^Dates:/);
    await pressControl('radio', 'Custom range');
    await pressButton(/day 12 /);
    await pressButton(/day 11 /);
    await pressButton(/^Show 11 /);

    await expectNumbers(['S-2', 'S-1']);
  });

  it('keeps the search through a sync', async () => {
    const { pos } = await renderSyncedApp('/sales', RECORDS, MANUAL);
    await searchSales('juniper');
    pos.publish({ sales: [buildDatedSale('S-5', 0, { customerId: 'party-1' })] });

    await pullToRefresh();

    await expectNumbers(['S-5', 'S-1']);
  });

  it('shows the first matches while it searches older days', async () => {
    const { services } = await createSyncedPhone(RECORDS);
    const { readFile } = services.files;
    services.files.readFile = (directory, fileName) =>
      fileName.includes(getPastDate(40)) ? new Promise(() => {}) : readFile(directory, fileName);
    await renderApp(services, '/sales');

    await searchSales('S-2');

    await expectNumbers(['S-2']);
    expect(screen.getByText('Searching older days…')).toBeOnTheScreen();
  });

  it('offers all sales when a search matches none', async () => {
    await renderSyncedApp('/sales', RECORDS);
    await searchSales('trampoline');

    await pressButton('Show all sales');

    await expectNumbers(['S-4', 'S-3', 'S-2', 'S-1']);
  });

  it('offers to search outside the filters', async () => {
    await renderSyncedApp(`/sales?from=${TODAY}&to=${TODAY}&status=paid`, RECORDS);
    await searchSales('juniper');

    await pressButton('Search all sales');

    await expectNumbers(['S-1']);
  });

  it('drops the status and the search when a link names the same dates again', async () => {
    const path = `/sales?from=${TODAY}&to=${TODAY}`;
    await renderSyncedApp(`${path}&status=paid`, RECORDS);
    await searchSales('S-2');
    await pressTab('Dashboard');

    await act(async () => router.navigate(path));

    await expectNumbers(['S-4', 'S-3', 'S-2']);
  });

  it('says when the branch has no sales', async () => {
    await renderSyncedApp('/sales');

    expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
  });

  it('shows the latest day without totals during the first sync', async () => {
    await renderFirstSync('/sales');

    await expectNumbers(['S-4', 'S-3', 'S-2']);
    expect(screen.queryByText('$85.00')).toBeNull();
  });
});

describe('CSV export', () => {
  it('holds the filtered sales, with a column that sums to the day total', async () => {
    const { services } = await renderSyncedApp(`/sales?from=${TODAY}&to=${TODAY}`, RECORDS);

    const rows = await exportRows(services);

    expect(sumDecimals(rows.map((row) => row['Total after refunds']))).toBe('85');
  });

  it('includes the days that the list has not loaded', async () => {
    const sales = [...buildDay(1, 30), ...buildDay(2, 30), ...buildDay(3, 250)];
    const { services } = await renderSyncedApp('/sales', { sales });

    expect(await exportRows(services)).toHaveLength(310);
  });

  it('shares no file when a day is damaged', async () => {
    const sales = [1, 2, 3].flatMap((day) => buildDay(day, 30));
    const { services } = await renderSyncedApp('/sales', { sales }, MANUAL);
    const { texts } = services.files;
    texts.delete([...texts.keys()].find((path) => path.includes(getPastDate(3))));

    await pressButton('Export CSV');

    expect(await screen.findByText(/^Could not share/)).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('is disabled while sales are incomplete', async () => {
    await renderFirstSync('/sales');
    await screen.findByText(/^Day totals and export are ready once/);

    expect(screen.getByRole('button', { name: /not all sales have loaded/ })).toBeDisabled();
  });

  it('is disabled when nothing matches', async () => {
    await renderSyncedApp('/sales?status=unpaid', RECORDS);

    expect(await screen.findByRole('button', { name: /no sales to export/ })).toBeDisabled();
  });
});

describe('Sale detail', () => {
  const [LINE] = buildSale().lines;
  const renderSale = (overrides = {}) =>
    renderSyncedApp('/sale?id=sale-1', {
      sales: [buildSale(overrides)],
      parties: RECORDS.parties,
      products: [buildProduct({ unit: 'kg' })],
    });

  it('opens from the list with its status and balance', async () => {
    await renderSyncedApp('/sales', RECORDS);

    await pressButton(/S-1/);

    expect(await findRow('Balance due')).toHaveTextContent(/\$60\.00$/);
    expect(screen.getByText('Partial')).toBeOnTheScreen();
  });

  it('shows an overpayment as change', async () => {
    await renderSale({ total: '18.40', paid: '20' });

    expect(await findRow('Change')).toHaveTextContent('Change$1.60');
    expect(await findRow('Balance due')).toHaveTextContent('Balance due$0.00');
  });

  it('shows no balance for a refunded sale', async () => {
    await renderSale({ paid: '0', paymentStatus: 'refunded' });

    expect(await findRow('Balance due')).toHaveTextContent('Balance due$0.00');
  });

  it('shows a negative total', async () => {
    await renderSale({ total: '-15' });

    expect(await findRow('Total')).toHaveTextContent('Total−$15.00');
  });

  it('shows an unknown customer without a link', async () => {
    await renderSale({ customerId: 'deleted' });

    expect(await screen.findByText('Unknown customer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Unknown customer/ })).toBeNull();
  });

  it('shows the same product on two lines', async () => {
    await renderSale({ lines: [LINE, LINE] });

    expect(await screen.findAllByRole('button', { name: /Oat milk/ })).toHaveLength(2);
  });

  it('shows a fractional quantity with its unit and exact unit price', async () => {
    await renderSale({ lines: [{ ...LINE, qty: '12.5', unitPrice: '3.459' }] });

    expect(await screen.findByText('12.5 kg × $3.459')).toBeOnTheScreen();
  });

  it('renders only the first of 5,000 lines', async () => {
    await renderSale({ lines: Array(5000).fill(LINE) });

    expect((await screen.findAllByText('Oat milk')).length).toBeLessThan(50);
  });

  it.each([
    ['product', /Oat milk/],
    ['ledger', /Juniper Café/],
  ])('opens the %s', async (_screenName, name) => {
    await renderSale({ customerId: 'party-1' });

    await pressButton(name);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('keeps the columns of the receipt', async () => {
    await renderSale({ receiptText: 'Tea\t2.00\r\nCoffee\t3.00' });

    await pressTab('Receipt');

    expect(screen.getByText('Tea     2.00', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  it('shares the receipt under a valid file name', async () => {
    const { services } = await renderSale({ number: 'INV/2027/01', receiptText: 'Thank you' });

    await pressButton('Share receipt');

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Receipt-INV-2027-01.txt', text: 'Thank you' },
    ]);
  });

  it('says when there is no receipt to show or share', async () => {
    await renderSale({ receiptText: '' });

    await pressTab('Receipt');

    expect(screen.getByText('No receipt')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Share receipt/ })).toBeDisabled();
  });

  it('finds a sale that has moved from the linked day', async () => {
    await renderSyncedApp(`/sale?id=S-1&date=${TODAY}`, RECORDS);

    expect(await screen.findByText('Sale S-1')).toBeOnTheScreen();
  });

  it('says when the sale was deleted', async () => {
    const { pos } = await renderSale();
    await screen.findByText('Sale S-1001');
    pos.publish({ deletedIds: { sales: ['sale-1'] } });

    await pullToRefresh();

    expect(await screen.findByText(/deleted on the desktop/)).toBeOnTheScreen();
  });

  it('does not call a sale deleted when only its alert has arrived', async () => {
    const { pos } = await renderSyncedApp('/sales', RECORDS, {
      ...MANUAL,
      branch: { largeSaleThreshold: '500' },
    });
    await act(async () => pos.publish({ sales: [buildSale({ total: '650' })] }));

    await act(async () => router.navigate('/sale?id=sale-1'));

    expect(await screen.findByText('This sale has not loaded yet')).toBeOnTheScreen();
  });

  it('waits for a sale that the first sync has not reached', async () => {
    const { releaseRequests } = await renderFirstSync('/sale?id=S-1');
    await screen.findByText('This sale has not loaded yet');

    await act(async () => releaseRequests());

    expect(await screen.findByText('Sale S-1')).toBeOnTheScreen();
  });
});
