import { useState } from 'react';

import { canReceiveReminder, formatReminder, generateStatement } from '@/domain/statement';
import type { SharedFile } from '@/services/sharing';
import { usePairing } from '@/stores/branchHooks';
import { useFileSharing } from '@/stores/useFileSharing';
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
  const { shareFile, isSharing } = useFileSharing();
  const [isOpen, setIsOpen] = useState(false);
  const date = getBusinessDate(lastPublishedAt ?? party.updatedAt, profile);
  const context = { branchName: profile.name, date, format };

  function shareText(title: string, chunks: SharedFile['chunks']) {
    setIsOpen(false);
    void shareFile(`${title} ${party.name}`, 'txt', chunks);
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
            onPress={() => shareText('Statement', generateStatement(ledger, context))}
          />
          {canReceiveReminder(party) && (
            <ListRow
              title="Payment reminder"
              subtitle="A polite note with the amount due"
              leading={<IconTile icon="chatbubble-outline" />}
              hasChevron
              onPress={() => shareText('Reminder', [formatReminder(party, context)])}
            />
          )}
        </ListCard>
      </Sheet>
    </>
  );
}
