import { groupBy, isNotNil, round, sortBy, sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { HistoryRequest } from '@/api/InverterProvider';
import type { DailyEnergy, EnergyTotals } from '@/domain/entities/energy';
import type { DateRange } from '@/domain/entities/primitives';

import type { DayRow } from './historyResponses';
import { parseDayHistory } from './historyResponses';
import type { PlantContext } from './plantContext';
import { formatDate } from './plantTime';
import { DEVICE_TYPES, readEnergyTotals } from './points';
import type { DeviceGroup } from './requests';
import { createDayHistoryRequest, getDeviceGroup } from './requests';

const MAX_SPAN_DAYS = 100;

const INVERTER_TYPES = [
  DEVICE_TYPES.hybridInverter,
  DEVICE_TYPES.stringInverter,
];

function splitIntoSpans({ from, to }: DateRange): DateRange[] {
  const last = DateTime.fromISO(to, { zone: 'utc' });
  const spans: DateRange[] = [];
  let start = DateTime.fromISO(from, { zone: 'utc' });
  while (start <= last) {
    const end = DateTime.min(start.plus({ days: MAX_SPAN_DAYS - 1 }), last);
    spans.push({ from: formatDate(start), to: formatDate(end) });
    start = end.plus({ days: 1 });
  }
  return spans;
}

/** Day history of the plant key is unconfirmed, so inverters are the fallback. */
async function fetchDayRows(
  context: PlantContext,
  span: DateRange,
): Promise<DayRow[]> {
  async function fetchGroupRows(group: DeviceGroup) {
    const request = createDayHistoryRequest(group, span, 'history');
    return parseDayHistory(await context.callEndpoint(request));
  }

  const plantRows = await fetchGroupRows(context.plantGroup);
  if (plantRows.length > 0) return plantRows;

  const devices = await context.loadDevices();
  const groups = INVERTER_TYPES.map(type =>
    getDeviceGroup(devices, type),
  ).filter(({ keys }) => keys.length > 0);
  return (await Promise.all(groups.map(fetchGroupRows))).flat();
}

/** Inverters share one meter, and none of several sees the whole consumption. */
function combineDeviceTotals(
  deviceTotals: EnergyTotals[],
): EnergyTotals | undefined {
  if (deviceTotals.length <= 1) return deviceTotals[0];

  function findMaximum(field: 'importKwh' | 'exportKwh') {
    const energiesKwh = deviceTotals
      .map(totals => totals[field])
      .filter(isNotNil);
    return energiesKwh.length === 0 ? null : Math.max(...energiesKwh);
  }

  return {
    productionKwh: round(
      sumBy(deviceTotals, totals => totals.productionKwh),
      3,
    ),
    consumptionKwh: null,
    importKwh: findMaximum('importKwh'),
    exportKwh: findMaximum('exportKwh'),
  };
}

function convertToDailyEnergies(
  rows: DayRow[],
  hasMeter: boolean,
): DailyEnergy[] {
  const rowsByDate = groupBy(sortBy(rows, ['date']), row => row.date);
  return Object.entries(rowsByDate).flatMap(([date, deviceRows]) => {
    const totals = combineDeviceTotals(
      deviceRows
        .map(({ values }) => readEnergyTotals(values, hasMeter))
        .filter(isNotNil),
    );
    return totals ? { date, ...totals } : [];
  });
}

export async function fetchDailyTotals(
  context: PlantContext,
  { hasMeter }: HistoryRequest,
  { from, to }: DateRange,
): Promise<DailyEnergy[]> {
  const today = formatDate(context.now);
  const rows: DayRow[] = [];
  for (const span of splitIntoSpans({ from, to: to < today ? to : today })) {
    const spanRows = await fetchDayRows(context, span);
    rows.push(
      ...spanRows.filter(({ date }) => date >= span.from && date <= span.to),
    );
  }
  return convertToDailyEnergies(rows, hasMeter);
}
