import { toRadians, wrapDifferenceDeg } from '@/domain/angles';
import type { OrientationEstimate } from '@/domain/orientation/orientationFilter';

import type { North } from './northAcquisition';

type Pose = 'inclined' | 'flat' | 'faceDown';

export interface PanelReading {
  tiltDeg: number;
  /** Null without a valid north, and for a nearly flat panel. */
  azimuthDeg: number | null;
}

export interface Observation {
  north: North;
  pose: Pose;
  isSteady: boolean;
  /** The panel's azimuth, or the phone's heading while it is flat. */
  bearingDeg: number;
  /** Null while the phone is face down. */
  reading: PanelReading | null;
}

/** The tilt error from a typical accelerometer bias. */
const TILT_ERROR_DEG = 0.5;

/** At 5° of tilt, `TILT_ERROR_DEG` is already 6° of azimuth error. */
const FLAT_TILT_DEG = { enter: 4.5, leave: 5 };

/** Leaves a margin for a vertical facade. */
const FACE_DOWN_TILT_DEG = { enter: 96, leave: 95 };

const MAX_STEADY_TILT_DEVIATION_DEG = 0.3;
const MAX_STEADY_BEARING_DEVIATION_DEG = 1.5;
const MIN_STEADY_SECONDS = 1;

function classifyPose(tiltDeg: number, previous: Pose): Pose {
  const flatEdge = previous === 'flat' ? 'leave' : 'enter';
  const faceDownEdge = previous === 'faceDown' ? 'leave' : 'enter';
  if (tiltDeg < FLAT_TILT_DEG[flatEdge]) return 'flat';
  return tiltDeg > FACE_DOWN_TILT_DEG[faceDownEdge] ? 'faceDown' : 'inclined';
}

/** The flatter the panel, the further a tilt error turns its azimuth. */
function addTiltUncertainty(north: North, tiltDeg: number): North {
  if (north.status !== 'valid') return north;
  const errorDeg = TILT_ERROR_DEG / Math.sin(toRadians(tiltDeg));
  return {
    ...north,
    uncertaintyDeg: Math.hypot(north.uncertaintyDeg, errorDeg),
  };
}

/** Tests the filtered angle, so wind and a tap on the screen do not count. */
function createSteadinessDetector(maxDeviationDeg: number) {
  let meanDeg = 0;
  let steadySeconds = 0;

  function detectSteadiness(
    angleDeg: number,
    intervalSeconds: number,
  ): boolean {
    const deviationDeg = wrapDifferenceDeg(angleDeg - meanDeg);
    if (Math.abs(deviationDeg) > maxDeviationDeg) {
      meanDeg = angleDeg;
      steadySeconds = 0;
    } else {
      meanDeg += (deviationDeg * intervalSeconds) / MIN_STEADY_SECONDS;
      steadySeconds += intervalSeconds;
    }
    return steadySeconds >= MIN_STEADY_SECONDS;
  }

  return { detectSteadiness };
}

/** Decides which parts of an estimate are a reading of the panel. */
export function createObserver() {
  const tiltDetector = createSteadinessDetector(MAX_STEADY_TILT_DEVIATION_DEG);
  const bearingDetector = createSteadinessDetector(
    MAX_STEADY_BEARING_DEVIATION_DEG,
  );
  let pose: Pose = 'inclined';

  function observeEstimate(
    { tiltDeg, azimuthDeg, headingDeg }: OrientationEstimate,
    north: North,
    intervalSeconds: number,
  ): Observation {
    pose = classifyPose(tiltDeg, pose);
    const bearingDeg = pose === 'flat' ? headingDeg : azimuthDeg;
    const hasAzimuth = north.status === 'valid' && pose === 'inclined';
    const isTiltSteady = tiltDetector.detectSteadiness(
      tiltDeg,
      intervalSeconds,
    );
    const isBearingSteady = bearingDetector.detectSteadiness(
      bearingDeg,
      intervalSeconds,
    );
    const reading = {
      tiltDeg: Math.min(tiltDeg, 90),
      azimuthDeg: hasAzimuth ? azimuthDeg : null,
    };

    return {
      north: hasAzimuth ? addTiltUncertainty(north, tiltDeg) : north,
      pose,
      bearingDeg,
      isSteady: isTiltSteady && (isBearingSteady || !hasAzimuth),
      reading: pose === 'faceDown' ? null : reading,
    };
  }

  return { observeEstimate };
}
