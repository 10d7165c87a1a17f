import type { SaleFilter } from '@/domain/saleFilter';
import { listSaleDates } from '@/queries/saleDays';
import { generateSalesCsv } from '@/queries/saleExport';
import type { SaleListData } from '@/queries/saleList';
import { useBranch } from '@/stores/branchHooks';
import type { QueryResult } from '@/stores/useCacheQuery';
import { useSharing } from '@/stores/useSharing';

import { IconButton } from '../IconButton';

interface ExportButtonProps {
  filter: SaleFilter;
  result: QueryResult<SaleListData>;
}

function getDisabledReason(result: QueryResult<SaleListData>): string | null {
  if (result.status !== 'ready' || !result.isComplete) return 'not all sales have loaded';
  return result.data.days.length === 0 ? 'no sales to export' : null;
}

export function ExportButton({ filter, result }: ExportButtonProps) {
  const { cache, profile } = useBranch();
  const { shareFile, isSharing } = useSharing();
  const disabledReason = getDisabledReason(result);

  function shareCsv() {
    const dates = listSaleDates(cache, filter.range);
    const boundaryDates = new Set([dates.at(-1), dates[0]]);
    const title = ['Sales', ...boundaryDates, filter.status, profile.name].join(' ');
    void shareFile(title, 'csv', generateSalesCsv(cache, filter, profile));
  }

  return (
    <IconButton
      variant="plain"
      icon={isSharing ? 'reload-outline' : 'share-outline'}
      label={disabledReason ? `Export CSV: ${disabledReason}` : 'Export CSV'}
      isBusy={isSharing}
      isDisabled={isSharing || disabledReason !== null}
      onPress={shareCsv}
    />
  );
}
