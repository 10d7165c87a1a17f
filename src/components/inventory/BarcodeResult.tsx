import { Redirect } from 'expo-router';

import { formatQuantity } from '@/domain/numberFormat';
import { productsByCodeQuery } from '@/queries/product';
import { useCacheQuery } from '@/stores/useCacheQuery';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { useMoneyFormat } from '../FormatProvider';
import { ListCard } from '../ListCard';
import { getProductHref } from '../navigation/recordLinks';
import { SectionHeading } from '../SectionHeading';
import { SkeletonList } from '../SkeletonList';
import { CollectionNotice } from '../sync/CollectionNotice';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { QueryFallback } from '../sync/QueryFallback';
import { Typography } from '../Typography';
import { ProductRow } from './ProductRow';

/** The list is not virtualized, and a POS can give one placeholder code to its whole catalog. */
const MAX_ROW_COUNT = 50;

interface BarcodeResultProps {
  code: string;
  onScanAgain: () => void;
}

export function BarcodeResult(props: BarcodeResultProps) {
  return (
    <>
      <ConnectionBanner />
      <CollectionNotice collections={productsByCodeQuery.collections} />
      <Matches {...props} />
    </>
  );
}

function Matches({ code, onScanAgain }: BarcodeResultProps) {
  const { locale } = useMoneyFormat();
  const result = useCacheQuery(productsByCodeQuery, { code });
  const scanAction = { label: 'Scan another barcode', onPress: onScanAgain };

  if (result.status !== 'ready') {
    return (
      <QueryFallback result={result} skeleton={<SkeletonList label="Finding the product" />} />
    );
  }
  const products = result.data;
  if (!products[0]) {
    return (
      <EmptyState
        icon="barcode-outline"
        title={result.isComplete ? 'Not in this catalog' : 'Not found so far'}
        message={`No product synced from this branch has the barcode ${code}.`}
        action={scanAction}
      />
    );
  }
  if (products.length === 1) return <Redirect href={getProductHref(products[0].id)} />;
  return (
    <>
      <SectionHeading
        title={`${formatQuantity(products.length, locale)} products match`}
        trailing={code}
      />
      <ListCard>
        {products.slice(0, MAX_ROW_COUNT).map((product) => (
          <ProductRow key={product.id} product={product} segment="all" />
        ))}
      </ListCard>
      {products.length > MAX_ROW_COUNT && (
        <Typography variant="label" tone="textMuted" align="center">
          Search for this barcode in Inventory to see the rest.
        </Typography>
      )}
      <Button variant="secondary" icon="barcode-outline" {...scanAction} />
    </>
  );
}
