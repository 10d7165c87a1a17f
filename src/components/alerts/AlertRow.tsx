import { StyleSheet } from 'react-native';

import { createAlertTarget } from '@/alerts/alertTarget';
import { describeAlert } from '@/domain/alertText';
import { formatTime } from '@/domain/dateFormat';
import type { AlertEntry } from '@/queries/alertHistory';
import { useRuntime } from '@/stores/hooks';
import { SPACING } from '@/theme/layout';

import { CardSegment, type SegmentPosition } from '../CardSegment';
import { Dot } from '../Dot';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { openListedAlert } from './alertNavigation';

const ICONS = {
  lowStock: { icon: 'cube-outline', tone: 'warning' },
  dueOpened: { icon: 'time-outline', tone: 'warning' },
  dueSettled: { icon: 'checkmark-circle-outline', tone: 'positive' },
  largeSale: { icon: 'trending-up-outline', tone: 'accent' },
} as const;

interface AlertRowProps extends SegmentPosition {
  entry: AlertEntry;
}

export function AlertRow({ entry: { alert, profile, isUnread }, isFirst, isLast }: AlertRowProps) {
  const runtime = useRuntime();
  const { locale } = runtime.services.device;
  const { title, detail } = describeAlert(alert, { locale, currency: profile.currency });
  const details = [detail, profile.name, formatTime(alert.createdAt, profile.timeZone)];
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.last}>
      <ListRow
        aria-label={`${isUnread ? 'Unread, ' : ''}${title}, ${details.join(', ')}`}
        title={title}
        subtitle={details.join(' · ')}
        leading={<IconTile {...ICONS[alert.type]} />}
        accessory={isUnread && <Dot tone="accent" />}
        onPress={() => openListedAlert(runtime, createAlertTarget(profile.id, alert))}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({ last: { marginBottom: SPACING.md } });
