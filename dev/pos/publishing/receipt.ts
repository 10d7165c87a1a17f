import moment from 'moment-timezone';

import { isPositive, isZero, subtractDecimals } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { roundMoney } from '../books/amounts';
import type { Sale } from '../books/entities';
import type { DemoBranch } from '../demoBranches';

const COLUMN_COUNT = 32;
const SEPARATOR = '-'.repeat(COLUMN_COUNT);

/** A receipt printer gives each kana and kanji two columns. */
function getFreeColumnCount(text: string): number {
  return Math.max(1, COLUMN_COUNT - text.replace(/[\u3000-\u9fff]/g, '  ').length);
}

function centerText(text: string): string {
  return ' '.repeat(Math.floor(getFreeColumnCount(text) / 2)) + text;
}

function justifyText(left: string, right: string): string {
  return left + ' '.repeat(getFreeColumnCount(left + right)) + right;
}

export function formatReceipt(sale: Sale, branch: DemoBranch): string {
  const labels = branch.vocabulary.receipt;
  const formatRow = (label: string, amount: Decimal) =>
    justifyText(label, roundMoney(amount, branch));
  const balance = subtractDecimals(sale.total, sale.paid);
  return [
    centerText(branch.receiptTitle),
    '',
    justifyText(sale.number, moment.tz(sale.time, branch.timeZone).format('YYYY-MM-DD HH:mm')),
    ...(sale.customer ? [`${labels.customer}: ${sale.customer.name}`] : []),
    ...(sale.originalSale ? [`${labels.return} ${sale.originalSale.number}`] : []),
    SEPARATOR,
    ...sale.lines.flatMap(({ product, quantity, unitPrice, lineTotal }) => [
      product.name.slice(0, COLUMN_COUNT),
      formatRow(`  ${quantity} x ${roundMoney(unitPrice, branch)}`, lineTotal),
    ]),
    SEPARATOR,
    formatRow(labels.subtotal, sale.subtotal),
    ...(isZero(sale.discount) ? [] : [formatRow(labels.discount, `-${sale.discount}`)]),
    ...(isZero(sale.tax) ? [] : [formatRow(labels.tax, sale.tax)]),
    formatRow(labels.total, sale.total),
    formatRow(labels.paid, sale.paid),
    ...(isPositive(balance) ? [formatRow(labels.balance, balance)] : []),
    '',
    centerText(labels.footer),
  ].join('\n');
}
