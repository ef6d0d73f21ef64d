// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The package has no types.
/// <reference path="./magvar.d.ts" />
import { magneticField } from 'magvar';
import { RADIANS_PER_DEGREE, onCircle, turnBetween } from '../basics/angles';
import type { Instant } from '../basics/calendarDay';
import { distanceKm } from '../basics/geography';
import type { Point } from '../basics/geography';

const KAABA: Point = { lat: 21.4225, lon: 39.8262 };

/** A saved place can be this far from the phone, so any nearer the Kaaba could lie on any side. */
export const AT_KAABA_KM = 5;
/** Within this, the bearing differs plainly from one part of a town to another. */
export const NEAR_KAABA_KM = 30;

const OTHER_TOWN_KM = 100;
const OTHER_BEARING = 5;

/** The World Magnetic Model's blackout zone, around the magnetic poles. */
const WEAKEST_FIELD_NT = 2000;

export type Qibla = { bearing: number; km: number };

/** The great circle's initial bearing, from true north, and its length. */
export function qibla(from: Point): Qibla {
  const lat = from.lat * RADIANS_PER_DEGREE;
  const east = (KAABA.lon - from.lon) * RADIANS_PER_DEGREE;
  const north =
    Math.cos(lat) * Math.tan(KAABA.lat * RADIANS_PER_DEGREE) - Math.sin(lat) * Math.cos(east);
  return {
    bearing: onCircle(Math.atan2(Math.sin(east), north) / RADIANS_PER_DEGREE),
    km: distanceKm(from, KAABA),
  };
}

export function trueHeading(magnetic: number, { lat, lon }: Point, at: Instant): number {
  return onCircle(magnetic + magneticField(lat, lon, 0, new Date(at)).declination);
}

export function compassWorksAt({ lat, lon }: Point, at: Instant): boolean {
  return magneticField(lat, lon, 0, new Date(at)).h >= WEAKEST_FIELD_NT;
}

/** Whether the place's Qibla would mislead someone who is really at `position`. */
export function isElsewhere(place: Point, position: Point): boolean {
  const km = distanceKm(place, position);
  const turn = turnBetween(qibla(place).bearing, qibla(position).bearing);
  return km > OTHER_TOWN_KM || (km > AT_KAABA_KM && Math.abs(turn) > OTHER_BEARING);
}
