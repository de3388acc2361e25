import type { AlertRule } from '@/domain/entities/alertRule';
import { toIsoDateTime } from '@/domain/time/isoDate';
import { setAlertRule } from '@/slices/alertRules';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';
import { syncAllSites } from '@/workflows/sync/syncSite';
import {
  buildAlertRule,
  buildInverterLink,
  buildSite,
  TEST_DATE,
} from '@test/builders';
import { getSiteTimeMs } from '@test/buildSiteSnapshot';

import type { TestStoreOptions } from './createTestStore';
import { createTestStore } from './createTestStore';

/** One linked site with one enabled rule, and the notification permission. */
export async function createAlertStore(
  rule: Partial<AlertRule> = {},
  options: TestStoreOptions = {},
) {
  const testStore = await createTestStore({
    sites: [buildSite({ installDate: TEST_DATE })],
    links: [buildInverterLink()],
    actions: [setAlertRule(buildAlertRule(rule))],
    ...options,
  });
  const { store, services } = testStore;
  services.notifier.setPermissionStatus('granted');

  return {
    ...testStore,
    notifier: services.notifier,
    runSync: () => store.dispatch(syncAllSites()),
    runUpdate: () => store.dispatch(updateNotifications()),
    setSiteTime: (time: string, date?: string) =>
      services.clock.setNow(toIsoDateTime(getSiteTimeMs(time, date))),
  };
}
