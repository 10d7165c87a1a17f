import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import Papa from 'papaparse';
import { ScrollView } from 'react-native';

import { formatDate } from '@/domain/dateFormat';
import { sumDecimals } from '@contract/decimal';

import { buildSale } from '../fakes/recordBuilders';
import {
  listRowTexts,
  pressButton,
  pressControl,
  pressTab,
  pullToRefresh,
  renderApp,
  renderSyncedApp,
} from '../support/renderApp';
import {
  buildDatedSale,
  findRow,
  getPastDate,
  MANUAL,
  RECORDS,
  renderFirstSync,
  TODAY,
} from '../support/salesApp';
import { createSyncedPhone } from '../support/testPhone';

const buildDay = (dayCount, length) =>
  Array.from({ length }, (_, index) => buildDatedSale(`S-${dayCount}-${index}`, dayCount));

const listNumbers = () => listRowTexts(/^S-/);

const expectNumbers = (expected) => waitFor(() => expect(listNumbers()).toEqual(expected));

async function searchSales(text) {
  const field = await screen.findByLabelText('Search sales');
  await act(async () => fireEvent.changeText(field, text));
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
