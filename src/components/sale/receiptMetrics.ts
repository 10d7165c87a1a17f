import { SPACING } from '@/theme/layout';

/** The advance of every JetBrains Mono glyph. */
export const COLUMN_WIDTH_EM = 0.6;

const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 13;
/** Wider than any printer. A longer line wraps. */
const MAX_COLUMN_COUNT = 160;
const TOTAL_PADDING = 2 * SPACING.lg;

export type ReceiptMetrics = ReturnType<typeof getReceiptMetrics>;

/** Shrinks the font until the columns fit `availableWidth`. Below its minimum, the paper widens. */
export function getReceiptMetrics(columnCount: number, availableWidth: number, fontScale: number) {
  const widthEm = Math.min(columnCount, MAX_COLUMN_COUNT) * COLUMN_WIDTH_EM;
  const fittedSize = Math.floor((availableWidth - TOTAL_PADDING) / widthEm);
  const fontSize = Math.max(
    MIN_FONT_SIZE * fontScale,
    Math.min(MAX_FONT_SIZE * fontScale, fittedSize),
  );
  const textWidth = widthEm * fontSize;
  const paperWidth = Math.max(availableWidth, textWidth + TOTAL_PADDING);
  return { fontSize, paperWidth, paddingLeft: (paperWidth - textWidth) / 2 };
}
