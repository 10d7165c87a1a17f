import {
  formatCount,
  formatMoney,
  formatPercent,
  formatQuantity,
  formatUnitPrice,
  isDisplayedAsNegative,
} from './numberFormat';

const usd = { locale: 'en-US', currency: 'USD' };

describe('formatMoney', () => {
  it.each([
    ['1.235', 'KWD', 'en-US', 'KWD\u00a01.235'],
    ['1500', 'JPY', 'en-US', '¥1,500'],
    ['1123000', 'INR', 'en-IN', '₹11,23,000.00'],
    ['1234.5', 'EUR', 'de-DE', '1.234,50\u00a0€'],
    ['9999999999999.99', 'USD', 'en-US', '$9,999,999,999,999.99'],
    ['-123456789012345678.9', 'USD', 'en-US', '−$123,456,789,012,345,678.90'],
    ['9999999999999.999', 'KWD', 'de-DE', '9.999.999.999.999,999\u00a0KWD'],
  ])('formats %s %s for %s', (value, currency, locale, expected) => {
    expect(formatMoney(value, { locale, currency })).toBe(expected);
  });

  it('rounds a half that a double would round down', () => {
    expect(formatMoney('1.005', usd)).toBe('$1.01');
  });

  it('uses a minus sign for a negative amount', () => {
    expect(formatMoney('-18.9', usd)).toBe('−$18.90');
  });

  it('shows no sign on an amount that rounds to zero', () => {
    expect(formatMoney('-0.001', usd)).toBe('$0.00');
  });
});

it.each([
  ['-0.001', false],
  ['-0.005', true],
  ['3', false],
])('reports whether %s is displayed as negative: %s', (value, expected) => {
  expect(isDisplayedAsNegative(value, usd)).toBe(expected);
});

it('keeps every digit of a unit price', () => {
  expect(formatUnitPrice('3.459', usd)).toBe('$3.459');
});

it('drops the trailing zeros of a quantity', () => {
  expect(formatQuantity('1250.500', 'en-US')).toBe('1,250.5');
});

it.each([
  [1, '1 sale'],
  [1068, '1,068 sales'],
])('formats the count %d', (count, expected) => {
  expect(formatCount(count, 'sale', 'en-US')).toBe(expected);
});

it('formats a percentage with one fraction digit', () => {
  expect(formatPercent('12', 'en-US')).toBe('12.0%');
});
