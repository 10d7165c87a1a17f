import { formatByteSize } from './byteSize';

it.each([
  [1, 'en-US', '1 kB'],
  [999_000, 'en-US', '999 kB'],
  [999_001, 'en-US', '1 MB'],
  [14_230_000, 'de-DE', '14,2 MB'],
])('formats %d bytes in %s as %s', (byteCount, locale, expected) => {
  expect(formatByteSize(byteCount, locale)).toBe(expected);
});
