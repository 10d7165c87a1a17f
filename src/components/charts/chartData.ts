import { formatMoney, formatQuantity, type MoneyFormat } from '@/domain/numberFormat';
import type { Tone } from '@/theme/colors';
import { compareDecimals } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

export interface LegendItem {
  label: string;
  tone: Tone;
}

export interface ChartSeries extends LegendItem {
  /** One amount per x label. A shorter array ends the series early, and null leaves a gap. */
  values: readonly (Decimal | null)[];
}

/** The library's line chart has no option for it. */
export const Y_TICK_COUNT = 4;
const AXIS_GLYPH_WIDTH = 6;
const AXIS_LABEL_GAP = 8;
/** Gives an all-zero chart integer ticks. */
const ALL_ZERO_MAX = 3;

const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'K' },
];

/** Formats a tick as "6K" or "1.2M". Hermes on iOS lacks the compact notation of Intl. */
export function formatAxisValue(value: number, locale: string): string {
  const unit = COMPACT_UNITS.find(({ divisor }) => Math.abs(value) >= divisor);
  return unit
    ? formatQuantity(value / unit.divisor, locale) + unit.suffix
    : formatQuantity(value, locale);
}

/** Returns the library's distance between ticks over `span`: 1, 2 or 5 times a power of ten. */
function getTickStep(span: number): number {
  const rawStep = span / Y_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(rawStep));
  const ratio = rawStep / magnitude;
  if (ratio >= Math.sqrt(50)) return 10 * magnitude;
  if (ratio >= Math.sqrt(10)) return 5 * magnitude;
  return ratio >= Math.sqrt(2) ? 2 * magnitude : magnitude;
}

/** The library's `nice` option rounds to a finer step than its ticks, so it can end between two. */
function expandToTicks(min: number, max: number): { min: number; max: number } {
  const step = getTickStep(max - min);
  const domain = { min: Math.floor(min / step) * step, max: Math.ceil(max / step) * step };
  const hasLargerStep = getTickStep(domain.max - domain.min) > step;
  return hasLargerStep ? expandToTicks(domain.min, domain.max) : domain;
}

/**
 * Returns a y domain that includes 0 and ends on a tick above it. Otherwise the library centers an
 * all-zero series between -1 and 1, and fills a negative area from the bottom edge.
 */
export function getYDomain(values: readonly number[]) {
  const min = Math.min(0, ...values);
  return expandToTicks(min, Math.max(0, ...values) || -min / 10 || ALL_ZERO_MAX);
}

/** Blanks the `labels` that do not fit `plotWidth`, and always keeps the first and the last. */
export function selectAxisLabels(labels: readonly string[], plotWidth: number): string[] {
  const lastIndex = labels.length - 1;
  const labelWidth = Math.max(...labels.map(({ length }) => length)) * AXIS_GLYPH_WIDTH;
  // The last label ends at its point, and the others are centered on theirs.
  const minDistance = 1.5 * labelWidth + AXIS_LABEL_GAP;
  const minStep = Math.max(1, Math.ceil((minDistance * lastIndex) / plotWidth));
  const intervalCount = Math.max(1, Math.floor(lastIndex / minStep));
  const indices = Array.from({ length: intervalCount + 1 }, (_value, index) =>
    Math.round((index * lastIndex) / intervalCount),
  );
  return labels.map((label, index) => (indices.includes(index) ? label : ''));
}

/** Returns the sentence that a screen reader gets in place of the plotted `series`. */
export function summarizeSeries(
  series: ChartSeries,
  labels: readonly string[],
  format: MoneyFormat,
): string {
  const points = series.values.flatMap((value, index) => (value === null ? [] : { value, index }));
  const sortedPoints = [...points].sort((left, right) => compareDecimals(left.value, right.value));
  const keyPoints = {
    latest: points.at(-1),
    highest: sortedPoints.at(-1),
    lowest: sortedPoints[0],
  };
  const phrases = Object.entries(keyPoints).flatMap(([name, point]) =>
    point ? `${name} ${formatMoney(point.value, format)} (${labels[point.index]})` : [],
  );
  return `${series.label}: ${phrases.join(', ') || 'no data'}.`;
}

/** A point scale has a point on each edge of the plot. A band scale divides it into columns. */
export type XScale = 'point' | 'band';

/** Returns the index of the point nearest to `fraction`, a share of the plot's width. */
export function getNearestIndex(fraction: number, pointCount: number, scale: XScale): number {
  const index =
    scale === 'band' ? Math.floor(fraction * pointCount) : Math.round(fraction * (pointCount - 1));
  return Math.max(0, Math.min(pointCount - 1, index));
}
