import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildProduct, buildSale } from '../fakes/recordBuilders';
import { pressButton, pressTab, pullToRefresh, renderSyncedApp } from '../support/renderApp';
import { findRow, MANUAL, RECORDS, renderFirstSync, TODAY } from '../support/salesApp';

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
