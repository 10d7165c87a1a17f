import { router } from 'expo-router';
import { z } from 'zod';

import { ACCOUNTS_VIEWS, AccountsScreen } from '@/components/accounts/AccountsScreen';
import { useRouteParams } from '@/components/navigation/useRouteParams';

const paramsSchema = z.object({ view: z.enum(ACCOUNTS_VIEWS).catch('balances') });

export default function AccountsRoute() {
  const { view } = useRouteParams(paramsSchema);
  return <AccountsScreen view={view} onViewChange={(value) => router.setParams({ view: value })} />;
}
