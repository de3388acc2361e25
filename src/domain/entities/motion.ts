import { z } from 'zod';

const vector3Schema = z.tuple([z.number(), z.number(), z.number()]);

/** Right-handed device frame. In portrait, x points right, y up and z at the user. */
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

/** A field is null until that calibration has been done. */
export const sensorCalibrationSchema = z.object({
  /** Applies to `rawMagneticFieldUt` only. */
  hardIronOffsetUt: vector3Schema.nullable(),
  /** Unit normal of the supporting surface, in device axes. */
  surfaceNormal: vector3Schema.nullable(),
});

export type SensorCalibration = z.infer<typeof sensorCalibrationSchema>;
