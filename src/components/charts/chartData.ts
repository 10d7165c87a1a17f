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

/**
 * Returns a y domain that includes 0 and ends above it. Otherwise the library centers an all-zero
 * series between -1 and 1, and fills a negative area from the bottom edge instead of the axis.
 */
export function getYDomain(values: readonly number[]) {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values) || -min / 10 || ALL_ZERO_MAX;
  return { min, max, nice: true };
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
