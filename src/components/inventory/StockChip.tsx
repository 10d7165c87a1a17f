import type { StockStatus } from '@/domain/stock';

import { StatusChip } from '../StatusChip';

const CHIPS = {
  low: { label: 'Low stock', shortLabel: 'Low', tone: 'warning' },
  out: { label: 'Out of stock', shortLabel: 'Out', tone: 'negative' },
} as const;

export function StockChip({ status, isShort }: { status: StockStatus; isShort?: boolean }) {
  if (status !== 'low' && status !== 'out') return null;
  const { label, shortLabel, tone } = CHIPS[status];
  return <StatusChip label={isShort ? shortLabel : label} aria-label={label} tone={tone} />;
}
