import { router } from 'expo-router';
import { z } from 'zod';

import { useRouteParams } from '@/components/navigation/useRouteParams';
import { ReportsScreen } from '@/components/reports/ReportsScreen';
import { REPORT_PERIODS } from '@contract/records';

const paramsSchema = z.object({ period: z.enum(REPORT_PERIODS).catch('d7') });

export default function ReportsRoute() {
  const { period } = useRouteParams(paramsSchema);
  return (
    <ReportsScreen
      period={period}
      onPeriodChange={(value) => router.setParams({ period: value })}
    />
  );
}
