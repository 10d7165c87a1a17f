import { isPositive, isZero, sumDecimals } from '@contract/decimal';
import type { Party } from '@contract/documents';
import type { Decimal } from '@contract/fields';

import { compareStrings } from './compareStrings';
import { filterByTerms, normalizeText, parseSearchTerms } from './search';

export type BalanceStatus = 'owed' | 'credit' | 'settled';

const BALANCE_LABELS = {
  customer: { owed: 'Owes you', credit: 'Has credit with you', settled: 'Nothing owed' },
  supplier: { owed: 'You owe', credit: 'You have credit', settled: 'Nothing owed' },
};

interface PartyItem {
  party: Party;
  searchText: string;
  /** The absolute balance, for sorting. */
  magnitude: number;
}

export interface DuesSection {
  /** Largest balance first, then by name. */
  items: PartyItem[];
  total: Decimal;
}

export type DuesSections = Record<BalanceStatus, DuesSection>;

/** A string is the heading of the section with that status. */
export type DuesRow = PartyItem | 'credit' | 'settled';

export function getBalanceStatus({ balance }: Party): BalanceStatus {
  if (isZero(balance)) return 'settled';
  return isPositive(balance) ? 'owed' : 'credit';
}

/** Returns true for a customer who owes the store. */
export function isDebtor(party: Party): boolean {
  return party.kind === 'customer' && getBalanceStatus(party) === 'owed';
}

/** Says who owes whom, from the store's side. */
export function getBalanceLabel(party: Party): string {
  return BALANCE_LABELS[party.kind][getBalanceStatus(party)];
}

function compareItems(left: PartyItem, right: PartyItem): number {
  return right.magnitude - left.magnitude || compareStrings(left.searchText, right.searchText);
}

/** Collects the `parties` with `status`, so that a credit never reduces the total that is owed. */
export function buildSection(parties: readonly Party[], status: BalanceStatus): DuesSection {
  const items = parties
    .filter((party) => getBalanceStatus(party) === status)
    .map((party) => ({
      party,
      searchText: normalizeText(party.name.trim()),
      magnitude: Math.abs(Number(party.balance)),
    }))
    .sort(compareItems);
  return { items, total: sumDecimals(items.map(({ party }) => party.balance)) };
}

/** Lists the parties that match `searchText`: those with dues, in credit, then settled. */
export function listDuesRows(sections: DuesSections, searchText: string): DuesRow[] {
  const terms = parseSearchTerms(searchText);
  function listSectionRows(status: 'credit' | 'settled'): DuesRow[] {
    const matches = filterByTerms(sections[status].items, terms);
    return matches.length > 0 ? [status, ...matches] : [];
  }
  return [
    ...filterByTerms(sections.owed.items, terms),
    ...listSectionRows('credit'),
    ...listSectionRows('settled'),
  ];
}
