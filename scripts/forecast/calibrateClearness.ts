import { clamp, sum, unzip, zipWith } from 'es-toolkit';

import { toRadians } from '@/domain/angles';
import type { Coordinates } from '@/domain/entities/site';
import { findBestOrientation } from '@/domain/forecast/findBestOrientation';
import { synthesizeDayWeather } from '@/domain/forecast/irradiance';
import { SYSTEM_EFFICIENCY } from '@/domain/forecast/panelPower';
import {
  calculateMonthKwhPerKwp,
  TYPICAL_MONTHS,
} from '@/domain/forecast/typicalYear';

import type { Climatology } from './climatology';
import type { CalibrationCity } from './inputFiles';

/** A city above this elevation does not represent its surroundings. */
const MAX_ELEVATION_M = 1000;
const ITERATION_COUNT = 15;
const DAMPING_EXPONENT = 0.35;
const MIN_FACTOR = 0.5;
const MAX_FACTOR = 1.3;
const KERNEL_SIGMA_KM = 300;
/** Weight of a factor of 1, which dominates far from every city. */
const PRIOR_WEIGHT = 0.1;
const EARTH_RADIUS_KM = 6371;

function calculateHaversineDistanceKm(
  from: Coordinates,
  to: Coordinates,
): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Monthly kWh per kWp at the best orientation, without system loss. */
function estimateLosslessYields(
  lat: number,
  clearnessIndices: number[],
  airTemperaturesC: number[],
): number[] {
  const yearWeather = zipWith(
    TYPICAL_MONTHS,
    clearnessIndices,
    airTemperaturesC,
    ({ meanDayOfYear, dayCount }, clearnessIndex, airTemperatureC) => ({
      meanDay: synthesizeDayWeather(lat, {
        dayOfYear: meanDayOfYear,
        clearnessIndex,
        airTemperatureC,
      }),
      dayCount,
    }),
  );
  const orientation = findBestOrientation(lat, yearWeather);
  return yearWeather.map(
    month => calculateMonthKwhPerKwp(month, orientation) / SYSTEM_EFFICIENCY,
  );
}

/** Finds the monthly clearness factors that reproduce `city.monthlyKwh`. */
function fitCityFactors(
  city: CalibrationCity,
  clearnessIndices: number[],
  airTemperaturesC: number[],
): number[] {
  let factors = clearnessIndices.map(() => 1);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const modelYields = estimateLosslessYields(
      city.lat,
      multiplyElements(clearnessIndices, factors),
      airTemperaturesC,
    );
    factors = zipWith(
      factors,
      city.monthlyKwh,
      modelYields,
      (factor, referenceKwh, modelKwh) =>
        modelKwh === 0
          ? factor
          : clamp(
              factor * (referenceKwh / modelKwh) ** DAMPING_EXPONENT,
              MIN_FACTOR,
              MAX_FACTOR,
            ),
    );
  }
  return factors;
}

function multiplyElements(values: number[], factors: number[]): number[] {
  return zipWith(values, factors, (value, factor) => value * factor);
}

/** Multiplies by the geometric mean of the city factors, Gaussian-weighted by distance. */
export function calibrateClearness(
  getClearness: Climatology,
  getTemperature: Climatology,
  cities: CalibrationCity[],
): Climatology {
  const lowlandCities = cities.filter(
    city => city.elevationM <= MAX_ELEVATION_M,
  );
  if (lowlandCities.length === 0) {
    throw new Error(
      `cities has no entry with elevationM of at most ${MAX_ELEVATION_M}`,
    );
  }
  const logFactorsByMonth = unzip(
    lowlandCities.map(city =>
      fitCityFactors(city, getClearness(city), getTemperature(city)).map(
        Math.log,
      ),
    ),
  );

  return coordinates => {
    const weights = lowlandCities.map(city => {
      const distanceKm = calculateHaversineDistanceKm(coordinates, city);
      return Math.exp(-0.5 * (distanceKm / KERNEL_SIGMA_KM) ** 2);
    });
    const totalWeight = sum(weights) + PRIOR_WEIGHT;
    const factors = logFactorsByMonth.map(logFactors =>
      Math.exp(sum(multiplyElements(logFactors, weights)) / totalWeight),
    );
    return multiplyElements(getClearness(coordinates), factors);
  };
}
