import { isPositive, subtractDecimals } from '@contract/decimal';
import type { LedgerEntry, Party } from '@contract/documents';
import type { Decimal, IsoDate } from '@contract/fields';

import { compareStrings } from './compareStrings';

export type PartyKind = Party['kind'];

/** The column that lowers the balance of each kind of party. */
export const PAYMENT_COLUMNS = { customer: 'credit', supplier: 'debit' } as const;

export interface Ledger {
  party: Party;
  /** Newest first. */
  entries: LedgerEntry[];
  /** The balance before the oldest of `entries`. */
  openingBalance: Decimal;
  /** The balance after the newest of `entries`, which a POS can publish apart from the party's. */
  closingBalance: Decimal;
}

export function compareNewestFirst(left: LedgerEntry, right: LedgerEntry): number {
  const field = left.date === right.date ? 'sortKey' : 'date';
  return compareStrings(right[field], left[field]);
}

/** A debit raises a customer's balance, and a credit raises a supplier's. */
export function getBalanceChange(
  { debit, credit }: Pick<LedgerEntry, 'debit' | 'credit'>,
  kind: PartyKind,
): Decimal {
  return kind === 'customer' ? subtractDecimals(debit, credit) : subtractDecimals(credit, debit);
}

/** Builds the ledger of `party` from `records`, which can include other parties' entries. */
export function buildLedger(party: Party, records: readonly LedgerEntry[]): Ledger {
  const entries = records.filter(({ partyId }) => partyId === party.id).sort(compareNewestFirst);
  const oldestEntry = entries.at(-1);
  return {
    party,
    entries,
    openingBalance: oldestEntry
      ? subtractDecimals(oldestEntry.runningBalance, getBalanceChange(oldestEntry, party.kind))
      : party.balance,
    closingBalance: entries[0]?.runningBalance ?? party.balance,
  };
}

/** Returns the day of the latest payment or credit up to `today`. An entry does not say which it is. */
export function findLastPaymentDate({ party, entries }: Ledger, today: IsoDate): IsoDate | null {
  const column = PAYMENT_COLUMNS[party.kind];
  const payment = entries.find((entry) => entry.businessDate <= today && isPositive(entry[column]));
  return payment?.businessDate ?? null;
}
