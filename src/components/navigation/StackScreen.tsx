import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from 'expo-router/react-navigation';
import type { ComponentProps } from 'react';
import { z } from 'zod';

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

const duesParamsSchema = z.object({ view: z.enum(['customers', 'suppliers']) });

type StackScreenProps = Omit<ComponentProps<typeof DetailScreen>, 'onBack' | 'backLabel'>;

/** A screen above the tabs, whose back control names the screen behind it. */
export function StackScreen(props: StackScreenProps) {
  const goBack = useGoBack();
  const { key } = useRoute();
  const backLabel = useNavigationState(({ routes }) => {
    const previous = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previous?.name !== '(tabs)') return previous && STACK_TITLES[previous.name];
    const tabName = getFocusedRouteNameFromRoute(previous) ?? 'index';
    const tabParams = previous.state?.routes.find(({ name }) => name === tabName)?.params;
    if (tabName === 'accounts' && duesParamsSchema.safeParse(tabParams).success) return 'Dues';
    return TABS.find(({ name }) => name === tabName)?.title;
  });
  return <DetailScreen {...props} backLabel={backLabel} onBack={goBack} />;
}
