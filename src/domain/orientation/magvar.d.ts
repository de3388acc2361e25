declare module 'magvar' {
  interface MagneticField {
    /** Degrees, east positive. */
    declination: number;
    /** Degrees, down positive. */
    inclination: number;
    /** Total intensity in nT. */
    f: number;
  }

  export function magneticField(
    lat: number,
    lon: number,
    altitudeKm: number,
    dateOrDecimalYear: Date | number,
  ): MagneticField;
}
