import { createStore } from 'zustand';

import type { AlertNotification, AlertTarget, PushService } from '@/services/push';

import { createListeners } from '../../../test/fakes/listeners';
import { createPermissionMethods, systemSettings } from './systemSettings';

const BANNER_DURATION_MS = 15_000;

const taps = createListeners<AlertTarget | null>();

/** The notifications on screen, newest first. */
export const banners = createStore<AlertNotification[]>(() => []);

function removeBanners(isMatch: (notification: AlertNotification) => boolean): void {
  banners.setState((shown) => shown.filter((notification) => !isMatch(notification)), true);
}

export function dismissBanner(notification: AlertNotification): void {
  removeBanners((shown) => shown === notification);
}

export function openBanner(notification: AlertNotification): void {
  dismissBanner(notification);
  taps.emitValue(notification.target);
}

export const pushService: PushService = {
  ...createPermissionMethods('notificationPermission', 'undetermined'),
  getToken: async () => null,
  onMessage: () => () => {},
  onOpen: taps.addListener,
  async displayNotification(notification) {
    if (systemSettings.getState().notificationPermission !== 'granted') return;
    removeBanners(
      ({ id, branchId }) => id === notification.id && branchId === notification.branchId,
    );
    banners.setState((shown) => [notification, ...shown], true);
    setTimeout(() => dismissBanner(notification), BANNER_DURATION_MS);
  },
  cancelNotifications: async (branchId) => removeBanners((shown) => shown.branchId === branchId),
};
