import type { Database } from '@/database/createDatabase';
import {
  hasEnergy,
  isSameEnergy,
  NO_ENERGY,
  sumReadings,
} from '@/domain/energy/energyTotals';
import {
  getLargerEnergy,
  resolveLiveCounters,
} from '@/domain/energy/liveCounters';
import { getReadingDate } from '@/domain/energy/readingTime';
import type {
  DailyEnergy,
  DailyTotal,
  EnergyTotals,
  LiveReading,
} from '@/domain/entities/energy';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { addDays, getLaterDate, listDates } from '@/domain/time/isoDate';
import { deriveDailyTotal } from '@/workflows/totals/deriveDailyTotal';

function indexByDate<Day extends DailyEnergy>(days: Day[]): Map<IsoDate, Day> {
  return new Map(days.map(day => [day.date, day]));
}

/** Without a total from the provider, the last counters and the readings are both lower bounds. */
function deriveUnconfirmedTotal(
  database: Database,
  site: Site,
  date: IsoDate,
  lastCounters: EnergyTotals,
): DailyTotal {
  const readings = database.readReadings(site.id, date);
  const energy = getLargerEnergy(lastCounters, sumReadings(readings));
  return deriveDailyTotal(database, site, { ...energy, date }, readings);
}

/** The counters belong to the date of the measurement, not of the request. */
export function storeLiveTotal(
  database: Database,
  site: Site,
  liveReading: LiveReading,
): void {
  const date = getReadingDate(liveReading, site.timeZone);
  const previousDate = addDays(date, -1);
  const storedTotals = indexByDate(
    database.readDailyTotals(site.id, { from: previousDate, to: date }),
  );
  const readings = database.readReadings(site.id, date);

  const energy = resolveLiveCounters(
    liveReading,
    {
      readingSum: sumReadings(readings),
      storedTotal: storedTotals.get(date) ?? NO_ENERGY,
      previousDayTotal: storedTotals.get(previousDate) ?? NO_ENERGY,
    },
    site,
  );
  database.upsertDailyTotals(site.id, [
    deriveDailyTotal(database, site, { ...energy, date }, readings),
  ]);
}

/** Stores a missing day for each date that has no total. */
export function storeUnreportedDays(
  database: Database,
  site: Site,
  { from, to }: DateRange,
): void {
  const dateRange = { from: getLaterDate(from, site.installDate), to };
  const storedTotals = indexByDate(
    database.readDailyTotals(site.id, dateRange),
  );
  database.upsertDailyTotals(
    site.id,
    listDates(dateRange).map(
      date =>
        storedTotals.get(date) ??
        deriveUnconfirmedTotal(database, site, date, NO_ENERGY),
    ),
  );
}

/**
 * Stores a total for every date of `dateRange`. Returns the dates that have
 * recorded energy although their row in `providerTotals` is absent or all zeros.
 */
export function storeFinalTotals(
  database: Database,
  site: Site,
  dateRange: DateRange,
  providerTotals: DailyEnergy[],
): IsoDate[] {
  const finalTotals = indexByDate(providerTotals.filter(hasEnergy));
  const storedTotals = indexByDate(
    database.readDailyTotals(site.id, dateRange),
  );

  const totals = listDates(dateRange).map(date => {
    const finalTotal = finalTotals.get(date);
    const stored = storedTotals.get(date);
    if (!finalTotal)
      return deriveUnconfirmedTotal(database, site, date, stored ?? NO_ENERGY);
    return stored && isSameEnergy(stored, finalTotal)
      ? stored
      : deriveDailyTotal(database, site, finalTotal);
  });
  database.upsertDailyTotals(site.id, totals);

  return totals
    .filter(total => hasEnergy(total) && !finalTotals.has(total.date))
    .map(({ date }) => date);
}

/** Updates a total after its readings changed. A confirmed total keeps its energy. */
export function updateTotalFromReadings(
  database: Database,
  site: Site,
  date: IsoDate,
  { isConfirmed }: { isConfirmed: boolean },
): void {
  const stored = database.readDailyTotal(site.id, date) ?? NO_ENERGY;
  const total =
    isConfirmed && hasEnergy(stored)
      ? deriveDailyTotal(database, site, { ...stored, date })
      : deriveUnconfirmedTotal(database, site, date, stored);
  database.upsertDailyTotals(site.id, [total]);
}
