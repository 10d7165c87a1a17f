import { useState } from 'react';

import type { Pairing } from '@/pairing/pairingStorage';
import { useBranches, useDevice, useToasts } from '@/stores/hooks';
import { getEffectiveThreshold } from '@contract/alertRules';
import { isZero } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { Amount } from '../Amount';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { ThresholdForm } from './ThresholdForm';

const TITLE = 'Large-sale threshold';

function getSubtitle({ profile, largeSaleThreshold }: Pairing): string {
  if (!isZero(largeSaleThreshold)) return profile.name;
  return isZero(profile.largeSaleThreshold)
    ? `${profile.name} · No large-sale alerts until you set one here or on the desktop`
    : `${profile.name} · From desktop`;
}

export function ThresholdRow({ pairing }: { pairing: Pairing }) {
  const { profile } = pairing;
  const isOnline = useDevice((state) => state.isOnline);
  const updatePairing = useBranches((state) => state.updatePairing);
  const showToast = useToasts((state) => state.showToast);
  const [isOpen, setIsOpen] = useState(false);
  // Kept outside the sheet, so that closing it by accident loses no typed text.
  const [draftText, setDraftText] = useState<string | null>(null);
  const threshold = getEffectiveThreshold(pairing.largeSaleThreshold, profile.largeSaleThreshold);

  function saveThreshold(largeSaleThreshold: Decimal) {
    setIsOpen(false);
    setDraftText(null);
    if (!isOnline) showToast('The new threshold applies once you are back online');
    updatePairing(profile.id, { largeSaleThreshold }).catch(() =>
      showToast('Could not save the threshold — free up some storage'),
    );
  }

  return (
    <>
      <ListRow
        title={TITLE}
        subtitle={getSubtitle(pairing)}
        leading={<IconTile icon="options-outline" />}
        trailing={threshold && <Amount value={threshold} currency={profile.currency} />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={TITLE}
        isOpen={isOpen}
        hasUnsavedInput={draftText !== null}
        onClose={() => setIsOpen(false)}
      >
        <ThresholdForm
          pairing={pairing}
          draftText={draftText}
          onEdit={setDraftText}
          onSubmit={saveThreshold}
        />
      </Sheet>
    </>
  );
}
