import { STATUS_LABELS } from '@/domain/saleSummary';
import type { Tone } from '@/theme/colors';
import type { PaymentStatus } from '@contract/records';

import { StatusChip } from '../StatusChip';

const TONES: Record<PaymentStatus, Tone> = {
  paid: 'positive',
  partial: 'warning',
  unpaid: 'negative',
  refunded: 'textMuted',
};

export function PaymentStatusChip({ status }: { status: PaymentStatus }) {
  return <StatusChip label={STATUS_LABELS[status]} tone={TONES[status]} />;
}
