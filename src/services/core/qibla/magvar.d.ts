declare module 'magvar' {
  /** `declination` is in degrees east. `h`, the level part of the field, is in nanotesla. */
  export function magneticField(
    lat: number,
    lon: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; h: number };
}
