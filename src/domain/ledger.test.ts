import { buildLedger } from './ledger';

const DEFAULT_ENTRY = {
  partyId: 'party-1',
  date: '2027-03-02T12:00:00.000Z',
  debit: '0',
  credit: '0',
  runningBalance: '0',
};

const createLedger = (kind, balance, entries) =>
  buildLedger(
    { id: 'party-1', name: 'Corner Cafe', updatedAt: DEFAULT_ENTRY.date, kind, balance },
    entries.map((fields) => ({ ...DEFAULT_ENTRY, ...fields })),
  );

describe('buildLedger', () => {
  it('orders entries by date, then by sortKey, newest first', () => {
    const { entries } = createLedger('customer', '0', [
      { id: 'sale', sortKey: 'a' },
      { id: 'backdated', sortKey: 'c', date: '2027-03-01T12:00:00.000Z' },
      { id: 'payment', sortKey: 'b' },
    ]);
    expect(entries.map(({ id }) => id)).toEqual(['payment', 'sale', 'backdated']);
  });

  it("leaves out other parties' entries", () => {
    expect(createLedger('customer', '0', [{ partyId: 'party-2' }]).entries).toEqual([]);
  });

  it.each([
    ['customer', '500'],
    ['supplier', '100'],
  ])('opens a %s at %s before a credit of 200 that leaves 300', (kind, expected) => {
    const ledger = createLedger(kind, '300', [{ credit: '200', runningBalance: '300' }]);
    expect(ledger).toMatchObject({ openingBalance: expected, closingBalance: '300' });
  });

  it("opens at the party's balance when no entry is cached", () => {
    expect(createLedger('supplier', '75', []).openingBalance).toBe('75');
  });
});
