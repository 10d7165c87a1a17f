import { REPORT_PERIODS } from '@contract/records';

import { buildReport } from '../../../test/fakes/recordBuilders';
import type { Scenario } from '../scenario';

/** Opens `report` on a branch that has no other. */
function createReportScenario(name: string, report: ReturnType<typeof buildReport>): Scenario {
  return {
    name,
    state: 'empty',
    path: `/reports?period=${report.period}`,
    beforeLaunch: ({ controls }) => controls.publishRecords({ reports: [report] }),
  };
}

const NO_SALES = {
  revenue: '0',
  profit: '0',
  salesCount: 0,
  prevRevenue: '0',
  prevProfit: '0',
  series: [],
  topProducts: [],
};
const LOSS = { revenue: '-25', profit: '-10' };

export const scenarios: Scenario[] = [
  ...REPORT_PERIODS.map((period): Scenario => ({
    name: period,
    state: 'synced',
    path: `/reports?period=${period}`,
  })),
  {
    name: 'loading',
    state: 'noCache',
    path: '/reports',
    beforeLaunch: ({ controls }) => controls.hangRequests(),
  },
  { name: 'unpublished', state: 'empty', path: '/reports' },
  { name: 'extreme', state: 'extreme', path: '/reports' },
  createReportScenario('no-sales', buildReport(NO_SALES)),
  createReportScenario(
    'earlier-day',
    buildReport({ series: [{ date: '2027-01-07', revenue: '1000', profit: '300' }] }),
  ),
  createReportScenario(
    'loss',
    buildReport({
      ...NO_SALES,
      ...LOSS,
      period: 'd7',
      salesCount: 1,
      series: [{ date: '2027-01-05', ...LOSS }],
    }),
  ),
];
