import { buildFileName } from './fileName';

it.each([
  ['Receipt INV/2027/01', 'Receipt-INV-2027-01.txt'],
  ['Statement ../../Café "Nord": 50%?', 'Statement-Café-Nord-50.txt'],
  ['Statement Acme [Wholesale]', 'Statement-Acme-Wholesale.txt'],
  ['Statement 中野商店', 'Statement-中野商店.txt'],
])('names the file for %j', (title, expected) => {
  expect(buildFileName(title, 'txt')).toBe(expected);
});

it('fits a long title in 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('🍎'.repeat(200), 'txt'))).toBeLessThanOrEqual(255);
});
