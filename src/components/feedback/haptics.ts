import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android the iOS functions drive the vibrator, which ignores the "Touch feedback" setting. */
function playHaptic(androidType: AndroidHaptics, playOnIos: () => Promise<void>): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playOnIos();
  // Android 10 and older reject Confirm and Reject.
  playback.catch(() => {});
}

export const haptics = {
  select: (): void => playHaptic(AndroidHaptics.Clock_Tick, selectionAsync),
  impact: (): void =>
    playHaptic(AndroidHaptics.Long_Press, () => impactAsync(ImpactFeedbackStyle.Medium)),
  success: (): void =>
    playHaptic(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
  error: (): void =>
    playHaptic(AndroidHaptics.Reject, () => notificationAsync(NotificationFeedbackType.Error)),
};
