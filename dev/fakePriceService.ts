import { range, round } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { PriceProvider } from '@/api/PriceProvider';
import type { ProviderErrorKind } from '@/api/ProviderError';
import { ProviderError } from '@/api/ProviderError';
import type { PricePoint } from '@/domain/entities/pricePoint';
import { calculateYearAngleRad } from '@/domain/forecast/solarGeometry';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { toIsoDateTime } from '@/domain/time/isoDate';
import type { Clock } from '@/services';

import { calculatePeak, sampleSmoothNoise } from './noise';
import type { Switches } from './switches';
import { TEST_PRICE_TOKEN } from './testLogins';

const MARKET_TIME_ZONE = 'Europe/Brussels';
const PUBLICATION_HOUR = 13;
const RESOLUTION_MS = HOUR_MS / 4;

const LEVEL_SEED = 21;
const SOLAR_SEED = 22;
const JITTER_SEED = 23;

/** Morning and evening peaks, and a midday dip that can be negative in summer. */
function calculatePricePerMwh(marketDay: DateTime, startMs: number) {
  const hour = (startMs - marketDay.toMillis()) / HOUR_MS;
  const dayPosition = startMs / DAY_MS;
  const summerShare =
    (1 - Math.cos(calculateYearAngleRad(marketDay.ordinal))) / 2;
  const solarDip =
    100 *
    summerShare *
    (0.5 + 0.7 * sampleSmoothNoise(SOLAR_SEED, dayPosition));

  return (
    70 +
    35 * sampleSmoothNoise(LEVEL_SEED, dayPosition) +
    40 * calculatePeak(hour, 7.5, 1.6) +
    75 * calculatePeak(hour, 18 + 2.5 * summerShare, 1.8) -
    solarDip * calculatePeak(hour, 13.5, 3.2) +
    10 * sampleSmoothNoise(JITTER_SEED, startMs / (2 * RESOLUTION_MS))
  );
}

function listDayPrices(zone: string, marketDay: DateTime): PricePoint[] {
  const endMs = marketDay.plus({ days: 1 }).toMillis();
  return range(marketDay.toMillis(), endMs, RESOLUTION_MS).map(startMs => ({
    zone,
    start: toIsoDateTime(startMs),
    end: toIsoDateTime(startMs + RESOLUTION_MS),
    pricePerMwh: round(calculatePricePerMwh(marketDay, startMs), 2),
    currency: 'EUR',
    source: 'entsoe',
  }));
}

function getPublishedUntilMs(nowMs: number) {
  const now = DateTime.fromMillis(nowMs, { zone: MARKET_TIME_ZONE });
  const days = now.hour >= PUBLICATION_HOUR ? 2 : 1;
  return now.startOf('day').plus({ days }).toMillis();
}

function findFailureKind(
  token: string,
  switches: Switches,
): ProviderErrorKind | null {
  if (switches.network.getValue() === 'offline') return 'unreachable';
  const condition = switches.prices.getValue();
  if (condition !== 'ok' && condition !== 'no_data') return condition;
  return token === TEST_PRICE_TOKEN ? null : 'auth';
}

export function createFakePriceService(
  clock: Clock,
  switches: Switches,
): PriceProvider {
  return {
    fetchPrices({ token, zone, start, end }) {
      const failureKind = findFailureKind(token, switches);
      if (failureKind) {
        const message = `Simulated "${failureKind}" failure of the price service`;
        return Promise.reject(new ProviderError(failureKind, message));
      }
      if (switches.prices.getValue() === 'no_data') return Promise.resolve([]);

      const startMs = Date.parse(start);
      const endMs = Math.min(
        Date.parse(end),
        getPublishedUntilMs(clock.getNowMs()),
      );
      const points: PricePoint[] = [];
      let marketDay = DateTime.fromMillis(startMs, {
        zone: MARKET_TIME_ZONE,
      }).startOf('day');
      while (marketDay.toMillis() < endMs) {
        points.push(...listDayPrices(zone, marketDay));
        marketDay = marketDay.plus({ days: 1 });
      }
      return Promise.resolve(
        points.filter(
          point =>
            Date.parse(point.end) > startMs && Date.parse(point.start) < endMs,
        ),
      );
    },
  };
}
