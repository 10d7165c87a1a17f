import {
  formatAxisValue,
  getNearestIndex,
  getYDomain,
  selectAxisLabels,
  summarizeSeries,
} from './chartData';

test.each([
  [0, 'en-US', '0'],
  [500, 'en-US', '500'],
  [-3000, 'en-US', '−3K'],
  [1_200_000, 'en-US', '1.2M'],
  [2_500_000_000, 'de-DE', '2,5B'],
])('the tick %s in %s is %s', (value, locale, expected) => {
  expect(formatAxisValue(value, locale)).toBe(expected);
});

test.each([
  [0.3, 'point', 1],
  [0.3, 'band', 0],
  [-0.5, 'point', 0],
  [1, 'band', 2],
])('the fraction %s of a three-value %s scale has index %s', (fraction, scale, expected) => {
  expect(getNearestIndex(fraction, 3, scale)).toBe(expected);
});

test.each([
  [[0, -25, 0], -30, 10],
  [[0, 0], 0, 3],
  [[40, 90], 0, 100],
  [[6400], 0, 8000],
  [[1210], 0, 1500],
])('the y domain of %j is %s to %s', (values, min, max) => {
  expect(getYDomain(values)).toMatchObject({ min, max });
});

test.each([
  [200, ['Mon', 'Tue', 'Wed', 'Thu']],
  [60, ['Mon', '', '', 'Thu']],
])('an x axis of width %s has the labels %j', (plotWidth, expected) => {
  expect(selectAxisLabels(['Mon', 'Tue', 'Wed', 'Thu'], plotWidth)).toEqual(expected);
});

test('the summary of a series without values says so', () => {
  const format = { locale: 'en-US', currency: 'USD' };
  expect(summarizeSeries({ label: 'Today', values: [null] }, ['08:00'], format)).toBe(
    'Today: no data.',
  );
});
