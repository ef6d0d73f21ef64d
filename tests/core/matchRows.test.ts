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

describe('one row of a sheet that keeps 15° in Birmingham', () => {
  const BIRMINGHAM = { lat: 52.4814, lon: -1.8998, timezone: 'Europe/London' };
  const mosqueFajr = (month, day) =>
    +new PrayerTimes(
      new Coordinates(BIRMINGHAM.lat, BIRMINGHAM.lon),
      new Date(2027, month - 1, day),
      CalculationMethod.NorthAmerica(),
    ).fajr;
  const february = { '2027-02-08': { sehriEnd: '06:01', maghrib: '17:12' } };
  const minutesLate = ({ calculation }, month, day) => {
    const date = `2027-0${month}-0${day}`;
    return (dayTimes(BIRMINGHAM, date, calculation).sehriEnd.at - mosqueFajr(month, day)) / 60_000;
  };

  test('does not end sehri after the mosque in May, and asks again before that', () => {
    const match = matchRows(february, BIRMINGHAM, MWL);
    expect(minutesLate(match, 5, 5)).toBeLessThanOrEqual(3);
    expect(match.partsOn > '2027-02-08' && match.partsOn < '2027-05-05').toBe(true);
  });

  test('is settled by a row from May', () => {
    const may = { sehriEnd: clock(mosqueFajr(5, 5), BIRMINGHAM) };
    const match = matchRows({ ...february, '2027-05-05': may }, BIRMINGHAM, MWL);
    expect(match).toMatchObject({ calculation: { method: 'ISNA' }, partsOn: undefined });
  });
});
