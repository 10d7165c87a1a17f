import { router } from 'expo-router';
import { View } from 'react-native';

import { formatQuantity, formatUnitPrice } from '@/domain/numberFormat';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';
import type { SaleLine } from '@contract/documents';

import { Amount } from '../Amount';
import { Divider } from '../Divider';
import { useMoneyFormat } from '../FormatProvider';
import { ListRow } from '../ListRow';
import { getProductHref } from '../navigation/recordLinks';

interface SaleLineRowProps {
  line: SaleLine;
  unit?: string;
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its own part of the card, because a virtualized list has no view around them. */
export function SaleLineRow({ line, unit, isFirst, isLast }: SaleLineRowProps) {
  const styles = useStyles();
  const format = useMoneyFormat();
  const quantity = formatQuantity(line.qty, format.locale) + (unit ? ` ${unit}` : '');
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        title={line.name}
        subtitle={`${quantity} × ${formatUnitPrice(line.unitPrice, format)}`}
        subtitleVariant="mono"
        trailing={<Amount value={line.lineTotal} />}
        onPress={() => router.navigate(getProductHref(line.productId))}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
