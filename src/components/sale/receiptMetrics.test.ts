import { getReceiptMetrics } from './receiptMetrics';

it.each([
  [32, 1, { fontSize: 13, paperWidth: 358 }],
  [48, 1, { fontSize: 11, paperWidth: 358 }],
  [80, 1, { fontSize: 10, paperWidth: 512 }],
  [32, 2, { fontSize: 20, paperWidth: 416 }],
])('keeps %i columns on one line at font scale %i', (columnCount, fontScale, expected) => {
  expect(getReceiptMetrics(columnCount, 358, fontScale)).toMatchObject(expected);
});
