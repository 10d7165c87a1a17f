import { getFittedFontSize } from './textFit';

test('text that fits keeps the maximum font size', () => {
  expect(getFittedFontSize('$4,286.50', 358, 44)).toBe(44);
});

test('a 13-digit amount shrinks to a readable size at 320 dp', () => {
  expect(getFittedFontSize('KWD 1,234,567,890.500', 288, 88)).toBe(22);
});

test('a full-width glyph gets at least one em', () => {
  expect(getFittedFontSize('中野店舗', 80, 44)).toBeLessThanOrEqual(20);
});

test('the font size stays positive at width 0, as Android requires', () => {
  expect(getFittedFontSize('$1.00', 0, 44)).toBe(1);
});
