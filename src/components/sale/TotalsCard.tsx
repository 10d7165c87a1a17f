import { StyleSheet, View } from 'react-native';

import { getBalanceDue, getExcessPayment } from '@/domain/salePayment';
import { getNetTotal } from '@/domain/saleTotals';
import { SPACING } from '@/theme/layout';
import { isPositive } from '@contract/decimal';
import type { Sale } from '@contract/documents';
import type { Decimal } from '@contract/fields';

import { Amount } from '../Amount';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { KeyValueRow } from '../KeyValueRow';
import { ProgressBar } from '../ProgressBar';
import { Typography } from '../Typography';

export function TotalsCard({ sale }: { sale: Sale }) {
  const balanceDue = getBalanceDue(sale);
  const excessPayment = getExcessPayment(sale);
  const hasBalanceDue = isPositive(balanceDue);
  return (
    <Card>
      <AmountRow label="Subtotal" amount={sale.subtotal} />
      <AmountRow label="Discount" amount={sale.discount} />
      <AmountRow label="Tax" amount={sale.tax} />
      <AmountRow label="Total" amount={sale.total} isEmphasized />
      <AmountRow label="Paid" amount={sale.paid} />
      {excessPayment && <AmountRow {...excessPayment} />}
      <View style={styles.separator}>
        {hasBalanceDue ? (
          <ProgressBar tone="positive" fraction={Number(sale.paid) / Number(sale.total)} />
        ) : (
          <Divider />
        )}
      </View>
      <KeyValueRow
        isDense
        isEmphasized
        label="Balance due"
        value={
          <Amount value={balanceDue} variant="heading" tone={hasBalanceDue ? 'warning' : 'text'} />
        }
      />
      {getNetTotal(sale) !== sale.total && (
        <Typography variant="label" tone="textMuted">
          This sale was refunded, so it adds nothing to the day’s total.
        </Typography>
      )}
    </Card>
  );
}

interface AmountRowProps {
  label: string;
  amount: Decimal;
  isEmphasized?: boolean;
}

function AmountRow({ amount, ...rowProps }: AmountRowProps) {
  const weight = rowProps.isEmphasized ? 'semibold' : 'medium';
  return <KeyValueRow {...rowProps} isDense value={<Amount value={amount} weight={weight} />} />;
}

const styles = StyleSheet.create({ separator: { paddingVertical: SPACING.sm } });
