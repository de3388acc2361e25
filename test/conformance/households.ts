import { groupBy, range } from 'es-toolkit';
import { parse } from 'papaparse';

import { sumReadings } from '@/domain/energy/energyTotals';
import type { Reading } from '@/domain/entities/energy';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { listDates, toIsoDateTime } from '@/domain/time/isoDate';
import { getDaySpan } from '@/domain/time/localTime';
import { storeFinalTotals } from '@/workflows/sync/storeTotals';
import { createTestStore } from '@test/stores/createTestStore';

import { buildSite } from '../builders';
import { readSampleText } from './samples';

const HOUSEHOLDS = {
  konstanz: {
    fileName: 'konstanz-2016.csv',
    intervalMs: 15 * MINUTE_MS,
    dateRange: { from: '2016-01-01', to: '2016-12-31' },
    installation: {
      lat: 47.66,
      lon: 9.18,
      timeZone: 'Europe/Berlin',
      capacityKwp: 10,
    },
  },
  newcastle: {
    fileName: 'newcastle-2012.csv',
    intervalMs: 30 * MINUTE_MS,
    dateRange: { from: '2012-07-01', to: '2013-06-30' },
    installation: {
      lat: -32.95,
      lon: 151.74,
      timeZone: 'Australia/Sydney',
      capacityKwp: 4.55,
      azimuthDeg: 0,
    },
  },
};

function splitIntoReadings(
  row: Record<string, string>,
  intervalMs: number,
): Reading[] {
  const startMs = Date.parse(String(row.interval_start_utc));
  const share = READING_INTERVAL_MS / intervalMs;
  return range(startMs, startMs + intervalMs, READING_INTERVAL_MS).map(
    timeMs => ({
      ts: toIsoDateTime(timeMs),
      powerW: (Number(row.production_wh) * HOUR_MS) / intervalMs,
      productionWh: Number(row.production_wh) * share,
      consumptionWh: Number(row.consumption_wh) * share,
      importWh: Number(row.import_wh) * share,
      exportWh: Number(row.export_wh) * share,
      source: 'backfill',
    }),
  );
}

/** Stores a measured year as sync does: 5-minute readings, and each day's sum as the provider's total. */
export async function loadHousehold(name: keyof typeof HOUSEHOLDS) {
  const { fileName, intervalMs, dateRange, installation } = HOUSEHOLDS[name];
  const site = buildSite({ ...installation, installDate: dateRange.from });
  const testStore = await createTestStore({ sites: [site] });

  const { data: rows } = parse<Record<string, string>>(
    readSampleText('households', fileName),
    { header: true, skipEmptyLines: true },
  );
  const days = listDates(dateRange).map(date => ({
    date,
    end: toIsoDateTime(getDaySpan(date, site.timeZone).endMs),
  }));
  const readingsByDate = groupBy(
    rows.flatMap(row => splitIntoReadings(row, intervalMs)),
    ({ ts }) => days.find(({ end }) => ts < end)?.date ?? dateRange.to,
  );

  const providerTotals = Object.entries(readingsByDate).map(
    ([date, readings]) => {
      testStore.database.upsertReadings(site.id, date, readings);
      return { ...sumReadings(readings), date };
    },
  );
  storeFinalTotals(testStore.database, site, dateRange, providerTotals);

  return { ...testStore, site, dateRange };
}
