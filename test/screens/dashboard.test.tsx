import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/theme/colors';

import { buildParty, buildReport, buildSale, buildSnapshot } from '../fakes/recordBuilders';
import {
  pressButton,
  pressTab,
  pullToRefresh,
  renderApp,
  renderSyncedApp,
} from '../support/renderApp';
import { blockRequests, createSyncedPhone, failRequests, getBranch } from '../support/testPhone';

const MANUAL = { settings: { syncMode: 'manual' } };

const buildSaleAt = (createdAt, total) => buildSale({ id: createdAt, createdAt, total });

const snapshot = buildSnapshot({ date: '2027-03-08', generatedAt: '2027-03-08 11:00' });
const todaySale = buildSaleAt('2027-03-08 10:00', '100');
const RECORDS = {
  snapshot,
  sales: [
    todaySale,
    buildSaleAt('2027-03-01 09:30', '100'),
    buildSaleAt('2027-03-01 13:00', '800'),
  ],
  reports: [buildReport({ series: [] })],
  parties: [
    buildParty({ id: 'debtor', balance: '420' }),
    buildParty({ id: 'settled' }),
    buildParty({ id: 'supplier', kind: 'supplier', balance: '75' }),
  ],
};

const ONE_SALE_RECORDS = {
  ...RECORDS,
  snapshot: { ...snapshot, salesTotal: '100', salesCount: 1 },
};

beforeAll(() => {
  const offsetMs = Date.parse('2027-03-08T15:00-05:00') - Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
});

describe('figures', () => {
  it('shows all seven with their captions', async () => {
    await renderSyncedApp('/', RECORDS);

    await screen.findByText('1 customer');
    for (const texts of [
      ['Sales today · Mon 8 Mar', '$1,080.00'],
      ['Sales count', '12', '$90.00 average'],
      ['Revenue', '$1,000.00', 'Today'],
      ['Profit', '$300.00', '30.0% margin'],
      ['Expenses', '$150.00', 'Today'],
      ['Customer dues', '$420.00', '1 customer'],
      ['Purchase orders', '2', 'Pending'],
    ]) {
      const card = screen.getByRole('button', { name: texts[0] });
      expect(card).toHaveTextContent(texts.join(''), { exact: false });
    }
  });

  it('shows a loss in red', async () => {
    await renderSyncedApp('/', { snapshot: { ...snapshot, profit: '-12.5' } });

    expect(await screen.findByText('−$12.50')).toHaveStyle({ color: LIGHT_COLORS.negative });
  });

  it('labels a snapshot of an earlier day with its date, never "Today"', async () => {
    await renderSyncedApp('/', {
      snapshot: buildSnapshot({
        date: '2027-03-07',
        generatedAt: '2027-03-07 18:00',
        salesCount: 1,
      }),
      sales: [buildSaleAt('2027-03-07 10:00', '100'), buildSaleAt('2027-02-28 10:00', '80')],
    });

    expect(await screen.findByText('against Sun 28 Feb by 18:00')).toBeOnTheScreen();
    expect(screen.getByText(/These figures are from Sun 7 Mar/)).toBeOnTheScreen();
    expect(screen.queryByText(/today/i)).toBeNull();
  });

  it('replaces the state without a snapshot after a pull', async () => {
    const { pos } = await renderSyncedApp('/', {}, MANUAL);
    await screen.findByText('No daily figures yet');
    pos.publish({ snapshot });

    await pullToRefresh();

    expect(await screen.findByText('$1,080.00')).toBeOnTheScreen();
  });

  it('explains how refunds count', async () => {
    await renderSyncedApp('/', RECORDS);

    await pressButton('About these figures');

    expect(screen.getByText(/a sale marked as refunded counts as zero/)).toBeOnTheScreen();
  });
});

describe('destinations', () => {
  it.each([/Sales today/, /Sales count/])("leads from %s to that day's sales", async (cardName) => {
    await renderSyncedApp('/', RECORDS);

    await pressButton(cardName);

    expect(await screen.findAllByText(todaySale.number)).toHaveLength(1);
    expect(await screen.findByText('12 sales · $1,080.00')).toBeOnTheScreen();
  });

  it("shows a gross total beside the list's total after refunds", async () => {
    const refund = { ...buildSaleAt('2027-03-08 10:30', '40'), paymentStatus: 'refunded' };
    await renderSyncedApp('/', {
      snapshot: { ...snapshot, salesTotal: '140', salesCount: 2 },
      sales: [todaySale, refund],
    });

    await pressButton(/Sales today/);

    expect(await screen.findByText('2 sales · $140.00')).toBeOnTheScreen();
  });

  it.each([
    ['is missing', []],
    ['differs', [buildReport({ revenue: '900', profit: '250', series: [] })]],
  ])("shows the revenue and the profit when today's report %s", async (_description, reports) => {
    await renderSyncedApp('/', { snapshot, reports });

    await pressButton('Revenue');

    expect(await screen.findByText('$1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('$300.00')).toBeOnTheScreen();
  });

  it.each([
    ['Sales count', todaySale.number],
    ['Revenue', 'Revenue per sale'],
  ])('does not repeat %s at a destination that agrees', async (cardName, destinationText) => {
    await renderSyncedApp('/', ONE_SALE_RECORDS);

    await pressButton(cardName);

    await screen.findByText(destinationText);
    expect(screen.queryByText(/on the Dashboard/i)).toBeNull();
  });

  it.each([
    ['Revenue', 'Reports', '$1,000.00'],
    ['Profit', 'Reports', '$300.00'],
    ['Expenses', 'Accounts', '$150.00'],
    ['Customer dues', 'Accounts', '$420.00'],
    ['Purchase orders', 'Accounts', '2'],
  ])('leads from %s to %s, showing %s', async (cardName, tabName, expectedText) => {
    await renderSyncedApp('/', RECORDS);

    await pressButton(cardName);

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });

  it("opens today's report again after the period was changed", async () => {
    await renderSyncedApp('/', RECORDS);
    await pressButton(/Revenue/);
    await pressTab('30 days');
    await pressTab('Dashboard');

    await pressButton(/Revenue/);

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

describe('pace', () => {
  it("compares up to the time of the data, not the phone's time", async () => {
    await renderSyncedApp('/', ONE_SALE_RECORDS);

    expect(await screen.findByText('against last Monday by 11:00')).toBeOnTheScreen();
    expect(screen.getByText('0.0%')).toBeOnTheScreen();
  });

  it('charts the day so far and the whole baseline day', async () => {
    await renderSyncedApp('/', ONE_SALE_RECORDS);

    const name = /Today: latest \$100\.00 \(By 11:00\).*Last Mon: latest \$900\.00 \(By 13:00\)/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('shows no comparison without sales a week earlier', async () => {
    await renderSyncedApp('/', { ...ONE_SALE_RECORDS, sales: [todaySale] });

    await screen.findByRole('img', { name: /Sales through the day/ });
    expect(screen.getByText('As of 11:00')).toBeOnTheScreen();
    expect(screen.queryByText(/against|Last Mon/)).toBeNull();
  });

  it.each([0, 1])('shows no comparison with %i of the 12 sales published', async (saleCount) => {
    await renderSyncedApp('/', { snapshot, sales: RECORDS.sales.slice(1 - saleCount) });

    expect(await screen.findByText('As of 11:00')).toBeOnTheScreen();
    expect(screen.queryByText(/against|Last Mon/)).toBeNull();
  });

  it('keeps the previous comparison while a sync has brought only the snapshot', async () => {
    const { server, pos, services } = await createSyncedPhone(ONE_SALE_RECORDS);
    pos.publish({
      snapshot: { ...snapshot, salesCount: 2, generatedAt: '2027-03-08 16:00' },
      sales: [buildSaleAt('2027-03-08 16:00', '50')],
    });
    blockRequests(server, ({ collection }) => collection === 'sales');

    await renderApp(services);

    await screen.findByText('$1,080.00');
    expect(await screen.findByText(/^against last Monday by 15:/)).toBeOnTheScreen();
  });

  it('labels a snapshot from after the end of its day "Whole day"', async () => {
    await renderSyncedApp('/', { snapshot: { ...snapshot, date: '2027-03-07' } });

    expect(await screen.findByText('Whole day')).toBeOnTheScreen();
  });

  it('explains the missing chart when there are no sales', async () => {
    await renderSyncedApp('/', { snapshot });

    expect(await screen.findByText(/the day’s first sale/)).toBeOnTheScreen();
  });

  it('shows the figures but no comparison while the sales are incomplete', async () => {
    const { server, pos, services, runtime } = await createSyncedPhone(RECORDS);
    await getBranch(runtime, pos).cache.deleteAll();
    blockRequests(
      server,
      ({ method, collection }) => method === 'getPage' && collection !== 'snapshot',
    );

    await renderApp(services);

    expect(await screen.findByText(/when the sales have loaded/)).toBeOnTheScreen();
    expect(screen.getByText('$1,080.00')).toBeOnTheScreen();
    expect(screen.queryByText(/against/)).toBeNull();
  });

  it("shows no comparison when a failed sync brought a new day's snapshot without its sales", async () => {
    const { server, pos } = await renderSyncedApp(
      '/',
      { sales: [buildSaleAt('2027-03-02 09:00', '50')] },
      MANUAL,
    );
    pos.publish({
      snapshot: buildSnapshot({ date: '2027-03-09', generatedAt: '2027-03-09 11:00' }),
      sales: [buildSaleAt('2027-03-09 10:00', '100')],
    });
    failRequests(server, ({ collection }) => collection === 'sales');

    await pullToRefresh();

    expect(await screen.findByText(/when the sales have loaded/)).toBeOnTheScreen();
    expect(screen.queryByText(/against/)).toBeNull();
  });
});
