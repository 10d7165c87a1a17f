import type { Ledger } from '@/domain/ledger';
import { formatMoney, type MoneyFormat } from '@/domain/numberFormat';
import { TEXT_VARIANTS } from '@/theme/typography';
import type { Decimal } from '@contract/fields';

import { estimateEmWidth } from '../textFit';

export const AMOUNT_COLUMNS = [
  { field: 'debit', label: 'Debit' },
  { field: 'credit', label: 'Credit' },
  { field: 'runningBalance', label: 'Balance' },
] as const;

export const AMOUNT_VARIANT = 'callout';
export const COLUMN_GAP = 6;
/** Separates adjacent amounts further when the row has room. */
const MAX_COLUMN_PADDING = 8;
/** Fits the longest column label. */
const MIN_AMOUNT_WIDTH = 62;
/** Fits a memo such as "INV-20417" on one line. */
const MIN_MEMO_WIDTH = 80;
/** Keeps long amounts on a tablet from squeezing the memo. */
const MIN_MEMO_FRACTION = 0.24;

type AmountField = (typeof AMOUNT_COLUMNS)[number]['field'];
/** Null when the columns do not fit, so that each row stacks. */
export type ColumnWidths = Record<AmountField, number> | null;

/** Formats only the extremes of `values`, because one of them is the longest text. */
function estimateColumnWidth(values: Decimal[], format: MoneyFormat): number {
  const min = values.reduce((left, right) => (Number(right) < Number(left) ? right : left), '0');
  const max = values.reduce((left, right) => (Number(right) > Number(left) ? right : left), '0');
  const emWidths = [min, max].map((value) => estimateEmWidth(formatMoney(value, format)));
  return Math.max(MIN_AMOUNT_WIDTH, Math.max(...emWidths) * TEXT_VARIANTS[AMOUNT_VARIANT].fontSize);
}

export function getColumnWidths(
  { entries, openingBalance }: Pick<Ledger, 'entries' | 'openingBalance'>,
  format: MoneyFormat,
  { rowWidth, fontScale }: { rowWidth: number; fontScale: number },
): ColumnWidths {
  const getWidth = (values: Decimal[]) =>
    Math.ceil(estimateColumnWidth(values, format) * fontScale);
  const widths = {
    debit: getWidth(entries.map((entry) => entry.debit)),
    credit: getWidth(entries.map((entry) => entry.credit)),
    runningBalance: getWidth(entries.map((entry) => entry.runningBalance).concat(openingBalance)),
  };
  const usedWidth = Object.values(widths).reduce((sum, width) => sum + width + COLUMN_GAP, 0);
  const minMemoWidth = Math.max(MIN_MEMO_WIDTH * fontScale, MIN_MEMO_FRACTION * rowWidth);
  const freeWidth = rowWidth - usedWidth - minMemoWidth;
  if (freeWidth < 0) return null;
  const padding = Math.min(MAX_COLUMN_PADDING, Math.floor(freeWidth / AMOUNT_COLUMNS.length));
  return {
    ...widths,
    credit: widths.credit + padding,
    runningBalance: widths.runningBalance + padding,
  };
}
