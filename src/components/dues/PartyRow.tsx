import { router } from 'expo-router';

import { formatAge, type UnpaidCharge } from '@/domain/ageing';
import { getBalanceLabel, getBalanceStatus } from '@/domain/dues';
import type { Party } from '@contract/documents';
import type { IsoDate } from '@contract/fields';
import { roundsToZero } from '@contract/minorUnit';

import { Amount } from '../Amount';
import { Avatar } from '../Avatar';
import { useMoneyFormat } from '../FormatProvider';
import { ListRow } from '../ListRow';
import { getLedgerHref } from '../navigation/recordLinks';

interface PartyRowProps {
  party: Party;
  /** Newest first. Undefined until the ageing is computed. */
  charges: UnpaidCharge[] | undefined;
  today: IsoDate;
}

export function PartyRow({ party, charges, today }: PartyRowProps) {
  const { locale, currency } = useMoneyFormat();
  const oldestCharge = charges?.findLast(({ amount }) => !roundsToZero(amount, currency));
  const status = getBalanceStatus(party);
  const subtitle =
    status === 'owed' && oldestCharge
      ? `Oldest unpaid: ${formatAge(oldestCharge, today, locale)}`
      : getBalanceLabel(party);
  return (
    <ListRow
      title={party.name}
      subtitle={subtitle}
      leading={<Avatar name={party.name} />}
      trailing={<Amount value={party.balance} tone={status === 'settled' ? 'textMuted' : 'text'} />}
      onPress={() => router.navigate(getLedgerHref(party.id))}
    />
  );
}
