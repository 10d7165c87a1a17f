import { router } from 'expo-router';

import { useUnreadAlertCount } from '@/stores/alertHooks';

import { IconButton } from '../IconButton';

export function AlertBell() {
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/alerts')}
    />
  );
}
