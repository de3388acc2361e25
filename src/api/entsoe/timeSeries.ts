import { z } from 'zod';

import { parseWithSchema } from '@/api/parseResponse';
import { ProviderError } from '@/api/ProviderError';
import type { PricePoint } from '@/domain/entities/pricePoint';
import { currencySchema } from '@/domain/entities/primitives';
import { MINUTE_MS } from '@/domain/time/durations';
import { toIsoDateTime } from '@/domain/time/isoDate';

export const DAY_AHEAD_CONTRACT_TYPE = 'A01';

/** The coupled European auction. Sequence 2 is a separate, local auction. */
const COUPLED_AUCTION_SEQUENCE = '1';

/** In this curve type an omitted position repeats the previous price. */
const VARIABLE_BLOCK_CURVE_TYPE = 'A03';

/** One year, the longest period of a request, in quarter-hours. */
const MAX_INTERVAL_COUNT = 366 * 96;

const RESOLUTIONS_MS = {
  PT15M: 15 * MINUTE_MS,
  PT30M: 30 * MINUTE_MS,
  PT60M: 60 * MINUTE_MS,
};

const decimalSchema = z
  .string()
  .regex(/^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/)
  .transform(text => Number(text.replaceAll(',', '')))
  .pipe(z.number());

const instantMsSchema = z
  .union([
    z.iso.datetime({ precision: z.TimePrecision.Minute }),
    z.iso.datetime(),
  ])
  .transform(text => Date.parse(text));

const periodSchema = z.object({
  timeInterval: z.object({ start: instantMsSchema, end: instantMsSchema }),
  resolution: z.enum(['PT15M', 'PT30M', 'PT60M']),
  Point: z
    .array(
      z.object({
        position: decimalSchema.pipe(z.int().positive()),
        'price.amount': decimalSchema,
      }),
    )
    .default([]),
});

const timeSeriesSchema = z.object({
  'in_Domain.mRID': z.string().min(1),
  'currency_Unit.name': currencySchema,
  'price_Measure_Unit.name': z.literal('MWH').optional(),
  curveType: z.enum(['A01', 'A03']).default(VARIABLE_BLOCK_CURVE_TYPE),
  Period: z.array(periodSchema).default([]),
});

type TimeSeries = z.infer<typeof timeSeriesSchema>;
type Period = z.infer<typeof periodSchema>;

/** Most zones omit the sequence, and schema 7:0 omits the contract type. */
export function isDayAheadSeries(series: Record<string, unknown>): boolean {
  const {
    'contract_MarketAgreement.type': contractType = DAY_AHEAD_CONTRACT_TYPE,
    'classificationSequence_AttributeInstanceComponent.position':
      sequence = COUPLED_AUCTION_SEQUENCE,
  } = series;
  return (
    contractType === DAY_AHEAD_CONTRACT_TYPE &&
    sequence === COUPLED_AUCTION_SEQUENCE
  );
}

function countIntervals({ timeInterval, resolution }: Period): number {
  const count =
    (timeInterval.end - timeInterval.start) / RESOLUTIONS_MS[resolution];
  if (!Number.isInteger(count) || count < 1 || count > MAX_INTERVAL_COUNT) {
    throw new ProviderError(
      'invalid_response',
      `ENTSO-E period has ${count} intervals of ${resolution}; expected an integer from 1 to ${MAX_INTERVAL_COUNT}`,
    );
  }
  return count;
}

function expandPeriod(period: Period, series: TimeSeries): PricePoint[] {
  const resolutionMs = RESOLUTIONS_MS[period.resolution];
  const intervalCount = countIntervals(period);
  const repeatsPrices = series.curveType === VARIABLE_BLOCK_CURVE_TYPE;
  const pricesByPosition = new Map(
    period.Point.map(point => [point.position, point['price.amount']]),
  );

  const points: PricePoint[] = [];
  for (let index = 0; index < intervalCount; index++) {
    const repeatedPrice = repeatsPrices
      ? points.at(-1)?.pricePerMwh
      : undefined;
    const pricePerMwh = pricesByPosition.get(index + 1) ?? repeatedPrice;
    if (pricePerMwh === undefined) continue;

    const startMs = period.timeInterval.start + index * resolutionMs;
    points.push({
      zone: series['in_Domain.mRID'],
      start: toIsoDateTime(startMs),
      end: toIsoDateTime(startMs + resolutionMs),
      pricePerMwh,
      currency: series['currency_Unit.name'],
      source: 'entsoe',
    });
  }
  return points;
}

export function readSeriesPrices(element: unknown): PricePoint[] {
  const series = parseWithSchema(timeSeriesSchema, element, 'ENTSO-E series');
  return series.Period.flatMap(period => expandPeriod(period, series));
}
