import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

/** The light tap of a key or a button. */
export function playTapHaptic(): void {
  if (Platform.OS === "android") {
    // Android's light impact runs the vibrator for 50 ms, which is too long for a key.
    performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap);
  } else {
    impactAsync(ImpactFeedbackStyle.Light);
  }
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error);
}
