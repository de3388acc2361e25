import { AccessibilityInfo } from 'react-native';

/** Returns what the screen reader was asked to speak since the mocks were cleared. */
export function listAnnouncements() {
  return [
    ...jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls,
    ...jest.mocked(AccessibilityInfo).announceForAccessibilityWithOptions.mock
      .calls,
  ].map(([message]) => message);
}
