import { AccessibilityInfo, Platform } from 'react-native';

/** Queues `message` after the current screen-reader announcement. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver speaks only the last of several messages.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
