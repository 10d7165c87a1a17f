import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';
import { Typography } from './Typography';
import { useHasLargeText } from './useIsCompact';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action & { isBusy?: boolean };
}

/** Centers itself in the free height of its parent, which should scroll for large text. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, hasLargeText && styles.dense]}>
      {!hasLargeText && (
        <Tile size={72}>
          <Icon name={icon} size={34} tone="accent" />
        </Tile>
      )}
      <View style={styles.text}>
        <Typography variant="heading" align="center" isHeader>
          {title}
        </Typography>
        <Typography tone="textMuted" align="center">
          {message}
        </Typography>
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  dense: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  text: { gap: SPACING.sm, width: '100%', maxWidth: 400 },
  button: { minWidth: 132, maxWidth: '100%' },
});
