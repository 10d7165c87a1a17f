import { router } from 'expo-router';

import { formatMoney, type MoneyFormat } from '@/domain/numberFormat';
import { getCustomerLabel } from '@/domain/saleSummary';
import { isPositive, isZero, subtractDecimals } from '@contract/decimal';
import type { Party } from '@contract/documents';

import { useMoneyFormat } from '../FormatProvider';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { getLedgerHref } from '../navigation/recordLinks';

interface CustomerCardProps {
  customerId: string | null;
  customer: Party | null;
}

function describeBalance({ kind, balance }: Party, format: MoneyFormat): string {
  // A supplier's balance has the opposite meaning, and its ledger explains it.
  if (kind === 'supplier') return 'Supplier account';
  if (isZero(balance)) return 'Owes nothing';
  if (isPositive(balance)) return `Owes ${formatMoney(balance, format)} in total`;
  return `${formatMoney(subtractDecimals('0', balance), format)} in credit`;
}

export function CustomerCard({ customerId, customer }: CustomerCardProps) {
  const format = useMoneyFormat();
  const rowProps = customer
    ? {
        subtitle: describeBalance(customer, format),
        hasChevron: true,
        onPress: () => router.navigate(getLedgerHref(customer.id)),
      }
    : { subtitle: customerId ? 'Not among the synced customers' : 'No customer account' };
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="person-outline" tone={customer ? 'accent' : 'textMuted'} />}
        title={getCustomerLabel(customerId, customer?.name)}
        {...rowProps}
      />
    </ListCard>
  );
}
