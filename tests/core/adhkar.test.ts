import { occasionOf } from '../../src/services/core/devotions/adhkar';
import { almanacFor, instantAt } from '../support/almanac';
import { LAHORE, LONGYEARBYEN, REYKJAVIK } from '../support/places';

// In Lahore on 12 February, Fajr is about 05:25, Dhuhr 12:17, Asr 15:26, Maghrib 17:48 and Isha 19:05.
test.each([
  ['morning', '12 04:30', '12 23:50', true],
  ['morning', '12 06:00', '13 04:30', false],
  ['evening', '12 14:00', '13 01:00', true],
  ['evening', '12 23:00', '13 06:00', false],
  ['afterPrayer', '12 12:30', '12 15:00', true],
  ['afterPrayer', '12 17:40', '12 17:55', false],
  ['afterPrayer', '12 23:50', '13 00:10', true],
  ['afterPrayer', '12 13:00', '13 13:00', false],
  ['daily', '12 23:50', '13 00:10', false],
])('%s at %s and at %s is one occasion: %s', (category, first, second, isSame) => {
  const at = (time) =>
    occasionOf(category, instantAt(`2027-02-${time}`, LAHORE), almanacFor(LAHORE));
  expect(at(first) === at(second)).toBe(isSame);
});

test.each([REYKJAVIK, LONGYEARBYEN])('in $name at midsummer, each day has one evening', (site) => {
  const start = instantAt('2027-06-18 12:00', site);
  const evenings = Array.from({ length: 5 * 24 + 1 }, (_, hour) =>
    occasionOf('evening', start + hour * 3_600_000, almanacFor(site)),
  );
  expect(evenings).toEqual([...evenings].sort());
  expect(new Set(evenings).size).toBe(6);
});
