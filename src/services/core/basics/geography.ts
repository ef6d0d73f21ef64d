import { RADIANS_PER_DEGREE, turnBetween } from './angles';

export type Point = { lat: number; lon: number };

export const COORDINATE_LIMITS = { lat: 90, lon: 180 } as const;

const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The haversine formula. */
export function distanceKm(a: Point, b: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const chord = Math.sqrt(haversine(b.lat - a.lat) + cosines * haversine(b.lon - a.lon));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord));
}

/** A point a short way off, over which the earth counts as flat. */
export function shifted({ lat, lon }: Point, northKm: number, eastKm: number): Point {
  const east = lon + eastKm / (KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
  return {
    lat: Math.max(-90, Math.min(90, lat + northKm / KM_PER_DEGREE)),
    lon: turnBetween(0, east),
  };
}
