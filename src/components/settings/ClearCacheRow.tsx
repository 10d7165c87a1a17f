import { useEffect, useState } from 'react';

import { formatByteSize } from '@/domain/byteSize';
import type { PairedBranch } from '@/stores/branchStore';
import { useBranches, useDevice, useToasts } from '@/stores/hooks';

import { ConfirmDialog } from '../ConfirmDialog';
import { useMoneyFormat } from '../FormatProvider';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

/** Measures again whenever `branches` changes, which follows each sync and each clearing. */
function useCacheSizeLabel(branches: PairedBranch[]): string {
  const { locale } = useMoneyFormat();
  const [label, setLabel] = useState('Measuring…');

  useEffect(() => {
    let isCurrent = true;
    void Promise.all(branches.map(({ cache }) => cache.getByteCount()))
      .then((byteCounts) => byteCounts.reduce((sum, byteCount) => sum + byteCount, 0))
      .then((total) => (total > 0 ? formatByteSize(total, locale) : 'Nothing cached'))
      .catch(() => 'Size unknown')
      .then((nextLabel) => isCurrent && setLabel(nextLabel));
    return () => {
      isCurrent = false;
    };
  }, [branches, locale]);

  return label;
}

/** The warnings come first, because with large text the end of the message needs scrolling. */
function buildConfirmationMessage(branches: PairedBranch[], isOnline: boolean): string {
  const warnings = branches
    .filter(({ pairing }) => pairing.isRevoked)
    .map(
      ({ pairing }) =>
        `${pairing.profile.name} is no longer paired, so its figures cannot load again until you scan a new code.`,
    );
  if (!isOnline) warnings.push('You are offline, so nothing will show until you reconnect.');
  const explanation =
    'Clearing removes the saved figures of every branch from this phone. Your pairings and settings stay, and nothing changes on the desktop.';
  return [...warnings, explanation].join('\n\n');
}

export function ClearCacheRow() {
  const branches = useBranches((state) => state.branches);
  const clearCaches = useBranches((state) => state.clearCaches);
  const isOnline = useDevice((state) => state.isOnline);
  const showToast = useToasts((state) => state.showToast);
  const sizeLabel = useCacheSizeLabel(branches);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    clearCaches().then(
      () => showToast('Cached data cleared'),
      () => showToast('Could not clear the cached data — try again'),
    );
  }

  return (
    <>
      <ListRow
        title="Clear cached data"
        subtitle={sizeLabel}
        leading={<IconTile icon="trash-outline" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Clear cached data?"
        message={buildConfirmationMessage(branches, isOnline)}
        confirmLabel="Clear"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
