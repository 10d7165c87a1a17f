import { useIsFocused } from 'expo-router';

import { useSettings } from '@/stores/hooks';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Typography } from '../Typography';
import { useNotificationPermission } from './useNotificationPermission';

/** Gives the reason for notifications once, ahead of the system prompt. */
export function NotificationOffer() {
  const isFocused = useIsFocused();
  const hasOffered = useSettings((state) => state.hasOfferedNotifications);
  const updateSettings = useSettings((state) => state.updateSettings);
  const { permission, enableNotifications } = useNotificationPermission();
  const closeOffer = () => void updateSettings({ hasOfferedNotifications: true });

  function acceptOffer() {
    closeOffer();
    enableNotifications();
  }

  return (
    <Sheet
      title="Get alerts from your store"
      isOpen={isFocused && !hasOffered && permission === 'undetermined'}
      onClose={closeOffer}
    >
      <Typography tone="textMuted">
        Tillsight can tell you when stock runs low, a customer’s due opens or is settled, or a large
        sale is made. You choose which in Settings.
      </Typography>
      <Button icon="notifications-outline" label="Turn on notifications" onPress={acceptOffer} />
      <Button variant="secondary" label="Not now" onPress={closeOffer} />
    </Sheet>
  );
}
