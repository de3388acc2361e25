import { pick } from 'es-toolkit';

import type { MotionSample } from '@/domain/entities/motion';
import type { Coordinates } from '@/domain/entities/site';
import { calculateReferenceField } from '@/domain/orientation/referenceField';
import type { Clock, MotionSensors } from '@/services';

import type { MotionScriptName } from './motionScripts';
import {
  createPhoneKinematics,
  SAMPLE_INTERVAL_SECONDS,
} from './phoneKinematics';
import type { PhoneSettings } from './phoneSettings';
import { DEFAULT_PHONE_SETTINGS } from './phoneSettings';
import { createSensorModel } from './sensorModel';

export interface SimulatedPhone extends MotionSensors {
  getSettings(): PhoneSettings;
  /** With a subscriber the phone moves to a new pose; without one it jumps. */
  updateSettings(changes: Partial<PhoneSettings>): void;
  startScript(name: MotionScriptName): void;
  /** Emits the samples of that duration synchronously. */
  advanceSeconds(durationSeconds: number): void;
  /** While paused, only `advanceSeconds` emits samples. */
  setIsPaused(isPaused: boolean): void;
  getSubscriberCount(): number;
}

interface SimulatedPhoneOptions {
  /** Selects the geomagnetic field that the phone measures. */
  getCoordinates: () => Coordinates;
  clock: Clock;
  /** When false, only `advanceSeconds` emits samples. */
  isRealTime?: boolean;
}

export function createSimulatedPhone({
  getCoordinates,
  clock,
  isRealTime = true,
}: SimulatedPhoneOptions): SimulatedPhone {
  const listeners = new Set<(sample: MotionSample) => void>();
  const sensorModel = createSensorModel();
  let settings = DEFAULT_PHONE_SETTINGS;
  let kinematics = createPhoneKinematics(settings);
  let timestampSeconds = 0;
  let isPaused = false;
  let timer: ReturnType<typeof setInterval> | undefined;

  function advanceSeconds(durationSeconds: number): void {
    const field = calculateReferenceField(getCoordinates(), clock.getNowMs());
    const sampleCount = Math.round(durationSeconds / SAMPLE_INTERVAL_SECONDS);
    for (let index = 0; index < sampleCount; index += 1) {
      timestampSeconds += SAMPLE_INTERVAL_SECONDS;
      const motion = kinematics.stepMotion(settings);
      const sample = {
        timestampSeconds,
        ...sensorModel.readSensors(motion, settings, field),
      };
      if (settings.hasAccelerometer) {
        listeners.forEach(listener => listener(sample));
      }
    }
  }

  return {
    advanceSeconds,
    getSettings: () => settings,
    getSubscriberCount: () => listeners.size,
    startScript: name => kinematics.startScript(name),
    getAvailability: () =>
      Promise.resolve(
        pick(settings, ['hasAccelerometer', 'hasGyroscope', 'hasMagnetometer']),
      ),
    setIsPaused(value) {
      isPaused = value;
    },
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      if (listeners.size === 0) kinematics = createPhoneKinematics(settings);
    },
    subscribeToSamples(listener) {
      if (isRealTime && listeners.size === 0) {
        timer = setInterval(() => {
          if (!isPaused) advanceSeconds(SAMPLE_INTERVAL_SECONDS);
        }, SAMPLE_INTERVAL_SECONDS * 1000);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
  };
}
