import { Tabs } from 'expo-router/js-tabs';
import { Fragment } from 'react';

import { useBranch } from '@/stores/branchHooks';

import { NotificationOffer } from '../alerts/NotificationOffer';
import { TABS } from '../navigation/tabs';
import { BottomTabs } from './BottomTabs';
import { TabHeader } from './TabHeader';

export function TabLayout() {
  const branchId = useBranch().profile.id;
  return (
    <>
      <TabHeader />
      <Tabs
        screenOptions={{ headerShown: false }}
        // The key discards one branch's search text and scroll position on a switch to another.
        screenLayout={({ children }) => <Fragment key={branchId}>{children}</Fragment>}
        tabBar={(props) => <BottomTabs {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <NotificationOffer />
    </>
  );
}
