import { StyleSheet, View } from 'react-native';

import { formatRecordDate } from '@/domain/dateFormat';
import { PAYMENT_COLUMNS, type PartyKind } from '@/domain/ledger';
import { formatMoney } from '@/domain/numberFormat';
import { SPACING } from '@/theme/layout';
import { isZero } from '@contract/decimal';
import type { LedgerEntry } from '@contract/documents';
import type { IsoDate } from '@contract/fields';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { SplitRow } from '../SplitRow';
import { TextSlot } from '../TextSlot';
import { Typography } from '../Typography';
import { AMOUNT_COLUMNS, AMOUNT_VARIANT, COLUMN_GAP, type ColumnWidths } from './ledgerColumns';

/** A ledger entry, or the opening balance, which has no `businessDate`. */
export interface LedgerItem extends Pick<
  LedgerEntry,
  'id' | 'memo' | 'debit' | 'credit' | 'runningBalance'
> {
  businessDate?: IsoDate;
}

interface LedgerRowProps {
  item: LedgerItem;
  kind: PartyKind;
  widths: ColumnWidths;
  today: IsoDate;
}

export function LedgerRow({ item, kind, widths, today }: LedgerRowProps) {
  const format = useMoneyFormat();
  const memo = item.memo.trim() || 'Entry';
  const date = item.businessDate && formatRecordDate(item.businessDate, today, 'D MMM');
  const MemoLayout = widths ? View : SplitRow;
  const filledColumns = AMOUNT_COLUMNS.filter(
    ({ field }) => field === 'runningBalance' || !isZero(item[field]),
  );
  const amountLabels = filledColumns.map(
    ({ field, label }) => `${label} ${formatMoney(item[field], format)}`,
  );

  function renderCell(column: (typeof AMOUNT_COLUMNS)[number]) {
    const { field, label } = column;
    const amount = filledColumns.includes(column) && (
      <Amount
        value={item[field]}
        variant={AMOUNT_VARIANT}
        weight={field === 'runningBalance' ? 'semibold' : 'regular'}
        tone={field === PAYMENT_COLUMNS[kind] ? 'positive' : 'text'}
        align="right"
      />
    );
    if (widths)
      return (
        <View key={field} style={{ width: widths[field] }}>
          {amount}
        </View>
      );
    if (!amount) return null;
    return (
      <SplitRow key={field}>
        <Typography variant="label" tone="textMuted">
          {label}
        </Typography>
        {amount}
      </SplitRow>
    );
  }

  return (
    <View
      accessible
      aria-label={[memo, date, ...amountLabels].filter(Boolean).join(', ')}
      style={[styles.row, widths && styles.columns]}
    >
      <MemoLayout style={widths && styles.memoColumn}>
        <Typography weight="medium" style={styles.memo}>
          {memo}
        </Typography>
        <TextSlot variant="label" tone="textMuted">
          {date}
        </TextSlot>
      </MemoLayout>
      {AMOUNT_COLUMNS.map(renderCell)}
    </View>
  );
}

/** Hidden from screen readers, because each row's label names its amounts. */
export function LedgerHeaderRow({ widths }: { widths: ColumnWidths }) {
  return (
    <View aria-hidden style={[styles.row, styles.columns]}>
      <Typography variant="overline" tone="textMuted" style={styles.memoColumn}>
        {widths ? 'Entry' : 'Entries'}
      </Typography>
      {widths &&
        AMOUNT_COLUMNS.map(({ field, label }) => (
          <Typography
            key={field}
            variant="overline"
            tone="textMuted"
            align="right"
            style={{ width: widths[field] }}
          >
            {label}
          </Typography>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11, rowGap: SPACING.xs, columnGap: COLUMN_GAP },
  columns: { flexDirection: 'row', alignItems: 'center' },
  memoColumn: { flex: 1 },
  memo: { maxWidth: '100%' },
});
