import { router } from 'expo-router';

import { formatUnitPrice } from '@/domain/numberFormat';
import { formatWithUnit } from '@/domain/stock';
import type { SaleLine } from '@contract/documents';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { ListRow } from '../ListRow';
import { getProductHref } from '../navigation/recordLinks';
import { CardSegment, type SegmentPosition } from '../CardSegment';

interface SaleLineRowProps extends SegmentPosition {
  line: SaleLine;
  unit?: string;
}

export function SaleLineRow({ line, unit = '', ...position }: SaleLineRowProps) {
  const format = useMoneyFormat();
  const quantity = formatWithUnit(line.qty, unit, format.locale);
  return (
    <CardSegment {...position}>
      <ListRow
        title={line.name}
        subtitle={`${quantity} × ${formatUnitPrice(line.unitPrice, format)}`}
        subtitleVariant="mono"
        trailing={<Amount value={line.lineTotal} />}
        onPress={() => router.navigate(getProductHref(line.productId))}
      />
    </CardSegment>
  );
}
