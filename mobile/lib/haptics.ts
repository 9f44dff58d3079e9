import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// A device with no vibration motor rejects, which must not fail the action that it accompanies.
const play = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  light: () => play(impactAsync(ImpactFeedbackStyle.Light)),
  medium: () => play(impactAsync(ImpactFeedbackStyle.Medium)),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
