import { Redirect } from 'expo-router';

import { AlertsScreen } from '@/components/alerts/AlertsScreen';
import { AlertTargetScreen } from '@/components/alerts/AlertTargetScreen';
import { useRouteParams } from '@/components/navigation/useRouteParams';
import { alertTargetSchema } from '@/services/push';
import { useBranches } from '@/stores/hooks';

const paramsSchema = alertTargetSchema.nullable().catch(null);

/** Opens the alert that the parameters name, or lists all alerts. */
export default function AlertsRoute() {
  const target = useRouteParams(paramsSchema);
  const hasBranch = useBranches((state) => state.branches.length > 0);
  if (target) return <AlertTargetScreen key={target.alertId} target={target} />;
  return hasBranch ? <AlertsScreen /> : <Redirect href="/welcome" />;
}
