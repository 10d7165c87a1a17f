import { StyleSheet } from 'react-native';

import { saleListQuery } from '@/queries/saleList';
import { GUTTER, SPACING } from '@/theme/layout';

import { HeaderBar } from '../HeaderBar';
import { Screen } from '../Screen';
import { SkeletonList } from '../SkeletonList';
import { CollectionNotice } from '../sync/CollectionNotice';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { DashboardSalesLine } from './DashboardSalesLine';
import { NoSalesState } from './NoSalesState';
import { SaleList } from './SaleList';
import { SalesToolbar } from './SalesToolbar';
import { useSaleFilter } from './useSaleFilter';
import { useSaleList } from './useSaleList';

export function SalesScreen() {
  const controls = useSaleFilter();
  const { result, markDateViewed } = useSaleList(controls.filter);
  const isReady = result.status === 'ready';

  return (
    <Screen edges={[]}>
      <HeaderBar style={styles.header}>
        <CollectionNotice collections={saleListQuery.collections} />
        {result.status !== 'noCache' && <SalesToolbar controls={controls} result={result} />}
        {isReady && <DashboardSalesLine data={result.data} />}
      </HeaderBar>
      {isReady && (result.data.days.length > 0 || result.data.hasOlderDays) ? (
        <SaleList data={result.data} hasTotals={result.isComplete} onDateViewed={markDateViewed} />
      ) : (
        <SyncedScrollContent collections={[]}>
          {isReady ? (
            <NoSalesState
              {...controls}
              filter={result.data.filter}
              isComplete={result.isComplete}
            />
          ) : (
            <QueryFallback result={result} skeleton={<SkeletonList label="Loading sales" />} />
          )}
        </SyncedScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingHorizontal: GUTTER } });
