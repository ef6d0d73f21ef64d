// Both calendars begin Ramadan 1448 on 8 February 2027. Eid is on 9 March by Umm al-Qura, and on
// 10 March by the tabular one. Eid al-Adha is on 16 and 17 May.
import { datesFrom, sehriAlarms } from '../support/expectedSehri';
import { newPhone } from '../support/phone';
import { LAHORE, inLahore } from '../support/places';
import { custom, iftar, sehri } from '../support/storedAlarms';
import { storedAlarms } from '../support/storedRecords';

const IN_RAMADAN = { onlyInRamadan: true };
const UMM_AL_QURA = { calendar: 'ummAlQura' };
const ISTANBUL = {
  name: 'Istanbul',
  lat: 41.01,
  lon: 28.95,
  timezone: 'Europe/Istanbul',
  country: 'TR',
};

async function openAt(time, list, settings, places) {
  const stored = storedAlarms(list, { settings, places });
  const phone = newPhone({ stored, now: inLahore(`2027-${time}`) });
  await phone.open();
  return phone;
}

async function follow(phone, link) {
  await phone.testing.act(async () =>
    require('../../src/services/navigation/links').openLink(link),
  );
  await phone.wait();
}

const titleOf = (phone, id) => phone.pending().find((notice) => notice.id === id)?.title;

test('with Eid unanswered, a 30th fast has its wake-up, in words that say "if"', async () => {
  const phone = await openAt('02-01 12:00', [sehri(IN_RAMADAN)], UMM_AL_QURA);
  expect(phone.pending('sehri').map(({ at }) => at)).toEqual(sehriAlarms(LAHORE, '2027-02-08', 30));
  expect(['08', '09'].map((day) => titleOf(phone, `sehri-2027-03-${day}`))).toEqual([
    'Sehri ends at 05:01',
    'If you are fasting today, sehri ends at 05:00',
  ]);
});

test('on the forecast Eid, Today and every alarm for the fast say "if"', async () => {
  const mine = custom({ anchor: 'clock', clockTime: '03:30', ...IN_RAMADAN });
  const phone = await openAt('03-08 20:00', [sehri(), iftar(), mine], UMM_AL_QURA);
  expect(titleOf(phone, 'sehri-2027-03-09')).toBe('If you are fasting today, sehri ends at 05:00');
  expect(titleOf(phone, 'iftar-2027-03-09')).toMatch(/^If you are fasting today, iftar is at 18:0/);
  expect(phone.pending('custom')[0].body).toBe('03:30 · If it is still Ramadan');
  expect(phone.text('eid-card')).toContain(
    'Expected Tue 9 Mar If you are still fasting, sehri ends at 05:00',
  );
  expect(phone.text('open-alarms')).toContain('tomorrow 04:30 In case you are fasting');
  expect(phone.has('alarm-question-after')).toBe(false);
});

test('once its sehri has ended, a forecast Eid speaks only of iftar', async () => {
  const phone = await openAt('03-09 05:00', [], UMM_AL_QURA);
  expect(phone.text('if-fasting')).toMatch(/^If you are still fasting, iftar is at 18:0\d\.$/);
  await phone.runUntil(inLahore('2027-03-09 21:00'));
  await phone.wait();
  expect([phone.has('eid-card'), phone.has('if-fasting')]).toEqual([true, false]);
});

test.each([
  [UMM_AL_QURA, 'action', 'Sehri ends at 05:00'],
  [UMM_AL_QURA, 'dismiss', undefined],
  [{}, 'action', undefined],
  [{}, 'dismiss', 'Sehri ends at 05:00'],
])('with %j, the Eid question’s %s makes the 30th morning %j', async (settings, answer, title) => {
  const phone = await openAt('03-08 20:00', [sehri(IN_RAMADAN)], settings);
  await phone.tap(`eid-question-${answer}`);
  expect(['09', '10'].map((day) => titleOf(phone, `sehri-2027-03-${day}`))).toEqual([
    title,
    undefined,
  ]);
  await phone.tap('eid-undo');
  expect([phone.has('eid-question'), phone.pending('sehri')[0].id]).toEqual([
    true,
    'sehri-2027-03-09',
  ]);
});

test('someone who began a day late and never said so can still keep a 30th fast', async () => {
  const phone = await openAt('03-09 20:00', [sehri(IN_RAMADAN)]);
  expect(titleOf(phone, 'sehri-2027-03-10')).toMatch(/^If you are fasting today/);
  await phone.tap('eid-question-action');
  expect(phone.text('fast-card')).toContain('Fast 30 · Wed 10 Mar');
  expect(titleOf(phone, 'sehri-2027-03-10')).toMatch(/^Sehri ends at/);
  await phone.tap('eid-undo');
  expect(phone.screen.getByText('30 Ramadan 1448')).toBeTruthy();
  expect(phone.disk.record('settings').announced).toEqual([]);
});

test('undoing the answer about Eid leaves a first fast that the user set', async () => {
  const announced = [{ year: 1448, month: 9, first: '2027-02-09' }];
  const phone = await openAt('03-09 20:00', [], { announced });
  await phone.tap('eid-question-action', 'eid-undo');
  expect(phone.disk.record('settings')).toMatchObject({ announced, longRamadans: [] });
});

test.each([
  [UMM_AL_QURA, '09'],
  [{}, '10'],
])('with %j, the 29-day switch put back still wakes on %s March', async (settings, day) => {
  const phone = await openAt('02-01 12:00', [sehri(IN_RAMADAN)], settings);
  await phone.tap('open-timetable', 'moon-sighting', 'short-ramadan', 'short-ramadan');
  expect(titleOf(phone, `sehri-2027-03-${day}`)).toMatch(/^If you are fasting today/);
});

test('the offer to stop the alarms waits for the answer about Eid', async () => {
  const phone = await openAt('03-09 20:00', [sehri()]);
  expect(phone.has('alarm-question-after')).toBe(false);
  await phone.tap('eid-question-dismiss');
  expect(phone.text('alarm-question-after')).toContain('Stop until next Ramadan?');
});

test('a first fast on 9 February moves neither Arafah nor the next Ramadan, and is undone', async () => {
  const phone = await openAt('02-06 12:00', [sehri(IN_RAMADAN)]);
  await phone.tap('first-fast-2027-02-09');
  expect(phone.pending('sehri').map(({ id }) => id.slice(6))).toEqual(datesFrom('2027-02-09', 30));
  await phone.tap('first-fast-undo');
  expect(phone.pending('sehri')[0].id).toBe('sehri-2027-02-08');

  await phone.tap('first-fast-2027-02-09');
  await phone.kill();
  jest.setSystemTime(inLahore('2027-04-20 12:00'));
  await phone.open();
  expect(phone.pending('sehri')[0].id).toBe('sehri-2028-01-28');
  await follow(phone, '?page=Event&eventId=arafah');
  expect(phone.text('event-card')).toContain('16 May 2027');
});

test('the timetable’s sheet sets the first fast, which an adjustment then leaves alone', async () => {
  const phone = await openAt('01-20 12:00', [sehri(IN_RAMADAN)]);
  await phone.tap(
    'open-timetable',
    'moon-sighting',
    'ramadan-start-2027-02-09',
    'hijri-adjust-more',
  );
  expect(phone.pending('sehri')[0].id).toBe('sehri-2027-02-09');
  expect(phone.screen.getByText(/Ramadan begins Tue 9 Feb, as you set it/)).toBeTruthy();
  await phone.tap('ramadan-start-undo');
  expect(phone.pending('sehri')[0].id).toBe('sehri-2027-02-07');
});

test('Eid al-Adha is set on its page, and only then silences an all-year alarm', async () => {
  const phone = await openAt('05-14 12:00', [sehri()]);
  expect(titleOf(phone, 'sehri-2027-05-17')).toMatch(/^If you are fasting today/);
  await follow(phone, '?page=Event&eventId=arafah');
  await phone.tap('event-date-2027-05-16');
  expect(phone.text('event-card')).toContain('15 May 2027');
  expect(['15', '16'].map((day) => titleOf(phone, `sehri-2027-05-${day}`))).toEqual([
    expect.stringMatching(/^Sehri ends/),
    undefined,
  ]);
});

test('an answer that puts Eid al-Adha in the past leaves its page on that year', async () => {
  const phone = await openAt('05-17 12:00', []);
  await follow(phone, '?page=Event&eventId=eidAlAdha');
  await phone.tap('event-date-2027-05-16');
  expect(phone.text('event-card')).toContain('16 May 2027');
});

test.each([
  ['action', { calendar: 'ummAlQura', hijriAdjust: 0 }],
  ['dismiss', { calendar: 'tabular', hijriAdjust: 1 }],
])('someone already in Turkey is offered its calendar once: %s', async (answer, settings) => {
  const phone = await openAt('01-20 12:00', [], { hijriAdjust: 1 }, [ISTANBUL]);
  await phone.tap('zone-offer-dismiss');
  expect(phone.text('calendar-offer')).toContain(
    'Umm al-Qura: first fast Mon 8 Feb, Eid Tue 9 Mar',
  );
  expect(phone.text('calendar-offer')).toContain('Your Hijri adjustment goes back to 0');
  await phone.tap(`calendar-offer-${answer}`);
  await phone.kill();
  await phone.open();
  expect(phone.disk.record('settings')).toMatchObject(settings);
  expect(phone.has('calendar-offer')).toBe(false);
});

test('no calendar is offered in Pakistan, or to someone who has picked one', async () => {
  const inPakistan = await openAt('01-20 12:00', []);
  expect(inPakistan.has('calendar-offer')).toBe(false);
  await inPakistan.kill();
  const phone = await openAt('01-20 12:00', [], UMM_AL_QURA, [ISTANBUL]);
  await phone.tap('zone-offer-dismiss', 'open-settings', 'calendar-tabular', 'back');
  expect(phone.has('calendar-offer')).toBe(false);
});
