import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import type { Database } from '@/database/createDatabase';
import { getReadingDate, isReadingInSpan } from '@/domain/energy/readingTime';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { getMonth, getMonthRange } from '@/domain/time/isoDate';
import { getDaySpan } from '@/domain/time/localTime';
import { logError } from '@/log';
import type { Recalculation } from '@/slices/recalculations';
import {
  finishRecalculation,
  selectRecalculation,
} from '@/slices/recalculations';
import { selectSite } from '@/slices/sites';
import { setRecalculationProgress } from '@/slices/syncActivity';
import type { AppThunk } from '@/store';
import { processInBatches } from '@/workflows/processInBatches';
import { runSingleFlight } from '@/workflows/runSingleFlight';

import { deriveDailyTotal, repriceDailyTotal } from './deriveDailyTotal';

/** Moves the readings that the site's time zone assigns to another date. */
function regroupReadings(database: Database, site: Site, date: IsoDate): void {
  const daySpan = getDaySpan(date, site.timeZone);
  const [retained, moved] = partition(
    database.readReadings(site.id, date),
    reading => isReadingInSpan(reading, daySpan),
  );
  if (moved.length === 0) return;

  // The copy precedes the removal, so an interruption loses no reading.
  const movedByDate = groupBy(moved, reading =>
    getReadingDate(reading, site.timeZone),
  );
  for (const [targetDate, readings] of Object.entries(movedByDate)) {
    database.upsertReadings(site.id, targetDate, readings);
  }
  database.replaceReadings(site.id, date, retained);
}

/** Each operation covers one month, and repeating it changes nothing. */
function listOperations(
  database: Database,
  site: Site,
  { fromDate, hasLocationChanged }: Recalculation,
): (() => void)[] {
  const datesToRegroup = hasLocationChanged
    ? database.listReadingDates(site.id)
    : [];
  const regroupOperations = Object.values(
    groupBy(datesToRegroup, getMonth),
  ).map(
    dates => () => dates.forEach(date => regroupReadings(database, site, date)),
  );

  const updateTotal = hasLocationChanged ? deriveDailyTotal : repriceDailyTotal;
  const totalOperations = database
    .listTotalMonths(site.id)
    .filter(month => fromDate === null || month >= getMonth(fromDate))
    .map(month => () => {
      const totals = database.readDailyTotals(site.id, getMonthRange(month));
      database.upsertDailyTotals(
        site.id,
        totals.map(total => updateTotal(database, site, total)),
      );
    });

  return [...regroupOperations, ...totalOperations];
}

/** Starts again when another edit widens the request during the run. */
function processRecalculations(siteId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const site = selectSite(getState(), siteId);
    const request = selectRecalculation(getState(), siteId);
    if (!site || !request) return;

    const isCurrent = () => selectRecalculation(getState(), siteId) === request;
    await processInBatches(
      listOperations(database, site, request),
      runOperation => {
        if (isCurrent()) runOperation();
      },
      {
        batchSize: 1,
        onProgress: progress =>
          dispatch(setRecalculationProgress({ siteId, progress })),
      },
    );

    if (isCurrent()) dispatch(finishRecalculation(siteId));
    else await dispatch(processRecalculations(siteId));
  };
}

/**
 * Runs the site's pending recalculation, if any. After a failed write it
 * resolves with false and stays pending, so the next sync repeats it.
 */
export function recalculateTotals(siteId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!selectRecalculation(getState(), siteId)) return true;

    return dispatch(
      runSingleFlight(`recalculation/${siteId}`, async () => {
        try {
          await dispatch(processRecalculations(siteId));
          return true;
        } catch (error) {
          logError(`Recalculating the totals of site ${siteId} failed`, error);
          return false;
        } finally {
          dispatch(setRecalculationProgress({ siteId, progress: null }));
        }
      }),
    );
  };
}

/** Like `recalculateTotals`, but rejects after a failure. */
export function requireCurrentTotals(siteId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!(await dispatch(recalculateTotals(siteId)))) {
      throw new Error(`The totals of site ${siteId} are outdated`);
    }
  };
}
