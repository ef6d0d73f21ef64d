import { sunAt } from './trueSun';

/** The minute in which sehri ends at this angle, by bisection on the ephemeris. */
function sehriEnd(site, date, angle) {
  const solarMidnight = Date.parse(date) - site.lon * 240_000;
  let [dark, light] = [solarMidnight, solarMidnight + 43_200_000];
  while (light - dark > 50) {
    const middle = Math.round((dark + light) / 2);
    if (sunAt(site, middle).altitude < -angle) dark = middle;
    else light = middle;
  }
  return Math.floor(dark / 60_000) * 60_000;
}

export const datesFrom = (first, count) =>
  Array.from({ length: count }, (_, day) =>
    new Date(Date.parse(first) + day * 86_400_000).toISOString().slice(0, 10),
  );

/** When a 30-minute sehri alarm should ring on each of these days. */
export const sehriAlarms = (site, first, count, angle = 18) =>
  datesFrom(first, count).map((date) => sehriEnd(site, date, angle) - 30 * 60_000);
