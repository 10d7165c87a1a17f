import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/theme/layout';

import { DuesView } from '../dues/DuesView';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { BalancesView } from './BalancesView';
import { useParamsVersion } from './useParamsVersion';

export const ACCOUNTS_VIEWS = ['balances', 'customers', 'suppliers'] as const;
type AccountsView = (typeof ACCOUNTS_VIEWS)[number];

interface AccountsScreenProps {
  view: AccountsView;
  onViewChange: (view: AccountsView) => void;
}

export function AccountsScreen({ view, onViewChange }: AccountsScreenProps) {
  // A Dashboard card must show its figure, so a link resets the scroll position and the search.
  const resetKey = useParamsVersion();
  const duesView = view === 'balances' ? 'customers' : view;
  return (
    <Screen edges={[]}>
      <View style={styles.segments}>
        <SegmentedControl<AccountsView>
          label="Accounts view"
          options={[
            { value: 'balances', label: 'Balances' },
            { value: duesView, label: 'Dues' },
          ]}
          value={view}
          onChange={onViewChange}
        />
      </View>
      {view === 'balances' ? (
        <BalancesView key={resetKey} />
      ) : (
        <DuesView
          kind={view === 'customers' ? 'customer' : 'supplier'}
          resetKey={resetKey}
          onKindChange={(kind) => onViewChange(`${kind}s`)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
