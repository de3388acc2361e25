import { roundBearingDeg } from '@/domain/angles';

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
