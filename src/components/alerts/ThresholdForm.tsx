import { useState } from 'react';

import { parseAmountInput } from '@/domain/amountInput';
import { formatMoney, formatQuantity } from '@/domain/numberFormat';
import type { Pairing } from '@/pairing/pairingStorage';
import { useServices } from '@/stores/hooks';
import { isZero } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { Button } from '../Button';
import { TextField } from '../TextField';
import { Typography } from '../Typography';

interface ThresholdFormProps {
  pairing: Pairing;
  /** Null until the user types. */
  draftText: string | null;
  onEdit: (text: string) => void;
  onSubmit: (threshold: Decimal) => void;
}

export function ThresholdForm({ pairing, draftText, onEdit, onSubmit }: ThresholdFormProps) {
  const { profile, largeSaleThreshold } = pairing;
  const { locale } = useServices().device;
  const format = { locale, currency: profile.currency };
  const savedText = isZero(largeSaleThreshold) ? '' : formatQuantity(largeSaleThreshold, locale);
  const text = draftText ?? savedText;
  const [error, setError] = useState<string | null>(null);
  const desktopValue = isZero(profile.largeSaleThreshold)
    ? 'not set'
    : formatMoney(profile.largeSaleThreshold, format);

  function handleChange(value: string) {
    setError(null);
    onEdit(value);
  }

  function handleSubmit() {
    const result = parseAmountInput(text.trim() || '0', format);
    if ('error' in result) setError(result.error);
    else onSubmit(result.amount);
  }

  return (
    <>
      <Typography tone="textMuted">
        {`This phone alerts you to sales at ${profile.name} of this amount or more.`}
      </Typography>
      <TextField
        label={`Amount in ${profile.currency}`}
        hint={`Leave empty or enter 0 to use the desktop’s default (${desktopValue}).`}
        error={error}
        value={text}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Save" onPress={handleSubmit} />
    </>
  );
}
