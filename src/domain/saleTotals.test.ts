import { sumSales } from './saleTotals';

it('subtracts a return and counts a sale marked refunded as zero', () => {
  const sales = [
    { total: '100', paymentStatus: 'paid' },
    { total: '40', paymentStatus: 'refunded' },
    { total: '-15', paymentStatus: 'refunded' },
  ];

  expect(sumSales(sales)).toBe('85');
});
