import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/domain/dateFormat';
import { useBusinessToday } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';
import type { DashboardSnapshot } from '@contract/documents';

import { Amount } from '../Amount';
import { Banner } from '../Banner';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { FigureCards } from './FigureCards';
import { FigureDefinitions } from './FigureDefinitions';
import { PaceCard } from './PaceCard';
import { PaceChange } from './PaceChange';
import { usePace } from './usePace';

export function DashboardContent({ snapshot }: { snapshot: DashboardSnapshot }) {
  const { date } = snapshot;
  const isToday = date === useBusinessToday();
  const paceState = usePace(snapshot);
  const openSales = () => router.navigate({ pathname: '/sales', params: { from: date, to: date } });

  return (
    <>
      {!isToday && (
        <Banner
          icon="calendar-outline"
          tone="warning"
          message={`These figures are from ${formatDate(date)}. Nothing newer has synced.`}
        />
      )}
      <Touchable onPress={openSales}>
        <Typography variant="overline" tone="textMuted">
          {isToday ? 'Sales today' : 'Sales'} · {formatDate(date)}
        </Typography>
        <Amount variant="display" value={snapshot.salesTotal} />
      </Touchable>
      <View style={styles.changeRow}>
        <View style={styles.change}>
          <PaceChange state={paceState} snapshot={snapshot} isToday={isToday} />
        </View>
        <FigureDefinitions />
      </View>
      <PaceCard state={paceState} snapshot={snapshot} isToday={isToday} />
      <FigureCards snapshot={snapshot} isToday={isToday} onOpenSales={openSales} />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins absorb the part of the button's touch target that surrounds its icon.
  changeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -20,
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
  change: { flex: 1, paddingVertical: SPACING.sm },
});
