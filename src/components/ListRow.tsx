import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
  type DimensionValue,
} from 'react-native';

import type { HapticType } from '@/lib/haptics';
import { SPACING } from '@/theme/layout';

import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { TextSlot } from './TextSlot';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useHasLargeText } from './useIsCompact';

const MIN_TEXT_WIDTH = 108;
const MAX_SHORT_TITLE_LENGTH = 20;
const MIN_LONG_TITLE_PERCENT = 55;

/** `trailing` moves to its own line when it would leave the text less than the returned width. */
function getMinTextWidth(title: string, fontScale: number): DimensionValue {
  if (title.length <= MAX_SHORT_TITLE_LENGTH) return MIN_TEXT_WIDTH * fontScale;
  return `${Math.min(100, MIN_LONG_TITLE_PERCENT * fontScale)}%`;
}

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  subtitleVariant?: 'label' | 'mono';
  /** Decoration, which is left out when large text needs its width. */
  leading?: ReactNode;
  /** Values and chips, which wrap below the text when they do not fit beside it. */
  trailing?: ReactNode;
  /** A fixed-size indicator that stays at the end of the row. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  haptic?: HapticType;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleVariant = 'label',
  leading,
  trailing,
  accessory,
  hasChevron,
  haptic,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && leading}
      <SplitRow style={styles.body}>
        <View style={[styles.text, { flexBasis: getMinTextWidth(title, fontScale) }]}>
          <Typography variant="row">{title}</Typography>
          <TextSlot variant={subtitleVariant} tone="textMuted">
            {subtitle}
          </TextSlot>
        </View>
        {Boolean(trailing) && (
          <SplitRow style={styles.trailing}>
            <TextSlot tone="textMuted">{trailing}</TextSlot>
          </SplitRow>
        )}
      </SplitRow>
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...accessibilityProps} haptic={haptic} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 11.5,
  },
  body: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { justifyContent: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
