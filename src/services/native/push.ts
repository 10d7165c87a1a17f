import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { AlertNotification, NotificationPermission, PushService } from '../push';
import type { KeyValueStore } from '../storage';
import { parseNotificationData, serializeNotificationData } from './notificationData';
import { createTapQueue } from './tapQueue';

/** Shown in Android's notification settings. */
const CHANNEL_NAMES: Record<AlertNotification['channel'], string> = {
  lowStock: 'Low stock',
  dues: 'Customer dues',
  largeSale: 'Large sales',
  summary: 'Alert summaries',
};
/** The expo-asset plugin in app.json copies this drawable from assets/. */
const SMALL_ICON = 'notification_icon';
const PERMISSION_REQUESTED_KEY = 'notifications.wasPermissionRequested';
const RUNTIME_PERMISSION_API_LEVEL = 33;

/** The id carries the branch, because Android can list a notification without its `data`. */
const getIdPrefix = (branchId: string) => `${branchId}:`;

/** Notifee parses a title and a body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function displayNotification(notification: AlertNotification): Promise<void> {
  const { id, branchId, channel, title, body, target } = notification;
  const presentation = {
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
  };
  // Idempotent on Android, and a no-op on iOS.
  await notifee.createChannel({
    ...presentation,
    id: channel,
    name: CHANNEL_NAMES[channel],
    sound: 'default',
  });
  await notifee.displayNotification({
    id: getIdPrefix(branchId) + id,
    title: escapeText(title),
    body: escapeText(body),
    data: serializeNotificationData(target),
    android: {
      ...presentation,
      channelId: channel,
      smallIcon: SMALL_ICON,
      showTimestamp: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: {
      threadId: branchId,
      sound: 'default',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  });
}

async function cancelNotifications(branchId: string): Promise<void> {
  for (const { id } of await notifee.getDisplayedNotifications()) {
    if (id?.startsWith(getIdPrefix(branchId))) await notifee.cancelDisplayedNotification(id);
  }
}

export function createPushService(store: KeyValueStore): PushService {
  const tapQueue = createTapQueue(store);

  async function reportTap(notification?: Notification): Promise<void> {
    const data = parseNotificationData(notification?.data);
    if (data) await tapQueue.enqueueTap(data);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await reportTap(detail.notification);
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android also reports DENIED before its first prompt.
    const hasPrompt = Platform.OS === 'android' && Platform.Version >= RUNTIME_PERMISSION_API_LEVEL;
    const isUndetermined = hasPrompt && !(await store.getItem(PERMISSION_REQUESTED_KEY));
    return isUndetermined ? 'undetermined' : 'denied';
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await store.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    // A push provider connects through these two methods.
    getToken: async () => null,
    onMessage: () => () => {},
    onOpen(listener) {
      // Read on each subscription, because a headless process can exist before the tap.
      void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
      return tapQueue.addListener(listener);
    },
    displayNotification,
    cancelNotifications,
  };
}
