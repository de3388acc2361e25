import { memoize, pick } from 'es-toolkit';

import type { InverterProvider, PlantConnection } from '@/api/InverterProvider';
import type { InverterBrand } from '@/domain/entities/inverterLink';
import { HOUR_MS } from '@/domain/time/durations';
import type { Clock } from '@/services';

import type { Installation } from './inverter/clearSky';
import { createPlantSimulator } from './inverter/createPlantSimulator';
import { PLANTS } from './inverter/plants';
import { createCloudError, simulateRequest } from './inverter/simulateRequest';
import { createWeatherModel } from './inverter/weather';
import { MUNICH } from './memory/createMemoryServices';
import type { Switches } from './switches';

/** Long enough for both the stale badge and the offline alert. */
const STALE_DATA_AGE_MS = 2.5 * HOUR_MS;

export const DEFAULT_INSTALLATION: Installation = {
  ...MUNICH,
  tiltDeg: 35,
  azimuthDeg: 180,
};

interface FakeInverterOptions {
  brand: InverterBrand;
  clock: Clock;
  switches: Switches;
  /** Moves the plant to the user's site, so it produces in that site's daylight. */
  findInstallation?: (connection: PlantConnection) => Installation | null;
}

/** A deterministic inverter cloud whose test account owns all of `PLANTS`. */
export function createFakeInverter({
  brand,
  clock,
  switches,
  findInstallation,
}: FakeInverterOptions): InverterProvider {
  const getWeatherModel = memoize(createWeatherModel);
  let stoppedAtMs: number | null = null;

  function getLastReportMs() {
    if (switches.inverter.getValue() === 'stale') {
      stoppedAtMs ??= clock.getNowMs() - STALE_DATA_AGE_MS;
    } else {
      stoppedAtMs = null;
    }
    return stoppedAtMs ?? clock.getNowMs();
  }

  async function connectToPlant(
    connection: PlantConnection,
    { isHistory = false } = {},
  ) {
    const { credentials, plantId, timeZone } = connection;
    await simulateRequest({ brand, credentials, isHistory }, switches);

    const plant = Object.values(PLANTS).find(({ id }) => id === plantId);
    if (!plant) throw createCloudError(brand, 'plant_not_found');

    const weatherModel = getWeatherModel(
      findInstallation?.(connection) ?? DEFAULT_INSTALLATION,
    );
    return createPlantSimulator({
      plant,
      weatherModel,
      timeZone,
      lastReportMs: getLastReportMs(),
    });
  }

  async function fetchCurrent(connection: PlantConnection) {
    const simulator = await connectToPlant(connection);
    return simulator.getLiveReading();
  }

  return {
    async listPlants({ credentials }) {
      await simulateRequest({ brand, credentials, isHistory: false }, switches);
      return Object.values(PLANTS).map(plant =>
        pick(plant, ['id', 'name', 'capacityKwp']),
      );
    },
    testConnection: fetchCurrent,
    fetchCurrent,
    async fetchHistory(request, from, to) {
      const simulator = await connectToPlant(request, { isHistory: true });
      return simulator.listReadings({ from, to });
    },
    async fetchDailyTotals(request, from, to) {
      const simulator = await connectToPlant(request, { isHistory: true });
      return simulator.listDailyTotals({ from, to });
    },
  };
}
