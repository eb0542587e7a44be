import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms a join, a vote or a saved result by touch. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
