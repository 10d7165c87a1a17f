import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import type { SaleListData } from '@/queries/saleList';
import type { QueryResult } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

import { SearchField } from '../SearchField';
import { Typography } from '../Typography';
import { DateFilter } from './DateFilter';
import { ExportButton } from './ExportButton';
import { StatusFilter } from './StatusFilter';
import type { SaleFilterControls } from './useSaleFilter';

interface SalesToolbarProps {
  controls: SaleFilterControls;
  result: QueryResult<SaleListData>;
}

export function SalesToolbar({ controls, result }: SalesToolbarProps) {
  const { colors } = useTheme();
  const { filter, setSearchText, setRange, setStatus } = controls;
  const isReady = result.status === 'ready';
  return (
    <View>
      <SearchField
        label="Search sales"
        placeholder="Number, customer or product"
        value={filter.searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.row}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <DateFilter range={filter.range} onChange={setRange} />
          <StatusFilter status={filter.status} onChange={setStatus} />
        </ScrollView>
        {isReady && result.isPending && filter.searchText !== '' && (
          <ActivityIndicator aria-label="Searching" color={colors.accent} />
        )}
        <ExportButton filter={filter} result={result} />
      </View>
      {isReady && !result.isComplete && (
        <Typography variant="label" tone="textMuted">
          Day totals and export are ready once all sales have loaded.
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: 7, marginRight: -SPACING.md },
  chips: { gap: SPACING.sm },
});
