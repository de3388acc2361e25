// One plant, as each of the two inverter stand-ins reports it.
import { range } from 'es-toolkit';
import { DateTime } from 'luxon';

import {
  buildSolisDayPoint,
  buildSolisMonthRow,
  buildSolisStation,
} from './solisResponses';
import {
  buildSungrowHistoryRow,
  buildSungrowPlant,
  buildSungrowPoints,
} from './sungrowResponses';

const INTERVAL_MS = 5 * 60_000;
const INTERVALS_PER_HOUR = 12;

interface PlantPower {
  productionW: number;
  consumptionW: number;
}

export type PlantModel = (time: DateTime) => PlantPower;

type PlantDay = ReturnType<typeof simulatePlantDay>;

/** The samples of `date` in Berlin up to `nowMs`, with the counters at each sample's time. */
export function simulatePlantDay(
  getPower: PlantModel,
  date: string,
  nowMs: number,
) {
  const start = DateTime.fromISO(date, { zone: 'Europe/Berlin' });
  const endMs = Math.min(start.plus({ days: 1 }).toMillis(), nowMs + 1);
  const countersWh = { production: 0, consumption: 0, import: 0, export: 0 };

  const samples = range(start.toMillis(), endMs, INTERVAL_MS).map(timeMs => {
    const time = DateTime.fromMillis(timeMs, { zone: start.zone });
    const { productionW, consumptionW } = getPower(time);
    const exportW = productionW - consumptionW;
    const sample = {
      time,
      productionW,
      consumptionW,
      exportW,
      countersWh: { ...countersWh },
    };
    if (timeMs + INTERVAL_MS <= nowMs) {
      countersWh.production += productionW / INTERVALS_PER_HOUR;
      countersWh.consumption += consumptionW / INTERVALS_PER_HOUR;
      countersWh.import += Math.max(0, -exportW) / INTERVALS_PER_HOUR;
      countersWh.export += Math.max(0, exportW) / INTERVALS_PER_HOUR;
    }
    return sample;
  });
  return { date, samples, countersWh };
}

export function buildSolisState(days: PlantDay[]) {
  const latest = days.at(-1).samples.at(-1);
  return {
    stations: [
      buildSolisStation({
        dataTimestamp: String(latest.time.toMillis()),
        power: latest.productionW / 1000,
        dayEnergy: latest.countersWh.production / 1000,
        homeLoadEnergy: latest.countersWh.consumption / 1000,
        gridPurchasedDayEnergy: latest.countersWh.import / 1000,
        gridSellDayEnergy: latest.countersWh.export / 1000,
      }),
    ],
    dayPointsByDate: Object.fromEntries(
      days.map(({ date, samples }) => [
        date,
        samples.map(sample =>
          buildSolisDayPoint({
            timeStr: sample.time.toFormat('HH:mm:ss'),
            power: sample.productionW,
            psum: sample.exportW,
            consumeEnergy: sample.consumptionW,
          }),
        ),
      ]),
    ),
    monthRows: days.map(({ date, countersWh }) =>
      buildSolisMonthRow({
        dateStr: date,
        energy: countersWh.production / 1000,
        homeLoadEnergy: countersWh.consumption / 1000,
        gridPurchasedEnergy: countersWh.import / 1000,
        gridSellEnergy: countersWh.export / 1000,
      }),
    ),
  };
}

function buildCounterPoints(countersWh: PlantDay['countersWh']) {
  return {
    p83022: String(countersWh.production),
    p83118: String(countersWh.consumption),
    p83102: String(countersWh.import),
    p83072: String(countersWh.export),
  };
}

export function buildSungrowState(days: PlantDay[]) {
  const samples = days.flatMap(day => day.samples);
  const minuteRows = samples.map(({ time, productionW, countersWh }) =>
    buildSungrowHistoryRow(time.toFormat('yyyyMMddHHmmss'), {
      p83033: String(productionW),
      ...buildCounterPoints(countersWh),
    }),
  );
  const latestRow = minuteRows.at(-1);
  const offsetHours = samples.at(-1).time.offset / 60;

  return {
    plants: [buildSungrowPlant({ ps_current_time_zone: `GMT+${offsetHours}` })],
    realTimeRows: [
      buildSungrowPoints({ ...latestRow, device_time: latestRow.time_stamp }),
    ],
    minuteRows,
    dayRows: days.map(({ date, countersWh }) =>
      buildSungrowHistoryRow(
        date.replaceAll('-', ''),
        buildCounterPoints(countersWh),
      ),
    ),
  };
}
