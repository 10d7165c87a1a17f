import { getChangePercent } from './percent';

it.each([
  ['150', '100', 50],
  ['75', '100', -25],
  ['480', '-755.90', 163.5],
  ['-200', '-100', -100],
])('changes to %s from %s by %d%%', (current, previous, expected) => {
  expect(Number(getChangePercent(current, previous))).toBeCloseTo(expected, 1);
});

it('has no change from a previous value of 0', () => {
  expect(getChangePercent('480', '0.00')).toBeNull();
});
