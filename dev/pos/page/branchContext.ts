import { createContext, use } from 'react';

import { formatMoney } from '@/domain/numberFormat';
import type { BranchProfile } from '@contract/branch';
import type { Decimal } from '@contract/fields';

import type { Actions } from './api';

export const BranchContext = createContext<(Actions & { branch: BranchProfile }) | null>(null);

export function useBranch() {
  const context = use(BranchContext);
  if (!context) throw new Error('useBranch requires a BranchContext provider');
  const { currency } = context.branch;
  return {
    ...context,
    formatAmount: (amount: Decimal) => formatMoney(amount, { locale: 'en-US', currency }),
  };
}
