import { ProviderError } from '@/api/ProviderError';
import { HOUR_MS } from '@/domain/time/durations';
import { selectBackfillProgress } from '@/slices/backfillProgress';
import { selectLiveReading } from '@/slices/liveReadings';
import {
  buildDailyTotal,
  buildLiveReading,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import { createSyncStore, deferNextCall } from '@test/stores/createSyncStore';

import { refreshSite } from './syncSite';

function listRequestedRanges(mock) {
  return mock.mock.calls.map(([, from, to]) => `${from}/${to}`);
}

function listRequestedDates(mock) {
  return mock.mock.calls.map(([, from]) => from);
}

function failReadingsOfDate(inverter, date, error) {
  inverter.fetchHistory.mockImplementation((_request, from) =>
    from === date ? Promise.reject(error) : Promise.resolve([]),
  );
}

describe('backfill', () => {
  it('stores 90 days of totals before it requests readings', async () => {
    const { runSync, inverter, database } = await createSyncStore({
      installDate: '2022-05-01',
    });
    const call = deferNextCall(inverter.fetchHistory);

    void runSync();
    await call;

    expect(
      database.readDailyTotals(TEST_SITE_ID, {
        from: '2026-01-01',
        to: '2026-06-14',
      }),
    ).toHaveLength(90);
  });

  it('requests the readings of today and 90 days, newest first', async () => {
    const { runSync, inverter } = await createSyncStore({
      installDate: '2025-11-20',
    });

    await runSync();

    const dates = listRequestedDates(inverter.fetchHistory);
    expect(dates).toHaveLength(91);
    expect(dates).toEqual([...dates].sort().reverse());
  });

  it('requests the totals back to the install date', async () => {
    const { runSync, inverter } = await createSyncStore(
      { installDate: '2025-11-20' },
      { brand: 'sungrow' },
    );

    await runSync();

    expect(listRequestedRanges(inverter.fetchDailyTotals)).toEqual([
      '2026-04-01/2026-06-14',
      '2026-03-17/2026-03-31',
      '2026-01-01/2026-03-16',
      '2025-11-20/2025-12-31',
    ]);
  });

  it('keeps a month of Solis totals when the next request times out', async () => {
    const { runSync, inverter, readTotal } = await createSyncStore({
      installDate: '2026-05-20',
    });
    inverter.fetchDailyTotals.mockImplementation((_request, from) =>
      from < '2026-06-01'
        ? Promise.reject(new ProviderError('timeout', 'Injected'))
        : Promise.resolve([buildDailyTotal({ date: '2026-06-14' })]),
    );

    await runSync();

    expect(readTotal('2026-06-14').productionKwh).toBe(20);
  });

  it('does not delay a live refresh', async () => {
    const { store, runSync, inverter } = await createSyncStore();
    const call = deferNextCall(inverter.fetchDailyTotals);
    void runSync();
    await call;
    inverter.setData({ liveReading: buildLiveReading({ powerW: 123 }) });

    await store.dispatch(refreshSite(TEST_SITE_ID));

    expect(selectLiveReading(store.getState(), TEST_SITE_ID).powerW).toBe(123);
  });

  it('reports the loaded share', async () => {
    const { store, runSync, inverter } = await createSyncStore({
      installDate: '2026-06-06',
    });
    failReadingsOfDate(
      inverter,
      '2026-06-10',
      new ProviderError('timeout', 'Injected'),
    );

    await runSync();

    expect(selectBackfillProgress(store.getState(), TEST_SITE_ID)).toBe(0.5);
  });

  it('reports no progress once it is complete', async () => {
    const { store, runSync } = await createSyncStore();

    await runSync();

    expect(selectBackfillProgress(store.getState(), TEST_SITE_ID)).toBeNull();
  });

  it('resumes at the failed date after a restart', async () => {
    const { runSync, restartApp, inverter } = await createSyncStore();
    failReadingsOfDate(
      inverter,
      '2026-06-13',
      new ProviderError('timeout', 'Injected'),
    );
    await runSync();
    inverter.fetchHistory.mockReset().mockResolvedValue([]);

    const restarted = await restartApp();
    await restarted.runSync();

    expect(listRequestedDates(inverter.fetchHistory)).toEqual([
      '2026-06-13',
      '2026-06-12',
    ]);
  });

  it('pauses on a quota response while live requests continue', async () => {
    const { runSync, inverter } = await createSyncStore();
    failReadingsOfDate(
      inverter,
      '2026-06-13',
      new ProviderError('rate_limited', 'Injected', { retryAfterMs: HOUR_MS }),
    );
    await runSync();
    inverter.fetchHistory.mockClear();

    await runSync();

    expect(inverter.fetchHistory).not.toHaveBeenCalled();
    expect(inverter.fetchCurrent).toHaveBeenCalledTimes(2);
  });
});

describe('a step that fails repeatedly', () => {
  const NEXT_NOON = '2026-06-16T10:00:00.000Z';

  async function repeatSync({ runSync }, syncCount) {
    for (let count = 0; count < syncCount; count++) await runSync();
  }

  function setTime({ services, inverter }, ts) {
    services.clock.setNow(ts);
    inverter.setData({ liveReading: buildLiveReading({ ts }) });
  }

  it.each([
    [4, 'invalid_response'],
    [8, 'unreachable'],
  ])('is deferred after %d failures of kind %s', async (failureCount, kind) => {
    const app = await createSyncStore();
    const error = new ProviderError(kind, 'Injected');
    failReadingsOfDate(app.inverter, '2026-06-13', error);

    await repeatSync(app, failureCount + 1);

    expect(listRequestedDates(app.inverter.fetchHistory).slice(2)).toEqual([
      ...Array(failureCount).fill('2026-06-13'),
      '2026-06-12',
    ]);
  });

  it('requests its readings again on the next day', async () => {
    const app = await createSyncStore();
    const error = new ProviderError('invalid_response', 'Injected');
    failReadingsOfDate(app.inverter, '2026-06-13', error);
    await repeatSync(app, 4);
    app.inverter.fetchHistory.mockClear();
    setTime(app, NEXT_NOON);

    await app.runSync();

    expect(listRequestedDates(app.inverter.fetchHistory)).toContain(
      '2026-06-13',
    );
  });

  it('replaces a partial total on the next day', async () => {
    const app = await createSyncStore();
    await app.runSync();
    const { fetchDailyTotals, setData } = app.inverter;
    setTime(app, NEXT_NOON);
    await fetchDailyTotals.withImplementation(
      () => Promise.reject(new ProviderError('invalid_response', 'Injected')),
      () => repeatSync(app, 4),
    );
    setData({
      dailyTotals: [buildDailyTotal({ date: TEST_DATE, productionKwh: 41.5 })],
    });
    setTime(app, '2026-06-17T10:00:00.000Z');

    await app.runSync();

    expect(app.readTotal(TEST_DATE).productionKwh).toBe(41.5);
  });
});
