import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { matchRows } from '../../src/services/core/mosque/matchRows';
import { dayTimes } from '../../src/services/core/times/dayTimes';
import { MWL, clock } from '../support/almanac';
import { LONDON } from '../support/places';

/** A mosque that keeps 13.5° and breaks its fast four minutes after sunset. */
function sheet(day) {
  const method = Object.assign(CalculationMethod.Other(), { fajrAngle: 13.5, ishaAngle: 15 });
  const times = new PrayerTimes(
    new Coordinates(LONDON.lat, LONDON.lon),
    new Date(2027, 1, day),
    method,
  );
  return { fajr: +times.fajr, maghrib: +times.maghrib + 4 * 60_000 };
}
const row = (day) => ({
  sehriEnd: clock(sheet(day).fajr, LONDON),
  maghrib: clock(sheet(day).maghrib, LONDON),
});

test('two rows give the days between them', () => {
  const { calculation } = matchRows({ '2027-02-08': row(8), '2027-02-28': row(28) }, LONDON, MWL);
  const times = dayTimes(LONDON, '2027-02-18', calculation);
  expect(Math.abs(times.sehriEnd.at - sheet(18).fajr)).toBeLessThanOrEqual(60_000);
  expect(Math.abs(times.maghrib.at - sheet(18).maghrib)).toBeLessThanOrEqual(60_000);
});

test('says which time fits nothing', () => {
  const days = { '2027-02-08': row(8), '2027-02-09': { ...row(9), sehriEnd: '05:20' } };
  expect(matchRows(days, LONDON, MWL)).toEqual({ misfit: 'fajr' });
});
