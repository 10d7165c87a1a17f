import { StyleSheet, View } from 'react-native';

import { balancesQuery } from '@/queries/accounts';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { UnpublishedState } from '../sync/UnpublishedState';
import { SkeletonList } from '../SkeletonList';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { Typography } from '../Typography';
import { AccountSection } from './AccountSection';
import { CashFlowCard } from './CashFlowCard';
import { ExpensesLine } from './ExpensesLine';

export function BalancesView() {
  return (
    <SyncedScrollContent collections={['accounts', 'cashflow']}>
      <BalancesContent />
    </SyncedScrollContent>
  );
}

function BalancesContent() {
  const result = useCacheQuery(balancesQuery, undefined);
  if (result.status !== 'ready')
    return <QueryFallback result={result} skeleton={<SkeletonList label="Loading balances" />} />;

  const { accounts, total } = result.data;
  const hasAccounts = accounts.length > 0;
  return (
    <>
      <View style={styles.summary}>
        {hasAccounts && result.isComplete && (
          <View accessible>
            <Typography variant="overline" tone="textMuted">
              Cash and bank
            </Typography>
            <Amount variant="display" value={total} />
          </View>
        )}
        <ExpensesLine />
      </View>
      <CashFlowCard />
      <AccountSection kind="register" accounts={accounts} />
      <AccountSection kind="bank" accounts={accounts} />
      {!hasAccounts && (
        <UnpublishedState title="No accounts yet" subject="any registers or bank accounts" />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm, paddingTop: SPACING.xs } });
