import { Redirect } from 'expo-router';
import { z } from 'zod';

import { AlertsScreen } from '@/components/alerts/AlertsScreen';
import { AlertTargetScreen } from '@/components/alerts/AlertTargetScreen';
import { useRouteParams } from '@/components/navigation/useRouteParams';
import { useBranches } from '@/stores/hooks';
import { documentSchemas } from '@contract/documents';

const targetSchema = documentSchemas.alerts
  .pick({ type: true, refId: true, updatedAt: true, businessDate: true })
  .extend({ branchId: z.string(), alertId: z.string() })
  .nullable()
  .catch(null);

/** Opens the alert that the parameters name, or lists all alerts. */
export default function AlertsRoute() {
  const target = useRouteParams(targetSchema);
  const hasBranch = useBranches((state) => state.branches.length > 0);
  if (target) return <AlertTargetScreen key={target.alertId} target={target} />;
  return hasBranch ? <AlertsScreen /> : <Redirect href="/welcome" />;
}
