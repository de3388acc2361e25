import type { Coordinates, PanelOrientation } from '@/domain/entities/site';

import { createClimateLookup } from './climate';
import { findBestOrientation } from './findBestOrientation';
import { calculateYearKwhPerKwp, synthesizeYearWeather } from './typicalYear';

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
  const yearWeather = synthesizeYearWeather(
    coordinates.lat,
    createClimateLookup(coordinates),
  );
  const getYearKwhPerKwp = (orientation: PanelOrientation) =>
    calculateYearKwhPerKwp(yearWeather, orientation);
  const bestOrientation = findBestOrientation(coordinates.lat, yearWeather);
  const bestKwhPerKwp = getYearKwhPerKwp(bestOrientation);

  return {
    bestOrientation,
    getYearKwhPerKwp,
    // Near the equator, a slight poleward tilt can marginally exceed a flat panel.
    getShareOfBestPct: orientation =>
      100 * Math.min(getYearKwhPerKwp(orientation) / bestKwhPerKwp, 1),
  };
}
