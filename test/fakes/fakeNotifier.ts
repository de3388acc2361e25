import type { Clock } from '@/services';

import { createMemoryNotifier } from '../../dev/memory/memoryNotifier';
import { createSwitches } from '../../dev/switches';

/**
 * Records calls in Jest mocks, and delivers a notification once `clock` reaches
 * its time. The permission starts undetermined, and a request grants it.
 */
export function createFakeNotifier(clock: Clock) {
  const permission = createSwitches().notifications;
  const notifier = createMemoryNotifier(new Map(), permission, clock);
  const requestPermission = jest.fn(notifier.requestPermission);

  return {
    ...notifier,
    scheduleNotification: jest.fn(notifier.scheduleNotification),
    cancelNotification: jest.fn(notifier.cancelNotification),
    configureChannel: jest.fn(notifier.configureChannel),
    requestPermission,
    setPermissionStatus: permission.setValue,
    denyNextPermissionRequest() {
      requestPermission.mockImplementationOnce(() => {
        permission.setValue('denied');
        return notifier.requestPermission();
      });
    },
  };
}
