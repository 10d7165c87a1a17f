import { useState } from 'react';

import { useSettings } from '@/stores/hooks';

import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: 'Follows your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceRow() {
  const appearance = useSettings((state) => state.appearance);
  const updateSettings = useSettings((state) => state.updateSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Appearance"
        subtitle={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        leading={<IconTile icon="contrast-outline" />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title="Appearance"
        isOpen={isSheetOpen}
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
