import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  playStart: () => impactAsync(ImpactFeedbackStyle.Medium),
  playStop: () => notificationAsync(NotificationFeedbackType.Success),
  playSelection: selectionAsync,
};
