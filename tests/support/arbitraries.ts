import lookUpZone from '@photostructure/tz-lookup';
import fc from 'fast-check';
import { METHOD_NAMES } from '../../src/services/core/times/methods';

export const seeded = (numRuns) => ({ seed: 1448, numRuns });

const degrees = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

export const siteBetween = (south, north) =>
  fc
    .record({ lat: degrees(south, north), lon: degrees(-180, 180) })
    .map(({ lat, lon }) => ({ lat, lon, timezone: lookUpZone(lat, lon) }));

/** Weighted toward the polar circles, where the rules meet. */
export const anySite = fc.oneof(
  siteBetween(-90, 90),
  siteBetween(60, 72),
  siteBetween(-72, -60),
  siteBetween(83, 90),
);

export const anyInstant = fc.noBias(
  fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2060, 0, 1) }),
);
export const anyDate = anyInstant.map((instant) => new Date(instant).toISOString().slice(0, 10));

export const anyCalculation = fc.record({
  method: fc.constantFrom(...METHOD_NAMES),
  imsak: fc.option(fc.integer({ min: 0, max: 30 }), { nil: undefined }),
  asrSchool: fc.constantFrom('standard', 'hanafi'),
  highLatRule: fc.constantFrom('angle', 'middle', 'seventh'),
});

export const perPrayer = (value) =>
  fc.record({ fajr: value, dhuhr: value, asr: value, maghrib: value, isha: value });
export const anyOffsets = perPrayer(fc.integer({ min: -30, max: 30 }));

export const anyCalendar = fc.record({
  calendar: fc.constantFrom('tabular', 'ummAlQura'),
  hijriAdjust: fc.integer({ min: -2, max: 2 }),
  shortRamadans: fc.uniqueArray(fc.integer({ min: 1441, max: 1483 }), { maxLength: 30 }),
});
