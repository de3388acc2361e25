import { resetSyncProgress } from '@/slices/syncProgress';
import { writeLinkSecrets } from '@/workflows/links/linkSecrets';
import {
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_SITE_ID,
} from '@test/builders';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import {
  connectToSolisServer,
  SOLIS_REQUEST,
} from '@test/servers/solisConnection';
import {
  buildSungrowRequest,
  connectToSungrowServer,
} from '@test/servers/sungrowConnection';
import { createTestStore } from '@test/stores/createTestStore';

import { syncRecentHistory } from './syncHistory';

const HISTORY_PATH_PATTERN = /station(Day|Month)|getDevicePoint/;
const LAST_90_DAYS = { from: '2026-03-17', to: '2026-06-14' };

afterEach(closeLoopbackServers);

it.each([
  { brand: 'solis', connect: connectToSolisServer, account: SOLIS_REQUEST },
  {
    brand: 'sungrow',
    connect: connectToSungrowServer,
    account: buildSungrowRequest(),
  },
])(
  'stores 90 days of $brand totals after at most 5 history requests',
  async ({ brand, connect, account }) => {
    const { server, provider } = await connect();
    const link = buildInverterLink({ brand, plantId: account.plantId });
    const { store, database, services } = await createTestStore({
      sites: [buildSite()],
      links: [link],
      liveReading: buildLiveReading(),
      actions: [resetSyncProgress({ siteId: TEST_SITE_ID, plantKey: null })],
      serviceOverrides: { inverterProviders: { [brand]: provider } },
    });
    await writeLinkSecrets(services.credentialStore, link, account);
    let requestCount;
    database.subscribeToChanges(() => {
      if (database.readDailyTotals(TEST_SITE_ID, LAST_90_DAYS).length < 90)
        return;
      requestCount ??= server.requests.filter(({ path }) =>
        HISTORY_PATH_PATTERN.test(path),
      ).length;
    });

    await store.dispatch(syncRecentHistory(TEST_SITE_ID, false));

    expect(requestCount).toBeGreaterThan(0);
    expect(requestCount).toBeLessThanOrEqual(5);
  },
);
