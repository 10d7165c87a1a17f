import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/numberFormat';
import { inventoryQuery, type InventoryListing } from '@/queries/inventory';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { Divider } from '../Divider';
import { useMoneyFormat } from '../FormatProvider';
import { SectionHeading } from '../SectionHeading';
import { CollectionNotice } from '../sync/CollectionNotice';
import { SyncedList } from '../sync/SyncedList';
import { ProductRow } from './ProductRow';
import { ShareReorderButton } from './ShareReorderButton';

interface ProductListProps {
  listing: InventoryListing;
  isComplete: boolean;
}

export function ProductList({ listing, isComplete }: ProductListProps) {
  const { locale } = useMoneyFormat();
  const { segment, searchText, entries } = listing;
  const titles = {
    all: formatCount(entries.length, 'product', locale),
    lowStock: 'Most urgent first',
    fastSelling: 'Best sellers first',
  };
  const canShare = segment === 'lowStock' && isComplete;

  return (
    <SyncedList
      data={entries}
      filterKey={`${segment}:${searchText}`}
      // Anchoring would follow a row to its index under a new filter, and hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(entry) => entry.product.id}
      renderItem={({ item }) => <ProductRow product={item.product} segment={segment} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <CollectionNotice collections={inventoryQuery.collections} />
          <SectionHeading
            title={isComplete ? titles[segment] : 'Loaded so far'}
            trailing={canShare && <ShareReorderButton listing={listing} />}
            style={styles.heading}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACING.sm },
  heading: { minHeight: MIN_TOUCH_SIZE },
});
