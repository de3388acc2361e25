import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` after its current utterance. */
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
