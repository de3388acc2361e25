import type { IsoDate } from '@/domain/entities/primitives';
import { DAY_MS } from '@/domain/time/durations';

/**
 * Maps two integers to a uniform value from 0 to 1, using the finalizer of
 * MurmurHash3. Unlike a sequential generator, it gives any date in O(1).
 */
export function sampleNoise(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b9) ^ index;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Interpolates `sampleNoise` between integer positions. */
export function sampleSmoothNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  const weight = fraction * fraction * (3 - 2 * fraction);
  return (
    sampleNoise(seed, index) * (1 - weight) +
    sampleNoise(seed, index + 1) * weight
  );
}

/** A Gaussian curve whose maximum is 1 at `peakHour`. */
export function calculatePeak(
  hour: number,
  peakHour: number,
  widthHours: number,
): number {
  const distance = (hour - peakHour) / widthHours;
  return Math.exp(-distance * distance);
}

/** Whole days since 1970-01-01: the noise index of a date. */
export function getEpochDay(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}
