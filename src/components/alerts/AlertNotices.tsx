import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useBranches, useDevice } from '@/stores/hooks';
import { SPACING } from '@/theme/layout';

import { Banner } from '../Banner';
import { SCAN_AGAIN_ACTION } from '../sync/ConnectionBanner';
import { useNotificationPermission } from './useNotificationPermission';

/** Names each reason for which new alerts do not reach the user. */
export function AlertNotices() {
  const { permission, enableNotifications } = useNotificationPermission();
  const isOnline = useDevice((state) => state.isOnline);
  const revokedProfiles = useBranches(
    useShallow(({ branches }) =>
      branches.flatMap(({ pairing }) => (pairing.isRevoked ? pairing.profile : [])),
    ),
  );
  const needsPermission = permission !== null && permission !== 'granted';
  if (isOnline && !needsPermission && revokedProfiles.length === 0) return null;

  return (
    <View style={styles.notices}>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="Offline — showing saved alerts" />
      )}
      {revokedProfiles.map(({ id, name }) => (
        <Banner
          key={id}
          icon="unlink-outline"
          tone="negative"
          message={`${name}: pairing removed on desktop`}
          action={SCAN_AGAIN_ACTION}
        />
      ))}
      {needsPermission && (
        <Banner
          icon="notifications-off-outline"
          message="Notifications are off, so alerts appear only here"
          action={{ label: 'Turn on', onPress: enableNotifications }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
