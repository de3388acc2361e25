import { asyncNoop, remove, sortBy } from 'es-toolkit';

import type { Clock, LocalNotification, Notifier } from '@/services';

import { createEmitter } from '../observable';
import type { Switches } from '../switches';

export interface MemoryNotifier extends Notifier {
  /** In order of delivery time. */
  listScheduledNotifications: () => LocalNotification[];
  /** The notifications whose delivery time the clock has reached. */
  listDeliveredNotifications: () => LocalNotification[];
  tapNotification: (siteId: string) => void;
}

export function createMemoryNotifier(
  scheduledById: Map<string, LocalNotification>,
  permission: Switches['notifications'],
  clock: Clock,
): MemoryNotifier {
  const delivered: LocalNotification[] = [];
  const taps = createEmitter<string>();
  /** The site of a tap without a subscriber, such as the one that launches the app. */
  let launchSiteId: string | null = null;

  function deliverDueNotifications() {
    for (const notification of scheduledById.values()) {
      const { id, deliverAt } = notification;
      if (deliverAt !== null && Date.parse(deliverAt) > clock.getNowMs()) {
        continue;
      }
      scheduledById.delete(id);
      if (permission.getValue() === 'granted') delivered.push(notification);
    }
  }

  function listScheduledNotifications() {
    deliverDueNotifications();
    return sortBy([...scheduledById.values()], ['deliverAt']);
  }

  return {
    scheduleNotification(notification) {
      deliverDueNotifications();
      scheduledById.set(notification.id, notification);
      return Promise.resolve();
    },
    cancelNotification(id) {
      deliverDueNotifications();
      scheduledById.delete(id);
      return Promise.resolve();
    },
    listScheduledIds: () =>
      Promise.resolve(listScheduledNotifications().map(({ id }) => id)),
    dismissNotifications({ exceptSiteIds }) {
      deliverDueNotifications();
      remove(delivered, ({ siteId }) => !exceptSiteIds.includes(siteId));
      return Promise.resolve();
    },
    getPermissionStatus: () => Promise.resolve(permission.getValue()),
    requestPermission() {
      if (permission.getValue() === 'undetermined') {
        permission.setValue('granted');
      }
      return Promise.resolve(permission.getValue());
    },
    configureChannel: asyncNoop,
    subscribeToTaps(listener) {
      if (launchSiteId !== null) listener(launchSiteId);
      launchSiteId = null;
      return taps.subscribe(listener);
    },
    listScheduledNotifications,
    listDeliveredNotifications() {
      deliverDueNotifications();
      return [...delivered];
    },
    tapNotification(siteId) {
      if (taps.getListenerCount() === 0) launchSiteId = siteId;
      else taps.emit(siteId);
    },
  };
}
