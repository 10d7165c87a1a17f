import { deriveFromCollection, readCollection } from '@/cache/reading';
import { summarizeCashFlow, type CashFlow } from '@/domain/cashFlow';
import { compareDecimals, sumDecimals } from '@contract/decimal';
import type { MoneyAccount } from '@contract/documents';
import type { Decimal } from '@contract/fields';

import type { CacheQuery } from './cacheQuery';

interface Balances {
  /** Largest balance first. */
  accounts: MoneyAccount[];
  total: Decimal;
}

export const balancesQuery: CacheQuery<undefined, Balances> = {
  collections: ['accounts'],
  load: deriveFromCollection('accounts', async (cache) => {
    const accounts = await readCollection(cache, 'accounts');
    accounts.sort((left, right) => compareDecimals(right.balance, left.balance));
    return { accounts, total: sumDecimals(accounts.map(({ balance }) => balance)) };
  }),
};

export const cashFlowQuery: CacheQuery<{ timeZone: string }, CashFlow | null> = {
  collections: ['cashflow'],
  load: async (cache, { timeZone }) =>
    summarizeCashFlow(await readCollection(cache, 'cashflow'), timeZone),
};
