import { isPositive } from '@contract/decimal';
import type { AlertEvent } from '@contract/documents';
import type { AlertType } from '@contract/records';

import { formatMoney, type MoneyFormat } from './numberFormat';
import { formatWithUnit } from './stock';

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  lowStock: 'Low stock',
  dueOpened: 'New due',
  dueSettled: 'Due settled',
  largeSale: 'Large sale',
};

/** Returns the text of a row or a notification. An alert that the POS wrote keeps its own title. */
export function describeAlert(
  { type, title, subject, amount, unit = '' }: AlertEvent,
  format: MoneyFormat,
): { title: string; detail: string } {
  const label = ALERT_TYPE_LABELS[type];
  if (subject && type === 'dueSettled') {
    return { title: `${subject} settled their balance`, detail: label };
  }
  if (!subject || amount === null) return { title: title.trim() || label, detail: label };

  if (type === 'lowStock') {
    const stock = formatWithUnit(amount, unit, format.locale);
    const status = isPositive(amount) ? 'low' : 'out of stock';
    return { title: `${subject} is ${status}`, detail: `${stock} left` };
  }
  const money = formatMoney(amount, format);
  return type === 'largeSale'
    ? { title: `${label}: ${money}`, detail: subject }
    : { title: `${subject} owes ${money}`, detail: label };
}
