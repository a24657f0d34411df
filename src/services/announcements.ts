import { AccessibilityInfo, Platform } from "react-native";

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  if (Platform.OS === "ios") {
    // VoiceOver repeats the label of a pressed control, which cuts off a message that is not queued.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
