import { FlashList } from '@shopify/flash-list';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import type { AlertDay, AlertEntry } from '@/queries/alertHistory';
import { SPACING } from '@/theme/layout';

import { ListCell } from '../ListCell';
import { SectionHeading } from '../SectionHeading';
import { useScrollPadding } from '../useScrollPadding';
import { AlertNotices } from './AlertNotices';
import { AlertRow } from './AlertRow';

type Row = AlertDay | AlertEntry;

interface AlertListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  days: AlertDay[];
}

const isEntry = (row?: Row): row is AlertEntry => row !== undefined && 'alert' in row;

function getRowKey(row: Row, index: number): string {
  if (isEntry(row)) return `${row.profile.id}:${row.alert.id}`;
  // FlashList anchors on the first visible key, so a constant one keeps a new day in view.
  return index === 0 ? 'first' : row.label;
}

export function AlertList({ days, refreshControl }: AlertListProps) {
  const padding = useScrollPadding();
  const rows = days.flatMap((day): Row[] => [day, ...day.entries]);
  return (
    <FlashList
      data={rows}
      CellRendererComponent={ListCell}
      keyExtractor={getRowKey}
      getItemType={(row) => (isEntry(row) ? 'alert' : 'day')}
      renderItem={({ item, index }) =>
        isEntry(item) ? (
          <AlertRow
            entry={item}
            isFirst={!isEntry(rows[index - 1])}
            isLast={!isEntry(rows[index + 1])}
          />
        ) : (
          <SectionHeading title={item.label} style={styles.heading} />
        )
      }
      ListHeaderComponent={AlertNotices}
      contentContainerStyle={padding}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
