import { wrapDifferenceDeg } from '@/domain/angles';
import type { PanelOrientation } from '@/domain/entities/site';

import type { Observation } from './observation';

export const TOLERANCE_DEG = 3;

/** Between this and the tolerance, alignment starts only after the delay. */
const IMMEDIATE_TOLERANCE_DEG = 2.5;
const EDGE_DELAY_SECONDS = 1.5;

export interface AxisAlignment {
  /** Target minus reading: positive means raise, or turn clockwise. */
  deviationDeg: number;
  isOnTarget: boolean;
}

/** An axis is null without a reading or without a target. */
export interface Alignment {
  tilt: AxisAlignment | null;
  azimuth: AxisAlignment | null;
}

/** All hysteresis lies inside the tolerance, so it never extends the band. */
function createAxisTracker() {
  let isOnTarget = false;
  let insideSeconds = 0;

  function trackAxis(
    deviationDeg: number | null,
    isSteady: boolean,
    intervalSeconds: number,
  ): AxisAlignment | null {
    const errorDeg = Math.abs(deviationDeg ?? Infinity);
    if (isSteady && errorDeg <= TOLERANCE_DEG) {
      insideSeconds += intervalSeconds;
      isOnTarget ||=
        errorDeg <= IMMEDIATE_TOLERANCE_DEG ||
        insideSeconds >= EDGE_DELAY_SECONDS;
    } else {
      insideSeconds = 0;
      isOnTarget = false;
    }
    return deviationDeg === null ? null : { deviationDeg, isOnTarget };
  }

  return { trackAxis };
}

export function createAlignmentTracker() {
  const tiltTracker = createAxisTracker();
  const azimuthTracker = createAxisTracker();

  function trackAlignment(
    { reading, isSteady }: Pick<Observation, 'reading' | 'isSteady'>,
    target: PanelOrientation | null,
    intervalSeconds: number,
  ): Alignment {
    const tiltDeviationDeg =
      target && reading && target.tiltDeg - reading.tiltDeg;
    const azimuthDeviationDeg =
      target && reading && reading.azimuthDeg !== null
        ? wrapDifferenceDeg(target.azimuthDeg - reading.azimuthDeg)
        : null;
    return {
      tilt: tiltTracker.trackAxis(tiltDeviationDeg, isSteady, intervalSeconds),
      azimuth: azimuthTracker.trackAxis(
        azimuthDeviationDeg,
        isSteady,
        intervalSeconds,
      ),
    };
  }

  return { trackAlignment };
}

/** True when every measured axis is on target. */
export function isAligned({ tilt, azimuth }: Alignment): boolean {
  return tilt !== null && tilt.isOnTarget && (azimuth?.isOnTarget ?? true);
}
