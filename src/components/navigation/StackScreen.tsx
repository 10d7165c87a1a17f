import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from 'expo-router/react-navigation';
import type { ComponentProps } from 'react';

import { DetailScreen } from '../DetailScreen';
import { TABS } from './tabs';
import { useGoBack } from './useGoBack';

const STACK_TITLES: Record<string, string> = {
  alerts: 'Alerts',
  branches: 'Branches',
  ledger: 'Ledger',
  sale: 'Sale',
  settings: 'Settings',
};

type StackScreenProps = Omit<ComponentProps<typeof DetailScreen>, 'onBack' | 'backLabel'>;

/** A screen above the tabs, whose back control names the screen behind it. */
export function StackScreen(props: StackScreenProps) {
  const goBack = useGoBack();
  const { key } = useRoute();
  const backLabel = useNavigationState(({ routes }) => {
    const previous = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previous?.name !== '(tabs)') return previous && STACK_TITLES[previous.name];
    const tabName = getFocusedRouteNameFromRoute(previous) ?? 'index';
    return TABS.find(({ name }) => name === tabName)?.title;
  });
  return <DetailScreen {...props} backLabel={backLabel} onBack={goBack} />;
}
