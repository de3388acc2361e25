import { buildDailyTotal, buildSite } from '@test/builders';
import { buildSiteSnapshot, getSiteTimeMs } from '@test/buildSiteSnapshot';

import { planLowProduction, planSummaries } from './dailyAlerts';

describe('planSummaries', () => {
  it("puts figures in today's summary and in none of the next 7", () => {
    const summaries = planSummaries(buildSiteSnapshot());

    expect(summaries.map(({ content }) => content.figures)).toEqual([
      {
        productionKwh: 20,
        savings: 4.24,
        measuredAtMs: getSiteTimeMs('13:00'),
      },
      ...Array(7).fill(null),
    ]);
  });

  it('omits the figures when the newest reading is from yesterday', () => {
    const snapshot = buildSiteSnapshot({
      lastReadingMs: getSiteTimeMs('23:55', '2026-06-14'),
    });

    expect(planSummaries(snapshot)[0].content.figures).toBeNull();
  });

  it('keeps the local time across a DST change', () => {
    const [saturday, sunday] = planSummaries(
      buildSiteSnapshot({ today: '2026-10-24' }),
    );

    expect(saturday.dueAtMs).toBe(Date.parse('2026-10-24T18:00Z'));
    expect(sunday.dueAtMs).toBe(Date.parse('2026-10-25T19:00Z'));
  });

  it('plans nothing for an unlinked site', () => {
    expect(planSummaries(buildSiteSnapshot({ link: null }))).toEqual([]);
  });
});

describe('planLowProduction', () => {
  function planForProduction(productionKwh, overrides = {}) {
    return planLowProduction(
      buildSiteSnapshot({
        nowMs: getSiteTimeMs('15:00'),
        todayTotal: buildDailyTotal({ productionKwh }),
        ...overrides,
      }),
    );
  }

  it('plans the alert for the summary time', () => {
    expect(planForProduction(1)).toMatchObject([
      { dueAtMs: getSiteTimeMs('20:00') },
    ]);
  });

  // The forecast is about 32 kWh by 15:00 and 43 kWh for the day.
  it.each([
    [14, 1],
    [18, 0],
  ])(
    'compares %d kWh with 50%% of the forecast so far',
    (productionKwh, alertCount) => {
      expect(
        planForProduction(productionKwh, { rules: { lowProductionPct: 50 } }),
      ).toHaveLength(alertCount);
    },
  );

  it('ignores a reading from before solar noon', () => {
    expect(planForProduction(0, { nowMs: getSiteTimeMs('13:00') })).toEqual([]);
  });

  it('ignores a reading that is over one daylight hour old', () => {
    expect(
      planForProduction(0, { lastReadingMs: getSiteTimeMs('13:55') }),
    ).toEqual([]);
  });

  it("accepts the day's last reading after sunset", () => {
    const alerts = planForProduction(0, {
      lastReadingMs: getSiteTimeMs('20:45'),
      nowMs: getSiteTimeMs('23:30'),
    });

    expect(alerts).toHaveLength(1);
  });

  it('plans nothing in polar night', () => {
    const alerts = planForProduction(0, {
      site: buildSite({ lat: 78.2 }),
      today: '2026-12-21',
      nowMs: Date.parse('2026-12-21T14:00Z'),
    });

    expect(alerts).toEqual([]);
  });
});
