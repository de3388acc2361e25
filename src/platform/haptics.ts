import { noop } from 'es-toolkit/function/noop';
import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '@/services';

/** Feedback is optional, so a failure to play it is ignored. */
export const haptics: Haptics = {
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
  },
  playSelection() {
    selectionAsync().catch(noop);
  },
};
