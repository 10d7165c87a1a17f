import Big from 'big.js';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '@/domain/numberFormat';
import type { Decimal } from '@contract/fields';

import { useMoneyFormat } from './FormatProvider';
import { StatusChip } from './StatusChip';
import { TextSlot } from './TextSlot';

interface ChangeChipProps {
  /** Null when there is no baseline to compare with. */
  percent: Decimal | null;
  /** Names the baseline, as in "vs previous". */
  caption?: string;
}

function describeChange(percent: Decimal | null, locale: string) {
  if (percent === null)
    return { label: '—', tone: 'textMuted', 'aria-label': 'No comparison' } as const;
  // The direction follows the displayed digits, so that 0.04 is a neutral "0.0%".
  const rounded = new Big(percent).round(1);
  const text = formatPercent(rounded.abs().toFixed(), locale);
  if (rounded.eq(0)) return { label: text, tone: 'textMuted', 'aria-label': 'No change' } as const;
  return rounded.gt(0)
    ? ({ label: `↑ ${text}`, tone: 'positive', 'aria-label': `Up ${text}` } as const)
    : ({ label: `↓ ${text}`, tone: 'negative', 'aria-label': `Down ${text}` } as const);
}

export function ChangeChip({ percent, caption }: ChangeChipProps) {
  const { locale } = useMoneyFormat();
  return (
    <View style={styles.row}>
      <StatusChip {...describeChange(percent, locale)} />
      <TextSlot variant="label" tone="textMuted">
        {caption}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
    rowGap: 2,
    paddingVertical: 2,
  },
});
