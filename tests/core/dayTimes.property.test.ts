import fc from 'fast-check';
import { dayTimes } from '../../src/services/core/times/dayTimes';
import { MWL, clock } from '../support/almanac';
import {
  anyCalculation,
  anyDate,
  anyOffsets,
  anySite,
  seeded,
  siteBetween,
} from '../support/arbitraries';
import { datesFrom } from '../support/expectedSehri';
import { residuals, secondsOff } from '../support/trueSun';

const NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const MINUTE = 60_000;
const isRising = (values) =>
  values.every(
    (value, index) => Number.isFinite(value) && (index === 0 || value > values[index - 1]),
  );

function isOrdered(site, date, calculation, forms = ['exact', 'at']) {
  const [today, tomorrow] = datesFrom(date, 2).map((day) => dayTimes(site, day, calculation));
  return (
    today.sehriEnd.at <= today.fajr.at &&
    today.maghrib.at < tomorrow.sehriEnd.at &&
    forms.every(
      (form) =>
        isRising(NAMES.map((name) => today[name][form])) && today.isha[form] <= tomorrow.fajr[form],
    )
  );
}

const anyStandardCalculation = fc
  .tuple(anyCalculation, fc.constantFrom('MWL', 'ISNA', 'Egypt', 'UmmAlQura', 'Karachi'))
  .map(([calculation, method]) => ({ ...calculation, method }));

test('the order holds with any method, imsak and offsets', () => {
  fc.assert(
    fc.property(anySite, anyDate, anyCalculation, anyOffsets, (site, date, calculation, offsets) =>
      isOrdered(site, date, { ...calculation, offsets }, ['at']),
    ),
    seeded(30_000),
  );
});

test('any place, date and rule gives six ordered times, and Isha never passes the next Fajr', () => {
  fc.assert(fc.property(anySite, anyDate, anyStandardCalculation, isOrdered), seeded(20_000));
});

test.each([90, -90, 89.9, 66.2])('latitude %d has ordered times on every day of a year', (lat) => {
  const site = { lat, lon: 0, timezone: 'UTC' };
  expect(datesFrom('2027-01-01', 365).filter((date) => !isOrdered(site, date, MWL))).toEqual([]);
});

test('noon falls on the day asked for, and rounding never shortens the fast', () => {
  fc.assert(
    fc.property(
      siteBetween(-60, 84),
      anyDate,
      anyStandardCalculation,
      (site, date, calculation) => {
        const times = dayTimes(site, date, calculation);
        expect(clock(times.dhuhr.at, site, 'YYYY-MM-DD')).toBe(date);
        expect(NAMES.filter((name) => times[name].at % MINUTE !== 0)).toEqual([]);
        expect(times.fajr.at).toBeLessThanOrEqual(times.fajr.exact);
        expect(times.maghrib.at).toBeGreaterThanOrEqual(times.maghrib.exact);
      },
    ),
    seeded(1500),
  );
});

test('where times are an hour apart, an offset moves its own prayer and nothing else', () => {
  fc.assert(
    fc.property(
      siteBetween(-44, 44),
      anyDate,
      anyCalculation.filter(({ method }) => !['ISNA', 'Jafari', 'Tehran'].includes(method)),
      anyOffsets,
      (site, date, calculation, offsets) => {
        const plain = dayTimes(site, date, calculation);
        fc.pre(plain.isha.at - plain.maghrib.at > 60 * MINUTE);
        const moved = dayTimes(site, date, { ...calculation, offsets });
        for (const name of NAMES) {
          expect(moved[name]).toEqual({
            ...plain[name],
            at: plain[name].at + (offsets[name] ?? 0) * MINUTE,
          });
        }
      },
    ),
    seeded(300),
  );
});

test('every time that is not an estimate is within 5 s of the ephemeris', () => {
  fc.assert(
    fc.property(siteBetween(-65, 65), anyDate, (site, date) => {
      const times = dayTimes(site, date, MWL);
      const truth = residuals(site, times.dhuhr.exact);
      return NAMES.every(
        (name) => times[name].estimated || secondsOff(truth[name], times[name].exact) < 5,
      );
    }),
    seeded(300),
  );
});
