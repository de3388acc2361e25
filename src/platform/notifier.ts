import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  Clock,
  LocalNotification,
  Notifier,
  PermissionStatus,
} from '@/services';

const CHANNEL_ID = 'alerts';
/**
 * A trigger date in the past throws on iOS, which also truncates it to seconds,
 * and is dropped on Android. A notification due sooner is delivered at once.
 */
const MIN_TRIGGER_DELAY_MS = 2000;

function convertPermission({
  status,
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (
    status === Notifications.PermissionStatus.GRANTED ||
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  ) {
    return 'granted';
  }
  // Android 13 reports the status "denied" before the first prompt, too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function createTrigger(
  deliverAt: LocalNotification['deliverAt'],
  nowMs: number,
): Notifications.NotificationTriggerInput {
  const deliveryMs = deliverAt === null ? nowMs : Date.parse(deliverAt);
  if (deliveryMs - nowMs < MIN_TRIGGER_DELAY_MS)
    return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: deliveryMs,
    channelId: CHANNEL_ID,
  };
}

function getSiteId({ request }: Notifications.Notification): string | null {
  const siteId = request.content.data?.siteId;
  return typeof siteId === 'string' ? siteId : null;
}

export function createNotifier(clock: Clock): Notifier {
  // Without a handler, a notification is not presented in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async scheduleNotification({ id, siteId, title, body, deliverAt }) {
      // On Android an immediate notification does not replace a pending one.
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { siteId } },
        trigger: createTrigger(deliverAt, clock.getNowMs()),
      });
    },

    cancelNotification: Notifications.cancelScheduledNotificationAsync,

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },

    async dismissNotifications({ exceptSiteIds }) {
      const delivered = await Notifications.getPresentedNotificationsAsync();
      for (const notification of delivered) {
        const siteId = getSiteId(notification);
        if (siteId !== null && exceptSiteIds.includes(siteId)) continue;
        await Notifications.dismissNotificationAsync(
          notification.request.identifier,
        );
      }
    },

    async getPermissionStatus() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      // Android permits a second prompt, but this request was still refused.
      return convertPermission(response) === 'granted' ? 'granted' : 'denied';
    },

    async configureChannel(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },

    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this response again.
        Notifications.clearLastNotificationResponse();
        const siteId = getSiteId(response.notification);
        if (siteId !== null) listener(siteId);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription =
        Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => {
        subscription.remove();
      };
    },
  };
}
