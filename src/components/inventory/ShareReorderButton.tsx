import { formatDate, formatTime } from '@/domain/dateFormat';
import { generateReorderText } from '@/domain/reorder';
import type { InventoryListing } from '@/queries/inventory';
import { usePairing } from '@/stores/branchHooks';
import { useSharing } from '@/stores/useSharing';
import { getCalendarDate } from '@contract/businessDate';

import { Button } from '../Button';
import { useMoneyFormat } from '../FormatProvider';

/** Shares the listed products, so that a search can narrow the list to one supplier's range. */
export function ShareReorderButton({ listing }: { listing: InventoryListing }) {
  const { locale } = useMoneyFormat();
  const { profile, lastPublishedAt } = usePairing();
  const { shareFile, isSharing } = useSharing();

  function shareList() {
    const headerLines = [`Reorder list: ${profile.name}`];
    if (lastPublishedAt) {
      const date = formatDate(getCalendarDate(lastPublishedAt, profile.timeZone), 'D MMM YYYY');
      headerLines.push(`Stock on ${date} at ${formatTime(lastPublishedAt, profile.timeZone)}`);
    }
    if (listing.searchText) headerLines.push(`Products matching “${listing.searchText}”`);
    const products = listing.entries.map((entry) => entry.product);
    const chunks = generateReorderText(headerLines, products, locale);
    void shareFile(`Reorder list ${profile.name}`, 'txt', chunks);
  }

  return (
    <Button
      variant="link"
      icon="share-outline"
      label="Share reorder list"
      isBusy={isSharing}
      onPress={shareList}
    />
  );
}
