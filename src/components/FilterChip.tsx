import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterChipProps extends Action {
  isSelected: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  'aria-label'?: string;
}

export function FilterChip({
  label,
  isSelected,
  icon,
  hasMenu,
  ...touchableProps
}: FilterChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      aria-selected={isSelected}
      haptic="selection"
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Typography variant="label" weight="semibold" tone={tone} style={styles.label}>
          {label}
        </Typography>
        {hasMenu && <Icon name="chevron-down" size={12} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.full,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
