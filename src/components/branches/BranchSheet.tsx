import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { useBranch } from '@/stores/branchHooks';
import { useBranches, useSettings } from '@/stores/hooks';

import { Divider } from '../Divider';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RadioRow } from '../RadioRow';
import { Sheet, type SheetProps } from '../Sheet';
import { BranchScope } from '../shell/BranchScope';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { BranchStatusChip } from './BranchStatusChip';

const LINKS = [
  { title: 'All branches', icon: 'storefront-outline', href: '/branches' },
  { title: 'Add branch', icon: 'add', href: '/scan' },
] as const;

export function BranchSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const activeBranchId = useBranch().profile.id;
  const branches = useBranches((state) => state.branches);
  const updateSettings = useSettings((state) => state.updateSettings);

  function selectBranch(branchId: string) {
    onClose();
    void updateSettings({ activeBranchId: branchId });
  }

  function openRoute(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title="Switch branch" isOpen={isOpen} onClose={onClose}>
      <View>
        <View role="radiogroup">
          {branches.map((branch) => (
            <BranchScope key={branch.id} branch={branch}>
              <RadioRow
                title={branch.pairing.profile.name}
                subtitle={<SyncStatusLine />}
                trailing={<BranchStatusChip />}
                isSelected={branch.id === activeBranchId}
                onPress={() => selectBranch(branch.id)}
              />
              <Divider />
            </BranchScope>
          ))}
        </View>
        {LINKS.map(({ title, icon, href }) => (
          <ListRow
            key={href}
            title={title}
            leading={<IconTile icon={icon} />}
            hasChevron
            onPress={() => openRoute(href)}
          />
        ))}
      </View>
    </Sheet>
  );
}
