import { compareDecimals, isNegative, sumDecimals } from '@contract/decimal';
import type { DashboardSnapshot } from '@contract/documents';
import type { Decimal, IsoDate } from '@contract/fields';

import { formatDate } from './dateFormat';
import { getPercent } from './percent';

export type DaySales = Pick<DashboardSnapshot, 'date' | 'salesTotal' | 'salesCount'>;

interface BranchSales {
  id: string;
  name: string;
  currency: string;
  /** The store's current day. */
  today: IsoDate;
  /** True when the branch is stale or revoked, or its desktop's heartbeat has timed out. */
  isOutdated: boolean;
  sales: DaySales | null;
}

export interface BranchTotal extends DaySales {
  currency: string;
  /** True when `date` is the current day of every included branch. */
  isToday: boolean;
  /** Largest first. `percent` is null when the amounts are not parts of a positive whole. */
  shares: { id: string; name: string; percent: Decimal | null }[];
  outdatedNames: string[];
  exclusions: { name: string; reason: string }[];
}

interface SalesGroup {
  currency: string;
  date: IsoDate;
  members: (BranchSales & { sales: DaySales })[];
}

function getExclusionReason({ currency, sales }: BranchSales, group: SalesGroup): string | null {
  if (currency !== group.currency) return `in ${currency}`;
  if (!sales) return 'no figures yet';
  return sales.date === group.date ? null : `figures from ${formatDate(sales.date)}`;
}

function sumGroup(group: SalesGroup, branches: readonly BranchSales[]): BranchTotal {
  const { currency, date, members } = group;
  const amounts = members.map(({ sales }) => sales.salesTotal);
  const salesTotal = sumDecimals(amounts);
  const hasNegativeAmount = amounts.some(isNegative);
  return {
    currency,
    date,
    salesTotal,
    salesCount: members.reduce((sum, { sales }) => sum + sales.salesCount, 0),
    isToday: members.every(({ today }) => today === date),
    shares: [...members]
      .sort((left, right) => compareDecimals(right.sales.salesTotal, left.sales.salesTotal))
      .map(({ id, name, sales }) => ({
        id,
        name,
        percent: hasNegativeAmount ? null : getPercent(sales.salesTotal, salesTotal),
      })),
    outdatedNames: members.filter(({ isOutdated }) => isOutdated).map(({ name }) => name),
    exclusions: branches.flatMap((branch) => {
      const reason = getExclusionReason(branch, group);
      return reason ? { name: branch.name, reason } : [];
    }),
  };
}

/** Returns a total for each currency and day that several branches share, latest day first. */
export function getBranchTotals(branches: readonly BranchSales[]): BranchTotal[] {
  const groups = new Map<string, SalesGroup>();
  for (const branch of branches) {
    const { currency, sales } = branch;
    if (!sales) continue;
    const key = currency + sales.date;
    const group = groups.get(key) ?? { currency, date: sales.date, members: [] };
    group.members.push({ ...branch, sales });
    groups.set(key, group);
  }
  return [...groups.values()]
    .filter(({ members }) => members.length > 1)
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date))
    .map((group) => sumGroup(group, branches));
}
