import { isNorthResolved } from './northAcquisition';
import type { Observation } from './observation';

/** `waiting`: the user asked for a hold before the reading was steady. */
export type HoldStatus = 'live' | 'waiting' | 'held';

interface PhoneMotion {
  isAtRest: boolean;
  isLifted: boolean;
}

/** A lift holds a steady reading that ended at most this long ago. */
const MAX_READING_AGE_SECONDS = 2;

/** A shorter rest is not a measurement that a lift should hold. */
const MIN_REST_SECONDS = 1;

/** Tilt alone is complete only once the user has chosen to go without north. */
export function isObservationComplete({
  isSteady,
  reading,
  north,
}: Observation): boolean {
  return isSteady && reading !== null && isNorthResolved(north);
}

/** Retains the last reading that is likely to be a panel's, for a short time. */
function createPanelReadingTracker() {
  let panelObservation: Observation | null = null;
  let isInAcquisitionPose = false;
  let restSeconds = 0;
  let ageSeconds = 0;

  function trackObservation(
    observation: Observation,
    isAtRest: boolean,
    intervalSeconds: number,
  ): Observation | null {
    const { north, pose, isSteady } = observation;

    // North is acquired away from the array, so that pose is not the panel's.
    if (!isNorthResolved(north)) isInAcquisitionPose = true;
    else if (north.status !== 'valid' || !isSteady) isInAcquisitionPose = false;

    if (isObservationComplete(observation)) {
      ageSeconds = 0;
      if (isAtRest) restSeconds += intervalSeconds;
      // A hand is steady but not at rest. A flat phone was usually put aside.
      const isOnPanel =
        !isInAcquisitionPose &&
        pose === 'inclined' &&
        restSeconds >= MIN_REST_SECONDS;
      panelObservation = isOnPanel ? observation : null;
    } else {
      restSeconds = 0;
      ageSeconds += intervalSeconds;
    }
    return ageSeconds <= MAX_READING_AGE_SECONDS ? panelObservation : null;
  }

  return { trackObservation };
}

/** Holds a steady reading on request, or the panel's last one after a lift. */
export function createReadingHold() {
  const panelReadingTracker = createPanelReadingTracker();
  let isRequested = false;
  let liveObservation: Observation | null = null;
  let heldObservation: Observation | null = null;

  /** Returns the held observation, or else the given one. */
  function applyHold(
    observation: Observation,
    { isAtRest, isLifted }: PhoneMotion,
    intervalSeconds: number,
  ): Observation {
    if (heldObservation) return heldObservation;

    liveObservation = observation;
    const panelObservation = panelReadingTracker.trackObservation(
      observation,
      isAtRest,
      intervalSeconds,
    );
    if (isRequested && isObservationComplete(observation))
      heldObservation = observation;
    else if (isLifted) heldObservation = panelObservation;
    return heldObservation ?? observation;
  }

  function requestHold(): void {
    isRequested = true;
    if (liveObservation && isObservationComplete(liveObservation))
      heldObservation ??= liveObservation;
  }

  function getStatus(): HoldStatus {
    if (heldObservation) return 'held';
    return isRequested ? 'waiting' : 'live';
  }

  return { applyHold, requestHold, getStatus };
}
