import type { Coordinates, PanelOrientation } from '@/domain/entities/site';

import { createClimateLookup } from './climate';
import { findBestOrientation } from './findBestOrientation';
import { calculateYearKwhPerKwp, synthesizeYearWeather } from './typicalYear';

/** The search evaluates up to 14 years; coarse steps keep it within a frame. */
const SEARCH_SAMPLE_COUNT = 16;

export interface OrientationYield {
  bestOrientation: PanelOrientation;
  /** Yield of a 365-day year. */
  getYearKwhPerKwp: (orientation: PanelOrientation) => number;
  /** 0 to 100. */
  getShareOfBestPct: (orientation: PanelOrientation) => number;
}

/** Precomputes the weather of a location; create it once and query it often. */
export function createOrientationYield(
  coordinates: Coordinates,
): OrientationYield {
  const { lat } = coordinates;
  const getClimate = createClimateLookup(coordinates);
  const yearWeather = synthesizeYearWeather(lat, getClimate);
  const getYearKwhPerKwp = (orientation: PanelOrientation) =>
    calculateYearKwhPerKwp(yearWeather, orientation);
  const bestOrientation = findBestOrientation(
    lat,
    synthesizeYearWeather(lat, getClimate, SEARCH_SAMPLE_COUNT),
  );
  const bestKwhPerKwp = getYearKwhPerKwp(bestOrientation);

  return {
    bestOrientation,
    getYearKwhPerKwp,
    // Near the equator, a slight poleward tilt can marginally exceed a flat panel.
    getShareOfBestPct: orientation =>
      100 * Math.min(getYearKwhPerKwp(orientation) / bestKwhPerKwp, 1),
  };
}
