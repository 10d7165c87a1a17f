import { z } from 'zod';

export const SYNC_INTERVALS_SEC = [30, 60, 120, 300, 600] as const;

const DEFAULT_ALERT_TOGGLES = { lowStock: true, dues: true, largeSale: true };

const settingsSchema = z.object({
  syncMode: z.enum(['auto', 'live', 'manual']).catch('auto'),
  intervalSec: z.literal(SYNC_INTERVALS_SEC).catch(60),
  alerts: z
    .object({ lowStock: z.boolean(), dues: z.boolean(), largeSale: z.boolean() })
    .catch(DEFAULT_ALERT_TOGGLES),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isAppLockEnabled: z.boolean().catch(false),
  hasOfferedNotifications: z.boolean().catch(false),
  activeBranchId: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A missing or damaged field takes its default, and the other fields keep their values. */
export function parseSettings(value: unknown): Settings {
  return settingsSchema.safeParse(value).data ?? settingsSchema.parse({});
}
