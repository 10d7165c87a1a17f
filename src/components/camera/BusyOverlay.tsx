import { ActivityIndicator, View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

import { Card } from '../Card';
import { Typography } from '../Typography';

/** Dims the camera picture behind a spinner and `label`. */
export function BusyOverlay({ label }: { label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.backdrop}>
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Typography role="alert" aria-live="polite" variant="row">
          {label}
        </Typography>
      </Card>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, margin: 'auto' },
}));
