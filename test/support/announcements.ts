import { AccessibilityInfo, Platform } from "react-native";

export function getLastAnnouncement() {
  const announceMock =
    Platform.OS === "ios"
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return announceMock.mock.lastCall?.[0];
}
