import Big from 'big.js';
import fc from 'fast-check';

import { addDays } from '@contract/businessDate';
import { isNegative, sumDecimals } from '@contract/decimal';

import { allocateBalance, formatAge, sumByAge } from './ageing';

const TODAY = '2027-03-31';
const createEntry = (dayCount, debit, credit = '0') => ({
  businessDate: addDays(TODAY, -dayCount),
  debit,
  credit,
});
const getBuckets = (kind, balance, entries) =>
  Object.values(sumByAge(allocateBalance({ kind, balance }, entries), TODAY));

describe('ageing', () => {
  it('allocates the balance to the newest charges first', () => {
    const entries = [
      createEntry(0, '0', '450'),
      createEntry(5, '100'),
      createEntry(40, '200'),
      createEntry(70, '500'),
    ];
    expect(getBuckets('customer', '350', entries)).toEqual(['100', '200', '50']);
  });

  it('counts what the entries do not cover as older', () => {
    expect(getBuckets('customer', '300', [createEntry(1, '120')])).toEqual(['120', '0', '180']);
  });

  it("takes a supplier's credits as its charges", () => {
    const entries = [createEntry(1, '40'), createEntry(45, '0', '100')];
    expect(getBuckets('supplier', '60', entries)).toEqual(['0', '60', '0']);
  });

  it('skips a sale that its own entry pays', () => {
    const entries = [createEntry(0, '80', '80'), createEntry(65, '80')];
    expect(getBuckets('customer', '80', entries)).toEqual(['0', '0', '80']);
  });

  it('ends the buckets on days 30 and 60', () => {
    const entries = [
      createEntry(30, '1'),
      createEntry(31, '2'),
      createEntry(60, '4'),
      createEntry(61, '8'),
    ];
    expect(getBuckets('customer', '15', entries)).toEqual(['1', '6', '8']);
  });

  it('divides any amount owed into non-negative buckets with that sum', () => {
    const decimal = fc.integer().map((units) => new Big(units).div(1e6).toFixed());
    const entry = fc
      .tuple(fc.integer({ min: -5, max: 90 }), decimal, decimal)
      .map((fields) => createEntry(...fields));
    fc.assert(
      fc.property(
        fc.constantFrom('customer', 'supplier'),
        decimal,
        fc.array(entry),
        (kind, balance, entries) => {
          const buckets = getBuckets(kind, balance, entries);
          expect(sumDecimals(buckets)).toBe(isNegative(balance) ? '0' : balance);
          expect(buckets.filter(isNegative)).toEqual([]);
        },
      ),
    );
  });
});

describe('formatAge', () => {
  it.each([
    [TODAY, 'today'],
    ['2027-03-30', '1 day'],
    ['2027-02-15', '44 days'],
    ['2027-04-02', 'dated 2 Apr 2027'],
    [null, 'opening balance'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(formatAge({ date, amount: '1' }, TODAY, 'en-US')).toBe(expected);
  });
});
