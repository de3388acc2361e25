import { z } from 'zod';

import { isoDateTimeSchema } from './primitives';

const vector3Schema = z.tuple([z.number(), z.number(), z.number()]);

/** Device axes: +x right, +y to the top edge, +z out of the screen. */
export type Vector3 = z.infer<typeof vector3Schema>;

/** A vector is null where the phone lacks that sensor or it has not reported. */
export interface MotionSample {
  timestampSeconds: number;
  /** Specific force: z is +9.81 while the phone lies face up. */
  accelerationMps2: Vector3;
  /** Right-handed. */
  rotationRateRadps: Vector3 | null;
  /** Calibrated by the operating system. */
  magneticFieldUt: Vector3 | null;
  rawMagneticFieldUt: Vector3 | null;
}

export interface SensorAvailability {
  hasAccelerometer: boolean;
  hasGyroscope: boolean;
  hasMagnetometer: boolean;
}

export const sensorCalibrationSchema = z.object({
  compass: z
    .object({
      /** Applies to `rawMagneticFieldUt` only. */
      hardIronOffsetUt: vector3Schema,
      calibratedAt: isoDateTimeSchema,
    })
    .nullable(),
  level: z
    .object({
      /** Unit normal of the supporting surface, in device axes. */
      surfaceNormal: vector3Schema,
      calibratedAt: isoDateTimeSchema,
    })
    .nullable(),
});

export type SensorCalibration = z.infer<typeof sensorCalibrationSchema>;
