import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useBranches, useDevice } from '@/stores/hooks';
import { SPACING } from '@/theme/layout';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { DetailScreen } from '../DetailScreen';
import { IconButton } from '../IconButton';
import { StackScreen } from '../navigation/StackScreen';
import { ScrollContent } from '../ScrollContent';
import { BranchScope } from '../shell/BranchScope';
import { usePullToSync } from '../sync/usePullToSync';
import { Typography } from '../Typography';
import { BranchListItem } from './BranchListItem';
import { BranchTotalCard } from './BranchTotalCard';
import { useBranchTotals } from './useBranchTotals';
import { useSyncAllBranches } from './useSyncAllBranches';

export function BranchListScreen() {
  const [isEditing, setIsEditing] = useState(false);
  // After the first pairing, there is no screen to go back to.
  const isFirstRoute = useNavigationState(({ routes }) => routes[0]?.name === 'branches');
  const Layout = isFirstRoute ? DetailScreen : StackScreen;

  return (
    <Layout
      title="Branches"
      content="list"
      action={
        <>
          <Button
            variant="link"
            label={isEditing ? 'Done' : 'Edit'}
            onPress={() => setIsEditing(!isEditing)}
            style={styles.editButton}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      footer={
        <Button
          variant="secondary"
          icon="add"
          label="Add branch"
          onPress={() => router.navigate('/scan')}
        />
      }
    >
      <BranchList isEditing={isEditing} />
    </Layout>
  );
}

function BranchList({ isEditing }: { isEditing: boolean }) {
  const branches = useBranches((state) => state.branches);
  const isOnline = useDevice((state) => state.isOnline);
  const totals = useBranchTotals(branches);
  const refreshControl = usePullToSync(useSyncAllBranches());

  return (
    <ScrollContent refreshControl={refreshControl}>
      {!isOnline && <Banner icon="cloud-offline-outline" message="Offline — showing saved data" />}
      {totals?.map((total) => (
        <BranchTotalCard key={total.currency + total.date} total={total} />
      ))}
      {branches.map((branch) => (
        <BranchScope key={branch.id} branch={branch}>
          <BranchListItem isEditing={isEditing} />
        </BranchScope>
      ))}
      {branches.length > 1 && totals?.length === 0 && (
        <Typography variant="label" tone="textMuted" align="center">
          A total appears when branches share a currency and a day.
        </Typography>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ editButton: { paddingHorizontal: SPACING.md } });
