import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { productQuery } from '@/queries/product';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { EmptyState } from '../EmptyState';
import { StackScreen } from '../navigation/StackScreen';
import { Skeleton } from '../Skeleton';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { ProductDetails } from './ProductDetails';

export function ProductScreen({ id }: { id: string }) {
  return (
    <StackScreen content="list">
      <SyncedScrollContent collections={productQuery.collections}>
        <ConnectionBanner />
        {/* The key discards the previous product when a link changes `id`. */}
        <ProductContent key={id} id={id} />
      </SyncedScrollContent>
    </StackScreen>
  );
}

function ProductContent({ id }: { id: string }) {
  const result = useCacheQuery(productQuery, { id });
  if (result.status !== 'ready')
    return <QueryFallback result={result} skeleton={<ProductSkeleton />} />;
  if (result.data) return <ProductDetails product={result.data} />;
  return (
    <EmptyState
      icon="cube-outline"
      title="Product not found"
      message="It was deleted on the desktop, or has not synced to this phone yet."
      action={{ label: 'Open Inventory', onPress: () => router.dismissTo('/inventory') }}
    />
  );
}

function ProductSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading the product" style={styles.skeleton}>
      <Skeleton height={38} width="70%" />
      {[140, 72, 176].map((height) => (
        <Skeleton key={height} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
