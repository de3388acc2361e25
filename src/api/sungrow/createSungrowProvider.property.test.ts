import * as fc from 'fast-check';
import { z } from 'zod';

import type { HistoryRequest, InverterProvider } from '@/api/InverterProvider';
import { ProviderError } from '@/api/ProviderError';
import {
  energyTotalsSchema,
  liveReadingSchema,
} from '@/domain/entities/energy';
import { mutateJson } from '@test/mutateJson';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import {
  buildSungrowBody,
  buildSungrowDevice,
  buildSungrowPlant,
  buildSungrowPoints,
  buildSungrowRealTimeBody,
  SUNGROW_PLANT_KEY,
} from '@test/servers/sungrowResponses';

const amountSchema = z.number().nonnegative();
const optionalAmountSchema = amountSchema.nullable();

const outcomeSchema = z.instanceof(ProviderError).or(
  z.object({
    plants: z.array(
      z.object({
        id: z.string().min(1),
        name: z.string().min(1),
        capacityKwp: optionalAmountSchema,
      }),
    ),
    current: liveReadingSchema,
    totals: z.array(energyTotalsSchema.extend({ date: z.iso.date() })),
    readings: z.array(
      z.object({
        ts: z.iso.datetime(),
        powerW: amountSchema,
        productionWh: amountSchema,
        consumptionWh: optionalAmountSchema,
        importWh: optionalAmountSchema,
        exportWh: optionalAmountSchema,
      }),
    ),
  }),
);

const dayEntries = [{ time_stamp: '20260614', 2: '31200.0' }];

const VALID_BODIES = {
  login: buildSungrowBody({ login_state: '1', token: 'valid' }),
  getPowerStationList: buildSungrowBody({
    rowCount: 1,
    pageList: [buildSungrowPlant()],
  }),
  getDeviceList: buildSungrowBody({
    rowCount: 1,
    pageList: [buildSungrowDevice(14)],
  }),
  getDeviceRealTimeData: buildSungrowRealTimeBody([
    buildSungrowPoints({ p83252: '0.5' }),
  ]),
  getDevicePointsDayMonthYearDataList: buildSungrowBody({
    [SUNGROW_PLANT_KEY]: { p83022: dayEntries, p83072: dayEntries },
  }),
  getDevicePointMinuteDataList: buildSungrowBody({
    [SUNGROW_PLANT_KEY]: [
      {
        time_stamp: '20260615100000',
        p83033: '900',
        p83022: '100',
        p83102: '0',
      },
      {
        time_stamp: '20260615100500',
        p83033: '950',
        p83022: '200',
        p83102: '100',
      },
    ],
  }),
};

async function fetchAllData(
  provider: InverterProvider,
  request: HistoryRequest,
) {
  return {
    plants: await provider.listPlants(request),
    current: await provider.fetchCurrent(request),
    totals: await provider.fetchDailyTotals(
      request,
      '2026-06-01',
      '2026-06-14',
    ),
    readings: await provider.fetchHistory(request, '2026-06-15', '2026-06-15'),
  };
}

afterEach(closeLoopbackServers);

it.each(Object.entries(VALID_BODIES))(
  'returns valid values or a ProviderError for a mutated %s response',
  async (endpoint, validBody) => {
    const property = fc.asyncProperty(mutateJson(validBody), async body => {
      const { provider, request } = await connectToSungrowServer({
        validToken: 'valid',
        responses: { [endpoint]: { body } },
      });

      const outcome = await fetchAllData(provider, request).catch(
        (error: unknown) => error,
      );

      expect(outcomeSchema.safeParse(outcome).error).toBeUndefined();
    });

    await fc.assert(property, { seed: 901, numRuns: 25 });
  },
);
