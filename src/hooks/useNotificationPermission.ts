import { useEffect, useState } from 'react';

import { logError } from '@/log';
import type { PermissionStatus } from '@/services';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

export type NotificationPermission = ReturnType<
  typeof useNotificationPermission
>;

/** `status` is null until it has been read. It is read again on each return to the screen. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const isScreenVisible = useIsScreenVisible();
  const [systemStatus, setSystemStatus] = useState<PermissionStatus | null>(
    null,
  );
  const [wasDenied, setWasDenied] = useState(false);

  useEffect(() => {
    if (!isScreenVisible) return;
    notifier
      .getPermissionStatus()
      .then(setSystemStatus, (error: unknown) =>
        logError('Reading the notification permission failed', error),
      );
  }, [isScreenVisible, notifier]);

  /** Resolves with true when the permission is granted. */
  async function requestPermission(): Promise<boolean> {
    if (systemStatus === 'granted') return true;
    const result = await notifier.requestPermission();
    setSystemStatus(result);
    setWasDenied(result === 'denied');
    void dispatch(updateNotifications());
    return result === 'granted';
  }

  // After the first refusal, Android reports `undetermined` again.
  const status: PermissionStatus | null =
    wasDenied && systemStatus === 'undetermined' ? 'denied' : systemStatus;
  return { status, requestPermission };
}
