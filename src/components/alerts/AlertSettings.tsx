import type { AlertCategory } from '@/domain/alertFilter';
import { useBranches, useSettings } from '@/stores/hooks';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { SectionHeading } from '../SectionHeading';
import { ToggleRow } from '../ToggleRow';
import { Typography } from '../Typography';
import { PermissionRow } from './PermissionRow';
import { ThresholdRow } from './ThresholdRow';

const TOGGLES: { category: AlertCategory; icon: IconName; title: string; subtitle?: string }[] = [
  { category: 'lowStock', icon: 'cube-outline', title: 'Low stock' },
  {
    category: 'dues',
    icon: 'people-outline',
    title: 'Customer dues',
    subtitle: 'Opened and settled',
  },
  { category: 'largeSale', icon: 'trending-up-outline', title: 'Large sales' },
];

export function AlertSettings() {
  const branches = useBranches((state) => state.branches);
  const toggles = useSettings((state) => state.alerts);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <>
      <SectionHeading title="Alerts" />
      <ListCard>
        <PermissionRow />
        {TOGGLES.map(({ category, icon, ...textProps }) => (
          <ToggleRow
            key={category}
            {...textProps}
            leading={<IconTile icon={icon} />}
            value={toggles[category]}
            onChange={(value) => updateSettings({ alerts: { ...toggles, [category]: value } })}
          />
        ))}
        {branches.map(({ id, pairing }) => (
          <ThresholdRow key={id} pairing={pairing} />
        ))}
      </ListCard>
      <Typography variant="label" tone="textMuted">
        Alerts arrive within seconds while Tillsight is open. When it is closed or in the
        background, they wait until your phone lets it check, which can take from 15 minutes to many
        hours.
      </Typography>
    </>
  );
}
