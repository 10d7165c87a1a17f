import { formatDatePhrase } from '@/domain/dateFormat';
import { getBalanceLabel } from '@/domain/dues';
import { findLastPaymentDate, type Ledger } from '@/domain/ledger';
import { RETENTION_DAY_COUNT } from '@/domain/retention';
import { useBusinessToday } from '@/stores/branchHooks';
import type { IsoDate } from '@contract/fields';

import { Amount } from '../Amount';
import { Card } from '../Card';
import { RecordTitle } from '../RecordTitle';
import { Typography } from '../Typography';

export interface LedgerProps {
  ledger: Ledger;
  /** False while entries can be missing from `ledger`. */
  isComplete: boolean;
}

function formatLastPayment(date: IsoDate | null, today: IsoDate): string {
  if (!date) return `No payment or credit in the last ${RETENTION_DAY_COUNT} days`;
  return `Last payment or credit ${formatDatePhrase(date, today)}`;
}

export function LedgerSummary({ ledger, isComplete }: LedgerProps) {
  const { party } = ledger;
  const today = useBusinessToday();
  return (
    <>
      <RecordTitle name={party.name} />
      <Card accessible>
        <Typography variant="overline" tone="textMuted">
          {getBalanceLabel(party)}
        </Typography>
        <Amount variant="display" value={party.balance} />
        {isComplete && (
          <Typography variant="label" tone="textMuted">
            {formatLastPayment(findLastPaymentDate(ledger, today), today)}
          </Typography>
        )}
      </Card>
    </>
  );
}
