import { View } from 'react-native';

import { createAlertTarget } from '@/alerts/alertTarget';
import { describeAlert } from '@/domain/alertText';
import { formatTime } from '@/domain/dateFormat';
import type { AlertEntry } from '@/queries/alertHistory';
import { useRuntime } from '@/stores/hooks';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import { Divider } from '../Divider';
import { Dot } from '../Dot';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { useIsCompact } from '../useIsCompact';
import { openListedAlert } from './alertNavigation';

const ICONS = {
  lowStock: { icon: 'cube-outline', tone: 'warning' },
  dueOpened: { icon: 'time-outline', tone: 'warning' },
  dueSettled: { icon: 'checkmark-circle-outline', tone: 'positive' },
  largeSale: { icon: 'trending-up-outline', tone: 'accent' },
} as const;

interface AlertRowProps {
  entry: AlertEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** Draws its own segment of the day's card, because a virtualized list has no view around a group. */
export function AlertRow({ entry: { alert, profile, isUnread }, isFirst, isLast }: AlertRowProps) {
  const styles = useStyles();
  const runtime = useRuntime();
  const isCompact = useIsCompact();
  const { locale } = runtime.services.device;
  const { title, detail } = describeAlert(alert, { locale, currency: profile.currency });
  const details = [detail, profile.name, formatTime(alert.createdAt, profile.timeZone)];
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        aria-label={`${isUnread ? 'Unread, ' : ''}${title}, ${details.join(', ')}`}
        title={title}
        subtitle={details.join(' · ')}
        leading={!isCompact && <IconTile {...ICONS[alert.type]} />}
        accessory={isUnread && <Dot tone="accent" />}
        onPress={() => openListedAlert(runtime, createAlertTarget(profile.id, alert))}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  segment: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
