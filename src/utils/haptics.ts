import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function triggerHaptic(kind: HapticKind): void {
  const feedback = kind === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
  // A device without a haptic engine rejects, which must not affect the action.
  feedback.catch(() => undefined);
}
