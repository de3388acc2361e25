import { clamp } from 'es-toolkit';
import { quat, vec3 } from 'gl-matrix';

import { toRadians, wrapDifferenceDeg } from '@/domain/angles';
import type { Vector3 } from '@/domain/entities/motion';
import type { Quaternion } from '@/domain/orientation/vectors';
import { createQuaternion } from '@/domain/orientation/vectors';

import type { MotionScriptName, ScriptPose } from './motionScripts';
import { MOTION_SCRIPTS } from './motionScripts';
import type { PhoneSettings } from './phoneSettings';

export const SAMPLE_INTERVAL_SECONDS = 0.02;

/** Slower than a lifted phone, as the adjustment of a real panel is. */
const PANEL_SPEED_DEG_PER_SECOND = 40;
const FLIP_SPEED_DEG_PER_SECOND = 240;
const CAMERA_BUMP_DEG = 1.2;
const RESTING_POSE: ScriptPose = { pitchDeg: 0, rollDeg: 0, spinDeg: 0 };

export interface PhoneMotion {
  /** From device axes to east, true north, up. */
  attitude: Quaternion;
  rotationRateRadps: Vector3;
}

function getTargetPose(settings: PhoneSettings) {
  return {
    tiltDeg: settings.tiltDeg,
    azimuthDeg: settings.azimuthDeg,
    spinDeg: settings.spinDeg,
    flipDeg: settings.isFaceDown ? 180 : 0,
    bumpDeg: settings.hasCameraBump ? CAMERA_BUMP_DEG : 0,
  };
}

function stepAngle(
  currentDeg: number,
  targetDeg: number,
  speedDegPerSecond = PANEL_SPEED_DEG_PER_SECOND,
): number {
  const maxStepDeg = speedDegPerSecond * SAMPLE_INTERVAL_SECONDS;
  const differenceDeg = wrapDifferenceDeg(targetDeg - currentDeg);
  return currentDeg + clamp(differenceDeg, -maxStepDeg, maxStepDeg);
}

function calculateRotationRate(
  previous: Quaternion,
  next: Quaternion,
): Vector3 {
  const step = createQuaternion();
  quat.multiply(step, quat.conjugate(step, previous), next);
  const [x, y, z, w] = step;
  const angleRad = 2 * Math.atan(Math.hypot(x, y, z) / w);
  const rateRadps: Vector3 = [x, y, z];
  vec3.normalize(rateRadps, rateRadps);
  vec3.scale(rateRadps, rateRadps, angleRad / SAMPLE_INTERVAL_SECONDS);
  return rateRadps;
}

/** Moves continuously, and derives the rotation rate from that movement. */
export function createPhoneKinematics(initialSettings: PhoneSettings) {
  const pose = getTargetPose(initialSettings);
  let script: { name: MotionScriptName; elapsedSeconds: number } | null = null;
  let scriptedSpinDeg = 0;
  let attitude = calculateAttitude(RESTING_POSE);

  function calculateAttitude(offset: ScriptPose): Quaternion {
    const result = createQuaternion();
    const spinDeg = pose.spinDeg + scriptedSpinDeg + offset.spinDeg;
    quat.rotateZ(result, result, toRadians(180 - pose.azimuthDeg));
    quat.rotateX(result, result, toRadians(pose.tiltDeg + offset.pitchDeg));
    quat.rotateY(result, result, toRadians(pose.flipDeg + offset.rollDeg));
    quat.rotateZ(result, result, toRadians(spinDeg));
    quat.rotateX(result, result, toRadians(pose.bumpDeg));
    return result;
  }

  function stepScript(): ScriptPose {
    if (script === null) return RESTING_POSE;
    const { durationSeconds, getPose } = MOTION_SCRIPTS[script.name];
    script.elapsedSeconds += SAMPLE_INTERVAL_SECONDS;
    if (script.elapsedSeconds < durationSeconds) {
      return getPose(script.elapsedSeconds / durationSeconds);
    }
    scriptedSpinDeg += getPose(1).spinDeg;
    script = null;
    return RESTING_POSE;
  }

  function stepMotion(settings: PhoneSettings): PhoneMotion {
    const target = getTargetPose(settings);
    pose.tiltDeg = stepAngle(pose.tiltDeg, target.tiltDeg);
    pose.azimuthDeg = stepAngle(pose.azimuthDeg, target.azimuthDeg);
    pose.spinDeg = stepAngle(pose.spinDeg, target.spinDeg);
    pose.bumpDeg = stepAngle(pose.bumpDeg, target.bumpDeg);
    pose.flipDeg = stepAngle(
      pose.flipDeg,
      target.flipDeg,
      FLIP_SPEED_DEG_PER_SECOND,
    );

    const previous = attitude;
    attitude = calculateAttitude(stepScript());
    return {
      attitude,
      rotationRateRadps: calculateRotationRate(previous, attitude),
    };
  }

  function startScript(name: MotionScriptName): void {
    script = { name, elapsedSeconds: 0 };
  }

  return { stepMotion, startScript };
}
