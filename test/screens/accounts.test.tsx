import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildCashFlowDay,
  buildLedgerEntry,
  buildParty,
  buildSnapshot,
} from '../fakes/recordBuilders';
import { pressButton, pressTab, pullToRefresh, renderSyncedApp } from '../support/renderApp';
import { failRequests, getDaysAgo } from '../support/testPhone';

const CUSTOMERS_PATH = '/accounts?view=customers';
const LEDGER_PATH = '/ledger?id=party-1';
const RECORDS = {
  snapshot: buildSnapshot({ customerDuesTotal: '1200', expenses: '150', pendingPoCount: 7 }),
  accounts: [
    buildAccount({ balance: '1250' }),
    buildAccount({ id: 'bank', kind: 'bank', name: 'Credit line', balance: '-240' }),
  ],
  cashflow: [
    buildCashFlowDay({ date: getDaysAgo(5).slice(0, 10), inflow: '30', outflow: '400' }),
    buildCashFlowDay(),
  ],
  parties: [
    buildParty({ name: 'Juniper Café', balance: '300' }),
    buildParty({ id: 'school', name: 'Northside School', balance: '900' }),
    buildParty({ id: 'hostel', name: 'Lantern Hostel', balance: '-50' }),
    buildParty({ id: 'bakery', name: 'Orchard Bakery', balance: '0.004' }),
    buildParty({ id: 'dairy', kind: 'supplier', name: 'Valley Dairy', balance: '75' }),
  ],
  ledger: [
    buildLedgerEntry({ date: getDaysAgo(120), debit: '500', runningBalance: '500' }),
    buildLedgerEntry({
      id: 'payment',
      memo: 'Payment',
      debit: '0',
      credit: '200',
      runningBalance: '300',
    }),
    buildLedgerEntry({
      id: 'older',
      partyId: 'school',
      date: getDaysAgo(44),
      debit: '800',
      runningBalance: '800',
    }),
    buildLedgerEntry({ id: 'newer', partyId: 'school', debit: '100', runningBalance: '900' }),
  ],
};

const renderPath = (path, records: object = RECORDS) =>
  renderSyncedApp(path, records, { settings: { syncMode: 'manual' } });

/** Reloads the cache while every ledger request fails. */
async function renderWithoutLedger(path) {
  const { server, runtime } = await renderPath(path);
  failRequests(server, ({ collection }) => collection === 'ledger');
  await act(() => runtime.branches.getState().clearCaches());
  await pullToRefresh();
}

const getGroup = (element) =>
  element.props.accessible && element.type === 'View' ? element : getGroup(element.parent);

/** Asserts that a screen reader reads `label` and `figure` together. */
async function expectFigure(label, figure) {
  expect(getGroup(await screen.findByText(label))).toHaveTextContent(label + figure, {
    exact: false,
  });
}

async function typeSearch(text) {
  const field = await screen.findByRole('searchbox');
  await act(async () => fireEvent.changeText(field, text));
}

describe('Balances', () => {
  it('totals the registers and the banks', async () => {
    await renderPath('/accounts');

    await expectFigure('Cash and bank', '$1,010.00');
    await expectFigure('Credit line', '−$240.00');
  });

  it('charts the cash flow with its sums', async () => {
    await renderPath('/accounts');

    expect(await screen.findByRole('img', { name: /In: latest \$500.00/ })).toBeOnTheScreen();
    await expectFigure('Money in', '$530.00');
    await expectFigure('Money out', '$600.00');
    await expectFigure('Net', '−$70.00');
  });

  it('explains a branch without accounts or cash flow', async () => {
    await renderPath('/accounts', {});

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
    expect(await screen.findByText(/once the desktop sends it/)).toBeOnTheScreen();
  });
});

describe('Dashboard cards', () => {
  it.each([
    [/Expenses/, 'Expenses today', '$150.00'],
    [/Customer dues/, 'Customers owe you', '$1,200.00'],
    [/Purchase orders/, 'Pending purchase orders', '7'],
  ])('shows the figure of %s at its destination', async (card, label, figure) => {
    await renderPath('/');
    await pressButton(card);

    await expectFigure(label, figure);
  });

  it("shows both totals when the snapshot's differs from the list's", async () => {
    await renderPath(CUSTOMERS_PATH, {
      ...RECORDS,
      snapshot: buildSnapshot({ customerDuesTotal: '1150' }),
    });

    await expectFigure('Listed customers owe you', '$1,200.00');
    await expectFigure('Total on the Dashboard', '$1,150.00');
  });

  it('clears an earlier search, which would hide the figure', async () => {
    await renderPath(CUSTOMERS_PATH);
    await typeSearch('school');
    await pressTab('Dashboard');
    await pressButton(/Customer dues/);

    await expectFigure('Customers owe you', '$1,200.00');
  });
});

describe('Dues', () => {
  it('lists the largest due first, then credit and settled customers', async () => {
    await renderPath('/accounts');
    await pressTab('Dues');

    const texts = await screen.findAllByText(
      /Café|School|Hostel|Bakery|Dairy|^In credit$|^Settled$/,
    );
    expect(texts.map((text) => text.props.children)).toEqual([
      'Northside School',
      'Juniper Café',
      'In credit',
      'Lantern Hostel',
      'Settled',
      'Orchard Bakery',
    ]);
  });

  it('shows credit apart from the total', async () => {
    await renderPath(CUSTOMERS_PATH);

    await expectFigure('Customers owe you', '$1,200.00');
    await expectFigure('Credit, not deducted', '−$50.00');
  });

  it('divides the total by age', async () => {
    await renderPath(CUSTOMERS_PATH);

    await expectFigure('0–30 days', '$100.00');
    await expectFigure('31–60 days', '$800.00');
    await expectFigure('Older', '$300.00');
    expect(screen.getByText(/Oldest unpaid: 4\d days/)).toBeOnTheScreen();
  });

  it.each([
    [
      'a remainder below one cent',
      '100.004',
      { date: getDaysAgo(70), debit: '0.004', runningBalance: '0.004' },
    ],
    [
      'a postdated charge outside the balance',
      '100',
      { date: getDaysAgo(-20), runningBalance: '200' },
    ],
  ])('does not take %s as the oldest unpaid one', async (_description, balance, fields) => {
    const ledger = [
      buildLedgerEntry({ runningBalance: balance }),
      buildLedgerEntry({ id: 'other', ...fields }),
    ];
    await renderPath(CUSTOMERS_PATH, { parties: [buildParty({ balance })], ledger });

    expect(await screen.findByText(/^Oldest unpaid/)).toHaveTextContent('Oldest unpaid: today');
  });

  it('updates the ageing when only a balance changes', async () => {
    const { pos } = await renderPath(CUSTOMERS_PATH);
    await screen.findByText('Older');
    pos.publish({ parties: [buildParty({ balance: '20' })] });
    await pullToRefresh();

    await expectFigure('Listed customers owe you', '$920.00');
    await expectFigure('Older', '$20.00');
  });

  it('lists the customers without ageing while the ledger is incomplete', async () => {
    await renderWithoutLedger(CUSTOMERS_PATH);

    expect(await screen.findByText(/once every ledger has synced/)).toBeOnTheScreen();
    expect(screen.getByText('Northside School')).toBeOnTheScreen();
    expect(screen.queryByText(/Oldest unpaid/)).toBeNull();
  });

  it('searches names, ignoring case, accents and word order', async () => {
    await renderPath(CUSTOMERS_PATH);
    await typeSearch('CAFE jun');

    expect(screen.getByText('Juniper Café')).toBeOnTheScreen();
    expect(screen.queryByText('Northside School')).toBeNull();
  });

  it('keeps the search across a visit to another tab', async () => {
    await renderPath(CUSTOMERS_PATH);
    await typeSearch('school');
    await pressTab('Dashboard');
    await pressTab('Accounts');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('school');
  });

  it('offers the whole list when no name matches', async () => {
    await renderPath(CUSTOMERS_PATH);
    await typeSearch('(');
    await pressButton('Show all customers');

    expect(await screen.findByText('Northside School')).toBeOnTheScreen();
  });

  it('explains a branch without suppliers', async () => {
    await renderPath('/accounts?view=suppliers', {});

    expect(await screen.findByText('No suppliers yet')).toBeOnTheScreen();
  });
});

describe('Ledger', () => {
  async function shareDocument(path, name) {
    const { services } = await renderPath(path);
    await pressButton('Share');
    await pressButton(name);
    return services.sharing.sharedFiles[0]?.text ?? services.sharing.sharedMessages[0];
  }

  it('opens with the balance of the history that is cut off', async () => {
    await renderPath(LEDGER_PATH);

    await expectFigure('Owes you', '$300.00');
    expect(
      screen.getByLabelText(/^Payment, .*, Credit \$200.00, Balance \$300.00$/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Opening balance, Balance $500.00')).toBeOnTheScreen();
  });

  it('shows the opening balance of a supplier without cached entries', async () => {
    await renderPath(CUSTOMERS_PATH);
    await pressButton('Suppliers · 1');
    await pressButton(/Valley Dairy/);

    expect(await screen.findByLabelText('Opening balance, Balance $75.00')).toBeOnTheScreen();
    expect(screen.getByText(/No entries in the last 90 days/)).toBeOnTheScreen();
  });

  it('names Dues in its back control', async () => {
    await renderPath('/accounts');
    await pressTab('Dues');
    await pressButton(/Juniper Café/);

    expect(await screen.findByRole('button', { name: /^Back/ })).toHaveAccessibleName(
      'Back to Dues',
    );
  });

  it.each([
    ['party-1', 'Last payment or credit today'],
    ['school', 'No payment or credit in the last 90 days'],
  ])('summarizes the payments of %s as "%s"', async (id, expected) => {
    await renderPath(`/ledger?id=${id}`);

    expect(await screen.findByText(/^(Last|No) payment/)).toHaveTextContent(expected);
  });

  it('withholds the opening balance and sharing while entries can be missing', async () => {
    await renderWithoutLedger(LEDGER_PATH);

    expect(await screen.findByRole('button', { name: /^Share:/ })).toBeDisabled();
    expect(screen.queryByText('Opening balance')).toBeNull();
  });

  it('leads from an unknown party to Dues', async () => {
    await renderPath('/ledger?id=deleted');
    await pressButton('Open Dues');

    expect(await screen.findByText('Customers · 2')).toBeOnTheScreen();
  });

  it('shares a statement', async () => {
    expect(await shareDocument(LEDGER_PATH, /Statement/)).toMatch(
      /^Statement: Juniper Café\n.*Opening balance: \$500.00\n.*Credit \$200.00 · Balance \$300.00\n\nClosing balance: \$300.00\nDue to Harbor Street: \$300.00\n$/s,
    );
  });

  it.each([
    ['dairy', 'Due to Valley Dairy: $75.00'],
    ['hostel', 'Credit held for Lantern Hostel: $50.00'],
    ['bakery', 'Nothing is due.'],
  ])('ends the statement of %s with "%s"', async (id, expected) => {
    expect(await shareDocument(`/ledger?id=${id}`, /Statement/)).toContain(expected);
  });

  it('shares a reminder with a customer who owes', async () => {
    expect(await shareDocument(LEDGER_PATH, /Payment reminder/)).toMatch(
      /^Hello Juniper Café,.*\$300.00 is outstanding.*Harbor Street\n$/s,
    );
  });

  it.each(['dairy', 'hostel', 'bakery'])('offers no reminder for %s', async (id) => {
    await renderPath(`/ledger?id=${id}`);
    await pressButton('Share');

    expect(screen.getByText('Statement')).toBeOnTheScreen();
    expect(screen.queryByText('Payment reminder')).toBeNull();
  });
});
