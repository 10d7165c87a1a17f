import { getBalanceDue, getExcessPayment } from './salePayment';

it.each([
  ['100', '40', 'partial', '60'],
  ['0.3', '0.1', 'partial', '0.2'],
  ['18.40', '20', 'paid', '0'],
  ['40', '0', 'refunded', '0'],
  ['-15', '0', 'unpaid', '0'],
])(
  'gives total %s, paid %s and status %s the balance due %s',
  (total, paid, paymentStatus, expected) => {
    expect(getBalanceDue({ total, paid, paymentStatus })).toBe(expected);
  },
);

it.each([
  ['18.40', '20', 'paid', { label: 'Change', amount: '1.6' }],
  ['-15', '0', 'unpaid', { label: 'Credit to customer', amount: '15' }],
  ['-15', '-5', 'partial', { label: 'Credit to customer', amount: '10' }],
  ['-15', '5', 'partial', { label: 'Credit to customer', amount: '10' }],
  ['-15', '15', 'paid', null],
  ['-15', '0', 'paid', null],
  ['-15', '0', 'refunded', null],
  ['100', '100', 'paid', null],
])(
  'gives total %s, paid %s and status %s the excess %j',
  (total, paid, paymentStatus, expected) => {
    expect(getExcessPayment({ total, paid, paymentStatus })).toEqual(expected);
  },
);
