import type { IsoDateTime } from '@/domain/entities/primitives';
import { DashboardScreen } from '@/views/dashboard/DashboardScreen';
import {
  buildDailyTotal,
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_DATE,
  TEST_NOW,
} from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import type { TestStoreOptions } from '@test/stores/createTestStore';

import { renderWithProviders } from './renderWithProviders';

/** Renders the Dashboard of a linked site with today's data. No automatic sync runs. */
export function renderDashboard({
  now = TEST_NOW,
  ...options
}: TestStoreOptions & { now?: IsoDateTime } = {}) {
  const services = createTestServices();
  services.clock.setNow(now);

  return renderWithProviders(<DashboardScreen />, {
    services,
    sites: [buildSite({ installDate: TEST_DATE })],
    links: [buildInverterLink()],
    liveReading: buildLiveReading(),
    dailyTotals: [buildDailyTotal({ date: TEST_DATE })],
    ...options,
  });
}
