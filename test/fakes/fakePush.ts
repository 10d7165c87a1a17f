import type {
  AlertNotification,
  AlertTarget,
  NotificationPermission,
  PushService,
} from '@/services/push';

import { createListeners } from './listeners';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

interface FakePush extends PushService {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  /** Every display that has not been cancelled, repeats included. */
  notifications: AlertNotification[];
  /** Delivers an alert as a push provider would. */
  emitMessage(alert: { branchId: string }): void;
  /** A tap while no app is running reaches the next subscriber, as on a cold start. */
  emitTap(target: AlertTarget | null): void;
}

export function createFakePush(): FakePush {
  const messages = createListeners<{ branchId: string }>();
  const taps = createListeners<AlertTarget | null>();
  const pendingTaps: (AlertTarget | null)[] = [];

  const push: FakePush = {
    permission: 'granted',
    promptResult: 'granted',
    notifications: [],
    emitMessage: messages.emitValue,
    emitTap: (target) => (taps.hasListener() ? taps.emitValue(target) : pendingTaps.push(target)),

    getPermission: async () => push.permission,
    requestPermission: async () => (push.permission = push.promptResult),
    getToken: async () => FAKE_PUSH_TOKEN,
    onMessage: messages.addListener,
    onOpen(listener) {
      pendingTaps.splice(0).forEach((target) => listener(target));
      return taps.addListener(listener);
    },
    async displayNotification(notification) {
      push.notifications.push(notification);
    },
    async cancelNotifications(branchId) {
      push.notifications = push.notifications.filter(
        (notification) => notification.branchId !== branchId,
      );
    },
  };
  return push;
}
