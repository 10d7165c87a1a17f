import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DuesSections } from '@/domain/dues';
import type { PartyKind } from '@/domain/ledger';
import { formatQuantity, isDisplayedAsEqual } from '@/domain/numberFormat';
import { snapshotQuery } from '@/queries/dashboard';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { KeyValueRow } from '../KeyValueRow';
import { ListCard } from '../ListCard';
import { Typography } from '../Typography';

const TITLES = { customer: 'Customers owe you', supplier: 'You owe suppliers' };

interface DuesSummaryProps {
  kind: PartyKind;
  sections: DuesSections;
  ageingBar: ReactNode;
}

/** Shows the total that is owed, and the figure of the Dashboard card that opens this view. */
export function DuesSummary({ kind, sections: { owed, credit }, ageingBar }: DuesSummaryProps) {
  const format = useMoneyFormat();
  const result = useCacheQuery(snapshotQuery, undefined);
  const snapshot = result.status === 'ready' ? result.data : null;
  const hasDifferentTotal =
    snapshot &&
    kind === 'customer' &&
    !isDisplayedAsEqual(snapshot.customerDuesTotal, owed.total, format);

  return (
    <ListCard>
      <View style={styles.total}>
        <View accessible>
          <Typography variant="overline" tone="textMuted">
            {hasDifferentTotal ? 'Listed customers owe you' : TITLES[kind]}
          </Typography>
          <Amount variant="title" value={owed.total} />
        </View>
        {hasDifferentTotal && (
          <KeyValueRow
            isDense
            label="Total on the Dashboard"
            value={<Amount value={snapshot.customerDuesTotal} />}
          />
        )}
        {snapshot && kind === 'supplier' && (
          <KeyValueRow
            isDense
            label="Pending purchase orders"
            value={formatQuantity(snapshot.pendingPoCount, format.locale)}
          />
        )}
        {owed.items.length > 0 && ageingBar}
      </View>
      {credit.items.length > 0 && (
        <KeyValueRow label="Credit, not deducted" value={<Amount value={credit.total} />} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ total: { gap: SPACING.sm, paddingVertical: 14 } });
