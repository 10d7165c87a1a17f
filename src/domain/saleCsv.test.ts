import Papa from 'papaparse';

import { buildSale, DEFAULT_BRANCH } from '../../test/fakes/recordBuilders';
import { formatCsvHeader, formatCsvRows } from './saleCsv';

function exportSale(overrides, name = 'Juniper Café') {
  const sale = {
    ...buildSale({ customerId: 'party-1' }),
    businessDate: '2027-06-01',
    ...overrides,
  };
  const context = { ...DEFAULT_BRANCH, customers: new Map([['party-1', { name }]]) };
  return Papa.parse(formatCsvHeader() + formatCsvRows([sale], context), {
    header: true,
    delimiter: ',',
  }).data[0];
}

it('starts with a byte order mark', () => {
  expect(formatCsvHeader()).toMatch(/^\ufeffBusiness day,/);
});

it.each(['-15.50', '9999999999999.999999'])('writes the amount %s as an exact number', (total) => {
  expect(exportSale({ total }).Total).toBe(total);
});

it.each([
  '=SUM(A1)',
  '+1 Bakery',
  '-15',
  '@home',
  ' =1',
  'March 2027',
  'June 5',
  'May 5, 2027',
  '5 June',
  '#N/A',
  '#DIV/0!',
])('keeps the name %j as text', (name) => {
  expect(exportSale({}, name).Customer).toBe(`'${name}`);
});

it.each(['Café "Nord", Inc.\nPier 9', '7 Seas', 'Marina', 'June', '#1 Deli'])(
  'leaves the name %j unchanged',
  (name) => {
    expect(exportSale({}, name).Customer).toBe(name);
  },
);

it.each(['000123', '12E3', '2027-01', '1/2', 'MAR-01', '1234567890123456'])(
  'keeps the sale number %s as text',
  (number) => {
    expect(exportSale({ number }).Number).toBe(`'${number}`);
  },
);

it.each(['1001', 'INV/2027/01'])('leaves the sale number %s unchanged', (number) => {
  expect(exportSale({ number }).Number).toBe(number);
});

it.each([
  ['2027-06-02T02:30:00.000Z', '2027-06-01 22:30:00'],
  ['2027-01-02T02:30:00.000Z', '2027-01-01 21:30:00'],
])('writes %s as the local time %s', (createdAt, expected) => {
  expect(exportSale({ createdAt })['Local time']).toBe(expected);
});

it('keeps a formula after a semicolon as text', () => {
  expect(exportSale({}, 'a;=1+1;').Customer).toBe("a;'=1+1;");
});

it('quotes the text of the POS, but no amount', () => {
  const context = { ...DEFAULT_BRANCH, customers: new Map() };

  expect(formatCsvRows([buildSale()], context)).toContain(',"S-1001","Walk-in",Paid,USD,100,');
});

it.each([
  ['108', '8', 'paid', '8'],
  ['108', '8', 'refunded', '0'],
  ['-108', '-8', 'refunded', '-8'],
])('gives total %s, tax %s and status %s the net tax %s', (total, tax, paymentStatus, expected) => {
  expect(exportSale({ total, tax, paymentStatus })['Tax after refunds']).toBe(expected);
});
