import { formatDate, formatDateRange } from '@/domain/dateFormat';
import { formatPercent } from '@/domain/numberFormat';
import { getChangePercent } from '@/domain/percent';
import { getAverageSale, getProfitMargin } from '@/domain/reportRatios';
import type { Report } from '@/queries/report';
import { useBusinessToday } from '@/stores/branchHooks';

import { Banner } from '../Banner';
import { ChangeChip } from '../ChangeChip';
import { useMoneyFormat } from '../FormatProvider';
import { SectionHeading } from '../SectionHeading';
import { StatCard } from '../StatCard';
import { StatGrid } from '../StatGrid';
import { ReportChart } from './ReportChart';
import { TopProducts } from './TopProducts';

export function ReportContent({ report }: { report: Report }) {
  const { revenue, profit, prevRevenue, prevProfit, timeline } = report;
  const { locale } = useMoneyFormat();
  const isOutdated = timeline.endDate < useBusinessToday();
  const revenuePerSale = getAverageSale(revenue, report.salesCount);
  const margin = getProfitMargin(report);
  const previousMargin = getProfitMargin({ revenue: prevRevenue, profit: prevProfit });

  return (
    <>
      {isOutdated && (
        <Banner
          icon="calendar-outline"
          tone="warning"
          message={`This report is from ${formatDate(timeline.endDate)}. Nothing newer has synced.`}
        />
      )}
      <SectionHeading title={formatDateRange(timeline.startDate, timeline.endDate)} />
      <StatGrid amounts={[revenue, profit]}>
        <StatCard
          label="Revenue"
          amount={revenue}
          caption={
            <ChangeChip percent={getChangePercent(revenue, prevRevenue)} caption="vs previous" />
          }
        />
        <StatCard
          label="Profit"
          amount={profit}
          caption={
            <ChangeChip percent={getChangePercent(profit, prevProfit)} caption="vs previous" />
          }
        />
      </StatGrid>
      <ReportChart timeline={timeline} salesCount={report.salesCount} />
      <StatGrid amounts={revenuePerSale ? [revenuePerSale] : []}>
        <StatCard
          label="Revenue per sale"
          {...(revenuePerSale ? { amount: revenuePerSale } : { value: '—' })}
          caption="On average"
        />
        <StatCard
          label="Margin"
          value={margin ? formatPercent(margin, locale) : '—'}
          caption={
            previousMargin
              ? `Previously ${formatPercent(previousMargin, locale)}`
              : 'Share of revenue'
          }
        />
      </StatGrid>
      <TopProducts products={report.topProducts} />
    </>
  );
}
