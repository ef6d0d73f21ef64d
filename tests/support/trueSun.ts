// The sun straight from the ephemeris, with none of the app's sampling or solving.
import {
  Body,
  EquatorFromVector,
  GeoVector,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';

const RADIANS = Math.PI / 180;

/** Geocentric and without refraction, in degrees. */
export function sunAt({ lat, lon }, instant) {
  const date = new Date(instant);
  const { ra, dec } = EquatorFromVector(
    RotateVector(Rotation_EQJ_EQD(date), GeoVector(Body.Sun, date, true)),
  );
  const hourAngle = ((SiderealTime(date) - ra) * 15 + lon) * RADIANS;
  const [phi, delta] = [lat * RADIANS, dec * RADIANS];
  const sine =
    Math.sin(phi) * Math.sin(delta) + Math.cos(phi) * Math.cos(delta) * Math.cos(hourAngle);
  return { altitude: Math.asin(sine) / RADIANS, dec, pastNoon: Math.sin(hourAngle) };
}

/** For each time of an MWL, standard-Asr day: a quantity that changes sign at that moment. */
export function residuals(site, noon) {
  const noonShadow = Math.tan(Math.abs(site.lat - sunAt(site, noon).dec) * RADIANS);
  const above = (altitude) => (instant) => sunAt(site, instant).altitude - altitude;
  return {
    fajr: above(-18),
    sunrise: above(-0.833),
    dhuhr: (instant) => sunAt(site, instant).pastNoon,
    asr: above(Math.atan(1 / (1 + noonShadow)) / RADIANS),
    maghrib: above(-0.833),
    isha: above(-17),
  };
}

/** Seconds from `instant` to the sign change, by one step of Newton's method. */
export function secondsOff(residual, instant) {
  return Math.abs(residual(instant) / (residual(instant + 500) - residual(instant - 500)));
}
