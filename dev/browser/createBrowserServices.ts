import { Info } from 'luxon';

import { device } from '@/platform/device';
import { lifecycle } from '@/platform/lifecycle';
import { random } from '@/platform/random';
import type { Clock, LocalNotification, PermissionStatus } from '@/services';

import { createMemoryServices } from '../memory/createMemoryServices';
import { createObservable } from '../observable';
import type { Switches } from '../switches';
import { downloadFile, pickBrowserFile } from './browserFiles';
import { openPersistedMap } from './persistedMap';

interface BrowserServicesOptions {
  clock: Clock;
  switches: Switches;
  languageTags: string[];
}

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;

async function persistPermission(permission: Switches['notifications']) {
  const permissions = await openPersistedMap<PermissionStatus>('permissions');
  permission.setValue(permissions.get('notifications') ?? 'undetermined');
  permission.subscribe(status => permissions.set('notifications', status));
}

/** The in-memory phone, with its data in IndexedDB and the browser's file dialogs. */
export async function createBrowserServices({
  clock,
  switches,
  languageTags,
}: BrowserServicesOptions) {
  const memory = createMemoryServices({
    clock,
    switches,
    values: await openPersistedMap<string>('values'),
    secrets: await openPersistedMap<string>('secrets'),
    notifications: await openPersistedMap<LocalNotification>('notifications'),
  });
  await persistPermission(switches.notifications);
  memory.files.subscribeToShares(downloadFile);

  const locale = {
    ...memory.device.getLocale(),
    languageTags,
    uses24HourClock: null,
    firstWeekday: Info.getStartOfWeek({ locale: languageTags[0] }),
  };
  const foreground = createObservable(true);
  lifecycle.subscribeToChanges(foreground.setValue);

  return {
    ...memory,
    random,
    files: { ...memory.files, pickFile: pickBrowserFile },
    lifecycle: {
      isInForeground: foreground.getValue,
      subscribeToChanges: foreground.subscribe,
      setIsInForeground: foreground.setValue,
    },
    device: {
      ...memory.device,
      getAppVersion: device.getAppVersion,
      getLocale: () => locale,
      openUrl: device.openUrl,
    },
  };
}
