import { router } from 'expo-router';

import { getBalanceStatus } from '@/domain/dues';
import { formatMoney, type MoneyFormat } from '@/domain/numberFormat';
import { getCustomerLabel } from '@/domain/saleSummary';
import { subtractDecimals } from '@contract/decimal';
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

function describeBalance(party: Party, format: MoneyFormat): string {
  const { kind, balance } = party;
  // A supplier's balance has the opposite meaning, and its ledger explains it.
  if (kind === 'supplier') return 'Supplier account';
  const status = getBalanceStatus(party);
  if (status === 'settled') return 'Owes nothing';
  if (status === 'owed') return `Owes ${formatMoney(balance, format)} in total`;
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
