import { startTimeSlice } from '@/lib/timeSlice';
import { compareDecimals, isZero, subtractDecimals } from '@contract/decimal';
import type { LedgerEntry, Party } from '@contract/documents';
import type { IsoDate } from '@contract/fields';

import { formatDate } from './dateFormat';
import { getBalanceStatus } from './dues';
import type { Ledger } from './ledger';
import { formatMoney, type MoneyFormat } from './numberFormat';

interface StatementContext {
  branchName: string;
  /** The store's day on which the desktop last confirmed the balance. */
  date: IsoDate;
  format: MoneyFormat;
}

const formatFullDate = (date: IsoDate) => formatDate(date, 'D MMM YYYY');

/** Names the creditor, because "you" would mean the recipient here and the store on screen. */
function formatBalanceStatus(party: Party, { branchName, format }: StatementContext): string {
  const status = getBalanceStatus(party);
  const [seller, buyer] =
    party.kind === 'customer' ? [branchName, party.name] : [party.name, branchName];
  if (status === 'settled') return 'Nothing is due.';
  if (status === 'owed') return `Due to ${seller}: ${formatMoney(party.balance, format)}`;
  return `Credit held for ${buyer}: ${formatMoney(subtractDecimals('0', party.balance), format)}`;
}

/** Labels each amount, because columns do not align in a proportional font. */
function formatEntry(entry: LedgerEntry, format: MoneyFormat): string {
  const heading = [formatFullDate(entry.businessDate), entry.memo.replace(/\s+/g, ' ').trim()];
  const amounts = [
    !isZero(entry.debit) && `Debit ${formatMoney(entry.debit, format)}`,
    !isZero(entry.credit) && `Credit ${formatMoney(entry.credit, format)}`,
    `Balance ${formatMoney(entry.runningBalance, format)}`,
  ];
  return [heading, amounts].map((parts) => parts.filter(Boolean).join(' · ')).join('\n');
}

/** Yields the text of a statement of account up to `context.date`, oldest entry first. */
export async function* generateStatement(
  { party, entries, openingBalance, closingBalance }: Ledger,
  context: StatementContext,
): AsyncGenerator<string> {
  const { branchName, date, format } = context;
  const slice = startTimeSlice();
  const includedEntries = entries.filter(({ businessDate }) => businessDate <= date);
  const balanceAtDate = includedEntries[0]?.runningBalance ?? openingBalance;
  // A party's balance that equals the ledger's last one includes any postdated entries.
  const balance =
    compareDecimals(party.balance, closingBalance) === 0 ? balanceAtDate : party.balance;
  yield `Statement: ${party.name}\nFrom ${branchName}, as of ${formatFullDate(date)}\n`;
  yield `\nOpening balance: ${formatMoney(openingBalance, format)}\n`;
  for (const entry of includedEntries.reverse()) {
    yield `\n${formatEntry(entry, format)}\n`;
    await slice.yieldIfElapsed();
  }
  yield `\nClosing balance: ${formatMoney(balanceAtDate, format)}\n`;
  yield `${formatBalanceStatus({ ...party, balance }, context)}\n`;
  if (includedEntries.length < entries.length) {
    yield `Entries dated after ${formatFullDate(date)} are not included.\n`;
  }
}

export function formatReminder(
  party: Party,
  { branchName, date, format }: StatementContext,
): string {
  return [
    `Hello ${party.name},`,
    `This is a friendly reminder that ${formatMoney(party.balance, format)} is outstanding on your account as of ${formatFullDate(date)}.`,
    'If you have already paid, please disregard this message. We are happy to send a statement.',
    `Thank you,\n${branchName}\n`,
  ].join('\n\n');
}
