import { useState } from 'react';

import { STATUS_LABELS } from '@/domain/saleSummary';
import { PAYMENT_STATUSES, type PaymentStatus } from '@contract/records';

import { FilterChip } from '../FilterChip';
import { OptionSheet } from '../OptionSheet';

const getLabel = (status: PaymentStatus | null) => (status ? STATUS_LABELS[status] : 'Any status');
const OPTIONS = [null, ...PAYMENT_STATUSES].map((value) => ({ value, label: getLabel(value) }));

interface StatusFilterProps {
  status: PaymentStatus | null;
  onChange: (status: PaymentStatus | null) => void;
}

export function StatusFilter({ status, onChange }: StatusFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasMenu
        label={getLabel(status)}
        aria-label={`Status: ${getLabel(status)}`}
        isSelected={status !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Payment status"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={OPTIONS}
        value={status}
        onChange={onChange}
      />
    </>
  );
}
