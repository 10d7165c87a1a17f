import { layOutReceipt } from './saleReceipt';

it('splits at every kind of line ending', () => {
  expect(layOutReceipt('a\r\n\r\nb\rc\nd').lines).toEqual(['a', '', 'b', 'c', 'd']);
});

it('expands a tab to the next multiple of eight columns', () => {
  expect(layOutReceipt('Tea\t2\nCoffee\t3').lines).toEqual(['Tea     2', 'Coffee  3']);
});

it('drops outer blank lines and keeps the indentation of the first line', () => {
  expect(layOutReceipt('\r\n   SHOP  \n\n\f').lines).toEqual(['   SHOP']);
});

it('counts two columns for each wide character', () => {
  expect(layOutReceipt('合計 1500').columnCount).toBe(9);
});

it('has no lines for a blank receipt', () => {
  expect(layOutReceipt(' \r\n')).toEqual({ lines: [], columnCount: 0 });
});
