import { openAt, phoneWith } from '../support/devotionsOnPhone';
import {
  ADDRESS,
  fail,
  happen,
  hear,
  listener,
  playUntil,
  sound,
} from '../support/listeningOnPhone';
import { inLahore } from '../support/places';

const state = (phone) => [phone.audio.isSounding, phone.text('listen').includes('Pause')];
const [PLAYS, PAUSED] = [
  [true, true],
  [false, false],
];

async function playing(user, options) {
  const phone = await listener({ at: '1:1', ...user }, options);
  await phone.tap('listen-1-3');
  await sound(phone);
  return phone;
}

test('it goes on locked, under controls that name the ayah, until the reader is left', async () => {
  const phone = await playing();
  expect([...phone.audio.preloaded]).toEqual([`${ADDRESS}/ar.alafasy/4.mp3`]);
  await phone.setAppState('background');
  await happen(phone, ({ open }) => open[0].finish());
  // The next ayah is slow to come.
  await phone.wait(5000);
  expect(await hear(phone, 6)).toEqual([4, 5, 6, 7, 1, 8]);
  expect(phone.audio.shown).toEqual({ title: 'Al-Baqarah 2:2', artist: 'Mishary Alafasy' });
  expect(phone.disk.record('reading')).toMatchObject([{ surah: 2, ayah: 2 }]);

  await phone.setAppState('active');
  await phone.tap('back');
  const { open, shown, preloaded, hasInvitedOthers } = phone.audio;
  expect([open, shown, preloaded.size, hasInvitedOthers]).toEqual([[], undefined, 0, true]);
});

test('the bar follows a call, the system’s controls and the headphones', async () => {
  const phone = await playing();
  // An iPhone's handlers pile up with each start.
  await phone.tap('listen-stop', 'listen');
  await sound(phone);
  await phone.setAppState('background');
  const steps = [
    ['toggle', PAUSED],
    ['toggle', PLAYS],
    ['beginCall', PAUSED],
    ['endCall', PLAYS],
    ['unplug', PAUSED],
  ];
  for (const [event, expected] of steps) {
    await happen(phone, (audio) => audio[event]());
    if (expected === PAUSED) await phone.wait(20_000);
    expect([event, state(phone), phone.has('recitation-problem')]).toEqual([
      event,
      expected,
      false,
    ]);
  }
  await phone.setAppState('active');
  expect(state(phone)).toEqual(PAUSED);

  await phone.tap('listen');
  await happen(phone, (audio) => audio.beginCall());
  if (!phone.isAndroid) await phone.tap('listen');
  else for (const event of ['unplug', 'endCall']) await happen(phone, (audio) => audio[event]());
  expect([state(phone), phone.has('recitation-problem')]).toEqual([PAUSED, false]);
});

test('a pause holds back an ayah that is next or still loading, and a passing fault costs none', async () => {
  const phone = await playing();
  await phone.testing.act(async () => {
    phone.audio.open[0].finish();
    phone.testing.fireEvent.press(phone.screen.getByTestId('listen'));
  });
  await phone.wait();
  expect(await hear(phone, 1)).toEqual([]);
  await phone.tap('listen');
  expect(await hear(phone, 1)).toEqual([4]);

  await fail(phone);
  await sound(phone);
  expect([state(phone), phone.audio.shown.title]).toEqual([PLAYS, expect.stringMatching(/1:5/)]);
  await phone.tap('listen-1-2', 'listen');
  await sound(phone);
  expect(state(phone)).toEqual(PAUSED);
});

test.each(['active', 'background'])('the azan silences it for good, in the %s app', async (as) => {
  const phone = await playing({ bells: { isha: 'azan' } }, { now: inLahore('2027-02-12 19:00') });
  await phone.setAppState(as);
  const [{ at }] = phone.pending('isha');
  await playUntil(phone, at);
  expect(phone.audio).toMatchObject({ isSounding: false, hasInvitedOthers: false });
  // The system hands the speaker back as the azan ends.
  await happen(phone, (audio) => audio.restore());
  await phone.setAppState('active');
  if (phone.has('stop-ringing')) await phone.tap('stop-ringing');
  expect([state(phone), phone.audio.shown]).toEqual([PAUSED, undefined]);
  await phone.tap('listen');
  expect(await hear(phone, 2)).toEqual([3, 4]);
});

test('another of the app’s sounds pauses it', async () => {
  const phone = await playing();
  const { playSound } = require('../../src/services/device/audio/playSound');
  await happen(phone, () => playSound('chime', () => {}));
  await sound(phone);
  expect(phone.audio.open.map(({ source, playing }) => [source, playing])).toEqual([
    ['chime', true],
  ]);
  expect(phone.text('listen')).toContain('Play');
});

test('the 99 names pause as the app is left, and do not start again by themselves', async () => {
  const phone = await openAt(phoneWith('madeUp'), '?page=Names');
  await phone.tap('names-play-all');
  await sound(phone);
  await phone.setAppState('background');
  await phone.setAppState('active');
  expect([phone.audio.isSounding, phone.awake.size]).toEqual([false, 0]);
});

test('a range is kept, and is always played from its start', async () => {
  const phone = await listener({ at: '1:1' });
  const range = () => [phone.text('repeat-from'), phone.text('repeat-to')];
  await phone.tap('listen-options', 'repeat-range', 'repeat-times-less', 'repeat-to-less');
  await phone.tap('listen-start');
  expect(await hear(phone, 20)).toEqual([1, 2, 3, 4, 1, 2, 3, 4]);
  await phone.tap('listen');
  expect(await hear(phone, 2)).toEqual([1, 2]);

  await phone.tap('listen', 'listen-options', ...Array(5).fill('repeat-from-more'), 'sheet-done');
  await phone.tap('listen-options');
  expect(range()).toEqual(['6', '6']);
  await phone.tap('sheet-done', 'listen');
  expect(await hear(phone, 20)).toEqual([6, 6]);

  // An ayah's own button means that ayah.
  await phone.tap('listen-1-2');
  expect(await hear(phone, 2)).toEqual([2, 3]);
  await phone.tap('listen-options', 'repeat-range', 'repeat-from-more', 'sheet-done');
  await phone.tap('listen-options', 'repeat-here');
  expect(range()).toEqual(['4', '7']);
});

test('on printed pages the range is the page, across its surahs’ ends', async () => {
  const phone = await listener({ at: '112:1', reader: { view: 'pages' } });
  await phone.tap('mushaf-paper', 'listen-options', 'repeat-range');
  expect([phone.text('repeat-from'), phone.text('repeat-to')]).toEqual(['112:1', '114:6']);
  await phone.tap('listen-start');
  expect(await hear(phone, 7)).toEqual([1, 6222, 6223, 6224, 6225, 1, 6226]);
});

test('“Read on from here” leaves the sound on, and a new reciter clears a failure', async () => {
  const phone = await listener({ at: '2:1' });
  await happen(phone, () =>
    require('../../src/services/navigation/links').openLink('?page=Reader&at=1:1'),
  );
  await phone.wait();
  await phone.tap('listen');
  await sound(phone);
  await phone.tap('read-from-here');
  expect([state(phone), phone.has('read-from-here')]).toEqual([PLAYS, false]);

  phone.service.answer = 404;
  await fail(phone);
  expect(phone.text('recitation-problem')).toContain('no recording');
  await phone.tap('listen-options', 'reciter-husary', 'sheet-done');
  expect(phone.has('recitation-problem')).toBe(false);
  await phone.tap('listen');
  expect(phone.audio.open[0].source).toBe(`${ADDRESS}/ar.husary/1.mp3`);
});
