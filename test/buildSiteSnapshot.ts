import type { SiteSnapshot } from '@/domain/alerts/alert';
import type { SiteRules } from '@/domain/alerts/siteRules';

import {
  buildDailyTotal,
  buildInverterLink,
  buildSite,
  TEST_DATE,
  TEST_NOW,
} from './builders';

type SnapshotOverrides = Partial<Omit<SiteSnapshot, 'rules'>> & {
  rules?: Partial<SiteRules>;
};

/** The instant of `time` (`HH:mm`) at the site of `buildSite`, in summer. */
export function getSiteTimeMs(time: string, date = TEST_DATE): number {
  return Date.parse(`${date}T${time}+02:00`);
}

export function buildSiteSnapshot({
  rules,
  nowMs = Date.parse(TEST_NOW),
  ...overrides
}: SnapshotOverrides = {}): SiteSnapshot {
  return {
    site: buildSite(),
    rules: {
      enabledTypes: ['daily_summary'],
      summaryTime: '20:00',
      lowProductionPct: 15,
      spikePricePerKwh: 0.45,
      ...rules,
    },
    nowMs,
    today: TEST_DATE,
    link: buildInverterLink({ lastSyncAt: new Date(nowMs).toISOString() }),
    lastReadingMs: nowMs,
    todayTotal: buildDailyTotal({ date: TEST_DATE }),
    prices: [],
    ...overrides,
  };
}
