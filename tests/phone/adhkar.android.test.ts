import { follow, openAt, phoneWith } from '../support/devotionsOnPhone';
import { inLahore } from '../support/places';
import { EVERY_ALARM, storedRecords } from '../support/storedRecords';

// Each made-up dua is said three times, but where the app knows better.
const open = (sitting, now) =>
  openAt(phoneWith('madeUp', { now: inLahore(now) }), `?page=Adhkar&sitting=${sitting}`);
const shown = (phone) => `${phone.text('dua-title')}: ${phone.text('adhkar-tap')}`;
const times = (count, id) => Array(count).fill(id);

async function tapQuickly(phone, taps) {
  for (let tap = 0; tap < taps; tap++) {
    await phone.testing.act(async () => {
      jest.advanceTimersByTime(100);
      phone.testing.fireEvent.press(phone.screen.getByTestId('adhkar-text'));
    });
  }
  await phone.wait(1000);
}

test('a sitting moves on at each target, is remembered for the day, and then starts afresh', async () => {
  const phone = await open('morning', '2027-02-12 06:00');
  // The fourth tap is one too many.
  await tapQuickly(phone, 4);
  expect([shown(phone), phone.awake.size]).toEqual(['Surah al-Ikhlas: 0 of 3', 1]);
  await phone.tap('adhkar-undo');
  expect(shown(phone)).toBe('Ayat al-Kursi: 2 of 3');
  await phone.tap('adhkar-tap', 'adhkar-next', 'adhkar-text');

  await phone.kill();
  await phone.runUntil(inLahore('2027-02-12 11:00'));
  await openAt(phone, '?page=Duas');
  expect(phone.text('sitting-morning')).toContain('1 of 19 said');
  // The dua for knowledge is said after Fajr only.
  expect(phone.text('sitting-afterPrayer')).toContain('0 of 13 said');
  await phone.tap('sitting-morning');
  expect(shown(phone)).toBe('Surah al-Falaq: 1 of 3');
  // A tap on one that is said counts nothing, and moves on.
  await phone.tap('adhkar-previous', 'adhkar-previous', 'adhkar-text');
  expect(shown(phone)).toBe('Surah al-Ikhlas: 0 of 3');
  expect(phone.disk.record('tallies')).toContainEqual(
    expect.objectContaining({ id: 'morning-ayatAlKursi', count: 3 }),
  );

  await phone.setAppState('background');
  await phone.runUntil(inLahore('2027-02-13 05:00'));
  await phone.setAppState('active');
  expect(shown(phone)).toBe('Ayat al-Kursi: 0 of 3');
});

test('after prayer the phrases keep their rhythm, and the next prayer waits for the finger', async () => {
  // Maghrib is at about 17:48.
  const phone = await open('afterPrayer', '2027-02-12 17:44');
  await phone.tap(...times(4, 'adhkar-next'));
  await tapQuickly(phone, 35);
  await phone.wait(7 * 60_000);
  expect(shown(phone)).toBe('Alhamdulillah: 2 of 33');

  await phone.tap(...times(7, 'adhkar-next'));
  expect(phone.text('adhkar-end')).toContain('1 of 12 said');
  await phone.tap('adhkar-skipped', 'adhkar-text');
  expect(shown(phone)).toBe('Seeking forgiveness: 1 of 3');

  await phone.tap('back');
  await follow(phone, '?page=Adhkar&sitting=afterPrayer');
  expect(shown(phone)).toBe('Seeking forgiveness: 0 of 3');
  await phone.tap('adhkar-next', 'adhkar-text', 'adhkar-restart', 'confirm', 'adhkar-next');
  expect(shown(phone)).toBe('You are Peace: 0 of 3');
});

test('the evening’s “No god but Allah alone” is said ten times, and nothing says “morning”', async () => {
  const phone = await openAt(phoneWith('madeUp'), '?page=DuaDetail&id=evening-oneness');
  expect(phone.text('dua-note')).toBe('10 times, or 100 in a day');
  await phone.tap('count-in-tasbeeh');
  expect(phone.text('tasbeeh-target')).toBe('of 10');
});

test.each([
  ['morning', 'fajr'],
  ['evening', 'asr'],
])(
  'the %s’s reminder comes 20 minutes after %s, and opens the sitting',
  async (sitting, prayer) => {
    const stored = storedRecords(EVERY_ALARM);
    const phone = await openAt(phoneWith('madeUp', { stored }), '?page=Alarms');
    await phone.tap(`${sitting}Adhkar-switch`);
    await phone.wait(2000);
    const [{ id, at }] = phone.pending(`${sitting}Adhkar`);
    expect(at - phone.pending(prayer)[0].at).toBe(20 * 60_000);

    await phone.kill();
    await phone.runUntil(at + 3_600_000);
    await phone.kill();
    phone.hasScreens = true;
    await phone.tapNotice(id);
    await phone.wait();
    await phone.tap('adhkar-text');
    expect(phone.disk.record('tallies')).toMatchObject([
      { id: `${sitting}-ayatAlKursi`, count: 1 },
    ]);
  },
);
