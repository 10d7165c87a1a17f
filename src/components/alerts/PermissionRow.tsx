import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { StatusChip } from '../StatusChip';
import { useNotificationPermission } from './useNotificationPermission';

const STATUSES = {
  granted: { label: 'Allowed', tone: 'positive', hint: undefined },
  undetermined: { label: 'Off', tone: 'warning', hint: 'Tap to turn on' },
  denied: { label: 'Blocked', tone: 'negative', hint: 'Allow them in your phone’s settings' },
} as const;

export function PermissionRow() {
  const { permission, enableNotifications } = useNotificationPermission();
  const status = permission && STATUSES[permission];
  const canEnable = permission !== null && permission !== 'granted';
  return (
    <ListRow
      title="Notifications"
      subtitle={status?.hint}
      leading={<IconTile icon="notifications-outline" />}
      trailing={status && <StatusChip label={status.label} tone={status.tone} />}
      hasChevron={canEnable}
      onPress={canEnable ? enableNotifications : undefined}
    />
  );
}
