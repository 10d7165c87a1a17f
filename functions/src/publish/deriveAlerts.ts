import { getEffectiveThreshold, isLowStock, reachesThreshold } from '@contract/alertRules';
import { getBusinessDate } from '@contract/businessDate';
import { compareDecimals, isPositive } from '@contract/decimal';
import type { AlertEvent, Party, Product, Sale } from '@contract/documents';
import type { Decimal, Instant } from '@contract/fields';
import type { PosRecord } from '@contract/pos/publishRequest';

import { DAY_MS } from '../time';
import { getPreviousRecord } from './previousVersion';
import type { Change, PublishContext } from './types';

type AlertContent = Omit<AlertEvent, 'id' | 'refId' | 'createdAt' | 'updatedAt'>;

/** Returns the alerts that `changes` cause, less those that the POS publishes itself among them. */
export function deriveAlerts(
  changes: Change[],
  context: PublishContext,
  updatedAt: Instant,
): AlertEvent[] {
  const publishedKeys = new Set(
    changes.flatMap(({ collection, record }) =>
      collection === 'alerts' && record ? [`${record.type}:${record.refId}`] : [],
    ),
  );
  return changes.flatMap((change) => {
    const content = deriveContent(change, context);
    if (!content) return [];
    const key = `${content.type}:${change.id}`;
    if (publishedKeys.has(key)) return [];
    // Phones notify once per id: once per sale, but for every crossing of a stock level or balance.
    const id = content.type === 'largeSale' ? key : `${key}:${updatedAt}`;
    return [{ ...content, id, refId: change.id, createdAt: updatedAt, updatedAt }];
  });
}

function deriveContent(change: Change, context: PublishContext): AlertContent | null {
  if (!change.record) return null;
  switch (change.collection) {
    case 'products':
      return deriveLowStock(change.record, getPreviousRecord(change, context));
    case 'parties':
      return deriveDue(change.record, getPreviousRecord(change, context));
    case 'sales':
      return deriveLargeSale(change.record, getPreviousRecord(change, context), context);
    default:
      return null;
  }
}

function deriveLowStock(product: PosRecord<'products'>, previous?: Product): AlertContent | null {
  const wasAboveLevel = previous && compareDecimals(previous.stock, previous.reorderLevel) > 0;
  if (!wasAboveLevel || !isLowStock(product)) return null;
  const { name, stock, unit } = product;
  return { type: 'lowStock', title: `Low stock: ${name}`, subject: name, amount: stock, unit };
}

function deriveDue(party: PosRecord<'parties'>, previous?: Party): AlertContent | null {
  const { kind, name, balance } = party;
  const wasOpen = previous?.kind === 'customer' && isPositive(previous.balance);
  if (kind !== 'customer' || isPositive(balance) === wasOpen) return null;
  return wasOpen
    ? { type: 'dueSettled', title: `Due settled: ${name}`, subject: name, amount: null }
    : { type: 'dueOpened', title: `Due opened: ${name}`, subject: name, amount: balance };
}

function deriveLargeSale(
  sale: PosRecord<'sales'>,
  previous: Sale | undefined,
  { branch, deviceThresholds, time }: PublishContext,
): AlertContent | null {
  const hasCrossedThreshold = deviceThresholds
    .map((threshold) => getEffectiveThreshold(threshold, branch.largeSaleThreshold))
    .some((threshold) => isLargeSale(sale, threshold) && !isLargeSale(previous, threshold));
  if (!hasCrossedThreshold || Date.parse(sale.createdAt) < time - DAY_MS) return null;
  return {
    type: 'largeSale',
    title: `Large sale: ${sale.number}`,
    subject: sale.number,
    amount: sale.total,
    businessDate: getBusinessDate(sale.createdAt, branch),
  };
}

function isLargeSale(sale: PosRecord<'sales'> | undefined, threshold: Decimal | null): boolean {
  return !!sale && sale.paymentStatus !== 'refunded' && reachesThreshold(sale.total, threshold);
}
