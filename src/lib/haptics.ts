import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticType = keyof typeof HAPTICS;

export function triggerHaptic(type: HapticType): void {
  // Haptics only accompany visible feedback, so a device without them needs no error.
  HAPTICS[type]().catch(() => {});
}
