import { snapshotQuery } from '@/queries/dashboard';
import { useCacheQuery } from '@/stores/useCacheQuery';

import { Screen } from '../Screen';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { DashboardContent } from './DashboardContent';
import { DashboardSkeleton } from './DashboardSkeleton';
import { UnpublishedState } from '../sync/UnpublishedState';

export function DashboardScreen() {
  const result = useCacheQuery(snapshotQuery, undefined);
  return (
    <Screen edges={[]}>
      <SyncedScrollContent collections={['snapshot', 'sales']}>
        {result.status !== 'ready' ? (
          <QueryFallback result={result} skeleton={<DashboardSkeleton />} />
        ) : result.data ? (
          <DashboardContent snapshot={result.data} />
        ) : (
          <UnpublishedState title="No daily figures yet" subject="the day’s summary" />
        )}
      </SyncedScrollContent>
    </Screen>
  );
}
