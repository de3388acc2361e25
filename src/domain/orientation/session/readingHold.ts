import type { North } from './northAcquisition';
import type { Observation } from './observation';

/** `waiting`: the user asked for a hold before the reading was steady. */
export type HoldStatus = 'live' | 'waiting' | 'held';

/** A tap or a lift holds a steady reading that ended at most this long ago. */
const MAX_READING_AGE_SECONDS = 2;

/** A shorter pause is not a measurement that a lift should hold. */
const MIN_AUTOMATIC_HOLD_SECONDS = 2;

/** False while the user still has to acquire north or decline it. */
export function isNorthResolved({ status }: North): boolean {
  return status === 'valid' || status === 'skipped' || status === 'unavailable';
}

/** Keeps the last steady observation on request, or when the phone is lifted. */
export function createReadingHold() {
  let status: HoldStatus = 'live';
  let steadyObservation: Observation | null = null;
  let steadySeconds = 0;
  let ageSeconds = 0;

  function recordObservation(
    observation: Observation,
    intervalSeconds: number,
  ): void {
    const { isSteady, reading, north } = observation;
    if (isSteady && reading && isNorthResolved(north)) {
      steadySeconds = ageSeconds > 0 ? 0 : steadySeconds + intervalSeconds;
      steadyObservation = observation;
      ageSeconds = 0;
    } else {
      ageSeconds += intervalSeconds;
      if (ageSeconds > MAX_READING_AGE_SECONDS) steadyObservation = null;
    }
  }

  /** Returns the held observation, or else the given one. */
  function applyHold(
    observation: Observation,
    isLifted: boolean,
    intervalSeconds: number,
  ): Observation {
    if (status !== 'held') recordObservation(observation, intervalSeconds);
    if (steadyObservation === null) return observation;

    // A phone that is lifted from a flat surface was usually just put aside.
    const isLiftedFromPanel =
      isLifted &&
      steadyObservation.pose === 'inclined' &&
      steadySeconds >= MIN_AUTOMATIC_HOLD_SECONDS;
    if (status === 'waiting' || isLiftedFromPanel) status = 'held';
    return status === 'held' ? steadyObservation : observation;
  }

  function requestHold(): void {
    if (status === 'live') status = 'waiting';
  }

  return { applyHold, requestHold, getStatus: () => status };
}
