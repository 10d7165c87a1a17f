import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      accessory={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'accent' : 'textMuted'}
          size={22}
        />
      }
    />
  );
}
