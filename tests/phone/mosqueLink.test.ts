import { follow } from '../support/devotionsOnPhone';
import { active, goTo, north } from '../support/journeys';
import {
  MILL_LANE,
  SAMPLE_LINK,
  TYPED,
  asSheet,
  clockOf,
  congregationRows,
  following,
  fragmentOf,
  minutes,
} from '../support/mosqueLink';
import { asDays, inLondon, inLondonBy } from '../support/mosqueTable';
import { newPhone } from '../support/phone';
import { handOver, startBy } from '../support/phone/outsideLinks';
import { LAHORE, LONDON } from '../support/places';
import { sehri } from '../support/storedAlarms';

const MONTH = congregationRows(8, 30);
const TOMORROW = MONTH[5];
const wakeUp = ({ date, fajr }) => inLondon(`${date} ${fajr}`) - 30 * 60_000;
const isSetFor = (phone, at) => phone.pending().some((notice) => notice.at === at);
const activeTable = (phone) => phone.disk.record(`table:${active(phone).id}`);
const says = (phone, words) => phone.screen.queryByText(new RegExp(words)) !== null;

async function open(stored, startLink?) {
  const phone = newPhone({ stored, now: inLondon('2027-02-12 12:00'), zone: LONDON.timezone });
  await startBy(phone, startLink);
  return phone;
}

async function linkOf(phone) {
  await follow(phone, '?page=ShareMosque');
  const link = phone.text('mosque-link');
  await phone.kill();
  return link;
}

const read = (link) =>
  require('../../src/services/mosque/link/linkFormat').readFragment(link.split('#')[1]);

test('an imported year reaches a fresh install to the minute, and the alarm follows it', async () => {
  const year = congregationRows(1, 365);
  const home = { ...LONDON, name: '12 Acacia Road', source: 'manual', lat: 51.5432, lon: -0.1789 };
  const sender = await open(inLondonBy({ places: [home] }));
  await follow(sender, '?page=MosqueImport');
  await sender.type('table-name', 'Mill Lane');
  await sender.type('table-text', asSheet(year));
  await sender.tap('check-table', 'use-table');
  await follow(sender, '?page=ShareMosque');
  await sender.tap('send-link');
  const link = await linkOf(sender);
  expect(sender.shared[0].message).toContain(`\n${link}`);
  expect(link).toMatch(/^ramadanprayertime:\/\/open#/);
  // The centre of London, and not the sender's house.
  expect(read(link)).toMatchObject({ town: 'London', lat: 51.51, lon: -0.13 });

  const phone = await open(undefined, link);
  expect([phone.text('link-mosque'), phone.disk.entries.places]).toEqual(['Mill Lane', undefined]);
  await phone.tap('use-mosque');
  expect(activeTable(phone)).toEqual(asDays(year));
  expect(phone.text('today-place')).toContain('London');
  await phone.tap('open-alarms', 'sehri-switch');
  expect(isSetFor(phone, wakeUp(TOMORROW))).toBe(true);
});

test('the released sample, in a pasted message, is taken by a new user', async () => {
  const phone = await open();
  await phone.tap('open-import');
  await phone.type('table-text', `Salaam, our times: ${SAMPLE_LINK}. Please pass on.`);
  await phone.tap('check-table', 'use-mosque');
  expect(active(phone)).toMatchObject({ method: 'Moonsighting', congregations: TYPED });
  expect([activeTable(phone), phone.has('fast-card')]).toEqual([asDays(MONTH), true]);
});

test('a later link names the days that change, and keeps alarms and offsets', async () => {
  const changed = { ...TOMORROW, fajr: clockOf(minutes(TOMORROW.fajr) - 3) };
  const link = await linkOf(await open(following([changed, MONTH[6]])));
  const phone = await open(following(MONTH, { alarms: [sehri()], offsets: { maghrib: 2 } }));
  const before = { ...phone.disk.entries };
  await handOver(phone, link);
  expect(phone.text('link-changes')).toContain('Days that change: 1.');
  expect([phone.has(`day-${changed.date}`), phone.has(`day-${MONTH[6].date}`)]).toEqual([
    true,
    false,
  ]);
  expect(phone.text(`day-${changed.date}`)).toContain(`${changed.fajr} ${TOMORROW.fajr}`);
  expect(phone.disk.entries).toEqual(before);

  await phone.tap('use-mosque');
  expect(activeTable(phone)).toEqual(asDays([...MONTH, changed]));
  expect([active(phone).offsets.maghrib, phone.disk.entries.alarms]).toEqual([2, before.alarms]);
  expect(isSetFor(phone, wakeUp(changed))).toBe(true);
});

test('another mosque’s link says what it replaces, and leaves none of its days', async () => {
  const stored = following(congregationRows(1, 60), { name: 'High Street', place: { imsak: 10 } });
  const phone = await open(stored, SAMPLE_LINK);
  expect(phone.text('link-warnings')).toContain('replaces the times of High Street');
  await phone.tap('use-mosque');
  expect([activeTable(phone), active(phone).imsak]).toEqual([asDays(MONTH), 10]);
});

test('a link says which offsets go, and that the fast would be shorter', async () => {
  const stored = following(MONTH, { name: 'High Street', offsets: { fajr: -10, maghrib: 5 } });
  const phone = await open(stored, SAMPLE_LINK);
  expect(phone.text('link-warnings')).toMatch(/end later than it does now: by \d+ min/);
  expect(phone.text('link-warnings')).toMatch(/Iftar would be earlier than it is now: by \d min/);
  expect(phone.text('link-changes')).toMatch(/go back to 0.*\nFajr .*10.*Maghrib .*5/);
});

test('another mosque’s link gives back the offsets of the times that it does not print', async () => {
  const fastsOnly = MONTH.map(({ date, fajr, maghrib }) => ({ date, fajr, maghrib }));
  const link = await linkOf(await open(following(fastsOnly, { name: 'High Street' })));
  const phone = await open(inLondonBy({ offsets: { fajr: -4, isha: 10 } }), SAMPLE_LINK);
  await phone.tap('use-mosque');
  await handOver(phone, link);
  expect(phone.text('link-changes')).toMatch(/come back\.\nIsha [^,]*10[^,]*\n/);
  await phone.tap('use-mosque');
  expect(active(phone).offsets).toMatchObject({ fajr: 0, isha: 10 });
  await follow(phone, '?page=Mosque&placeId=place-0');
  await phone.tap('remove-table', 'confirm');
  expect(active(phone).offsets).toMatchObject({ fajr: -4, isha: 10 });
});

test('the preview counts on an offset that the calculated days will keep', async () => {
  const link = await linkOf(await open(following(MONTH.slice(0, 2))));
  const phone = await open(inLondonBy({ offsets: { fajr: -4, maghrib: 3 } }), link);
  expect(phone.text('link-warnings')).not.toMatch(/later|earlier/);
});

test('the preview numbers an Eid’s sittings, and lists no Eid that is past', async () => {
  const eids = { ...TYPED.eids, eidAlAdha: { year: 1447, times: { eid1: '07:00' } } };
  const place = { congregations: { name: 'Mill Lane', times: {}, eids } };
  const link = await linkOf(await open(following([], { place })));
  const lastYears = { eidAlFitr: { ...eids.eidAlFitr, year: 1447 } };
  const congregations = { ...place.congregations, eids: lastYears };
  const phone = await open(following([], { place: { congregations } }), link);
  expect(phone.text('link-changes').match(/Eid.*/g)).toEqual([
    'Eid al-Fitr · 08:00',
    'Eid al-Fitr 2 · 09:30',
  ]);
});

test('a new user is told of angles that end sehri later than any method', async () => {
  const header = Object.values({ ...MILL_LANE, method: 'Own', imsak: 0 });
  const fragment = fragmentOf([...header, { fajrAngle: 9, ishaAngle: 15 }]);
  const phone = await open(undefined, `ramadanprayertime://open#${fragment}`);
  expect(phone.text('link-facts')).toContain('Fajr at 9°');
  expect(phone.text('link-warnings')).toContain('after the latest dawn');
});

test('a new user keeps the school of the mosque’s Asr for the days after its table', async () => {
  const rows = MONTH.map(({ date, asr }) => ({ date, asr: clockOf(minutes(asr) + 45) }));
  const phone = await open(undefined, await linkOf(await open(following(rows))));
  expect(phone.text('link-facts')).toContain('Hanafi');
  await phone.tap('use-mosque');
  expect(phone.disk.record('settings').asrSchool).toBe('hanafi');
});

test('minutes after a Hanafi Asr give the same time to someone of the other school', async () => {
  const place = { congregations: { name: 'Mill Lane', times: { asr: 15 } } };
  const sender = await open(following([], { place, settings: { asrSchool: 'hanafi' } }));
  await sender.tap('tab-prayer-times');
  const expected = sender.text('congregation-asr');
  const phone = await open(inLondonBy(), await linkOf(sender));
  await phone.tap('use-mosque', 'tab-prayer-times');
  expect(phone.text('congregation-asr')).toBe(expected);
  expect(phone.disk.record('settings').asrSchool).toBe('standard');
});

test('a far mosque is added as a place, but its next link does not move a traveller', async () => {
  const phone = await open(inLondonBy({ places: [LAHORE] }), SAMPLE_LINK);
  await phone.tap('use-mosque');
  expect(phone.disk.record('places').map(({ name }) => name)).toEqual(['London', LAHORE.name]);
  await phone.kill();

  const places = [
    { ...LONDON, isActive: false },
    { ...LAHORE, isActive: true },
  ];
  const traveller = await open(following(MONTH.slice(0, 3), { places }), SAMPLE_LINK);
  await traveller.tap('use-mosque');
  expect(active(traveller).name).toBe(LAHORE.name);
  expect(traveller.disk.record('table:place-0')).toEqual(asDays(MONTH));
});

test('a link goes to where the phone is now, if the GPS place moves under its preview', async () => {
  const place = { ...LONDON, source: 'gps', isPersonal: false };
  const phone = await open(inLondonBy({ places: [place] }), SAMPLE_LINK);
  phone.gps.permission = 'granted';
  await goTo(phone, north(LONDON, 8));
  await phone.tap('use-mosque');
  expect([phone.disk.record('places').length, activeTable(phone)]).toEqual([1, asDays(MONTH)]);
});

test('a month is read without the towns, and its picture says if it lacks them', async () => {
  const phone = await open(following(MONTH, { place: { source: 'manual' } }));
  phone.unreadableContent = /^towns/;
  await follow(phone, '?page=MonthSheet');
  expect([phone.has('sheet-month'), phone.has('load-failed')]).toEqual([true, false]);
  await phone.tap('share-picture');
  expect(phone.has('load-failed')).toBe(true);
});

test('a link that is refused says why, and any other link does nothing', async () => {
  const phone = await open(inLondonBy());
  const before = { ...phone.disk.entries };
  await handOver(phone, 'ramadanprayertime://open?page=Backup');
  expect(phone.has('backup-save')).toBe(false);
  await handOver(phone, SAMPLE_LINK.slice(0, -20));
  expect([says(phone, 'cut short'), phone.has('use-mosque')]).toEqual([true, false]);
  await handOver(phone, SAMPLE_LINK.replace('.1.', '.2.'));
  expect(says(phone, 'newer version')).toBe(true);
  expect(phone.disk.entries).toEqual(before);
});
