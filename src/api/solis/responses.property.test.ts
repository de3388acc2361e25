import * as fc from 'fast-check';
import { z } from 'zod';

import { ProviderError } from '@/api/ProviderError';
import {
  energyTotalsSchema,
  liveReadingSchema,
} from '@/domain/entities/energy';
import { catchProviderError } from '@test/catchProviderError';
import { mutateJson } from '@test/mutateJson';
import {
  buildSolisBody,
  buildSolisDayPoint,
  buildSolisMonthRow,
  buildSolisStation,
} from '@test/servers/solisResponses';

import {
  parseStationDay,
  parseStationDetail,
  parseStationList,
  parseStationMonth,
} from './responses';

const OPTIONS = {
  date: '2026-10-25',
  timeZone: 'Europe/Berlin',
  hasMeter: true,
};

const amountSchema = z.number().nonnegative();
const readingSchema = z.object({
  ts: z.iso.datetime().regex(/[05]:00\.000Z$/),
  powerW: amountSchema,
  productionWh: amountSchema,
  consumptionWh: amountSchema.nullable(),
  importWh: amountSchema.nullable(),
  exportWh: amountSchema.nullable(),
});

it.each([
  {
    endpoint: 'userStationList',
    data: { page: { records: [buildSolisStation()] } },
    parse: parseStationList,
    schema: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        capacityKwp: z.number().nullable(),
      }),
    ),
  },
  {
    endpoint: 'stationDetail',
    data: buildSolisStation(),
    parse: parseStationDetail,
    schema: liveReadingSchema,
  },
  {
    endpoint: 'stationDay',
    data: [buildSolisDayPoint({ timeStr: '02:31:00' }), buildSolisDayPoint()],
    parse: (body: unknown) => parseStationDay(body, OPTIONS),
    schema: z.array(readingSchema),
  },
  {
    endpoint: 'stationMonth',
    data: [buildSolisMonthRow()],
    parse: (body: unknown) => parseStationMonth(body, OPTIONS),
    schema: z.array(energyTotalsSchema.extend({ date: z.iso.date() })),
  },
])(
  'parses a mutated $endpoint into a valid value or a ProviderError',
  ({ data, parse, schema }) => {
    const outcomeSchema = z.union([z.instanceof(ProviderError), schema]);

    fc.assert(
      fc.property(mutateJson(buildSolisBody(data)), body => {
        const outcome = catchProviderError(() => parse(body));

        expect(outcomeSchema.safeParse(outcome).error).toBeUndefined();
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
