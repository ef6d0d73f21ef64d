import { addDays } from '../../src/services/core/basics/calendarDay';
import { khatmRecords } from './khatmRecords';
import { LAHORE } from './places';
import { quranUser } from './quranRecords';
import { iftar, manyCustom, sehri } from './storedAlarms';
import { everyHabit, missed, storedFasts } from './storedFasts';
import { EVERY_ALARM, storedRecords, storedText } from './storedRecords';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const parsed = (stored) => mapValues(stored, JSON.parse);

/** As docs/backup.md describes it. */
export const backupOf = (stored, fields = {}) =>
  JSON.stringify({
    app: 'ramadan-prayer-time',
    format: 1,
    release: '0.2.0',
    savedAt: '2027-01-05T10:00:00.000Z',
    records: parsed(stored),
    unread: {},
    ...fields,
    complete: true,
  });

/** Every record at its limit, with a full table at this many of the places. */
export function atEveryLimit(tables) {
  const places = numbered(200, (at) => ({ ...LAHORE, name: `Place ${at}`, lat: 31.5 - at / 500 }));
  const day = {
    fajr: '05:24',
    sunrise: '06:45',
    dhuhr: '12:17',
    asr: '15:25',
    maghrib: '17:48',
    isha: '19:09',
  };
  const days = Object.fromEntries(numbered(400, (at) => [addDays('2027-02-08', at), day]));
  const marked = numbered(5000, (at) => `${(at % 114) + 1}:${Math.floor(at / 114) + 1}`);
  const ids = numbered(200, (at) => `own-${at}`);
  return {
    ...quranUser({ at: '3:106', marked }),
    ...storedRecords({ ...EVERY_ALARM, places, alarms: [sehri(), iftar(), ...manyCustom(20)] }),
    ...khatmRecords({ finished: 1000 }),
    dhikrs: storedText(ids.map((id) => ({ id, name: id, arabic: 'ب'.repeat(1000), target: 33 }))),
    tallies: storedText(ids.map((id) => ({ id, count: 12, totalAllTime: 3456 }))),
    ...storedFasts(missed('2028-01-01', 15_000), { ...everyHabit(), earlier: 3000 }),
    mosques: storedText(Object.fromEntries(numbered(tables, (at) => [`place-${at}`, 'Mosque']))),
    ...Object.fromEntries(numbered(tables, (at) => [`table:place-${at}`, storedText(days)])),
  };
}
