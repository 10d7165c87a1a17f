import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveBranch, usePairing } from '@/stores/branchHooks';
import { useBranches, useSettings, useToasts } from '@/stores/hooks';
import { SPACING } from '@/theme/layout';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { SwipeActionRow } from '../SwipeActionRow';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { BranchCard } from './BranchCard';

/** The scoped branch's card with its actions. `isEditing` shows Unpair without a swipe. */
export function BranchListItem({ isEditing }: { isEditing: boolean }) {
  const { profile, isRevoked } = usePairing();
  const { id, name } = profile;
  const isActive = useActiveBranch()?.id === id;
  const unpairBranch = useBranches((state) => state.unpairBranch);
  const updateSettings = useSettings((state) => state.updateSettings);
  const showToast = useToasts((state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);
  const unpairAction = { icon: 'unlink-outline', onPress: () => setIsConfirming(true) } as const;

  function openDashboard() {
    void updateSettings({ activeBranchId: id });
    router.dismissTo('/');
  }

  function confirmUnpair() {
    setIsConfirming(false);
    unpairBranch(id).catch(() => showToast(`Could not unpair ${name} — try again`));
  }

  return (
    <View style={styles.item}>
      <SwipeActionRow
        aria-selected={isActive}
        action={{ ...unpairAction, label: 'Unpair' }}
        onPress={openDashboard}
      >
        <BranchCard isActive={isActive} />
      </SwipeActionRow>
      {isRevoked && <ConnectionBanner />}
      {isEditing && <Button {...unpairAction} variant="destructive" label={`Unpair ${name}`} />}
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Unpair ${name}?`}
        message="Its saved data and alerts are removed from this phone. Your books on the desktop stay as they are. To pair again, scan a new code."
        confirmLabel="Unpair"
        onConfirm={confirmUnpair}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.xs } });
