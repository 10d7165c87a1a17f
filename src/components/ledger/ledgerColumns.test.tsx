import { getColumnWidths } from './ledgerColumns';

const getWidths = (entries, rowWidth, fontScale) =>
  getColumnWidths(
    { entries, openingBalance: '0' },
    { locale: 'en-US', currency: 'USD' },
    { rowWidth, fontScale },
  );
const ENTRY = { debit: '650', credit: '420', runningBalance: '1150' };

describe('getColumnWidths', () => {
  it('keeps columns for ordinary amounts on a 390 dp phone', () => {
    expect(getWidths([ENTRY], 324, 1)).not.toBeNull();
  });

  it.each([
    ['a 320 dp phone', [ENTRY], 254, 1],
    ['large text', [ENTRY], 324, 2],
    ['one large amount', [ENTRY, { ...ENTRY, runningBalance: '-1234567890.5' }], 324, 1],
  ])('stacks the rows for %s', (_name, entries, rowWidth, fontScale) => {
    expect(getWidths(entries, rowWidth, fontScale)).toBeNull();
  });
});
