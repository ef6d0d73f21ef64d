import { datesFrom, sehriAlarms } from '../support/expectedSehri';
import { isAndroid, newPhone } from '../support/phone';
import { LAHORE, inLahore } from '../support/places';
import { alertsOf } from '../support/sleeper';
import { custom, iftar, sehri } from '../support/storedAlarms';
import { missed, storedFasts } from '../support/storedFasts';
import { storedRecords } from '../support/storedRecords';

const ON_FAST_DAYS = [sehri({ onlyInRamadan: true }), iftar({ onlyInRamadan: true })];

async function openAt(time, { marks, options, ...records } = {}) {
  const stored = {
    ...storedRecords({ alarms: ON_FAST_DAYS, ...records }),
    ...storedFasts(marks, options),
  };
  const phone = newPhone({ stored, now: inLahore(`2027-${time}`) });
  await phone.open();
  return phone;
}

const datesSet = (phone, kind) =>
  phone
    .pending()
    .flatMap(alertsOf)
    .filter((alert) => alert.kind === kind)
    .map(({ date }) => date);

test('two taps mark a run, which has no alarms or bells, and which can end early', async () => {
  const phone = await openAt('02-13 10:00', { bells: { asr: 'azan' } });
  await phone.tap('not-fasting', 'quiet-bells', 'not-fasting-days-6');
  expect(phone.text('not-fasting-line')).toContain(
    'Not fasting today Until Thu 18 Feb · Prayer bells are quiet',
  );
  expect(phone.has('fast-card')).toBe(false);
  const firsts = () => ['sehri', 'iftar', 'asr'].map((kind) => datesSet(phone, kind)[0]);
  expect(firsts()).toEqual(Array(3).fill('2027-02-19'));

  await phone.tap('fast-tomorrow');
  expect(firsts()).toEqual(Array(3).fill('2027-02-14'));
  await phone.tap('open-timetable');
  expect(phone.text('timetable-today')).toContain('Not fasting');
  await phone.tap('share-timetable');
  expect(JSON.stringify(phone.shared)).toMatch(/^(?!.*Not fasting).*Sat 13 Feb/);

  await phone.tap('back', 'not-fasting-undo');
  expect([phone.disk.record('fastDays'), datesSet(phone, 'iftar')[0]]).toEqual([{}, '2027-02-13']);
});

test('a habit offers its alarm, and a skip that is undone after the alarm’s minute still wakes', async () => {
  const phone = await openAt('04-04 17:00', { alarms: [] });
  expect([phone.has('open-timetable'), phone.text('open-alarms')]).toEqual([
    false,
    expect.not.stringContaining('Sehri'),
  ]);
  await phone.tap('tab-calendar', 'calendar-fasts', 'habit-mondayThursday', 'wake-for-fasts');
  expect(datesSet(phone, 'sehri').slice(0, 3)).toEqual(['2027-04-05', '2027-04-08', '2027-04-12']);

  await phone.tap('back', 'tab-today');
  expect(phone.text('coming-fast')).toContain('Tomorrow is a fast');
  await phone.tap('skip-fast');
  const [alarmAt] = sehriAlarms(LAHORE, '2027-04-05', 1);
  await phone.runUntil(alarmAt + 5 * 60_000);
  await phone.wait();
  expect(phone.rings('sehri')).toEqual([]);
  await phone.tap('not-fasting-undo');
  expect(phone.text('fast-card')).toContain('Voluntary fast · Mon 5 Apr Time left to eat');
  await phone.runUntil(alarmAt + 7 * 60_000);
  expect(phone.rings('sehri')).toHaveLength(1);
});

test('a make-up counts only once it is confirmed, which is asked after its iftar', async () => {
  const phone = await openAt('04-05 12:00', {
    marks: missed('2027-02-15', 2),
    alarms: [ON_FAST_DAYS[1]],
  });
  await phone.tap('tab-calendar', 'calendar-fasts', 'plan-fast', 'save-marks');
  expect([phone.text('fasts-owed'), datesSet(phone, 'iftar')[0]]).toEqual([
    '2 fasts to make up',
    '2027-04-06',
  ]);
  await phone.kill();
  jest.setSystemTime(inLahore('2027-04-06 18:00'));
  await phone.open();
  expect(phone.text('fast-card')).toContain('Make-up fast');
  expect(phone.has('make-up-question')).toBe(false);

  await phone.runUntil(inLahore('2027-04-06 18:40'));
  await phone.wait();
  await phone.tap('make-up-question-action', 'open-fasts');
  expect(phone.text('fasts-owed')).toBe('1 fast to make up');
  await phone.tap('settled-fasts-more');
  expect(phone.text('fasts-owed')).toBe('No fasts to make up');
});

// The rest is the same code on both systems.
const onAndroid = isAndroid ? describe : () => {};
onAndroid('on one phone', () => {
  test('a change of calendar moves no mark, and says which has left Ramadan', async () => {
    const phone = await openAt('02-13 12:00', { marks: missed('2027-02-08', 2) });
    await phone.tap('tab-calendar');
    const counts = ['missed', 'kept'].map(
      (mark) => phone.screen.getAllByTestId(`fast-mark-${mark}`).length,
    );
    expect(counts).toEqual([2, 3]);
    await phone.tap('hijri-adjust-less', 'tab-today');
    expect(phone.text('moved-out')).toContain('Mon 8 Feb 2027');
    await phone.tap('moved-out-dismiss', 'open-fasts');
    expect(phone.text('fasts-owed')).toBe('1 fast to make up');
    expect(Object.keys(phone.disk.record('fastDays'))).toEqual(datesFrom('2027-02-08', 2));
  });

  test.each([
    ['action', '2027-02-08', 'No fasts to make up'],
    ['dismiss', '2027-02-09', '1 fast to make up'],
  ])(
    'a skipped Monday that proves the first of Ramadan is asked about',
    async (tap, first, owed) => {
      const phone = await openAt('02-07 17:00', {
        settings: { hijriAdjust: -1 },
        options: { mondayThursday: '2027-01-01' },
      });
      await phone.tap('skip-fast', 'first-fast-2027-02-08');
      expect(phone.text('moved-in')).toContain('you marked Mon 8 Feb as not fasting');
      await phone.tap(`moved-in-${tap}`);
      expect([phone.has('moved-in'), datesSet(phone, 'sehri')[0]]).toEqual([false, first]);
      await phone.runUntil(inLahore('2027-02-08 12:00'));
      await phone.wait();
      await phone.tap('open-fasts');
      expect(phone.text('fasts-owed')).toBe(owed);
    },
  );

  test.each([
    ['03-08 12:00', 'Fast tomorrow'],
    ['03-09 12:00', 'End the pause'],
    ['03-10 12:00', 'Fast tomorrow'],
    ['03-11 12:00', 'End the pause'],
  ])('at %s, a run over Eid and a Thursday offers "%s"', async (time, label) => {
    const phone = await openAt(time, {
      marks: missed('2027-03-07', 7),
      options: { mondayThursday: '2027-01-01' },
    });
    expect(phone.text('fast-tomorrow')).toBe(label);
  });

  test('a run that is shortened gives its last days their alarms back', async () => {
    const phone = await openAt('02-13 12:00', { marks: missed('2027-02-14', 5) });
    await phone.tap('open-fasts', 'marked-run', 'run-last');
    const picker = phone.screen.getByTestId('run-last-picker');
    await phone.testing.act(async () =>
      picker.props.onValueChange({}, new Date('2027-02-15T12:00Z')),
    );
    await phone.tap('save-marks');
    expect(datesSet(phone, 'sehri')[0]).toBe('2027-02-16');
    await phone.tap('undo-action');
    expect(datesSet(phone, 'sehri')[0]).toBe('2027-02-19');
  });

  test('an offer to undo outlasts a glance at another app, but not a night', async () => {
    const phone = await openAt('03-20 12:00', { marks: missed('2027-02-14') });
    await phone.tap('tab-calendar', 'calendar-fasts', 'plan-fast', 'save-marks', 'back');
    const isOfferedAt = async (time) => {
      await phone.setAppState('background');
      await phone.runUntil(inLahore(time));
      await phone.comeForward();
      return phone.has('undo');
    };
    expect(await isOfferedAt('2027-03-20 12:05')).toBe(true);
    expect(await isOfferedAt('2027-03-21 12:00')).toBe(false);
  });

  test('no line can end inside a count, and the timetable’s method starts a line', async () => {
    const phone = await openAt('02-15 12:00', {
      marks: missed('2027-02-10', 3),
      options: { settled: 2 },
    });
    await phone.tap('open-fasts');
    expect(phone.text('fasts-owed-parts')).toBe('3\u00a0missed · 2\u00a0settled');
    await phone.tap('back', 'open-timetable');
    expect(phone.screen.queryByText(/\nMethod: /, { normalizer: String })).not.toBeNull();
  });

  test('Today asks one thing at a time, and mentions what is owed once', async () => {
    const phone = await openAt('02-05 12:00', { alarms: [], options: { earlier: 4 } });
    const asked = () =>
      ['alarm-question-before', 'first-fast', 'owed-reminder'].filter((id) => phone.has(id));
    expect(asked()).toEqual(['alarm-question-before']);
    await phone.tap('alarm-question-no');
    expect(asked()).toEqual(['first-fast']);
    await phone.tap('first-fast-2027-02-08');
    expect([asked(), phone.text('owed-reminder')]).toEqual([
      ['owed-reminder'],
      expect.stringContaining('4 fasts to make up'),
    ]);
    await phone.tap('owed-reminder-dismiss');
    await phone.kill();
    await phone.open();
    expect(phone.has('owed-reminder')).toBe(false);
  });

  test('a plan made in the small hours is for that dawn, and the next is for the day after', async () => {
    const phone = await openAt('04-06 00:30');
    await phone.tap('tab-calendar', 'calendar-fasts', 'plan-fast', 'save-marks');
    await phone.tap('plan-fast', 'save-marks');
    expect(datesSet(phone, 'sehri').slice(0, 2)).toEqual(['2027-04-06', '2027-04-07']);
  });

  test('the six of Shawwal, switched on at noon in mid-month, wake six mornings', async () => {
    const phone = await openAt('03-20 12:00');
    await phone.tap('tab-calendar', 'calendar-fasts', 'habit-shawwal');
    expect(datesSet(phone, 'sehri').filter((date) => date < '2028')).toEqual(
      datesFrom('2027-03-21', 6),
    );
  });

  test('a plan says that it will wake nobody while notifications are refused', async () => {
    const phone = await openAt('04-04 17:00', { alarms: [] });
    phone.notifee.permission = 'denied';
    await phone.tap('tab-calendar', 'calendar-fasts', 'habit-mondayThursday', 'wake-for-fasts');
    expect(phone.text('fasts-will-not-wake')).toContain('Alarms will not ring');
  });

  test.each([
    ['03-08 19:00', 'eid-question'],
    ['02-06 20:00', 'first-fast'],
  ])('at %s, nothing lesser holds back the %s', async (time, question) => {
    const phone = await openAt(time, { alarms: [], places: [{ ...LAHORE, isSideNews: true }] });
    const all = [question, 'side-news', 'alarm-question-before'];
    expect(all.filter((id) => phone.has(id))).toEqual([question]);
  });

  test('an alarm after Isha keeps to Ramadan until it is saved for other fasts too', async () => {
    const phone = await openAt('04-03 12:00', {
      alarms: [custom({ anchor: 'isha', onlyInRamadan: true })],
      options: { mondayThursday: '2027-04-01' },
    });
    expect(datesSet(phone, 'custom')[0]).toBe('2028-01-27');
    await phone.tap('open-alarms', 'custom-alarm', 'alarm-follows-plans', 'save-alarm');
    await phone.kill();
    await phone.open();
    expect(datesSet(phone, 'custom')[0]).toBe('2027-04-04');
  });

  test('a number that is refused is never stored', async () => {
    const phone = await openAt('02-13 12:00', { options: { earlier: 4 } });
    await phone.tap('open-fasts');
    for (const text of ['3001', '-2', '2.5', 'ten']) {
      await phone.type('earlier-fasts', text);
      expect(phone.screen.getByText(/whole number from 0 to 3000/)).toBeTruthy();
    }
    await phone.tap('back');
    expect(phone.disk.record('fastOptions').earlier).toBe(4);
  });

  test('damaged marks cancel no planned alarm', async () => {
    const phone = await openAt('04-05 12:00', { marks: { '2027-04-06': { plan: 'makeUp' } } });
    await phone.kill();
    phone.disk.entries.fastDays = '{"format":1,"da';
    await phone.open();
    expect([phone.has('storage-damaged'), datesSet(phone, 'sehri')[0]]).toEqual([
      true,
      '2027-04-06',
    ]);
  });
});
