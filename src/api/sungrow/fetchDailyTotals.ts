import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';

import type { HistoryRequest } from '@/api/InverterProvider';
import type { DailyEnergy, EnergyTotals } from '@/domain/entities/energy';
import type { DateRange } from '@/domain/entities/primitives';
import {
  addDays,
  countDays,
  getEarlierDate,
  isDateInRange,
} from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';

import type { DayRow } from './historyResponses';
import { parseDayHistory, parsePlantDayHistory } from './historyResponses';
import type { PlantContext } from './plantContext';
import { DEVICE_TYPES, readEnergyTotals } from './points';
import type { DeviceGroup } from './requests';
import { createDayHistoryRequest, getDeviceGroup } from './requests';

const MAX_SPAN_DAYS = 100;

const INVERTER_TYPES = [
  DEVICE_TYPES.hybridInverter,
  DEVICE_TYPES.stringInverter,
];

function splitIntoSpans({ from, to }: DateRange): DateRange[] {
  return range(0, countDays({ from, to }), MAX_SPAN_DAYS).map(dayOffset => ({
    from: addDays(from, dayOffset),
    to: getEarlierDate(addDays(from, dayOffset + MAX_SPAN_DAYS - 1), to),
  }));
}

/** The inverters are the fallback for a plant without day history. */
async function fetchDayRows(
  context: PlantContext,
  span: DateRange,
): Promise<DayRow[]> {
  const requestDays = (group: DeviceGroup) =>
    context.callEndpoint(createDayHistoryRequest(group, span, 'history'));

  const plantRows = parsePlantDayHistory(await requestDays(context.plantGroup));
  if (plantRows.length > 0) return plantRows;

  const devices = await context.loadDevices();
  const groups = INVERTER_TYPES.map(type =>
    getDeviceGroup(devices, type),
  ).filter(({ keys }) => keys.length > 0);
  return (await Promise.all(groups.map(requestDays))).flatMap(parseDayHistory);
}

/** Inverters share one meter, and none of several sees the whole consumption. */
function combineDeviceTotals(
  deviceTotals: EnergyTotals[],
): EnergyTotals | undefined {
  if (deviceTotals.length <= 1) return deviceTotals[0];

  function findMaximumKwh(field: 'importKwh' | 'exportKwh') {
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
    importKwh: findMaximumKwh('importKwh'),
    exportKwh: findMaximumKwh('exportKwh'),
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
  const today = getLocalDate(context.nowMs, context.profile.timeZone);
  const spans = splitIntoSpans({ from, to: getEarlierDate(to, today) });
  const rows: DayRow[] = [];
  for (const span of spans) {
    const spanRows = await fetchDayRows(context, span);
    rows.push(...spanRows.filter(({ date }) => isDateInRange(date, span)));
  }
  return convertToDailyEnergies(rows, hasMeter);
}
