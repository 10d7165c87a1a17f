import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isRecordCurrent } from '@/alerts/alertTarget';
import type { AlertTarget } from '@/services/push';
import { selectAlert } from '@/stores/alertActions';
import { findBranch } from '@/stores/branchStore';
import type { CoreStores } from '@/stores/coreStores';
import { useServices } from '@/stores/hooks';

import { getLedgerHref, getProductHref, getSaleHref } from '../navigation/recordLinks';

export function getRecordHref({ type, refId, businessDate }: AlertTarget): Href {
  if (type === 'largeSale') return getSaleHref(refId, businessDate);
  return type === 'lowStock' ? getProductHref(refId) : getLedgerHref(refId);
}

/** Links to the screen that syncs and opens `target`, or to the list when it is null. */
function getAlertHref(target: AlertTarget | null): Href {
  return { pathname: '/alerts', params: { ...target } };
}

/** The list has no record screen behind it, so the branch can switch before the navigation. */
export function openListedAlert(stores: CoreStores, target: AlertTarget): void {
  const branch = findBranch(stores.branches.getState(), target.branchId);
  if (!branch || !isRecordCurrent(branch.cache, target)) return router.push(getAlertHref(target));
  selectAlert(stores, target);
  router.navigate(getRecordHref(target));
}

/** Navigates on each notification tap, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const sheets = useBottomSheetModal();

  const handleTap = useEffectEvent((target: AlertTarget | null) => {
    sheets.dismissAll();
    // A record screen left in the stack would look up its id in the alert's branch.
    if (router.canDismiss()) router.dismissAll();
    router.push(getAlertHref(target));
  });

  useEffect(() => push.onOpen((target) => handleTap(target)), [push]);
}
