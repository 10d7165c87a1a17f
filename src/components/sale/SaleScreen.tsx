import type { PropsWithChildren } from 'react';

import { saleDetailQuery } from '@/queries/saleDetail';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { useSharing } from '@/stores/useSharing';
import type { Sale } from '@contract/documents';
import type { IsoDate } from '@contract/fields';

import { IconButton } from '../IconButton';
import { StackScreen } from '../navigation/StackScreen';
import { SkeletonList } from '../SkeletonList';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { MissingSaleState } from './MissingSaleState';
import { SaleContent } from './SaleContent';

export function SaleScreen({ id, date }: { id: string; date?: IsoDate }) {
  const result = useCacheQuery(saleDetailQuery, { id, date });

  if (result.status !== 'ready') {
    return (
      <FallbackScreen>
        <QueryFallback result={result} skeleton={<SkeletonList label="Loading sale" />} />
      </FallbackScreen>
    );
  }
  const { data } = result;
  if (!data.sale) {
    return (
      <FallbackScreen>
        <MissingSaleState isAwaitingSync={data.isAwaitingSync} />
      </FallbackScreen>
    );
  }
  return (
    <StackScreen content="list" action={<ShareReceiptButton sale={data.sale} />}>
      <SaleContent {...data} />
    </StackScreen>
  );
}

function FallbackScreen({ children }: PropsWithChildren) {
  return (
    <StackScreen content="list">
      <SyncedScrollContent collections={['sales']}>
        <ConnectionBanner />
        {children}
      </SyncedScrollContent>
    </StackScreen>
  );
}

function ShareReceiptButton({ sale }: { sale: Sale }) {
  const { shareFile } = useSharing();
  const hasReceipt = sale.receiptText.trim() !== '';
  return (
    <IconButton
      icon="share-outline"
      label={hasReceipt ? 'Share receipt' : 'Share receipt: this sale has no receipt'}
      isDisabled={!hasReceipt}
      onPress={() => shareFile(`Receipt ${sale.number}`, 'txt', [sale.receiptText])}
    />
  );
}
