import { differenceBy } from 'es-toolkit/array/differenceBy';
import { DateTime } from 'luxon';

import type {
  InverterAccount,
  InverterProvider,
  Plant,
  PlantConnection,
  ProviderOptions,
} from '@/api/InverterProvider';
import { ProviderError } from '@/api/ProviderError';
import { isReadingInSpan } from '@/domain/energy/readingTime';
import type { DailyEnergy, Reading } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';
import {
  getMonth,
  isDateInRange,
  listDates,
  listMonths,
} from '@/domain/time/isoDate';
import { getLocalDate, getRangeSpan } from '@/domain/time/localTime';

import { createSolisClient } from './createSolisClient';
import { isGenericFailure } from './envelope';
import {
  parseStationDay,
  parseStationDetail,
  parseStationList,
  parseStationMonth,
  parseStationTimeZone,
} from './responses';

const MAX_PAGE_SIZE = 100;

/** From the last `stationDetail` response. */
interface StationTime {
  /** Day series use the portal's zone, which can differ from the site's. */
  timeZone: string | undefined;
  /** A later date has no series yet, and requesting it would use up the quota. */
  dataTimeMs: number;
}

/** `money` and `timeZone` are required, but affect no field that the app reads. */
function buildSeriesParameters(
  { plantId, timeZone }: PlantConnection,
  date: IsoDate,
) {
  const offsetMin = DateTime.fromISO(date, { zone: timeZone }).offset;
  return { id: plantId, money: 'EUR', timeZone: Math.trunc(offsetMin / 60) };
}

export function createSolisProvider(
  options: ProviderOptions,
): InverterProvider {
  const { callEndpoint } = createSolisClient(options);
  const stationsByPlantId = new Map<string, StationTime>();

  async function listPlants({ credentials }: InverterAccount) {
    const plants: Plant[] = [];
    // The `total` and `pages` members are unreliable.
    for (let pageNo = 1; ; pageNo++) {
      const body = await callEndpoint(credentials, 'userStationList', {
        pageNo,
        pageSize: MAX_PAGE_SIZE,
      });
      const page = parseStationList(body);
      const newPlants = differenceBy(page, plants, plant => plant.id);
      plants.push(...newPlants);
      if (page.length < MAX_PAGE_SIZE || newPlants.length === 0) return plants;
    }
  }

  async function assertPlantIsListed(connection: PlantConnection) {
    const plants = await listPlants(connection);
    // A server fault can also return an empty list, so it says nothing about `plantId`.
    if (plants.length === 0) return;
    if (!plants.some(plant => plant.id === connection.plantId)) {
      throw new ProviderError(
        'plant_not_found',
        `plantId is not among the account's ${plants.length} Solis stations`,
      );
    }
  }

  async function fetchCurrent(connection: PlantConnection) {
    const { credentials, plantId } = connection;
    const body = await callEndpoint(credentials, 'stationDetail', {
      id: plantId,
    });
    if (isGenericFailure(body)) await assertPlantIsListed(connection);

    const reading = parseStationDetail(body);
    stationsByPlantId.set(plantId, {
      timeZone: parseStationTimeZone(body),
      dataTimeMs: Date.parse(reading.ts),
    });
    return reading;
  }

  return {
    listPlants,
    fetchCurrent,

    async testConnection(connection) {
      await assertPlantIsListed(connection);
      return fetchCurrent(connection);
    },

    async fetchHistory(request, from, to) {
      const { credentials, plantId, hasMeter, since } = request;
      const span = getRangeSpan({ from, to }, request.timeZone);
      const station = stationsByPlantId.get(plantId);
      const timeZone = station?.timeZone ?? request.timeZone;
      const portalDates = listDates({
        from: getLocalDate(since ? Date.parse(since) : span.startMs, timeZone),
        to: getLocalDate(
          Math.min(span.endMs - 1, station?.dataTimeMs ?? Infinity),
          timeZone,
        ),
      });

      const readings: Reading[] = [];
      for (const date of portalDates) {
        const body = await callEndpoint(credentials, 'stationDay', {
          ...buildSeriesParameters(request, date),
          time: date,
        });
        readings.push(...parseStationDay(body, { date, timeZone, hasMeter }));
      }
      return readings.filter(reading => isReadingInSpan(reading, span));
    },

    async fetchDailyTotals(request, from, to) {
      const days: DailyEnergy[] = [];
      for (const month of listMonths({ from, to })) {
        const body = await callEndpoint(request.credentials, 'stationMonth', {
          ...buildSeriesParameters(request, from),
          month,
        });
        const rows = parseStationMonth(body, request);
        days.push(...rows.filter(({ date }) => getMonth(date) === month));
      }
      return days.filter(({ date }) => isDateInRange(date, { from, to }));
    },
  };
}
