import { StyleSheet } from 'react-native';

import { SYNC_INTERVALS_SEC, type Settings } from '@/domain/settings';
import { useSettings } from '@/stores/hooks';
import { SPACING } from '@/theme/layout';

import { Card } from '../Card';
import { RadioGroup } from '../RadioGroup';
import { SectionHeading } from '../SectionHeading';
import { SegmentedControl } from '../SegmentedControl';
import { Typography } from '../Typography';
import { useHasLargeText } from '../useIsCompact';

const MODE_OPTIONS = [
  { value: 'auto', label: 'Automatic' },
  { value: 'live', label: 'Live' },
  { value: 'manual', label: 'Manual' },
] as const;

const MODE_DESCRIPTIONS: Record<Settings['syncMode'], string> = {
  auto: 'While the app is open, check every',
  live: 'While the app is open, changes appear as they happen.',
  manual: 'Syncs when you pull down or tap the sync button.',
};

const INTERVAL_OPTIONS = SYNC_INTERVALS_SEC.map((value) => ({
  value,
  label: value < 60 ? `${value} s` : `${value / 60} min`,
}));

export function SyncSettings() {
  const syncMode = useSettings((state) => state.syncMode);
  const intervalSec = useSettings((state) => state.intervalSec);
  const updateSettings = useSettings((state) => state.updateSettings);
  // Segments would shrink large text back to the regular size.
  const Picker: typeof SegmentedControl = useHasLargeText() ? RadioGroup : SegmentedControl;
  return (
    <>
      <SectionHeading title="Sync" />
      <Card style={styles.card}>
        <Picker
          label="Sync mode"
          options={MODE_OPTIONS}
          value={syncMode}
          onChange={(value) => updateSettings({ syncMode: value })}
        />
        <Typography variant="label" tone="textMuted">
          {MODE_DESCRIPTIONS[syncMode]}
        </Typography>
        {syncMode === 'auto' && (
          <Picker
            label="Sync interval"
            options={INTERVAL_OPTIONS}
            value={intervalSec}
            onChange={(value) => updateSettings({ intervalSec: value })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
