import type { MoneyAccount } from '@contract/documents';

import { Amount } from '../Amount';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';

const SECTIONS = {
  register: { title: 'Cash registers', icon: 'cash-outline' },
  bank: { title: 'Bank accounts', icon: 'business-outline' },
} as const;

interface AccountSectionProps {
  kind: MoneyAccount['kind'];
  accounts: readonly MoneyAccount[];
}

/** Lists those of `accounts` that have `kind`. */
export function AccountSection({ kind, accounts }: AccountSectionProps) {
  const matches = accounts.filter((account) => account.kind === kind);
  if (matches.length === 0) return null;
  const { title, icon } = SECTIONS[kind];
  return (
    <>
      <SectionHeading title={title} />
      <ListCard>
        {matches.map(({ id, name, balance }) => (
          <ListRow
            key={id}
            accessible
            title={name}
            leading={<IconTile icon={icon} />}
            trailing={<Amount value={balance} />}
          />
        ))}
      </ListCard>
    </>
  );
}
