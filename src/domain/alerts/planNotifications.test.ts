import { range } from 'es-toolkit';

import { DAY_MS } from '@/domain/time/durations';
import { addDays } from '@/domain/time/isoDate';
import { buildSite, TEST_DATE } from '@test/builders';
import { buildSiteSnapshot, getSiteTimeMs } from '@test/buildSiteSnapshot';

import { getAlertId } from './alert';
import { planNotifications } from './planNotifications';

function planSite({ log = [], scheduledIds = [], ...overrides } = {}) {
  const snapshot = buildSiteSnapshot(overrides);
  const plan = planNotifications({
    snapshots: [snapshot],
    log,
    scheduledIds,
    nowMs: snapshot.nowMs,
  });
  return { ...plan, idsToSchedule: plan.alertsToSchedule.map(getAlertId) };
}

describe('with summaries scheduled at 13:00', () => {
  const { log, idsToSchedule: scheduledIds } = planSite();
  const [todayId, ...laterIds] = scheduledIds;

  it.each(['19:59:55', '20:10'])(
    'leaves the undelivered summary with the system at %s',
    time => {
      const plan = planSite({ log, scheduledIds, nowMs: getSiteTimeMs(time) });

      expect(plan).toMatchObject({ idsToCancel: [], idsToSchedule: laterIds });
    },
  );

  it("cancels today's summary when its time moves into the past", () => {
    const plan = planSite({
      log,
      scheduledIds,
      rules: { summaryTime: '12:00' },
    });

    expect(plan.idsToCancel).toEqual([todayId]);
  });

  it('does not repeat a delivered summary in another time zone', () => {
    const plan = planSite({
      log,
      scheduledIds: laterIds,
      nowMs: getSiteTimeMs('20:10'),
      site: buildSite({ timeZone: 'Europe/London' }),
    });

    expect(plan.idsToSchedule).toEqual(laterIds);
  });

  it('schedules the later summaries again when the system lost them', () => {
    expect(planSite({ log, scheduledIds: [] }).idsToSchedule).toEqual(laterIds);
  });
});

it('alerts once for a spike that each new day of prices continues', () => {
  let log = [];
  const alertCounts = range(5).map(dayIndex => {
    const nowMs = getSiteTimeMs('13:00') + dayIndex * DAY_MS;
    const price = {
      startMs: nowMs - DAY_MS,
      endMs: nowMs + DAY_MS,
      pricePerKwh: 0.9,
      source: 'entsoe',
    };
    const plan = planSite({
      log,
      nowMs,
      prices: [price],
      rules: { enabledTypes: ['price_spike'] },
    });
    log = plan.log;
    return plan.alertsToSchedule.length;
  });

  expect(alertCounts).toEqual([1, 0, 0, 0, 0]);
});

it('keeps 16 delivered records of a site and type', () => {
  let log = [];
  for (const dayIndex of range(40)) {
    const today = addDays(TEST_DATE, dayIndex);
    log = planSite({ log, today, nowMs: getSiteTimeMs('13:00', today) }).log;
  }

  expect(log.filter(record => record.isDelivered)).toHaveLength(16);
});

it('schedules the 64 earliest alerts of 30 sites', () => {
  const snapshots = range(30).map(index =>
    buildSiteSnapshot({ site: buildSite({ id: `site-${index}` }) }),
  );

  const { alertsToSchedule } = planNotifications({
    snapshots,
    log: [],
    scheduledIds: [],
    nowMs: getSiteTimeMs('13:00'),
  });

  expect(alertsToSchedule).toHaveLength(64);
  expect(alertsToSchedule.at(-1).dueAtMs).toBe(
    getSiteTimeMs('20:00', '2026-06-17'),
  );
});
