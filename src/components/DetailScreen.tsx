import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { HeaderBar } from './HeaderBar';
import { Icon } from './Icon';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { TextSlot } from './TextSlot';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { BottomInsetContext } from './useScrollPadding';

interface DetailScreenProps {
  title?: string;
  /** The name of the previous screen. */
  backLabel?: string;
  /** Without it, the screen has no back control. */
  onBack?: () => void;
  action?: ReactNode;
  /** Stays below the content, as for a main button. */
  footer?: ReactNode;
  /** With "list", `children` fill the screen and provide their own scrolling and gutter. */
  content?: 'scroll' | 'list';
  children: ReactNode;
}

export function DetailScreen({
  title,
  backLabel,
  onBack,
  action,
  footer,
  content = 'scroll',
  children,
}: DetailScreenProps) {
  const insets = useSafeAreaInsets();
  const Body = content === 'scroll' ? ScrollContent : View;
  return (
    <Screen edges={footer ? ['top', 'bottom'] : ['top']}>
      <HeaderBar style={styles.toolbar}>
        {onBack && (
          <Touchable
            aria-label={backLabel ? `Back to ${backLabel}` : 'Back'}
            onPress={onBack}
            style={styles.back}
          >
            <Icon name="chevron-back" size={22} />
            <Typography variant="row" tone="textMuted" numberOfLines={1} style={styles.backLabel}>
              {backLabel ?? 'Back'}
            </Typography>
          </Touchable>
        )}
        <View style={styles.action}>{action}</View>
      </HeaderBar>
      <BottomInsetContext value={footer ? 0 : insets.bottom}>
        <Body style={styles.body}>
          <TextSlot variant="title" isHeader style={content === 'list' && styles.listTitle}>
            {title}
          </TextSlot>
          {children}
        </Body>
      </BottomInsetContext>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: GUTTER,
    marginTop: SPACING.xs,
    marginBottom: SPACING.md,
  },
  back: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  backLabel: { flexShrink: 1 },
  action: { flexDirection: 'row', gap: SPACING.xs, marginLeft: 'auto' },
  body: { flex: 1 },
  listTitle: { marginHorizontal: GUTTER, marginBottom: SPACING.md },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
