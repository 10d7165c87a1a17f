import { useState } from 'react';

import { isDebtor } from '@/domain/dues';
import { formatReminder, generateStatement } from '@/domain/statement';
import { usePairing } from '@/stores/branchHooks';
import { useSharing } from '@/stores/useSharing';
import { getBusinessDate } from '@contract/businessDate';

import { useMoneyFormat } from '../FormatProvider';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import type { LedgerProps } from './LedgerSummary';

export function ShareLedgerButton({ ledger, isComplete }: LedgerProps) {
  const { party } = ledger;
  const format = useMoneyFormat();
  const { profile, lastPublishedAt } = usePairing();
  const { shareFile, shareMessage, isSharing } = useSharing();
  const [isOpen, setIsOpen] = useState(false);
  const date = getBusinessDate(lastPublishedAt ?? party.updatedAt, profile);
  const context = { branchName: profile.name, date, format };

  function shareStatement() {
    setIsOpen(false);
    void shareFile(`Statement ${party.name}`, 'txt', generateStatement(ledger, context));
  }

  function shareReminder() {
    setIsOpen(false);
    void shareMessage(formatReminder(party, context));
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={isComplete ? 'Share' : 'Share: available once the ledger has synced'}
        isDisabled={!isComplete || isSharing}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Share" isOpen={isOpen && isComplete} onClose={() => setIsOpen(false)}>
        <ListCard>
          <ListRow
            title="Statement"
            subtitle="These entries and the balance"
            leading={<IconTile icon="document-text-outline" />}
            hasChevron
            onPress={shareStatement}
          />
          {isDebtor(party) && (
            <ListRow
              title="Payment reminder"
              subtitle="A polite note with the amount due"
              leading={<IconTile icon="chatbubble-outline" />}
              hasChevron
              onPress={shareReminder}
            />
          )}
        </ListCard>
      </Sheet>
    </>
  );
}
