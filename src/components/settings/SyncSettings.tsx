import { StyleSheet } from 'react-native';

import { SYNC_INTERVALS_SEC, type Settings } from '@/domain/settings';
import { useSettings } from '@/stores/hooks';
import { SPACING } from '@/theme/layout';

import { Card } from '../Card';
import { SectionHeading } from '../SectionHeading';
import { SegmentedControl } from '../SegmentedControl';
import { Typography } from '../Typography';

const MODE_OPTIONS = [
  { value: 'auto', label: 'Automatic' },
  { value: 'live', label: 'Live' },
  { value: 'manual', label: 'Manual' },
] as const;

const MODE_DESCRIPTIONS: Record<Settings['syncMode'], string> = {
  auto: 'While the app is open, check for changes every',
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
  return (
    <>
      <SectionHeading title="Sync" />
      <Card style={styles.card}>
        <SegmentedControl
          label="Sync mode"
          options={MODE_OPTIONS}
          value={syncMode}
          onChange={(value) => updateSettings({ syncMode: value })}
        />
        <Typography variant="label" tone="textMuted">
          {MODE_DESCRIPTIONS[syncMode]}
        </Typography>
        {syncMode === 'auto' && (
          <SegmentedControl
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
