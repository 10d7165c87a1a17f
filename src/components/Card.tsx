import { View, type ViewProps } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'accessible' | 'aria-label'> {
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function Card({ isHighlighted, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = defineStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent },
}));
