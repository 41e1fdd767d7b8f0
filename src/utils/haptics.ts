import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(outcome: keyof typeof FEEDBACK_TYPES): void {
  // A phone that cannot vibrate still shows the outcome on screen.
  notificationAsync(FEEDBACK_TYPES[outcome]).catch(() => undefined);
}
