import { router } from 'expo-router';

import { ledgerQuery } from '@/queries/ledger';
import { useCacheQuery } from '@/stores/useCacheQuery';

import { EmptyState } from '../EmptyState';
import { StackScreen } from '../navigation/StackScreen';
import { SkeletonList } from '../SkeletonList';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { LedgerList } from './LedgerList';
import { ShareLedgerButton } from './ShareLedgerButton';

const openDues = () => router.dismissTo('/accounts?view=customers');

export function LedgerScreen({ partyId }: { partyId: string }) {
  const result = useCacheQuery(ledgerQuery, { partyId });

  if (result.status === 'ready' && result.data) {
    const ledgerProps = { ledger: result.data, isComplete: result.isComplete };
    return (
      <StackScreen content="list" action={<ShareLedgerButton {...ledgerProps} />}>
        <LedgerList {...ledgerProps} />
      </StackScreen>
    );
  }
  return (
    <StackScreen content="list">
      <SyncedScrollContent collections={['parties']}>
        <ConnectionBanner />
        {result.status === 'ready' ? (
          <EmptyState
            icon="people-outline"
            title="Account not found"
            message="This customer or supplier was deleted on the desktop, or has not synced to this phone yet."
            action={{ label: 'Open Dues', onPress: openDues }}
          />
        ) : (
          <QueryFallback result={result} skeleton={<SkeletonList label="Loading the ledger" />} />
        )}
      </SyncedScrollContent>
    </StackScreen>
  );
}
