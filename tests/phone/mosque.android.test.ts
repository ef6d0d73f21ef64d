import ICAL from 'ical.js';
import { active, goTo, north } from '../support/journeys';
import { congregationRows, following } from '../support/mosqueLink';
import {
  asCsv,
  asDays,
  inLondon,
  inLondonBy,
  mosqueRow,
  mosqueRows,
  withTable,
} from '../support/mosqueTable';
import { newPhone } from '../support/phone';
import { LAHORE, LONDON } from '../support/places';
import { sehri } from '../support/storedAlarms';

const MONTH = mosqueRows(8, 30);
const SEHRI_ON = { alarms: [sehri()] };
const wakeUp = (day) => inLondon(`${mosqueRow(day).date} ${mosqueRow(day).fajr}`) - 30 * 60_000;
const isSetFor = (phone, at) => phone.pending().some((notice) => notice.at === at);

async function open(stored, point?) {
  const phone = newPhone({ stored, now: inLondon('2027-02-12 12:00'), zone: LONDON.timezone });
  if (point) Object.assign(phone.gps, { permission: 'granted', point });
  await phone.open();
  await phone.wait();
  return phone;
}

test('a file sets the times and the alarm as printed, until the table is removed', async () => {
  const phone = await open(inLondonBy({ ...SEHRI_ON, offsets: { fajr: -4 } }));
  phone.fileToPick = asCsv(MONTH);
  await phone.tap('open-settings', 'open-method', 'open-mosque', 'open-import', 'choose-file');
  await phone.type('table-name', 'Mill Lane');
  await phone.tap('check-table', 'use-table');
  await phone.wait();
  expect(isSetFor(phone, wakeUp(13))).toBe(true);

  await phone.tap('remove-table', 'confirm');
  expect([isSetFor(phone, wakeUp(13)), phone.disk.record('table:place-0')]).toEqual([false, {}]);
});

test('Settings names the table that stands in for its methods', async () => {
  const phone = await open(withTable(MONTH));
  await phone.tap('open-settings');
  expect(phone.text('open-method')).toContain('Mill Lane Mosque');
});

test('only the active place’s table is read, and deleting a place deletes its table', async () => {
  const phone = await open(
    withTable(MONTH, {
      places: [
        { ...LONDON, isActive: false },
        { ...LAHORE, isActive: true },
      ],
    }),
  );
  expect(phone.disk.keysRead).not.toContain('table:place-0');
  await phone.testing.act(async () =>
    require('../../src/services/places/savedPlaces').deletePlace('place-0'),
  );
  await phone.wait();
  expect([phone.disk.record('mosques'), phone.disk.record('table:place-0')]).toEqual([{}, {}]);
});

test('alarms keep the mosque’s times when its table is damaged', async () => {
  const phone = await open(withTable(MONTH, SEHRI_ON));
  await phone.kill();
  phone.disk.entries['table:place-0'] = '{"format":1,"da';
  await phone.open();
  await phone.wait();
  expect([phone.has('storage-damaged'), isSetFor(phone, wakeUp(13))]).toEqual([true, true]);
});

test('with the app closed, alarms go on by the table', async () => {
  const phone = await open(withTable(MONTH, SEHRI_ON));
  await phone.kill();
  await phone.runUntil(inLondon('2027-02-15 12:00'));
  expect(isSetFor(phone, wakeUp(16))).toBe(true);
});

test.each([
  [7, /Mill Lane/],
  [40, /Muslim World League/],
])('%i km from where the GPS place got its table, Today names %s', async (km, name) => {
  const stored = withTable(MONTH, { places: [{ ...LONDON, source: 'gps' }], offsets: { asr: 1 } });
  const phone = await open(stored, { ...LONDON, lat: LONDON.lat + km / 111.2 });
  await phone.wait();
  expect(phone.disk.record('places')).toHaveLength(2);
  await phone.tap('open-settings');
  expect(phone.text('open-method')).toMatch(name);
});

test('the calendar file has every fast at the table’s times', async () => {
  const phone = await open(withTable(MONTH));
  await phone.tap('open-timetable', 'share-files', 'share-calendar', 'share-picture');
  expect(phone.shared.map(({ type }) => type)).toEqual(['text/calendar', 'image/png']);
  const events = new ICAL.Component(
    ICAL.parse(phone.files[phone.shared[0].url]),
  ).getAllSubcomponents('vevent');
  expect(events.map((event) => +new ICAL.Event(event).startDate.toJSDate())).toEqual(
    MONTH.flatMap(({ date, fajr, maghrib }) =>
      [fajr, maghrib].map((time) => inLondon(`${date} ${time}`)),
    ),
  );
});

const WITH_JAMAAT = 'Date,Fajr,Fajr Jamaat,Maghrib\n13 Feb,5:53,6:15,17:17\n14 Feb,5:51,6:15,17:19';

async function importing(phone, text) {
  await phone.tap('open-settings', 'open-method', 'open-mosque', 'open-import');
  await phone.type('table-name', 'Mill Lane');
  await phone.type('table-text', text);
  await phone.tap('check-table');
}

test('congregations are stored, move no alarm, and outlive a restart and a correction', async () => {
  const phone = await open(inLondonBy(SEHRI_ON));
  await importing(phone, WITH_JAMAAT);
  await phone.tap('use-table');
  await phone.wait();
  await phone.kill();
  await phone.open();
  await phone.wait();
  expect(phone.has('storage-damaged')).toBe(false);
  expect(isSetFor(phone, inLondon('2027-02-13 05:23'))).toBe(true);

  await phone.tap('open-settings', 'open-method', 'open-mosque', 'day-2027-02-13');
  await phone.type('correct-maghrib', '518');
  await phone.tap('save-day');
  await phone.wait();
  expect(phone.disk.record('table:place-0')['2027-02-13']).toEqual({
    fajr: '05:53',
    maghrib: '17:18',
    congregation: { fajr: '06:15' },
  });
});

test('a sheet of congregations is added beside the saved starts', async () => {
  const phone = await open(withTable(MONTH));
  await importing(phone, 'Iqamah times\nDate,Fajr,Isha\n13 Feb,6:30,19:30');
  expect(phone.text('table-warnings')).toContain('This sheet gives no iftar');
  await phone.tap('use-table');
  await phone.wait();
  expect(phone.disk.record('table:place-0')['2027-02-13']).toMatchObject({
    fajr: mosqueRow(13).fajr,
    congregation: { fajr: '06:30', isha: '19:30' },
  });
});

test('removing a table brings back the offsets that it replaced', async () => {
  const phone = await open(inLondonBy({ offsets: { fajr: -4, isha: 5 } }));
  const offsets = () => phone.disk.record('places')[0].offsets;
  await importing(phone, WITH_JAMAAT);
  await phone.tap('use-table');
  await phone.wait();
  expect(offsets()).toMatchObject({ fajr: 0, isha: 5 });
  await phone.tap('remove-table', 'confirm');
  await phone.wait();
  expect(offsets()).toMatchObject({ fajr: -4, isha: 5 });
});

describe('past the end of a table that set an offset aside', () => {
  const stored = inLondonBy({ ...SEHRI_ON, offsets: { fajr: -4 } });
  const firstRingOn = (phone, date) =>
    phone.pending().find(({ at }) => at > inLondon(`${date} 00:00`)).at;
  async function withDaysTo13th() {
    const phone = await open(stored);
    await importing(phone, asCsv(mosqueRows(8, 6)));
    await phone.tap('use-table');
    await phone.wait();
    return phone;
  }

  test('the alarm is where it was before the table', async () => {
    const before = firstRingOn(await open(stored), '2027-02-14');
    const phone = await withDaysTo13th();
    expect(firstRingOn(phone, '2027-02-13')).toBe(wakeUp(13));
    expect(firstRingOn(phone, '2027-02-14')).toBe(before);
  });

  test('the stepper shows and moves that offset, and leaves the table as printed', async () => {
    const phone = await withDaysTo13th();
    const before = firstRingOn(phone, '2027-02-14');
    await phone.open();
    await phone.tap('tab-prayer-times', 'next-day', 'row-fajr');
    expect(phone.text('row-fajr')).not.toContain('min');
    await phone.tap('next-day');
    expect(phone.text('row-fajr')).toContain('−4 min');
    await phone.tap('offset-fajr-less');
    await phone.wait();
    expect(firstRingOn(phone, '2027-02-13')).toBe(wakeUp(13));
    expect(firstRingOn(phone, '2027-02-14')).toBe(before - 60_000);
  });

  test('stepped through 0, it neither becomes the table’s offset nor moves that', async () => {
    const phone = await withDaysTo13th();
    const before = firstRingOn(phone, '2027-02-14');
    await phone.open();
    await phone.tap('tab-prayer-times', 'next-day', 'row-fajr', 'offset-fajr-less', 'next-day');
    await phone.tap(...Array(4).fill('offset-fajr-more'));
    expect(phone.text('offset-fajr')).toBe('0');
    await phone.wait();
    await phone.kill();
    await phone.open();
    await phone.tap('tab-prayer-times', 'next-day', 'next-day', 'row-fajr');
    await phone.tap('offset-fajr-less', 'offset-fajr-less');
    await phone.wait();
    expect(firstRingOn(phone, '2027-02-13')).toBe(wakeUp(13) - 60_000);
    expect(firstRingOn(phone, '2027-02-14')).toBe(before + 2 * 60_000);
  });

  test('the month’s sheet has the calculated times that are in use, and says so', async () => {
    const phone = await withDaysTo13th();
    const before = firstRingOn(phone, '2027-02-14');
    const { noticeSheet } = require('../../src/services/mosque/noticeSheet');
    const { activeAlmanac } = require('../../src/services/times/almanac');
    const { days, notes } = noticeSheet({ year: 2027, month: 2 }, activeAlmanac());
    expect(days['2027-02-13'].fajr).toBe(mosqueRow(13).fajr);
    expect(inLondon(`2027-02-14 ${days['2027-02-14'].fajr}`) - 30 * 60_000).toBe(before);
    expect(notes).toEqual([expect.stringMatching(/^Where the table lacks them.*Fajr .*−4 min/)]);
  });
});

test('a correction that moves sehri an hour is put to the user first', async () => {
  const phone = await open(withTable(MONTH, SEHRI_ON));
  await phone.tap('open-settings', 'open-method', 'open-mosque', 'day-2027-02-13');
  await phone.type('correct-fajr', '6:39');
  await phone.tap('save-day');
  await phone.wait();
  expect([phone.has('confirm'), isSetFor(phone, wakeUp(13))]).toEqual([true, true]);
});

test.each([
  ['2027-02-20', true, /Mill Lane/],
  ['2027-02-22', false, /Muslim World League/],
])(
  'on %s, Today’s note of a table that ended on the 13th is shown: %s',
  async (day, isShown, name) => {
    const stored = withTable(mosqueRows(8, 6));
    const phone = newPhone({ stored, now: inLondon(`${day} 12:00`), zone: LONDON.timezone });
    await phone.open();
    await phone.wait();
    expect(phone.has('calculated-note')).toBe(isShown);
    await phone.tap('open-settings');
    expect(phone.text('open-method')).toMatch(name);
  },
);

test('Today asks for another row before a match stops telling, and the first row is kept', async () => {
  const phone = await open(inLondonBy());
  await phone.tap('open-settings', 'open-method', 'open-mosque', 'open-match');
  expect(phone.text('match-0-date')).toBe('Fri 12 Feb');
  // 15°, which Moonsighting gives too in February.
  await phone.type('match-0-sehriEnd', '546');
  await phone.type('match-0-maghrib', '514');
  await phone.tap('find-match', 'use-match');
  await phone.wait();
  const { partsOn } = phone.disk.record('places')[0].matched;
  await phone.kill();
  await phone.open();
  await phone.wait();
  expect(phone.has('match-ending')).toBe(false);

  await phone.kill();
  await phone.runUntil(inLondon(`${partsOn} 12:00`) - 86_400_000);
  await phone.open();
  await phone.wait();
  await phone.tap('match-ending-action');
  expect([phone.text('match-0-date'), phone.has('match-1-date')]).toEqual(['Fri 12 Feb', true]);
  await phone.tap('back', 'match-ending-dismiss');
  await phone.wait();
  expect([phone.has('match-ending'), phone.disk.record('places')[0].matched]).toEqual([
    false,
    undefined,
  ]);
});

describe('at work, 9 km from home', () => {
  async function atWork(offsets) {
    const stored = inLondonBy({ ...SEHRI_ON, offsets, places: [{ ...LONDON, source: 'gps' }] });
    const phone = await open(stored, north(LONDON, 9));
    expect(active(phone).id).not.toBe('place-0');
    return phone;
  }

  test('a table that is imported is followed as printed at home too, until it is removed', async () => {
    const phone = await atWork({ fajr: 5 });
    await importing(phone, asCsv(MONTH));
    await phone.tap('use-table', 'back', 'back');
    await goTo(phone, LONDON);
    expect([active(phone).id, isSetFor(phone, wakeUp(13))]).toEqual(['place-0', true]);

    await goTo(phone, north(LONDON, -9));
    expect(isSetFor(phone, wakeUp(13))).toBe(true);
    await phone.tap('open-method', 'open-mosque', 'remove-table', 'confirm');
    expect(phone.disk.record('places').map(({ offsets }) => offsets.fajr)).toEqual([5, 5]);
  });

  test('a match gives home its offsets as well as its method', async () => {
    const phone = await atWork({ fajr: 5 });
    await phone.tap('open-settings', 'open-method', 'open-mosque', 'open-match');
    await phone.type('match-0-sehriEnd', '546');
    await phone.type('match-0-maghrib', '514');
    await phone.tap('find-match', 'use-match');
    const { method, offsets } = active(phone);
    expect(offsets.maghrib).toBeGreaterThan(0);
    await goTo(phone, LONDON);
    expect(active(phone)).toMatchObject({ id: 'place-0', method, offsets });
  });
});

describe('a town with offsets of its own, 12 km from a mosque’s table', () => {
  const TOWN = { ...north(LONDON, 12), name: 'Barnet', source: 'search' };
  const offsetsAt = (phone) => [active(phone).offsets.fajr, active(phone).offsets.asr];

  async function arriving(point, rows = MONTH, town = {}) {
    const places = [
      { ...LONDON, isActive: false },
      { ...TOWN, ...town, isActive: false },
      { ...north(LONDON, 300), source: 'gps', isActive: true },
    ];
    const stored = withTable(rows, { ...SEHRI_ON, places });
    const phone = await open(stored, north(LONDON, 300));
    await phone.testing.act(async () => {
      const { personalisePlace } = require('../../src/services/places/savedPlaces');
      const { offsets } = active(phone);
      personalisePlace('place-0');
      personalisePlace('place-1', { offsets: { ...offsets, fajr: 5, asr: 3 } });
    });
    await goTo(phone, point);
    return phone;
  }
  const FASTS_ONLY = MONTH.map(({ date, fajr, maghrib }) => ({ date, fajr, maghrib }));

  test('follows it as printed while the phone is there, and has them back when picked', async () => {
    const phone = await arriving(TOWN, FASTS_ONLY);
    expect([active(phone).id, isSetFor(phone, wakeUp(13))]).toEqual(['place-1', true]);
    expect(offsetsAt(phone)).toEqual([0, 3]);

    await phone.testing.act(async () =>
      require('../../src/services/places/savedPlaces').addPlace(TOWN),
    );
    await phone.wait();
    expect([active(phone).id, ...offsetsAt(phone)]).toEqual(['place-1', 5, 3]);
  });

  test('has them back on its far side, which the table does not reach', async () => {
    const phone = await arriving(TOWN);
    await goTo(phone, north(LONDON, 24));
    expect([active(phone).id, ...offsetsAt(phone)]).toEqual(['place-1', 5, 3]);
  });

  test('passes them to no GPS place that uses the table', async () => {
    const phone = await arriving(north(LONDON, 18), MONTH, { isTown: false });
    expect([active(phone).homeId, isSetFor(phone, wakeUp(13))]).toEqual(['place-1', true]);
  });

  test('has them back when the table’s place is deleted, until that is undone', async () => {
    const phone = await arriving(TOWN);
    const { deletePlace } = require('../../src/services/places/savedPlaces');
    let undo;
    await phone.testing.act(async () => void (undo = deletePlace('place-0')));
    await phone.wait();
    expect(offsetsAt(phone)).toEqual([5, 3]);
    await phone.testing.act(async () => undo());
    await phone.wait();
    expect(isSetFor(phone, wakeUp(13))).toBe(true);
  });

  test('has none back once it has taken its country’s timetable, with that one’s margins', async () => {
    const phone = await arriving(TOWN, MONTH, { country: 'TR', zoneChosen: true, hasOffer: true });
    const { answerOffer } = require('../../src/services/places/placeMethod');
    await phone.testing.act(async () => answerOffer(active(phone), true));
    await goTo(phone, north(LONDON, 24));
    expect([active(phone).id, ...offsetsAt(phone)]).toEqual(['place-1', 0, 0]);
  });

  test('keeps them beside a table that is over, until its mosque sends new days', async () => {
    const phone = await arriving(TOWN, mosqueRows(8, 2));
    expect(offsetsAt(phone)).toEqual([5, 3]);

    const {
      adoptMosque,
      arrivalOf,
      placeAfter,
    } = require('../../src/services/mosque/link/receiveLink');
    const mosque = { ...LONDON, name: 'Mill Lane Mosque', method: 'MWL', days: asDays(FASTS_ONLY) };
    const arrival = arrivalOf(mosque, phone.disk.record('places'));
    expect(placeAfter(arrival).offsets).toMatchObject({ fajr: 0, asr: 3 });
    await phone.testing.act(async () => adoptMosque(arrival));
    await phone.wait();
    expect([isSetFor(phone, wakeUp(13)), ...offsetsAt(phone)]).toEqual([true, 0, 3]);
  });
});

test.each([
  ['a text', 'open-timetable', 'share-timetable'],
  ['a file', 'open-month', 'share-csv'],
])('a second tap opens no second sheet for %s, and a later one does', async (_, page, button) => {
  const phone = await open(following(congregationRows(8, 30)));
  // A sheet is reported only as it closes, and on Android perhaps never.
  require('react-native-share').open = (options) => new Promise(() => phone.shared.push(options));
  await phone.tap(...(page === 'open-month' ? ['tab-prayer-times'] : []), page, button, button);
  expect(phone.shared).toHaveLength(1);
  await phone.wait(5000);
  await phone.tap(button);
  expect(phone.shared).toHaveLength(2);
});
