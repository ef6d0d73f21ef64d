// A made-up mosque in London. Its sheet comes from adhan, and not from the app's own code.
import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { clock, instantAt } from './almanac';
import { LONDON } from './places';
import { storedRecords, storedText } from './storedRecords';

export const inLondon = (wallClock) => instantAt(wallClock, LONDON);

/** The row of this day of February 2027. Days past 28 run on into the year. */
export function mosqueRow(day) {
  const method = Object.assign(CalculationMethod.Other(), { fajrAngle: 13.5, ishaAngle: 13 });
  Object.assign(method.adjustments, { dhuhr: 5, maghrib: 4 });
  const times = new PrayerTimes(
    new Coordinates(LONDON.lat, LONDON.lon),
    new Date(2027, 1, day),
    method,
  );
  const names = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
  return {
    date: clock(times.dhuhr, LONDON, 'YYYY-MM-DD'),
    ...Object.fromEntries(names.map((name) => [name, clock(times[name], LONDON)])),
  };
}

export const mosqueRows = (first, count) =>
  Array.from({ length: count }, (_, at) => mosqueRow(first + at));
export const asCsv = (rows) => [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');
export const asDays = (rows) => Object.fromEntries(rows.map(({ date, ...times }) => [date, times]));

export const inLondonBy = (records = {}) =>
  storedRecords({ places: [LONDON], settings: { method: 'MWL' }, ...records });

export const withTable = (rows, records, name = 'Mill Lane Mosque') => ({
  ...inLondonBy(records),
  mosques: storedText({ 'place-0': name }),
  'table:place-0': storedText(asDays(rows)),
});
