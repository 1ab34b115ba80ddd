import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  select: (): void => void selectionAsync(),
  impact: (): void => void impactAsync(ImpactFeedbackStyle.Medium),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  error: (): void => void notificationAsync(NotificationFeedbackType.Error),
};
