import { round } from 'es-toolkit/math/round';

import { roundBearingDeg } from '@/domain/angles';
import type { Measurement } from '@/domain/orientation/measurementSession';

import type { AxisAlignment } from './alignment';
import type { North } from './northAcquisition';
import type { PanelReading } from './observation';

/** Rounds to the whole degrees that a site stores. */
export function roundReading({
  tiltDeg,
  azimuthDeg,
}: PanelReading): PanelReading {
  return {
    tiltDeg: Math.round(tiltDeg),
    azimuthDeg: azimuthDeg === null ? null : roundBearingDeg(azimuthDeg),
  };
}

function roundNorth(north: North): North {
  return north.status === 'valid'
    ? { ...north, uncertaintyDeg: Math.round(north.uncertaintyDeg) }
    : north;
}

function roundAxis(
  axis: AxisAlignment | null,
  digitCount: number,
): AxisAlignment | null {
  return (
    axis && { ...axis, deviationDeg: round(axis.deviationDeg, digitCount) }
  );
}

/** Rounds to the displayed precision: 0.1° of tilt and 1° of bearing. */
export function roundMeasurement(measurement: Measurement): Measurement {
  const { north, reading, bearingDeg, alignment } = measurement;
  return {
    ...measurement,
    north: roundNorth(north),
    bearingDeg: roundBearingDeg(bearingDeg),
    reading: reading && {
      ...roundReading(reading),
      tiltDeg: round(reading.tiltDeg, 1),
    },
    alignment: {
      tilt: roundAxis(alignment.tilt, 1),
      azimuth: roundAxis(alignment.azimuth, 0),
    },
  };
}
