import { router } from 'expo-router';

import type { ReportSummary } from '@contract/documents';

import { ChartCard } from '../charts/ChartCard';
import { RankedBars } from '../charts/RankedBars';
import { getProductHref } from '../navigation/recordLinks';
import { Typography } from '../Typography';

/** The bars are not virtualized, and a POS may publish its whole catalog. */
const MAX_PRODUCT_COUNT = 20;

export function TopProducts({ products }: { products: ReportSummary['topProducts'] }) {
  const items = products.slice(0, MAX_PRODUCT_COUNT).map(({ productId, name, qty }) => ({
    label: name,
    value: qty,
    onPress: () => router.navigate(getProductHref(productId)),
  }));
  return (
    <ChartCard title="Top products" trailing={items.length > 0 && 'Units sold'}>
      {items.length > 0 ? (
        <RankedBars items={items} />
      ) : (
        <Typography tone="textMuted">The desktop listed no products for this period.</Typography>
      )}
    </ChartCard>
  );
}
