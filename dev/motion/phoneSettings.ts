import type { SensorAvailability } from '@/domain/entities/motion';

export interface PhoneSettings extends SensorAvailability {
  /** The pose of the panel on which the phone lies. */
  tiltDeg: number;
  azimuthDeg: number;
  /** Counterclockwise rotation of the phone in the panel's plane. */
  spinDeg: number;
  isFaceDown: boolean;
  /** Adds sensor noise and gyroscope bias. */
  hasNoise: boolean;
  /** Adds the field of a nearby conductor. */
  isFieldDisturbed: boolean;
  /** Attenuates the field as a building does. */
  isIndoors: boolean;
  /** Adds an offset to the OS-calibrated field; compass calibration fixes it. */
  hasStaleOsCalibration: boolean;
  /** Raises the top edge; level calibration fixes it. */
  hasCameraBump: boolean;
}

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  tiltDeg: 28,
  azimuthDeg: 163,
  spinDeg: 0,
  isFaceDown: false,
  hasNoise: true,
  isFieldDisturbed: false,
  isIndoors: false,
  hasStaleOsCalibration: false,
  hasCameraBump: false,
  hasAccelerometer: true,
  hasGyroscope: true,
  hasMagnetometer: true,
};
