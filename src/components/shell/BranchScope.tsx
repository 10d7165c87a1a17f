import type { ReactNode } from 'react';

import { BranchCacheContext, PairingContext, ProfileContext } from '@/stores/branchHooks';
import type { PairedBranch } from '@/stores/branchStore';
import { useServices } from '@/stores/hooks';

import { FormatProvider } from '../FormatProvider';

/** The ISO 4217 code for "no currency". */
const NO_CURRENCY = 'XXX';

interface BranchScopeProps {
  branch: PairedBranch | undefined;
  children: ReactNode;
}

/** Gives `children` the cache and the currency of `branch`, which always change in one render. */
export function BranchScope({ branch, children }: BranchScopeProps) {
  const { locale } = useServices().device;
  const profile = branch?.pairing.profile;
  return (
    <PairingContext value={branch?.pairing}>
      <ProfileContext value={profile}>
        <BranchCacheContext value={branch?.cache}>
          <FormatProvider locale={locale} currency={profile?.currency ?? NO_CURRENCY}>
            {children}
          </FormatProvider>
        </BranchCacheContext>
      </ProfileContext>
    </PairingContext>
  );
}
