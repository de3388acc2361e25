import type {
  DailyEnergy,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import { addDays, listDates } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';

import {
  measureLiveReading,
  measureReading,
  measureTotals,
} from './measurements';
import { removeOutages } from './outages';
import type { FakePlant } from './plants';
import type { PowerFlow } from './simulateDay';
import { simulateDay } from './simulateDay';
import type { WeatherModel } from './weather';

interface PlantSimulatorOptions {
  plant: FakePlant;
  weatherModel: WeatherModel;
  timeZone: string;
  /** The cloud has no data after this time. */
  lastReportMs: number;
}

export function createPlantSimulator({
  plant,
  weatherModel,
  timeZone,
  lastReportMs,
}: PlantSimulatorOptions) {
  const lastDate = getLocalDate(lastReportMs, timeZone);

  function listMeasuredFlows(date: IsoDate) {
    return simulateDay(plant, weatherModel, date, timeZone).filter(
      flow =>
        flow.startMs <= lastReportMs &&
        (plant.hasMeter || flow.productionW > 0),
    );
  }

  /** The current day has no outage, so the preview is live on any date. */
  function filterUploadedFlows(flows: PowerFlow[], date: IsoDate) {
    return date === lastDate ? flows : removeOutages(flows, date);
  }

  function findLiveReading(date: IsoDate): LiveReading {
    return (
      measureLiveReading(plant, listMeasuredFlows(date)) ??
      findLiveReading(addDays(date, -1))
    );
  }

  function listReadings(dateRange: DateRange): Reading[] {
    return listDates(dateRange)
      .flatMap(date => filterUploadedFlows(listMeasuredFlows(date), date))
      .map(flow => measureReading(plant, flow));
  }

  /** The inverter's counters keep running while its data logger is offline. */
  function listDailyTotals(dateRange: DateRange): DailyEnergy[] {
    return listDates(dateRange).flatMap(date => {
      const flows = listMeasuredFlows(date);
      if (filterUploadedFlows(flows, date).length === 0) return [];
      return [{ date, ...measureTotals(plant, flows) }];
    });
  }

  return {
    getLiveReading: () => findLiveReading(lastDate),
    listReadings,
    listDailyTotals,
  };
}
