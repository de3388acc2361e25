import { clamp } from 'es-toolkit';
import type { DateTime } from 'luxon';
import { getTimes } from 'suncalc';

import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { estimateMonthlyYield } from '@/domain/forecast/estimateMonthlyYield';

import { sampleNoise, sampleSmoothNoise } from '../noise';
import type { Installation } from './clearSky';
import { createClearSkyModel, INTERVALS_PER_DAY } from './clearSky';

// These seeds give sunshine at the time of the screenshots, 2026-05-18T12:05Z.
const SUNSHINE_SEED = 61;
const CLOUD_SEED = 105;
const OVERCAST_SEED = 3;

const MEAN_OVERCAST_TRANSMITTANCE = 0.2;
/** The other days are entirely clear or entirely overcast. */
const BROKEN_CLOUD_DAY_SHARE = 0.6;

/** Power in W per kWp, by index of the interval within the local day. */
type ProductionCurve = (intervalIndex: number) => number;

export type WeatherModel = (
  dayStart: DateTime,
  epochDay: number,
) => ProductionCurve;

/** 0 for an overcast day, 1 for a clear day. Its mean is `meanShare`. */
function sampleSunshineShare(epochDay: number, meanShare: number) {
  const excess = sampleNoise(SUNSHINE_SEED, epochDay) - (1 - meanShare);
  return clamp(0.5 + excess / BROKEN_CLOUD_DAY_SHARE, 0, 1);
}

function sampleTransmittance(position: number, sunshineShare: number) {
  const cloudNoise =
    0.7 * sampleSmoothNoise(CLOUD_SEED, position / 16) +
    0.3 * sampleSmoothNoise(CLOUD_SEED, position / 3);
  const variability = 8 * sunshineShare * (1 - sunshineShare);
  const sunshine = clamp(
    sunshineShare + variability * (cloudNoise - 0.5),
    0,
    1,
  );
  const overcast =
    MEAN_OVERCAST_TRANSMITTANCE *
    (0.5 + sampleSmoothNoise(OVERCAST_SEED, position / 40));
  return overcast + (1 - overcast) * sunshine;
}

/** Each month has the mean cloud cover that makes it match the app's forecast. */
export function createWeatherModel(installation: Installation): WeatherModel {
  const { lat, lon } = installation;
  const getClearSkyDay = createClearSkyModel(installation);
  const monthlyKwhPerKwp = estimateMonthlyYield({
    ...installation,
    capacityKwp: 1,
  });

  return (dayStart, epochDay) => {
    const { powersWPerKwp, kwhPerKwp } = getClearSkyDay(dayStart.ordinal);
    if (kwhPerKwp === 0) return () => 0;

    const { month, daysInMonth = 30 } = dayStart;
    const meanTransmittance =
      (monthlyKwhPerKwp[month - 1] ?? 0) / daysInMonth / kwhPerKwp;
    const sunshineShare = sampleSunshineShare(
      epochDay,
      (meanTransmittance - MEAN_OVERCAST_TRANSMITTANCE) /
        (1 - MEAN_OVERCAST_TRANSMITTANCE),
    );

    const startMs = dayStart.toMillis();
    const middleIndex = INTERVALS_PER_DAY / 2;
    const { solarNoon } = getTimes(
      new Date(startMs + middleIndex * READING_INTERVAL_MS),
      lat,
      lon,
    );
    const noonIndex = Math.floor(
      (solarNoon.getTime() - startMs) / READING_INTERVAL_MS,
    );

    return intervalIndex => {
      const solarIndex =
        (intervalIndex - noonIndex + middleIndex) % INTERVALS_PER_DAY;
      const clearSkyW = powersWPerKwp.at(solarIndex) ?? 0;
      if (clearSkyW === 0) return 0;
      const position = epochDay * INTERVALS_PER_DAY + intervalIndex;
      return clearSkyW * sampleTransmittance(position, sunshineShare);
    };
  };
}
