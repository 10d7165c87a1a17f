import { screen, waitFor } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import {
  buildCashFlowDay,
  buildLedgerEntry,
  buildParty,
  buildProduct,
  buildSale,
} from '../fakes/recordBuilders';
import { pressButton, pressTab, renderApp, renderSyncedApp } from '../support/renderApp';
import { createSyncedPhone } from '../support/testPhone';

const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

async function readSharedText({ sharing }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0].text;
}

beforeEach(() => {
  setClock('2027-03-08T15:00-05:00');
});

it("lists a New York sale at the store's date and time on a Berlin phone", async () => {
  setClock('2027-06-05T12:00Z');
  const createdAt = '2027-06-02T02:30Z';
  await renderSyncedApp('/sales', { sales: [buildSale({ createdAt })] });

  expect(new Date(createdAt).getHours()).toBe(4);
  expect(await screen.findByText(/^22:30/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tue 1 Jun' })).toBeOnTheScreen();
});

it('labels the first and last day of the cash flow', async () => {
  await renderSyncedApp('/accounts', { cashflow: [buildCashFlowDay()] });
  await screen.findByRole('img', { name: /Money in and out/ });

  const labels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children.trim());
  const dateLabels = labels.filter((label) => /Feb|Mar/.test(label));

  expect([dateLabels[0], dateLabels.at(-1)]).toEqual(['7 Feb', '8 Mar']);
});

describe('6 March at 01:30, in a store whose day starts at 04:00', () => {
  async function renderAtNoon(path) {
    setClock('2027-03-06T01:30-05:00');
    const records = { products: [buildProduct({ stock: '1' })], sales: [buildSale()] };
    const { services } = await createSyncedPhone(records, { branch: { dayStartHour: 4 } });
    setClock('2027-03-06T12:00-05:00');
    await renderApp(services, path);
    return services;
  }

  it('dates the reorder list by the calendar', async () => {
    const services = await renderAtNoon('/inventory');
    await pressTab(/Low stock/);
    await pressButton('Share reorder list');

    expect(await readSharedText(services)).toContain('Stock on 6 Mar 2027 at 01:30');
  });

  it("dates a product's update by the calendar", async () => {
    await renderAtNoon('/product?id=product-1');

    expect(await screen.findByText(/at 01:30$/)).toHaveTextContent('Updated today at 01:30');
  });

  it('names the day that a sale counts towards', async () => {
    await renderAtNoon('/sale?id=sale-1');

    expect(
      await screen.findByText('Sat 6 Mar · 01:30 · counts towards Fri 5 Mar'),
    ).toBeOnTheScreen();
  });
});

describe('postdated records', () => {
  const ledger = [
    { id: 'sale', date: '2027-03-01 10:00', debit: '600', credit: '100', runningBalance: '500' },
    { memo: 'Cheque', date: '2027-04-01 10:00', debit: '0', credit: '500', runningBalance: '0' },
  ].map((fields) => buildLedgerEntry(fields));
  const renderLedger = (balance) =>
    renderSyncedApp('/ledger?id=party-1', { parties: [buildParty({ balance })], ledger });

  it.each(['500', '0'])(
    'leaves a cheque out of the statement of a party with balance %s',
    async (balance) => {
      const { services } = await renderLedger(balance);
      await pressButton('Share');
      await pressButton(/Statement/);

      const text = await readSharedText(services);
      expect(text).toContain('Closing balance: $500.00\nDue to Harbor Street: $500.00');
      expect(text).not.toContain('Cheque');
    },
  );

  it('does not take a cheque as the last payment', async () => {
    await renderLedger('500');

    expect(await screen.findByText(/^Last payment/)).toHaveTextContent(
      'Last payment or credit on Mon 1 Mar',
    );
  });

  it.each(['/sales', '/sale?id=sale-1', '/ledger?id=party-1'])(
    'shows the year at %s',
    async (path) => {
      const date = '2028-03-01 10:00';
      await renderSyncedApp(path, {
        sales: [buildSale({ createdAt: date })],
        parties: [buildParty()],
        ledger: [buildLedgerEntry({ date })],
      });

      expect(await screen.findByText(/1 Mar/)).toHaveTextContent(/1 Mar 2028/);
    },
  );
});
