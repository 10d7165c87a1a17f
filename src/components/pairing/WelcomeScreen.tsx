import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Logo } from '../Logo';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { Typography } from '../Typography';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'stats-chart-outline', text: 'Sales, stock and dues at a glance' },
  { icon: 'cloud-offline-outline', text: 'Works without a connection' },
  { icon: 'lock-closed-outline', text: 'Read-only: it never changes your books' },
];

export function WelcomeScreen() {
  return (
    <Screen>
      <View style={styles.watermark}>
        <Logo size={460} />
      </View>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.logo}>
            <Logo size={68} />
          </View>
          <Typography variant="display" isHeader>
            Tillsight
          </Typography>
          <Typography variant="intro" tone="textMuted" style={styles.tagline}>
            Follow your store when you are away from the counter.
          </Typography>
          {FEATURES.map(({ icon, text }) => (
            <View key={text} style={styles.feature}>
              <IconTile icon={icon} />
              <Typography variant="row" style={styles.featureText}>
                {text}
              </Typography>
            </View>
          ))}
        </View>
        <Typography variant="callout" weight="regular" tone="textMuted">
          Tillsight needs your desktop POS. Open its pairing screen to show the code.
        </Typography>
      </ScrollContent>
      <Button
        icon="qr-code-outline"
        label="Scan pairing code"
        onPress={() => router.navigate('/scan')}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: 'absolute',
    top: -60,
    right: -160,
    opacity: 0.06,
    transform: [{ rotate: '12deg' }],
  },
  content: { paddingHorizontal: SPACING.xl, paddingBottom: 0 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingVertical: SPACING.xxl },
  // The mark is inset within its square, so this aligns its edge with the text.
  logo: { marginLeft: -10, marginBottom: -SPACING.xs },
  tagline: { marginTop: -SPACING.xs, marginBottom: SPACING.xl },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureText: { flex: 1 },
  button: { marginHorizontal: SPACING.xl, marginVertical: SPACING.md },
});
