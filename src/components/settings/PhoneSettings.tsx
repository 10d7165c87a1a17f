import { router } from 'expo-router';

import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { AppearanceRow } from './AppearanceRow';
import { AppLockRow } from './AppLockRow';
import { ClearCacheRow } from './ClearCacheRow';

export function PhoneSettings() {
  return (
    <>
      <SectionHeading title="This phone" />
      <ListCard>
        <AppearanceRow />
        <AppLockRow />
        <ListRow
          title="Branches"
          subtitle="Add or unpair a branch"
          leading={<IconTile icon="storefront-outline" />}
          hasChevron
          onPress={() => router.navigate('/branches')}
        />
        <ClearCacheRow />
      </ListCard>
    </>
  );
}
