import { branchIdSchema } from '@contract/fields';

import { alertTargetSchema, type AlertTarget } from '../push';

export interface NotificationData {
  /** Unique to one display of a notification. A tap dismisses it, so this also identifies the tap. */
  displayId: string;
  target: AlertTarget | null;
}

const targetSchema = alertTargetSchema.extend({ branchId: branchIdSchema });

export function serializeNotificationData(target: AlertTarget | null): Record<string, string> {
  // Notifee rejects an undefined value.
  const entries = Object.entries(target ?? {}).filter(([, value]) => value !== undefined);
  return { ...Object.fromEntries(entries), displayId: `${Date.now()}-${Math.random()}` };
}

/** An invalid target, such as one from another app version, becomes null and opens the alert list. */
export function parseNotificationData(data?: Record<string, unknown>): NotificationData | null {
  if (typeof data?.displayId !== 'string') return null;
  return { displayId: data.displayId, target: targetSchema.safeParse(data).data ?? null };
}
