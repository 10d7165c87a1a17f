import { z } from 'zod';

import { documentSchemas } from '@contract/documents';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Identifies an alert and the record that a tap on it opens. */
export const alertTargetSchema = documentSchemas.alerts
  .pick({ type: true, refId: true, updatedAt: true, businessDate: true })
  .extend({ branchId: z.string(), alertId: z.string() });

export type AlertTarget = z.infer<typeof alertTargetSchema>;

export interface AlertNotification {
  /** Displaying an id again replaces the earlier notification. */
  id: string;
  branchId: string;
  channel: 'lowStock' | 'dues' | 'largeSale' | 'summary';
  title: string;
  body: string;
  /** Null for a summary, which opens the alert list. */
  target: AlertTarget | null;
}

export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves with null while no push provider is connected. */
  getToken(): Promise<string | null>;
  /** Subscribes to a push provider's messages, each of which names the branch with new alerts. */
  onMessage(listener: (message: { branchId: string }) => void): () => void;
  /** Subscribes to taps. Each is reported once, including a tap from before the subscription. */
  onOpen(listener: (target: AlertTarget | null) => void): () => void;
  displayNotification(notification: AlertNotification): Promise<void>;
  cancelNotifications(branchId: string): Promise<void>;
}
