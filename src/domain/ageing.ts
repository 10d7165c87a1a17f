import { compareDecimals, isPositive, subtractDecimals, sumDecimals } from '@contract/decimal';
import type { LedgerEntry, Party } from '@contract/documents';
import type { Decimal, IsoDate } from '@contract/fields';

import { formatRecordDate } from './dateFormat';
import { getBalanceChange } from './ledger';
import { formatCount } from './numberFormat';

const DAY_MS = 86_400_000;

export type AgeingEntry = Pick<
  LedgerEntry,
  'date' | 'businessDate' | 'debit' | 'credit' | 'runningBalance'
>;
type AgeingBucket = 'upTo30Days' | 'upTo60Days' | 'older';

export interface UnpaidCharge {
  /** Null for the part of a balance that the cached entries do not cover. */
  date: IsoDate | null;
  amount: Decimal;
}

/** Drops the postdated `entries` when the party's balance does not include them. Newest first. */
export function selectEntriesInBalance(
  { balance, updatedAt }: Party,
  entries: readonly AgeingEntry[],
): readonly AgeingEntry[] {
  const startIndex = entries.findIndex(
    ({ date, runningBalance }) =>
      date <= updatedAt || compareDecimals(runningBalance, balance) === 0,
  );
  return startIndex === -1 ? [] : entries.slice(startIndex);
}

/** Allocates a positive `balance` to the charges in `entries`. Both arrays are newest first. */
export function allocateBalance(
  { kind, balance }: Pick<Party, 'kind' | 'balance'>,
  entries: readonly AgeingEntry[],
): UnpaidCharge[] {
  const charges: UnpaidCharge[] = [];
  let remainder = balance;
  for (const entry of entries) {
    if (!isPositive(remainder)) break;
    // The net change, so that a sale paid within its own entry does not hide an older debt.
    const change = getBalanceChange(entry, kind);
    if (!isPositive(change)) continue;
    const amount = compareDecimals(change, remainder) < 0 ? change : remainder;
    charges.push({ date: entry.businessDate, amount });
    remainder = subtractDecimals(remainder, amount);
  }
  if (isPositive(remainder)) charges.push({ date: null, amount: remainder });
  return charges;
}

/** A postdated charge has age 0. */
function getAgeInDays(date: IsoDate, today: IsoDate): number {
  return Math.max(0, (Date.parse(today) - Date.parse(date)) / DAY_MS);
}

function getBucket({ date }: UnpaidCharge, today: IsoDate): AgeingBucket {
  const dayCount = date ? getAgeInDays(date, today) : Infinity;
  if (dayCount <= 30) return 'upTo30Days';
  return dayCount <= 60 ? 'upTo60Days' : 'older';
}

export function sumByAge(
  charges: readonly UnpaidCharge[],
  today: IsoDate,
): Record<AgeingBucket, Decimal> {
  const totals = { upTo30Days: '0', upTo60Days: '0', older: '0' };
  for (const charge of charges) {
    const bucket = getBucket(charge, today);
    totals[bucket] = sumDecimals([totals[bucket], charge.amount]);
  }
  return totals;
}

/** Formats the age of `charge`. An undated one has the name that the ledger shows it under. */
export function formatAge({ date }: UnpaidCharge, today: IsoDate, locale: string): string {
  if (!date) return 'opening balance';
  if (date > today) return `dated ${formatRecordDate(date, today, 'D MMM')}`;
  const dayCount = getAgeInDays(date, today);
  return date === today ? 'today' : formatCount(dayCount, 'day', locale);
}
