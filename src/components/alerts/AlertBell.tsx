import { router } from 'expo-router';

import { IconButton } from '../IconButton';

export function AlertBell() {
  return (
    <IconButton
      icon="notifications-outline"
      label="Alerts"
      onPress={() => router.navigate('/alerts')}
    />
  );
}
